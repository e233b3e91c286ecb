import { addSeconds } from 'date-fns';
import type { TimelineEvent } from '../../contract/payouts/schemas';
import type { Ledger } from '../ledger/ledger.service';
import type { Core } from '../libs/core';
import type { Transaction } from '../libs/database';
import { findProvider } from './payouts.config';
import { releaseCode, takeReservedCode } from './stock.queries';
import {
  saveStep,
  type Order,
  type StepDetails,
  type StoredRequest,
} from './withdrawals.queries';

export const SEND_JOB = 'send-payouts';

type Step = Pick<TimelineEvent, 'status'> &
  Partial<Pick<TimelineEvent, 'reason'>> &
  StepDetails;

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
  /** Pays a gift card from its reserved code, and leaves any other request as it is. */
  deliverFromStock(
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

  const move: Timeline['move'] = async (
    tx,
    request,
    { status, reason = null, ...details },
  ) => {
    const { id, memberId, coins, title, card } = request;
    const moved = await saveStep(
      tx,
      id,
      { status, reason, at: clock.now().toISOString() },
      details,
    );
    if (status === 'failed' || status === 'cancelled') {
      await ledger.post(tx, {
        memberId,
        source: 'reversal',
        refId: id,
        coins,
        title,
      });
      if (card) {
        await releaseCode(tx, id);
      }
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
    deliverFromStock: async (tx, request) => {
      if (!request.card || request.providerId || request.held) {
        return request;
      }
      await move(tx, request, { status: 'processing' });
      return move(tx, request, {
        status: 'paid',
        ...(await takeReservedCode(tx, request.id)),
      });
    },
  };
};
