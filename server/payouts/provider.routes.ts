import express, { Router } from 'express';
import { DEFAULT_MAX_BODY_BYTES } from '../../contract/route';
import type { Core } from '../libs/core';
import { Refusal, orNotFound, parseOrRefuse } from '../libs/refusal';
import { isSignedWebhook } from '../partners/own-dialect';
import { findProvider } from './payouts.config';
import { reportSchema, type Settle } from './settlement.service';

const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('malformed_request');
  }
};

/** These calls carry gift codes, so unlike other partners' they are not kept. Polling covers a lost one. */
export const providerRouter = (
  { config, settings }: Core,
  settle: Settle,
): Router =>
  Router().post(
    '/payout-callbacks/:partnerId',
    express.text({ type: () => true, limit: DEFAULT_MAX_BODY_BYTES }),
    async (request, response) => {
      const { partnerId } = request.params;
      const { secretEnvs } = orNotFound(findProvider(config, partnerId));
      const call = {
        headers: request.headers as Record<string, string>,
        body: String(request.body ?? ''),
      };
      if (!isSignedWebhook(call, secretEnvs.map(settings.secretNamed))) {
        throw new Refusal('forbidden');
      }
      const report = parseOrRefuse(reportSchema, parseJson(call.body), 'body');
      response.json({ verdict: await settle(report, partnerId) });
    },
  );
