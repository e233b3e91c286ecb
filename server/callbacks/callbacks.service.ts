import type { SettleRewards } from '../ledger/rewards.service';
import { createBatcher } from '../libs/batcher';
import type { Core } from '../libs/core';
import type { Transaction } from '../libs/database';
import { insertCalls, type Judgement } from './calls.queries';
import type { ScreenedCall } from './screening';
import { bindSignatures } from './signatures.queries';
import type { Verdict } from './verdicts';

interface ReceivedCall {
  partnerId: string;
  endpoint: string;
  raw: string;
  screened: ScreenedCall;
}

/** Resolves once the call, and whatever it credited, is committed. */
export type TakeCall = (call: ReceivedCall) => Promise<Verdict>;

const MAX_BATCH = 16;
const BATCHES_AT_ONCE = 3;

/** Credits the calls that may be credited, and adds what became of each. */
export const judgeCalls = async <Call extends { screened: ScreenedCall }>(
  tx: Transaction,
  settle: SettleRewards,
  calls: Call[],
): Promise<(Omit<Call, 'screened'> & Judgement)[]> => {
  const seals = calls.flatMap(({ screened }) => screened.seal ?? []);
  const meanings = seals.length > 0 ? await bindSignatures(tx, seals) : null;
  const isReused = ({ seal }: ScreenedCall): boolean =>
    seal !== undefined && meanings?.get(seal.signedText) !== seal.meaning;

  const rewards = calls.flatMap(({ screened }) =>
    'reward' in screened && !isReused(screened) ? screened.reward : [],
  );
  const settled = rewards.length > 0 ? await settle(tx, rewards) : [];
  const outcomes = new Map(settled.map(outcome => [outcome.call, outcome]));

  return calls.map(({ screened, ...call }) => {
    const outcome =
      'reward' in screened ? outcomes.get(screened.reward) : undefined;
    return Object.assign(call, {
      event: screened.event,
      problem: screened.problem,
      verdict:
        'stoppedAs' in screened
          ? screened.stoppedAs
          : (outcome?.verdict ?? 'reused_signature'),
      memberId: outcome ? outcome.transaction.memberId : screened.memberId,
      rewardKey: outcome?.transaction.rewardKey ?? null,
    } satisfies Judgement);
  });
};

export const createCallTaker = (
  { db, clock }: Core,
  settle: SettleRewards,
): TakeCall =>
  createBatcher(
    MAX_BATCH,
    (batch: ReceivedCall[]) =>
      db.transaction(async tx => {
        const judged = await judgeCalls(tx, settle, batch);
        tx.pipeline(insertCalls(tx, judged, clock.now()));
        return judged.map(({ verdict }) => verdict);
      }),
    BATCHES_AT_ONCE,
  );
