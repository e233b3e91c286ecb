import { randomUUID } from 'node:crypto';
import { payoutRoutes } from '../../contract/payouts/routes';
import { devPayoutRoutes } from '../../dev/partners/payouts/routes';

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

export const redeem = (member, id, value, more = {}) =>
  member.call(payoutRoutes.redeem, {
    params: { id },
    body: { value, ...more },
  });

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
