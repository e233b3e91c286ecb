import type { RewardSubject } from '../ledger/rewards.service';
import type { Core } from '../libs/core';
import type { Subject } from '../libs/subject';

export interface Offers extends Subject {
  rewards: RewardSubject;
}

export const createOffers = (_core: Core): Offers => ({
  rewards: { match: async () => new Map(), record: async () => {} },
});
