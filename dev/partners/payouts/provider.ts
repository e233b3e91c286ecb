import { hash } from 'node:crypto';
import express, { Router } from 'express';
import type { Gift } from '../../../contract/payouts/schemas';
import {
  isSignedWebhook,
  webhookHeaders,
} from '../../../server/partners/own-dialect';
import type { Payment } from '../../../server/payouts/provider-client';
import type { Report } from '../../../server/payouts/settlement.service';
import { STAND_IN_SECRET } from '../../environment';
import type { Stage } from '../../stage';
import { PROVIDER_ID } from './catalogue';

const PAYS_AFTER_MS = 20_000;

export const giftFor = (id: string): Gift => ({
  code: hash('sha1', id)
    .toUpperCase()
    .replace(/^(.{4})(.{4})(.{4}).*/, '$1-$2-$3'),
});

/** Posts a provider's signed callback. */
export const sendReport = (
  url: string,
  providerId: string,
  report: Report,
): Promise<Response> => {
  const body = JSON.stringify(report);
  return fetch(`${url}/payout-callbacks/${providerId}`, {
    method: 'POST',
    headers: webhookHeaders(hash('sha1', body), body, STAND_IN_SECRET),
    body,
  });
};

interface Provider {
  router: Router;
  conclude(id: string, status: Report['status']): Promise<{ verdict: string }>;
  stop(): void;
}

/** The other side of the protocol in docs/payouts.md. */
export const createProvider = ({
  url,
  clock,
  core,
  lively,
}: Stage): Provider => {
  const statuses = new Map<string, Report['status']>();
  const timers = new Map<string, NodeJS.Timeout>();

  const reportOn = (id: string): Report => {
    const status = statuses.get(id) ?? 'processing';
    return {
      id,
      status,
      reference: `HP-${parseInt(id.slice(0, 6), 16)}`,
      // The server takes a gift only for a gift card.
      gift: status === 'paid' ? giftFor(id) : undefined,
    };
  };

  const conclude: Provider['conclude'] = async (id, status) => {
    const response = await sendReport(url, PROVIDER_ID, {
      ...reportOn(id),
      status,
      gift: giftFor(id),
    });
    const answer = (await response.json()) as { verdict: string };
    if (answer.verdict === 'applied') {
      clearTimeout(timers.get(id));
      statuses.set(id, status);
    }
    return answer;
  };

  const payLater = (id: string, waitedMs: number): void => {
    if (lively && !timers.has(id) && !statuses.has(id)) {
      const pay = (): Promise<unknown> =>
        conclude(id, 'paid').catch((err: unknown) =>
          core.log.error({ err }, 'The stand-in could not pay'),
        );
      timers.set(
        id,
        setTimeout(pay, Math.max(0, PAYS_AFTER_MS - Math.max(0, waitedMs))),
      );
    }
  };

  const router = Router()
    .use(express.text({ type: () => true }), (request, response, next) =>
      isSignedWebhook(
        {
          headers: request.headers as Record<string, string>,
          body: request.body ?? '',
        },
        [STAND_IN_SECRET],
      )
        ? next()
        : response.sendStatus(401),
    )
    .post('/', (request, response) => {
      const { id, requestedAt } = JSON.parse(request.body) as Payment;
      payLater(id, clock.now().getTime() - Date.parse(requestedAt));
      response.status(201).json(reportOn(id));
    })
    .get('/:id', ({ params }, response) => {
      // A restart forgets the timers.
      payLater(params.id, 0);
      response.json(reportOn(params.id));
    });

  return {
    router,
    conclude,
    stop: () => timers.forEach(timer => clearTimeout(timer)),
  };
};
