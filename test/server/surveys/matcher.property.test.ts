import fc from 'fast-check';
import { expect, test } from 'vitest';
import { UNMEASURED } from '../../../contract/surveys/ranking';
import { toListing } from '../../../server/surveys/matching/listing';
import { Market } from '../../../server/surveys/matching/market';

const NOW = 1000;
const CHOICES = {
  cars: ['none', 'one', 'two'],
  area: ['city', 'town', 'rural'],
  pets: ['dog', 'cat', 'fish'],
  postcode: ['10001', '100*', '2*', '30003'],
};
const someOf = values => fc.subarray(values, { minLength: 1 });
const mostly = (usual, other) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight: 5 }, other);
const range = fc
  .tuple(fc.nat(4), fc.nat(6))
  .map(([min, width]) => [min, min + width]);

const condition = fc.oneof(
  ...Object.entries(CHOICES).map(([question, values]) =>
    fc.record(
      {
        question: fc.constant(question),
        anyOf: someOf(values),
        noneOf: fc.subarray(values, { maxLength: 1 }),
      },
      { requiredKeys: ['question'] },
    ),
  ),
  fc.record({
    question: fc.constantFrom('age', 'trips'),
    ranges: fc.array(range, { minLength: 1, maxLength: 2 }),
  }),
);

const survey = fc.record({
  coins: fc.constantFrom(100, 200, 300),
  minutes: fc.constantFrom(5, 10, 20),
  rating: fc.constantFrom(null, 2.5, 5),
  conversion: fc.constantFrom(null, 0.2),
  countries: mostly(['US'], someOf(['US', 'CA'])),
  language: mostly('en', fc.constant('fr')),
  devices: mostly(['phone', 'tablet'], fc.subarray(['phone', 'tablet'])),
  qualifications: fc.array(condition, { maxLength: 6 }),
  fullQuotas: mostly(
    [],
    fc.array(fc.array(condition, { maxLength: 2 }), { maxLength: 2 }),
  ),
  exclusionGroup: mostly(null, fc.constantFrom('tried', 'untried')),
  expiresAt: mostly(null, fc.constantFrom(NOW - 1, NOW, NOW + 1)),
  pausedUntil: mostly(undefined, fc.constantFrom(NOW, NOW + 1)),
  past: mostly(null, fc.constantFrom('tried', 'hidden', 'withdrawn')),
  source: mostly('first poll', fc.constantFrom('second poll', 'member feed')),
});

const answerOr = answers =>
  fc.oneof(fc.constant(undefined), fc.option(answers, { freq: 10 }));
const person = fc.record({
  country: fc.constant('US'),
  languages: mostly(['en'], someOf(['en', 'fr'])),
  device: fc.constantFrom('phone', 'tablet'),
  facts: fc.record({
    age: fc.nat(8),
    trips: answerOr(fc.nat(8)),
    cars: answerOr(fc.constantFrom(['none'], ['one'])),
    area: answerOr(fc.constantFrom(['city'], ['rural'])),
    pets: answerOr(someOf(CHOICES.pets)),
    postcode: answerOr(fc.constantFrom('10001', '10002', '20002')),
  }),
});

/** The rules as the manual words them, with no index and no code of the product's. */
const stateOf = ({ question, anyOf, noneOf, ranges }, facts) => {
  const answer = facts[question];
  if (answer === undefined) {
    return 'unknown';
  }
  if (answer === null) {
    return 'failed';
  }
  const hits = values =>
    values.filter(value =>
      [answer]
        .flat()
        .some(given => new RegExp(`^${value.replace('*', '.*')}$`).test(given)),
    );
  const checks = [
    anyOf && hits(anyOf).length > 0,
    noneOf && hits(noneOf).length === 0,
    ranges && ranges.some(([min, max]) => min <= answer && answer <= max),
  ];
  return checks.includes(false) ? 'failed' : 'met';
};

const plainlyOpen = (one, { country, languages, device, facts }) => {
  const states = conditions => conditions.map(each => stateOf(each, facts));
  const isOut =
    one.past !== null ||
    one.exclusionGroup === 'tried' ||
    one.pausedUntil > NOW ||
    (one.expiresAt !== null && one.expiresAt <= NOW) ||
    !one.countries.includes(country) ||
    !languages.includes(one.language) ||
    !one.devices.includes(device) ||
    states(one.qualifications).includes('failed') ||
    one.fullQuotas.some(quota => states(quota).every(state => state === 'met'));
  const undecided = [
    one.qualifications,
    ...one.fullQuotas.filter(quota => !states(quota).includes('failed')),
  ];
  const open = new Set(
    undecided
      .flat()
      .filter(each => stateOf(each, facts) === 'unknown')
      .map(each => each.question),
  );
  return isOut || open.size > 3 ? null : [...open].sort();
};

test('the fast matcher agrees with a plain reading of the rules, page by page', async () => {
  let matchesSeen = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(survey, { maxLength: 300, size: 'max' }),
      fc.array(person, { minLength: 1, maxLength: 5 }),
      fc.constantFrom('best', 'likely', 'shortest', 'highest'),
      fc.integer({ min: 1, max: 30 }),
      async (drawn, people, order, limit) => {
        const listings = drawn.map((one, index) =>
          toListing(
            { ...one, id: `s${index}` },
            { ...UNMEASURED, pausedUntil: one.pausedUntil },
          ),
        );
        const from = source =>
          listings.filter(listing => listing.survey.source === source);
        const idsOf = past =>
          new Set(
            listings
              .filter(listing => listing.survey.past === past)
              .map(({ id }) => id),
          );
        const isLive = listing => listing.survey.past !== 'withdrawn';
        const first = await Market.EMPTY.with(from('first poll'));
        const market = await first.with(from('second poll'), isLive);
        const extra = from('member feed').filter(isLive);

        for (const who of people) {
          const seeker = {
            ...who,
            tried: idsOf('tried'),
            hidden: idsOf('hidden'),
            triedGroups: new Set(['tried']),
          };
          const found = [];
          for (let page; !page || page.length === limit; found.push(...page)) {
            page = market.search(seeker, {
              order,
              limit,
              extra,
              now: NOW,
              after: found.at(-1)?.listing,
            });
          }

          const expected = listings
            .toSorted((a, b) => (a.id < b.id ? -1 : 1))
            .sort((a, b) => a.minutes - b.minutes)
            .sort((a, b) => b.merits[order] - a.merits[order])
            .map(listing => [listing.id, plainlyOpen(listing.survey, who)])
            .filter(([, open]) => open);
          expect(
            found.map(({ listing, open }) => [listing.id, open.toSorted()]),
          ).toEqual(expected);
          matchesSeen += found.length;
        }
      },
    ),
    { seed: 20270107, numRuns: 100 },
  );
  expect(matchesSeen).toBeGreaterThan(5000);
});
