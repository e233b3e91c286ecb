import { expect } from 'vitest';
import { sendAtOnce } from '../../../dev/partners/payouts';
import { findWrongTotals } from '../../../server/ledger/audit.queries';
import { testOnPostgres } from '../../support/database';
import {
  cancel,
  memberWith,
  providerSays,
  redeem,
  requestsOf,
  stockCard,
  timelineOf,
  withPayouts,
  withdraw,
} from '../../support/payouts';
import { balanceOf } from '../../support/server';

const server = withPayouts();
const WRITERS = 50;

const atOnce = (count, write) =>
  Promise.all(Array.from({ length: count }, (_, index) => write(index)));

/** What the writers that were not refused got. Anything but a refusal fails the test. */
const winners = async (count, write) =>
  (
    await atOnce(count, index =>
      write(index).catch(error => {
        expect([409, 422]).toContain(error.status);
      }),
    )
  ).filter(Boolean);

for (const writers of [2, WRITERS]) {
  testOnPostgres(
    `of ${writers} requests for 6,000 from 8,000 coins, one is accepted`,
    async () => {
      const member = await memberWith(server, 8000);
      expect(await winners(writers, () => withdraw(member, 6000))).toHaveLength(
        1,
      );
      expect(await balanceOf(member)).toMatchObject({ confirmed: 2000 });
    },
  );
}

testOnPostgres('50 reports of a failure refund once', async () => {
  const member = await memberWith(server, 8000);
  const request = await withdraw(member, 6000);
  const answers = await atOnce(WRITERS, index =>
    providerSays(server, request, index % 2 ? 'failed' : 'returned'),
  );
  expect(answers.filter(({ verdict }) => verdict !== 'repeated')).toEqual([
    { verdict: 'applied' },
  ]);
  expect(await balanceOf(member)).toMatchObject({ confirmed: 8000 });
});

testOnPostgres(
  'a request is either cancelled or sent, never both',
  async () => {
    const endings = await atOnce(WRITERS, async () => {
      const member = await memberWith(server, 8000);
      const request = await withdraw(member, 6000);
      await winners(2, index =>
        index ? cancel(member, request) : sendAtOnce(server, request.id),
      );
      return `${await timelineOf(member, request)} ${(await balanceOf(member)).confirmed}`;
    });
    for (const ending of endings) {
      expect([
        'requested,cancelled 8000',
        'requested,processing 2000',
      ]).toContain(ending);
    }
  },
);

testOnPostgres('50 members share 10 codes, and no code twice', async () => {
  const card = await stockCard(
    server,
    await atOnce(10, index => ({ value: 5, code: `RACE-${index}` })),
  );
  const members = await atOnce(WRITERS, () => memberWith(server, 5000));
  const served = await winners(WRITERS, index =>
    redeem(members[index], card, '5'),
  );
  expect(served).toHaveLength(10);
  expect(new Set(served.map(request => request.gift.code)).size).toBe(10);
  const balances = await Promise.all(members.map(balanceOf));
  expect(balances.filter(({ confirmed }) => confirmed === 5000)).toHaveLength(
    40,
  );
});

testOnPostgres(
  'of 50 accounts asking for one destination, all but one are held',
  async () => {
    const members = await atOnce(WRITERS, () => memberWith(server, 5000));
    const requests = await atOnce(WRITERS, index =>
      withdraw(members[index], 5000, { destination: 'collector@example.com' }),
    );
    expect(requests.filter(request => !request.held)).toHaveLength(1);
  },
);

testOnPostgres(
  '50 writers earning, withdrawing, cancelling and settling leave the balance equal to its ledger',
  async () => {
    const member = await memberWith(server, 200_000);
    const endings = [
      request => cancel(member, request),
      request => providerSays(server, request, 'paid'),
      request => providerSays(server, request, 'failed'),
    ];
    await atOnce(WRITERS, async index => {
      for (let round = 0; round < 4; round++) {
        await winners(1, () =>
          withdraw(member, 5000).then(endings[(index + round) % 3]),
        );
        await server.earn(member, 100);
      }
    });

    const { paid } = await server.core.db.one<{ paid: number }>(
      `SELECT count(*) AS paid FROM withdrawals WHERE member_id = $1 AND status = 'paid'`,
      [member.id],
    );
    expect(await requestsOf(member)).not.toEqual([]);
    expect(await balanceOf(member)).toMatchObject({
      confirmed: 200_000 + WRITERS * 4 * 108 - paid * 5000,
    });
    expect(await findWrongTotals(server.core.db)).toEqual([]);
  },
);
