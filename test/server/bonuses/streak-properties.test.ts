import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dailyBonusOf } from '../../../server/libs/streak';

const HOUR = 3_600_000;
// Among them: clocks that change at midnight, odd offsets and both sides of the date line.
const ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'America/Havana',
  'Africa/Cairo',
  'Asia/Beirut',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const zone = fc.constantFrom(...ZONES);
const start = fc
  .integer({ min: 0, max: 365 * 24 })
  .map(hours => Date.parse('2027-01-01') + hours * HOUR);
const gap = fc
  .integer({ min: 0, max: 40 * 60 })
  .map(minutes => minutes * 60_000);
const options = { seed: 2027, numRuns: 150 };

const calendars = new Map(
  ZONES.map(timeZone => [
    timeZone,
    new Intl.DateTimeFormat('sv', { timeZone }),
  ]),
);
const dateAt = (instant, timeZone) => calendars.get(timeZone).format(instant);

const newRecord = timeZone => ({
  timeZone,
  streakDays: 0,
  lastDailyClaim: null,
  previousTimeZone: null,
  timeZoneChangedAt: null,
});

const tryClaim = (record, now) => {
  const bonus = dailyBonusOf(record, new Date(now));
  if (!bonus.claimed) {
    record.streakDays = bonus.day;
    record.lastDailyClaim = dateAt(now, record.timeZone);
  }
  return bonus;
};

test('each date pays once, by the run of dates that ends on it', () => {
  fc.assert(
    fc.property(
      zone,
      start,
      fc.array(gap, { minLength: 30, maxLength: 60 }),
      (timeZone, now, gaps) => {
        const record = newRecord(timeZone);
        const runEndingOn = new Map();
        for (const wait of gaps) {
          now += wait;
          const date = Date.parse(dateAt(now, timeZone));
          const run = (runEndingOn.get(date - 24 * HOUR) ?? 0) + 1;
          expect(tryClaim(record, now)).toMatchObject({
            claimed: runEndingOn.has(date),
            day: run,
            coins: Math.min(160, 10 + 5 * run),
          });
          runEndingOn.set(date, run);
        }
      },
    ),
    options,
  );
});

test('a traveller who claims when told to never loses the streak, and gains two days at most', () => {
  const trips = fc.array(
    fc.tuple(zone, fc.double({ min: 0, max: 0.99, noNaN: true })),
    {
      minLength: 5,
      maxLength: 5,
    },
  );
  fc.assert(
    fc.property(zone, start, trips, (home, first, moves) => {
      const record = newRecord(home);
      let [now, claims] = [first, 0];
      for (const [destination, partOfDay] of moves) {
        for (let day = 0; day < 9; day++) {
          const waiting = dailyBonusOf(record, new Date(now));
          now = waiting.claimed ? Date.parse(waiting.nextClaimAt) : now;
          expect(tryClaim(record, now)).toMatchObject({
            claimed: false,
            day: ++claims,
          });
        }
        now += Math.floor(partOfDay * 23 * HOUR);
        record.previousTimeZone = record.timeZone;
        record.timeZone = destination;
        record.timeZoneChangedAt = new Date(now).toISOString();
      }
      expect(claims).toBeLessThanOrEqual(
        Math.ceil((now - first) / (24 * HOUR)) + 3,
      );
      expect(dailyBonusOf(record, new Date(now)).coins).toBe(160);
    }),
    { ...options, numRuns: 60 },
  );
});

test.each(ZONES)(
  'in %s the next claim opens exactly when the date turns, all year',
  timeZone => {
    const record = newRecord(timeZone);
    let now = Date.parse('2027-01-01T12:00:00Z');
    for (let day = 0; day < 365; day++) {
      now = Date.parse(tryClaim(record, now).nextClaimAt);
      expect(dateAt(now - 1, timeZone)).toBe(record.lastDailyClaim);
      expect(dateAt(now, timeZone)).not.toBe(record.lastDailyClaim);
    }
    expect(record.streakDays).toBe(365);
  },
);
