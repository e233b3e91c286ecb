import { randomUUID } from 'node:crypto';
import { beforeAll } from 'vitest';
import { payoutRoutes } from '../../contract/payouts/routes';
import { devPayoutRoutes } from '../../dev/partners/payouts/routes';
import { offerSamplePayouts } from '../../dev/seed/payouts.seed';
import { giftCardsSection } from '../../server/payouts/payouts.config';
import { withServer } from './server';

/** A server with the sample methods, gift cards and rates. */
export const withPayouts = (options = {}) => {
  const server = withServer(options);
  beforeAll(async () => {
    await offerSamplePayouts(server);
    await server.advance({ seconds: 1 });
  });
  return server;
};

export const EMAIL_METHOD = {
  id: 'email',
  name: 'By email',
  countries: ['US'],
  currency: 'USD',
  destinationKind: 'email',
};

/** Adds a US card that is sold from these codes. Resolves to its id. */
export const stockCard = async (server, codes) => {
  const id = randomUUID();
  await server.configure(giftCardsSection, [
    ...server.core.config.get(giftCardsSection),
    {
      id,
      brand: 'Corner Shop',
      brandColor: '#333333',
      countries: ['US'],
      currency: 'USD',
      denominations: [5, 3],
    },
  ]);
  await server.app.payouts.addGiftCodes(id, codes);
  return id;
};

export const decide = (server, { id }, approve) =>
  server.core.db.transaction(tx => server.app.payouts.decide(tx, id, approve));

/** A member whose whole balance is `coins`. */
export const memberWith = async (server, coins, login = {}) => {
  const member = await server.signIn(login);
  await server.earn(member, coins);
  return member;
};

export const withdraw = (member, coins, more = {}, headers = {}) =>
  member.call(
    payoutRoutes.withdraw,
    {
      body: {
        method: 'email',
        destination: `${randomUUID()}@example.com`,
        coins,
        ...more,
      },
    },
    headers,
  );

export const redeem = (member, id, value, more = {}, headers = {}) =>
  member.call(
    payoutRoutes.redeem,
    { params: { id }, body: { value, ...more } },
    headers,
  );

export const reread = (member, { id }) =>
  member.call(payoutRoutes.request, { params: { id } });

export const cancel = (member, { id }) =>
  member.call(payoutRoutes.cancel, { params: { id } });

export const requestsOf = async member =>
  (await member.call(payoutRoutes.list)).items;

export const timelineOf = async (member, request) =>
  (await reread(member, request)).events.map(
    event => event.reason ?? event.status,
  );

export const providerSays = (server, { id }, status) =>
  server.call(devPayoutRoutes.report, { params: { id }, body: { status } });
