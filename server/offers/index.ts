import type { RewardSubject } from '../ledger/reward-matching';
import type { Core } from '../libs/core';
import type { Subject } from '../libs/subject';
import { pollFeed } from '../partners/feed.service';
import { partnersSection } from '../partners/partners.config';
import { createCatalogue } from './catalogue.service';
import { deleteClicksOfMember } from './clicks.queries';
import { feedItemSchema } from './feed-item';
import { offerRewards } from './matching.service';
import { offerHandlers } from './offers.routes';

export interface Offers extends Subject {
  rewards: RewardSubject;
  /** Polls every feed now, due or not. */
  sync(): Promise<unknown>;
}

export const createOffers = (core: Core): Offers => {
  const catalogue = createCatalogue(core);
  const pollFeeds = (force: boolean): Promise<unknown> =>
    Promise.all(
      core.config.get(partnersSection).map(
        ({ id: partnerId, offers: feed }) =>
          feed &&
          pollFeed(core, {
            name: 'offers',
            partnerId,
            feed,
            force,
            itemSchema: feedItemSchema,
            store: (tx, items) => catalogue.replace(tx, partnerId, items),
          }),
      ),
    );

  return {
    handlers: offerHandlers(core, catalogue),
    jobs: [{ name: 'poll-offer-feeds', run: () => pollFeeds(false) }],
    sync: () => pollFeeds(true),
    rewards: offerRewards,
    erase: deleteClicksOfMember,
  };
};
