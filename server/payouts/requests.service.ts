import {
  MIN_WITHDRAWAL_COINS,
  amountFault,
} from '../../contract/payouts/rules';
import type { HoldReason } from '../../contract/payouts/schemas';
import { deviceIdOf } from '../accounts/devices.queries';
import type { Ledger } from '../ledger/ledger.service';
import type { Caller } from '../libs/caller';
import type { Core } from '../libs/core';
import type { Transaction } from '../libs/database';
import type { Client } from '../libs/handler';
import { Refusal, orNotFound } from '../libs/refusal';
import { createSignal, type Signal } from '../libs/signal';
import type { Timeline } from './timeline.service';
import {
  insertRequest,
  lockRequest,
  lockTraces,
  type Order,
  type StoredRequest,
} from './withdrawals.queries';

/** Who asks to cash out, with their wallet locked. */
export interface Buyer {
  tx: Transaction;
  country: string;
  balance: number;
}

export type PricedOrder = Order & { destination?: string };

interface Call {
  tx: Transaction;
  caller: Caller;
  client: Client;
}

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
  /** `price` must check the order against the buyer's balance. */
  open(
    call: Call,
    price: (buyer: Buyer) => Promise<PricedOrder>,
  ): Promise<StoredRequest>;
  cancel(tx: Transaction, memberId: string, id: string): Promise<StoredRequest>;
}

export const checkAmount = (
  buyer: Buyer,
  coins: number,
  min: number = MIN_WITHDRAWAL_COINS,
): void => {
  const fault = amountFault(coins, buyer.balance, min);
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
        await timeline.serveFromStock(tx, approved);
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

  const record = async (
    { tx, caller, client }: Call,
    { destination, ...order }: PricedOrder,
  ): Promise<StoredRequest> => {
    const traces = {
      destinationDigest: destination && vault.digest(destination.toLowerCase()),
      deviceId: await deviceIdOf(tx, caller.id, client),
    };
    tx.pipeline(lockTraces(tx, traces));
    const request = await insertRequest(
      tx,
      {
        memberId: caller.id,
        country: caller.country,
        sealedDestination: destination ? vault.seal(destination) : null,
        nextTryAt: timeline.planSending(tx, order),
        ...order,
        ...traces,
      },
      clock.now(),
    );
    if (!request) {
      throw new Refusal('request_open');
    }
    return request;
  };

  const open: Requests['open'] = async (call, price) => {
    const {
      tx,
      caller: { id: memberId, country },
    } = call;
    const request = await ledger.withBook(tx, [memberId], async book => {
      const balance = book.wallet(memberId).confirmedCoins;
      const recorded = await record(
        call,
        await price({ tx, country, balance }),
      );
      const { id: refId, card, coins, title } = recorded;
      book.add({
        memberId,
        source: card ? 'giftcard' : 'withdrawal',
        refId,
        coins: -coins,
        title,
      });
      return recorded;
    });
    timeline.announce(tx, request);
    if (request.holdReason) {
      await holds.held.emit(tx, {
        id: request.id,
        memberId,
        reason: request.holdReason,
      });
    }
    return timeline.serveFromStock(tx, request);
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
