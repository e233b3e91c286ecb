import { offerDevRoutes } from '../../dev/partners/offers/routes.contract';

/** A feed item for Iceland, which no sample feed serves. */
export const feedOffer = (title, more = {}) => ({
  id: title,
  title,
  type: 'level',
  countries: ['IS'],
  url: 'https://partner.example/go',
  steps: [
    { id: 'install', title: 'Install', coins: 100 },
    { id: 'level-5', title: 'Reach level 5', coins: 500 },
    { id: 'level-9', title: 'Reach level 9', coins: 500 },
  ],
  ...more,
});

/** Replaces the feed of a stand-in partner. */
export const publishOffers = (server, items, partnerId = 'playhaven') =>
  server.call(offerDevRoutes.setFeed, {
    params: { partnerId },
    body: items,
  });
