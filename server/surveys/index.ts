import type { Ledger } from '../ledger/ledger.service';
import type { RewardSubject } from '../ledger/rewards.service';
import type { Core } from '../libs/core';
import type { Subject } from '../libs/subject';

export interface Surveys extends Subject {
  rewards: RewardSubject;
}

export const createSurveys = (_core: Core, _ledger: Ledger): Surveys => ({
  rewards: { match: async () => new Map(), record: async () => {} },
});
