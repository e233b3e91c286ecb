import type { RewardCall, SettleRewards } from '../ledger/rewards.service';
import { createBatcher } from '../libs/batcher';
import type { Core } from '../libs/core';
import { memberIdOf } from '../partners/member-alias';
import type { RawCall, Reading } from '../partners/own-dialect';
import { insertCalls, type Verdict } from './calls.queries';

export interface ReceivedCall {
  partnerId: string;
  maxCoins: number;
  raw: RawCall;
  reading: Reading;
}

/** Resolves once the call, and whatever it credited, is committed. */
export type TakeCall = (call: ReceivedCall) => Promise<Verdict>;

const MAX_BATCH = 100;

/** Why a call must not reach the ledger, if it must not. */
const screen = ({ reading, maxCoins }: ReceivedCall): Verdict | undefined => {
  if ('fault' in reading) {
    return reading.fault;
  }
  const { test, status, coins } = reading.event;
  if (test) {
    return 'test';
  }
  return coins > maxCoins && status !== 'reversed' && status !== 'rejected'
    ? 'over_cap'
    : undefined;
};

export const createCallTaker = (
  { db, vault, clock }: Core,
  settle: SettleRewards,
): TakeCall =>
  createBatcher(MAX_BATCH, (batch: ReceivedCall[]) =>
    db.transaction(async tx => {
      const calls = batch.map(received => {
        const { partnerId, reading, maxCoins } = received;
        const event = 'event' in reading ? reading.event : null;
        const memberId = memberIdOf(vault, partnerId, event?.member);
        const held = screen(received);
        const reward: RewardCall | undefined =
          event && !held
            ? {
                ...event,
                partnerId,
                memberId,
                coins: Math.min(event.coins, maxCoins),
              }
            : undefined;
        return {
          partnerId,
          raw: JSON.stringify(received.raw),
          event,
          memberId,
          held,
          reward,
        };
      });

      const rewards = calls.flatMap(({ reward }) => reward ?? []);
      const settled = rewards.length > 0 ? await settle(tx, rewards) : [];
      const outcomes = new Map(settled.map(outcome => [outcome.call, outcome]));

      const receivedAt = clock.now().toISOString();
      const logged = calls.map(({ reward, held, ...call }) => {
        const outcome = reward && outcomes.get(reward);
        return {
          ...call,
          receivedAt,
          verdict: outcome?.verdict ?? held ?? 'unreadable',
          memberId: outcome ? outcome.transaction.memberId : call.memberId,
          rewardKey: outcome?.transaction.rewardKey ?? null,
        };
      });
      await insertCalls(tx, logged);
      return logged.map(({ verdict }) => verdict);
    }),
  );
