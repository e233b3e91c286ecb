import express, { Router, type Request, type RequestHandler } from 'express';
import { Counter } from 'prom-client';
import { DEFAULT_MAX_BODY_BYTES } from '../../contract/route';
import type { Core } from '../libs/core';
import { Refusal } from '../libs/refusal';
import { isSameSecret } from '../libs/same-secret';
import type { RawCall } from '../partners/partner-call';
import { findEndpoint } from '../partners/endpoints';
import { findPartner } from '../partners/partners.config';
import type { TakeCall } from './callbacks.service';
import { findRefusal, screenCall } from './screening';
import { toStored } from './stored-call';
import { isRefused } from './verdicts';

const PATH = '/callbacks/:partnerId/:token{/:name}';
type Params = { partnerId: string; token: string; name?: string };

const rawCallOf = (request: Request<Params>, publicUrl: string): RawCall => ({
  method: request.method,
  // Behind a proxy, the URL that the partner signed is the public one.
  url: publicUrl + request.path,
  query: request.originalUrl.replace(/^[^?]*\??/, ''),
  headers: request.headers as Record<string, string>,
  body: String(request.body ?? ''),
  address: request.ip,
});

export const callbackRouter = (core: Core, take: TakeCall): Router => {
  const { config, settings, metrics } = core;
  const verdicts = new Counter({
    name: 'sayworth_callbacks_total',
    help: 'Calls from partners',
    labelNames: ['partner', 'verdict'],
    registers: [metrics],
  });

  const answer: RequestHandler<Params> = async (request, response) => {
    const { partnerId, token, name = '' } = request.params;
    const endpoint = findEndpoint(findPartner(config, partnerId), name);
    if (
      !endpoint ||
      !isSameSecret(
        Buffer.from(token),
        Buffer.from(settings.secretNamed(endpoint.tokenEnv)),
      )
    ) {
      throw new Refusal('not_found');
    }
    const raw = rawCallOf(request, settings.PUBLIC_URL);
    const call = endpoint.interpret(raw);
    const refusal = findRefusal(core, endpoint, call, raw);
    const verdict = await take({
      partnerId,
      endpoint: name,
      raw: toStored(raw, token),
      screened: screenCall(core, endpoint, call, refusal),
    });
    verdicts.inc({ partner: partnerId, verdict });

    if (call.reply) {
      // A held call is accepted: we have it, and a retry would change nothing.
      const taken = verdict === 'repeated' ? 'repeated' : 'accepted';
      const { status, body } = call.reply(refusal ? 'refused' : taken);
      response.status(status).type('text').send(body);
    } else if (isRefused(verdict)) {
      throw new Refusal('forbidden');
    } else if (verdict === 'unreadable') {
      throw new Refusal('malformed_request');
    } else {
      response.json({ verdict });
    }
  };

  const readBody = express.raw({
    type: () => true,
    limit: DEFAULT_MAX_BODY_BYTES,
  });
  return Router().post(PATH, readBody, answer).get(PATH, answer);
};
