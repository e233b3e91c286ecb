import { isPartnerReward } from '../../contract/ledger/schemas';
import type { Entry } from './book';

/** What is left of a reward, given its entries: partner and support pay it once between them. */
export const unpaidPartOf = (reward: number, entries: Entry[]): number => {
  const paid = entries
    .filter(
      ({ source, status }) =>
        status === 'confirmed' &&
        (source === 'support' || isPartnerReward(source)),
    )
    .reduce((sum, entry) => sum + entry.coins, 0);
  return Math.max(0, reward - paid);
};
