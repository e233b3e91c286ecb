import type { PartnerStatus } from '../../contract/ledger/schemas';
import { takeOffer } from '../partners/offers/take-offer';
import type { Seeder } from './cast';

/** By days ago: the offer that the member started, and what the partner said of each step. */
const MEMBER_OFFERS: Record<number, [string, ...PartnerStatus[]]> = {
  24: ['Velvet Solitaire', 'confirmed'],
  16: ['Wordtrail', 'confirmed', 'confirmed'],
  9: ['Shopfront', 'confirmed'],
  4: ['Pocketwise', 'confirmed'],
  0: ['Jigsaw Harbor', 'confirmed', 'confirmed', 'pending'],
};

const CROWD_OFFERS = ['Tiny Orchard', 'Comet Miners', 'Nightstand'];

export const offerSeeder: Seeder = {
  configure: async ({ app }) => {
    await app.offers.sync();
  },
  liveDay: async (stage, { member, crowd }, daysAgo) => {
    const [title, ...statuses] = MEMBER_OFFERS[daysAgo] ?? [];
    if (title) {
      const { report } = await takeOffer(stage, member, title);
      for (const [index, status] of statuses.entries()) {
        await report(index, status);
      }
    }
    const neighbour = crowd[daysAgo];
    const theirs = CROWD_OFFERS[daysAgo % CROWD_OFFERS.length];
    if (neighbour && theirs) {
      await (await takeOffer(stage, neighbour, theirs)).report(0);
    }
  },
};
