import { addSeconds } from 'date-fns';
import type { TimelineEvent } from '../../contract/payouts/schemas';
import type { Ledger } from '../ledger/ledger.service';
import type { Core } from '../libs/core';
import type { Transaction } from '../libs/database';
import { Refusal } from '../libs/refusal';
import { findProvider } from './payouts.config';
import { releaseCode, takeCode } from './stock.queries';
import {
  saveProgress,
  type Order,
  type StoredRequest,
} from './withdrawals.queries';

export const SEND_JOB = 'send-payouts';

type Step = Pick<TimelineEvent, 'status'> &
  Partial<Pick<TimelineEvent, 'reason'>> &
  Partial<Pick<StoredRequest, 'providerRef' | 'sealedGift'>> & {
    nextTryAt?: Date;
  };

/** Moves requests from status to status. The caller holds the locks and has checked that the move is allowed. */
export interface Timeline {
  announce(tx: Transaction, request: StoredRequest): void;
  /** Failing or cancelling also gives the coins back. */
  move(
    tx: Transaction,
    request: StoredRequest,
    step: Step,
  ): Promise<StoredRequest>;
  /** When an order that nothing holds goes to its provider, if it has one. */
  planSending(tx: Transaction, order: Order): Date | undefined;
  /** Pays a gift card from stock, or sets a code aside while it is held. Leaves any other request as it is. */
  serveFromStock(
    tx: Transaction,
    request: StoredRequest,
  ): Promise<StoredRequest>;
}

export const createTimeline = (
  { clock, config, hub, jobs }: Core,
  ledger: Ledger,
): Timeline => {
  const announce: Timeline['announce'] = (
    tx,
    { memberId, id, method, status },
  ) =>
    hub.publish(tx, `member:${memberId}`, {
      type: 'withdrawal',
      id,
      method,
      status,
    });

  /** Any step ends a hold. */
  const afterStep = (
    request: StoredRequest,
    { status, reason = null, providerRef, sealedGift = null }: Step,
  ): StoredRequest => {
    const at = clock.now().toISOString();
    return {
      ...request,
      status,
      sealedGift,
      held: false,
      providerRef: providerRef || request.providerRef,
      events: [...request.events, { status, reason, at }],
      updatedAt: at,
    };
  };

  const move: Timeline['move'] = async (tx, request, step) => {
    const { id, memberId, coins, title } = request;
    const moved = afterStep(request, step);
    tx.pipeline(saveProgress(tx, moved, step.nextTryAt));
    if (request.card && request.held) {
      tx.pipeline(releaseCode(tx, id));
    }
    if (moved.status === 'failed' || moved.status === 'cancelled') {
      await ledger.post(tx, {
        memberId,
        source: 'reversal',
        refId: id,
        coins,
        title,
      });
    }
    announce(tx, moved);
    return moved;
  };

  return {
    announce,
    move,
    planSending: (tx, { providerId, card }) => {
      if (!providerId) {
        return undefined;
      }
      // The wait is for noticing a mistyped destination, and a gift card has none.
      const wait = card
        ? 0
        : (findProvider(config, providerId)?.sendAfterSeconds ?? 0);
      tx.afterCommit(() => jobs.wake(SEND_JOB, wait));
      return addSeconds(clock.now(), wait);
    },
    serveFromStock: async (tx, request) => {
      const { card, currency, fiatAmount: value } = request;
      if (!card || request.providerId) {
        return request;
      }
      const shelf = { cardId: card.id, currency, value };
      const code = await takeCode(tx, request, shelf);
      if (!code) {
        throw new Refusal('out_of_stock');
      }
      if (request.held) {
        return request;
      }
      const processing = afterStep(request, { status: 'processing' });
      return move(tx, processing, { status: 'paid', ...code });
    },
  };
};
