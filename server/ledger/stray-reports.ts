import type { Sql } from '../libs/database';
import type { Entry } from './book';
import { findEntriesOfRewards } from './ledger.queries';
import { clickKeyOf, isStray } from './reward-keys';
import { paidPartOf } from './reward-cap';
import { findRewardKeysOfClicks } from './rewards.queries';

export type EntriesByReward = Map<string, Entry[]>;

/** The entries of `rewardKeys`, and of every reward on the same click as one of `withClickOf`. */
export const loadRewards = async (
  sql: Sql,
  rewardKeys: string[],
  withClickOf: string[] = [],
): Promise<EntriesByReward> => {
  const clickKeys = withClickOf.flatMap(key => clickKeyOf(key) ?? []);
  const keys = rewardKeys.concat(
    clickKeys.length > 0 ? await findRewardKeysOfClicks(sql, clickKeys) : [],
  );
  const rewards: EntriesByReward = new Map(keys.map(key => [key, []]));
  for (const entry of await findEntriesOfRewards(sql, [...rewards.keys()])) {
    rewards.get(entry.rewardKey ?? '')?.push(entry);
  }
  return rewards;
};

const isReported = (entries: Entry[]): boolean =>
  entries.some(
    ({ source, status }) => source === 'offer' && status === 'confirmed',
  );

/** What a stray did not pay because support had. */
const withheldPartOf = (entries: Entry[]): number =>
  entries.reduce(
    (sum, { status, coins, history }) =>
      status === 'confirmed' && history.at(-1)?.reason === 'paid_by_support'
        ? sum + (history.at(-2)?.coins ?? 0) - coins
        : sum,
    0,
  );

/**
 * Coins paid under other keys that may be for this reward's work. A stray may be
 * the report of any unreported step, so strays and support's credits for those
 * steps count against each other. A partner's own reports never do.
 */
export const paidElsewhere = (
  rewardKey: string,
  rewards: EntriesByReward,
): number => {
  const clickKey = clickKeyOf(rewardKey);
  let byStrays = 0;
  let bySupport = 0;
  for (const [key, entries] of rewards) {
    if (!clickKey || key === rewardKey || clickKeyOf(key) !== clickKey) {
      continue;
    }
    if (isStray(key)) {
      byStrays += paidPartOf(entries);
      bySupport -= withheldPartOf(entries);
    } else if (!isReported(entries)) {
      bySupport += paidPartOf(entries);
    }
  }
  if (isStray(rewardKey)) {
    return Math.max(0, bySupport);
  }
  return isReported(rewards.get(rewardKey) ?? []) ? 0 : byStrays;
};
