import { z } from 'zod';
import { idSchema, typedText } from '../../contract/common';
import { giftSchema } from '../../contract/payouts/schemas';
import type { Core } from '../libs/core';
import { Refusal } from '../libs/refusal';
import type { Timeline } from './timeline.service';
import { lockRequest, type StoredRequest } from './withdrawals.queries';

// Providers write a missing part as null or as empty text.
const withoutBlanks = z
  .record(z.string(), z.unknown())
  .transform(parts =>
    Object.fromEntries(Object.entries(parts).filter(([, part]) => part)),
  );

/** What a provider, or an operator who pays by hand, says of a request. */
export const reportSchema = z.object({
  id: idSchema,
  status: z.enum(['processing', 'paid', 'failed', 'returned']),
  reference: typedText(200, 0).nullish(),
  gift: withoutBlanks.pipe(giftSchema).nullish(),
});
export type Report = z.output<typeof reportSchema>;

/**
 * `not_sent`: the request was never sent or exported. `conflict`: it has
 * already ended the other way.
 */
export type Verdict =
  'applied' | 'repeated' | 'unknown' | 'not_sent' | 'conflict';

/** `providerId` is the provider that reports. Without it the report is the operator's. */
export type Settle = (report: Report, providerId?: string) => Promise<Verdict>;

const judge = (
  { status }: StoredRequest,
  said: Report['status'],
  byProvider: boolean,
): Verdict => {
  if (status === 'requested' || status === 'cancelled') {
    return 'not_sent';
  }
  if (said === 'processing' || said === status) {
    return 'repeated';
  }
  if (status === 'failed') {
    return said === 'paid' ? 'conflict' : 'repeated';
  }
  // A provider's events come in any order, so its failure always wins. A person must say "returned".
  return status === 'paid' && said === 'failed' && !byProvider
    ? 'conflict'
    : 'applied';
};

export const createSettlement =
  ({ db, vault, log }: Core, timeline: Timeline): Settle =>
  ({ id, status, reference: providerRef, gift }, providerId) =>
    db.transaction(async tx => {
      const request = await lockRequest(tx, id);
      if (!request || (providerId && providerId !== request.providerId)) {
        return 'unknown';
      }
      const verdict = judge(request, status, Boolean(providerId));
      if (verdict === 'conflict' && providerId) {
        log.warn({ id, providerId }, 'A refunded request was reported paid');
      }
      if (verdict !== 'applied') {
        return verdict;
      }

      if (status !== 'paid') {
        // A return keeps the payment's own reference, which also leaves an erased request bare.
        const returned = status === 'returned' || request.status === 'paid';
        await timeline.move(tx, request, {
          status: 'failed',
          ...(returned ? { reason: 'returned' } : { providerRef }),
        });
      } else if (request.card && !gift) {
        throw new Refusal('invalid_input', {
          field: 'gift',
          problem: 'A paid gift card needs its code or link',
        });
      } else {
        const sealedGift = request.card
          ? vault.seal(JSON.stringify(gift))
          : undefined;
        await timeline.move(tx, request, { status, providerRef, sealedGift });
      }
      return verdict;
    });
