import { expect, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import {
  memberWith,
  providerSays,
  redeem,
  requestsOf,
  reread,
  stockCard,
  withPayouts,
  withdraw,
} from '../../support/payouts';

const server = withPayouts();

const tablesHolding = async secret => {
  const { db } = server.core;
  const tables = await db.rows<{ name: string }>(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname IN ('public', 'pgboss')`,
  );
  const spellings = [secret, Buffer.from(secret).toString('hex')].map(
    text => `%${text}%`,
  );
  const found = [];
  for (const { name } of tables) {
    if (
      await db.row(`SELECT 1 FROM ${name} t WHERE t::text LIKE ANY ($1)`, [
        spellings,
      ])
    ) {
      found.push(name);
    }
  }
  return found;
};

test('destinations and codes are in no table in the clear, and in no view but the member’s', async () => {
  const card = await stockCard(server, [
    { value: 5, code: 'SECRET-CODE' },
    { value: 5, code: 'SECRET-SPARE' },
  ]);
  const member = await memberWith(server, 12_000);
  const gift = await redeem(
    member,
    card,
    '5',
    {},
    { 'idempotency-key': 'gift' },
  );
  const cash = await withdraw(
    member,
    5000,
    { destination: 'secret.robin@example.com' },
    { 'idempotency-key': 'cash' },
  );
  await providerSays(server, cash, 'paid');

  expect(await tablesHolding(member.email)).toContain('public.members');
  expect(await tablesHolding('SECRET-')).toEqual([]);
  expect(await tablesHolding('secret.robin')).toEqual([]);
  const views = await Promise.all(
    [gift, cash].map(({ id }) =>
      server.app.payouts.view(server.core.db, member.id, id, 'en'),
    ),
  );
  expect(views).toMatchObject([
    { status: 'paid' },
    { destination: 'se•••@example.com' },
  ]);
  expect(JSON.stringify([views, await requestsOf(member)])).not.toMatch(
    /secret/i,
  );
});

test('a locked account follows only its open request, which must settle before erasure', async () => {
  const member = await memberWith(server, 12_000);
  const past = await redeem(
    member,
    await stockCard(server, [{ value: 5, code: 'PAST' }]),
    '5',
  );
  const open = await withdraw(member, 5000);
  await member.call(accountRoutes.requestDeletion);
  expect(await requestsOf(member)).toMatchObject([{ id: open.id }]);
  expect(await reread(member, open)).toMatchObject({ status: 'requested' });
  await expect(reread(member, past)).rejects.toMatchObject({ status: 404 });

  const traces = async () =>
    (
      await server.core.db.one<{ count: number }>(
        `SELECT sum(num_nonnulls(sealed_destination, destination_digest, device_id, sealed_gift, provider_ref)) AS count
         FROM withdrawals WHERE member_id = $1`,
        [member.id],
      )
    ).count;
  await server.advance({ days: 31 });
  expect(await traces()).toBeGreaterThan(0);

  await providerSays(server, open, 'paid');
  await server.advance({ hours: 2 });
  expect(await traces()).toBe(0);
  expect(await providerSays(server, open, 'returned')).toEqual({
    verdict: 'applied',
  });
  expect(await traces()).toBe(0);
});
