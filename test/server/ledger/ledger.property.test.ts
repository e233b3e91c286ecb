import fc from 'fast-check';
import { expect, test } from 'vitest';
import { partnerStatusSchema } from '../../../contract/ledger/schemas';
import { Book } from '../../../server/ledger/book';
import { applyWord } from '../../../server/ledger/partner-transaction';
import { unpaidPartOf } from '../../../server/ledger/reward-cap';

const RUNS = { seed: 20270107, numRuns: 3000 };
const REWARD = 1100;

const calls = fc.array(
  fc.record({
    refId: fc.constantFrom('a', 'b'),
    status: fc.constantFrom(...partnerStatusSchema.options),
    coins: fc.integer({ min: 0, max: REWARD }),
  }),
  { maxLength: 12 },
);

/** One member's wallet and one attempt, which two transactions may pay for. */
const openAttempt = (lifetimeCoins = 0) => {
  const wallet = {
    id: 'm',
    confirmedCoins: 0,
    pendingCoins: 0,
    lifetimeCoins,
    confirmedSurveys: 0,
    walletVersion: 0,
    timeZone: 'UTC',
  };
  const book = new Book([wallet], '2027-01-07T00:00:00.000Z');
  const entries = [];
  const transactions = {};
  const hear = ({ refId, ...word }, callId) => {
    transactions[refId] ??= {
      refId,
      memberId: 'm',
      kind: 'survey',
      rewardKey: 'r',
      status: null,
      coins: 0,
      spentCallIds: [],
    };
    return applyWord(
      transactions[refId],
      { ...word, callId: String(callId) },
      { book, entries, title: null, screenOutFloor: () => 10 },
    );
  };
  const sum = (status, sources?) =>
    entries
      .filter(
        entry =>
          entry.status === status && (sources?.includes(entry.source) ?? true),
      )
      .reduce((total, entry) => total + entry.coins, 0);
  return { wallet, book, entries, hear, sum };
};

test('the running totals always equal the sums of the entries', () => {
  fc.assert(
    fc.property(calls, fc.nat(250_000), (heard, lifetime) => {
      const { wallet, hear, sum } = openAttempt(lifetime);
      heard.forEach(hear);
      expect(wallet).toMatchObject({
        confirmedCoins: sum('confirmed'),
        pendingCoins: sum('pending'),
        lifetimeCoins: lifetime + sum('confirmed'),
      });
    }),
    RUNS,
  );
});

test('a repeat of a call already applied changes nothing, however late it comes', () => {
  fc.assert(
    fc.property(calls, heard => {
      const { wallet, hear } = openAttempt(50_000);
      const applied = heard.map(hear);
      const before = { ...wallet };
      heard.forEach((call, index) => applied[index] && hear(call, index));
      expect(wallet).toEqual(before);
    }),
    RUNS,
  );
});

test('reversing every transaction leaves nothing, cashback included', () => {
  fc.assert(
    fc.property(calls, heard => {
      const { wallet, hear } = openAttempt(200_000);
      [
        ...heard,
        ...['a', 'b'].map(refId => ({ refId, status: 'reversed', coins: 1 })),
      ].forEach(hear);
      expect(wallet).toMatchObject({
        confirmedCoins: 0,
        pendingCoins: 0,
        confirmedSurveys: 0,
      });
    }),
    RUNS,
  );
});

test('support and the partner together never pay more than the reward, in any order', () => {
  fc.assert(
    fc.property(
      calls,
      fc.nat(12),
      fc.nat(REWARD),
      (heard, creditAt, wanted) => {
        const { book, entries, hear, sum } = openAttempt();
        heard.forEach((call, index) => {
          if (index === creditAt) {
            const coins = Math.min(wanted, unpaidPartOf(REWARD, entries));
            entries.push(
              book.add({
                memberId: 'm',
                source: 'support',
                refId: 'ticket',
                coins,
              }),
            );
          }
          hear(call, index);
          expect(sum('confirmed', ['survey', 'support'])).toBeLessThanOrEqual(
            REWARD,
          );
        });
      },
    ),
    RUNS,
  );
});
