import type { SettleRewards } from '../ledger/rewards.service';
import type { Core } from '../libs/core';
import type { Sql, Transaction } from '../libs/database';
import { Problem } from '../libs/problem';
import { HIGHEST_CAP } from '../partners/callbacks.config';
import { findEndpoint } from '../partners/endpoints';
import { findPartner } from '../partners/partners.config';
import { judgeCalls } from './callbacks.service';
import {
  lockCall,
  updateCall,
  type LoggedCall,
  type StoredCall,
} from './calls.queries';
import { findRefusal, screenCall, type ScreenedCall } from './screening';
import { fromStored } from './stored-call';
import { isHeld, isRefused } from './verdicts';

export interface ReplayOptions {
  /** Whom to credit when the call names nobody we know. */
  memberId?: string;
  /** Lifts the cap and the check on reused signatures. It never passes a bad signature. */
  approve?: boolean;
}

export const getCall = async (sql: Sql, id: number): Promise<StoredCall> => {
  const call = await lockCall(sql, id);
  if (!call) {
    throw new Problem(`There is no call ${id}.`);
  }
  return call;
};

const lockUnsettled = async (
  tx: Transaction,
  id: number,
): Promise<StoredCall> => {
  const call = await getCall(tx, id);
  if (!isHeld(call.verdict) && !isRefused(call.verdict)) {
    throw new Problem(`Call ${id} is already settled, as "${call.verdict}".`);
  }
  return call;
};

const screenAgain = (
  core: Core,
  stored: StoredCall,
  { memberId, approve }: ReplayOptions,
): ScreenedCall => {
  const endpoint = findEndpoint(
    findPartner(core.config, stored.partnerId),
    stored.endpoint,
  );
  if (!endpoint) {
    const problem = 'Its endpoint is no longer configured';
    return { ...stored, problem, stoppedAs: stored.verdict };
  }
  const raw = fromStored(
    stored.raw,
    core.settings.secretNamed(endpoint.tokenEnv),
  );
  const call = endpoint.interpret(raw);
  // A held call was verified when it came, perhaps with a secret that has since been retired.
  const refusal = isRefused(stored.verdict)
    ? findRefusal(core, endpoint, call, { ...raw, anyAge: true })
    : undefined;
  const maxCoins = approve ? HIGHEST_CAP : endpoint.maxCoins;
  const screened = screenCall(core, { ...endpoint, maxCoins }, call, refusal);

  if (approve) {
    screened.seal = undefined;
  }
  if (memberId && 'reward' in screened) {
    screened.reward.memberId = memberId;
  }
  return screened;
};

/** Reads a kept call again, by today's configuration, and credits it if it now can be. */
export const replayCall = async (
  core: Core,
  tx: Transaction,
  settle: SettleRewards,
  { id, ...options }: ReplayOptions & { id: number },
): Promise<LoggedCall> => {
  const stored = await lockUnsettled(tx, id);
  const [judged = stored] = await judgeCalls(tx, settle, [
    { ...stored, screened: screenAgain(core, stored, options) },
  ]);
  await updateCall(tx, id, judged);
  return judged;
};

export const dismissCall = async (
  tx: Transaction,
  id: number,
): Promise<void> => {
  const call = await lockUnsettled(tx, id);
  await updateCall(tx, id, { ...call, verdict: 'dismissed' });
};
