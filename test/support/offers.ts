import { offerRoutes } from '../../contract/offers/routes';
import { offerDevRoutes } from '../../dev/partners/offers/routes.contract';
import { takeOffer } from '../../dev/partners/offers/take-offer';
import { creditTicket, openTicket } from './tickets';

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

/** Starts the published offer "Castle", and gives what the partner and support can then do. */
export const startCastle = async (server, member) => {
  const taken = await takeOffer(server, member, 'Castle');
  const detail = () => member.call(offerRoutes.detail, { params: taken.offer });
  const claim = step =>
    openTicket(member, {
      category: 'missing_coins',
      about: { kind: 'offerStep', id: taken.clickId, step },
    });
  return {
    ...taken,
    member,
    detail,
    claim,
    credit: async (step, coins) =>
      creditTicket(
        await server.signIn({ role: 'agent' }),
        await claim(step),
        coins,
      ),
    statuses: async () =>
      (await detail()).click.progress.map(step => step.status),
    confirm: (coins, more) =>
      server.earn(member, coins, {
        kind: 'offer',
        partnerId: 'playhaven',
        ...more,
      }),
  };
};
