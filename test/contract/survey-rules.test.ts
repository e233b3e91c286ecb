import { describe, expect, test } from 'vitest';
import {
  answerSchemaFor,
  incomeBandsIn,
  questionIn,
} from '../../contract/surveys/answers';
import { meets } from '../../contract/surveys/matching';
import {
  UNMEASURED,
  finishRateOf,
  meritsOf,
  shownRating,
  surveyScore,
  typicalMinutesOf,
} from '../../contract/surveys/ranking';

const stated = { coins: 600, minutes: 10, rating: null, conversion: null };

test.each([
  [100, 5, 5, 18.97],
  [300, 30, 3, 4.37],
  [150, 10, 5, 13.5],
  [200, 10, 3, 10.8],
  [660, 30, 5, 16.04],
  [300, 10, 5, 27],
])(
  '%i coins for %i minutes rated %i scores %f',
  (coins, minutes, rating, score) => {
    expect(surveyScore(coins, minutes, rating)).toBeCloseTo(score, 2);
  },
);

test('the rating starts at the partner’s, or 3.5, and moves toward the members’', () => {
  expect(shownRating(stated, UNMEASURED)).toBe(3.5);
  const afterOnes = ratings =>
    shownRating(
      { ...stated, rating: 5 },
      { ...UNMEASURED, ratings, ratingSum: ratings },
    );
  expect([0, 1, 5, 95].map(afterOnes)).toEqual([5, 4.3, 3, 1.2]);
});

test('expected pay starts from the partner’s figures and ends at the measured ones', () => {
  const promised = { ...stated, conversion: 0.8 };
  expect(meritsOf(promised, UNMEASURED).likely).toBeCloseTo(
    (0.8 * 600) / (0.8 * 10 + 0.2 * 3),
  );
  // A quarter finish, in 20 minutes; the rest lose 4.
  const measured = {
    ...UNMEASURED,
    ended: 4000,
    completed: 1000,
    completedSeconds: 1_200_000,
    lostSeconds: 720_000,
  };
  expect(meritsOf(promised, measured).likely).toBeCloseTo(
    (0.25 * 600) / (0.25 * 20 + 0.75 * 4),
    0,
  );
});

test('measured figures are shown from the tenth ended attempt', () => {
  const figures = ended => ({
    ...UNMEASURED,
    ended,
    completed: 4,
    completedSeconds: 4 * 25 * 60,
  });
  expect([finishRateOf(figures(9)), typicalMinutesOf(figures(9))]).toEqual([
    null,
    null,
  ]);
  expect([finishRateOf(figures(10)), typicalMinutesOf(figures(10))]).toEqual([
    0.4, 25,
  ]);
});

describe('an answer', () => {
  const read = (id, country, given) =>
    answerSchemaFor(questionIn(id, country), country).safeParse(given).data;

  test.each([
    ['postcode', 'US', ' 60614-1234 ', '60614'],
    ['postcode', 'GB', 'n11aa', 'N1 1AA'],
    ['postcode', 'CA', 'k1a 0b1', 'K1A0B1'],
    ['postcode', 'NL', '1012 ab', '1012AB'],
    ['postcode', 'PL', '00950', '00950'],
    ['postcode', 'BR', '01.310-100', '01310100'],
    ['postcode', 'JP', '〒１００－０００１', '1000001'],
    ['postcode', 'SA', '١١٥٦٤', '11564'],
    ['householdSize', 'IN', ' ४ ', 4],
    ['trips', 'US', 0, 0],
    ['pets', 'US', ['cat', 'dog', 'cat'], ['dog', 'cat']],
  ])(
    'to %s in %s, given as %j, is stored as %j',
    (id, country, given, stored) => {
      expect(read(id, country, given)).toEqual(stored);
      expect(read(id, country, stored)).toEqual(stored);
    },
  );

  test.each([
    ['postcode', 'US', '6061'],
    ['postcode', 'DE', 'N1 1AA'],
    ['householdSize', 'US', 0],
    ['householdSize', 'DE', '2,5'],
    ['trips', 'US', ''],
    ['cars', 'US', ['one', 'two']],
    ['cars', 'US', []],
    ['pets', 'US', ['dog', 'none']],
    ['ethnicity', 'GB', ['hispanic']],
  ])('to %s in %s cannot be %j', (id, country, given) => {
    expect(read(id, country, given)).toBeUndefined();
  });
});

test('questions suit the country', () => {
  expect(questionIn('ethnicity', 'FR')).toBeUndefined();
  expect(questionIn('postcode', 'AE')).toBeUndefined();
  expect(incomeBandsIn('JP')).toMatchObject({
    currency: 'JPY',
    edges: expect.arrayContaining([4_000_000]),
  });
});

test('a British district does not take in a longer one', () => {
  const inN1 = { question: 'postcode', anyOf: ['N1 *'] };
  expect(['N1 1AA', 'N11 1AA'].map(code => meets(inN1, code))).toEqual([
    true,
    false,
  ]);
});
