import { LRUCache } from 'lru-cache';
import { PAGE_SIZE } from '../../contract/common';
import type { offerRoutes } from '../../contract/offers/routes';
import { CATEGORY_OF } from '../../contract/offers/rules';
import type { RouteRequest, RouteResponse } from '../../contract/route';
import type { Caller } from '../libs/caller';
import type { Core } from '../libs/core';
import type { Transaction } from '../libs/database';
import { toPage } from '../libs/paging';
import { partnersSection } from '../partners/partners.config';
import { findStartedOfferIds } from './clicks.queries';
import type { FeedItem } from './feed-item';
import { listingOf, presentOffer, type Listing } from './listing';
import {
  findOffersOfCountry,
  replaceOffers,
  type OfferRow,
} from './offers.queries';

type ListRoute = typeof offerRoutes.list;

export interface Catalogue {
  pageFor(
    member: Caller,
    query: RouteRequest<ListRoute>['query'],
  ): Promise<RouteResponse<ListRoute>>;
  replace(tx: Transaction, partnerId: string, items: FeedItem[]): Promise<void>;
}

const MAX_CACHED_OFFERS = 200_000;

export const createCatalogue = ({
  db,
  bus,
  config,
  clock,
}: Core): Catalogue => {
  const emptyCache = (): LRUCache<string, OfferRow[]> =>
    new LRUCache({
      maxSize: MAX_CACHED_OFFERS,
      sizeCalculation: offers => offers.length + 1,
      ignoreFetchAbort: true,
      fetchMethod: country =>
        findOffersOfCountry(
          db,
          country,
          config.get(partnersSection).map(partner => partner.id),
        ),
    });
  let byCountry = emptyCache();
  // Replaced, so that a load already on its way cannot put the old offers back.
  const forget = (): void => {
    byCountry = emptyCache();
  };
  const changes = bus.topic<string>('offers');
  changes.listen(forget);
  bus.onGap(forget);

  return {
    replace: async (tx, partnerId, items) => {
      if (await replaceOffers(tx, partnerId, items)) {
        await changes.sendWith(tx, partnerId);
      }
    },
    pageFor: async (member, { category, cursor }) => {
      const offers = await byCountry.forceFetch(member.country);
      const started = await findStartedOfferIds(db, member.id);
      const now = clock.now();
      const isWanted = ({ id, terms }: OfferRow): boolean =>
        !started.has(id) && (!category || CATEGORY_OF[terms.type] === category);

      const found: { next: number; listing: Listing }[] = [];
      let next = Number(cursor ?? 0);
      while (next < offers.length && found.length <= PAGE_SIZE) {
        const offer = offers[next++];
        const listing =
          offer && isWanted(offer) && listingOf(config, offer, now);
        if (listing) {
          found.push({ next, listing });
        }
      }
      return {
        ...toPage(
          found,
          row => row.next,
          row => presentOffer(row.listing, member.language),
        ),
        startedCount: started.size,
      };
    },
  };
};
