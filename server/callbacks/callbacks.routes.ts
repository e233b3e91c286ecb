import express, { Router, type Request } from 'express';
import { DEFAULT_MAX_BODY_BYTES } from '../../contract/route';
import type { Core } from '../libs/core';
import { Refusal } from '../libs/refusal';
import { readOwnDialect, type RawCall } from '../partners/own-dialect';
import { findPartner } from '../partners/partners.config';
import type { TakeCall } from './callbacks.service';

const rawCallOf = (request: Request): RawCall => ({
  method: request.method,
  query: request.originalUrl.replace(/^[^?]*\??/, ''),
  headers: request.headers as Record<string, string>,
  body: request.body ?? '',
});

export const callbackRouter = (
  { config, settings, vault }: Core,
  take: TakeCall,
): Router =>
  Router().post(
    '/callbacks/:partnerId/:token',
    express.text({ type: () => true, limit: DEFAULT_MAX_BODY_BYTES }),
    async (request, response) => {
      const { partnerId, token } = request.params;
      const callbacks = findPartner(config, partnerId)?.callbacks;
      // Digests are compared so that timing tells nothing of the token.
      if (
        !callbacks ||
        vault.digest(token) !==
          vault.digest(settings.secretNamed(callbacks.tokenEnv))
      ) {
        throw new Refusal('not_found');
      }
      const raw = rawCallOf(request);
      const reading = readOwnDialect(
        raw,
        callbacks.secretEnvs.map(settings.secretNamed),
      );
      const verdict = await take({
        partnerId,
        raw,
        reading,
        maxCoins: callbacks.maxCoins,
      });
      if ('fault' in reading) {
        throw new Refusal(
          reading.fault === 'bad_signature' ? 'forbidden' : 'malformed_request',
        );
      }
      response.json({ verdict });
    },
  );
