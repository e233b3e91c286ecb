import {
  MIN_WITHDRAWAL_COINS,
  amountFault,
} from '../../contract/payouts/rules';
import type { HoldReason, TimelineEvent } from '../../contract/payouts/schemas';
import { deviceIdOf } from '../accounts/devices.queries';
import type { Member } from '../accounts/members.queries';
import type { Ledger } from '../ledger/ledger.service';
import type { Core } from '../libs/core';
import type { Transaction } from '../libs/database';
import type { Client } from '../libs/handler';
import { Refusal, orNotFound } from '../libs/refusal';
import { createSignal, type Signal } from '../libs/signal';
import { reserveCode } from './stock.queries';
import type { Timeline } from './timeline.service';
import {
  findHoldReason,
  insertRequest,
  lockRequest,
  type Order,
  type StoredRequest,
} from './withdrawals.queries';

export type PricedOrder = Order & { destination?: string };

interface Hold {
  id: string;
  memberId: string;
}

/** How support takes part. Both signals are heard with the member's row locked. */
export interface Holds {
  held: Signal<Hold & { reason: HoldReason }>;
  holdEnded: Signal<Hold & { outcome: 'approved' | 'declined' | 'cancelled' }>;
  /** Lets a held request go on, or fails and refunds it. */
  decide(tx: Transaction, id: string, approve: boolean): Promise<void>;
}

export interface Requests {
  holds: Holds;
  /** `member` must be locked, and the order checked against their balance. */
  open(
    tx: Transaction,
    member: Member,
    client: Client,
    order: PricedOrder,
  ): Promise<StoredRequest>;
  cancel(tx: Transaction, memberId: string, id: string): Promise<StoredRequest>;
}

export const checkAmount = (
  member: Member,
  coins: number,
  min: number = MIN_WITHDRAWAL_COINS,
): void => {
  const fault = amountFault(coins, member.confirmedCoins, min);
  if (fault) {
    throw new Refusal(fault, { field: 'coins', min });
  }
};

export const createRequests = (
  { clock, vault }: Core,
  ledger: Ledger,
  timeline: Timeline,
): Requests => {
  const holds: Holds = {
    held: createSignal(),
    holdEnded: createSignal(),
    decide: async (tx, id, approve) => {
      const request = orNotFound(await lockRequest(tx, id));
      if (!request.held) {
        throw new Refusal('not_held');
      }
      if (approve) {
        const nextTryAt = timeline.planSending(tx, request);
        const approved = await timeline.move(tx, request, {
          status: 'requested',
          reason: 'approved',
          nextTryAt,
        });
        await timeline.deliverFromStock(tx, approved);
      } else {
        await timeline.move(tx, request, {
          status: 'failed',
          reason: 'declined',
        });
      }
      await holds.holdEnded.emit(tx, {
        id,
        memberId: request.memberId,
        outcome: approve ? 'approved' : 'declined',
      });
    },
  };

  const open: Requests['open'] = async (
    tx,
    member,
    client,
    { destination, ...order },
  ) => {
    const { id: memberId, country } = member;
    const traces = {
      destinationDigest: destination && vault.digest(destination.toLowerCase()),
      deviceId: await deviceIdOf(tx, memberId, client),
    };
    const holdReason = await findHoldReason(tx, memberId, traces);
    const now = clock.now();
    const made: TimelineEvent = {
      status: 'requested',
      reason: null,
      at: now.toISOString(),
    };
    const request = await insertRequest(
      tx,
      {
        ...order,
        ...traces,
        memberId,
        country,
        holdReason,
        sealedDestination: destination ? vault.seal(destination) : null,
        events: holdReason ? [made, { ...made, reason: 'held' }] : [made],
        nextTryAt: holdReason ? undefined : timeline.planSending(tx, order),
      },
      now,
    );
    if (!request) {
      throw new Refusal('request_open');
    }

    const { id, card, coins, title, currency, fiatAmount: value } = request;
    if (
      card &&
      !request.providerId &&
      !(await reserveCode(tx, id, { cardId: card.id, currency, value }))
    ) {
      throw new Refusal('out_of_stock');
    }
    await ledger.post(tx, {
      memberId,
      source: card ? 'giftcard' : 'withdrawal',
      refId: id,
      coins: -coins,
      title,
    });
    timeline.announce(tx, request);
    if (holdReason) {
      await holds.held.emit(tx, { id, memberId, reason: holdReason });
    }
    return timeline.deliverFromStock(tx, request);
  };

  const cancel: Requests['cancel'] = async (tx, memberId, id) => {
    const request = await lockRequest(tx, id);
    if (request?.memberId !== memberId) {
      throw new Refusal('not_found');
    }
    if (request.status !== 'requested') {
      throw new Refusal('not_cancellable');
    }
    const cancelled = await timeline.move(tx, request, { status: 'cancelled' });
    if (request.held) {
      await holds.holdEnded.emit(tx, { id, memberId, outcome: 'cancelled' });
    }
    return cancelled;
  };

  return { holds, open, cancel };
};
