import type { RewardSubject } from '../ledger/rewards.service';
import type { Core } from '../libs/core';
import type { Subject } from '../libs/subject';
import { createCatalogue } from './catalogue.service';
import { deleteClicksOfMember } from './clicks.queries';
import { offerRewards } from './matching.service';
import { offerHandlers } from './offers.routes';

export interface Offers extends Subject {
  rewards: RewardSubject;
}

export const createOffers = (core: Core): Offers => ({
  handlers: offerHandlers(core, createCatalogue(core)),
  rewards: offerRewards,
  erase: deleteClicksOfMember,
});
