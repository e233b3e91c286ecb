import { subHours, subMinutes } from 'date-fns';
import type { AchievementMetric } from '../../contract/compete/schemas';
import {
  dropsSection,
  missionsSection,
} from '../../server/bonuses/bonuses.config';
import {
  achievementsSection,
  racesSection,
} from '../../server/compete/compete.config';
import { dayIn } from '../../server/libs/calendar';
import type { Core } from '../../server/libs/core';
import { planRounds } from '../../server/libs/rounds';

const WEEKLY = { every: { days: 7 } };
const A_SATURDAY = '2024-01-06T00:00:00Z';

const ACHIEVEMENTS: [AchievementMetric, threshold: number, coins: number][] = [
  ['surveys', 1, 25],
  ['streak', 3, 30],
  ['lifetimeCoins', 1000, 50],
  ['surveys', 10, 100],
  ['streak', 7, 100],
  ['lifetimeCoins', 10_000, 200],
  ['surveys', 50, 400],
  ['streak', 30, 500],
  ['lifetimeCoins', 50_000, 750],
  ['surveys', 250, 1500],
];

/** Sets up drops, missions, races and achievements, timed so that each is under way at `now`. */
export const configureSampleSchedules = (
  { db, config }: Core,
  now: Date,
): Promise<void> =>
  db.transaction(async tx => {
    const wholeRoundsAgo = subHours(now, 52 * 7 * 24);
    const startedDaysAgo = (days: number): string =>
      `${dayIn(subHours(wholeRoundsAgo, days * 24), 'UTC')}T00:00:00Z`;

    await config.set(tx, dropsSection, [
      {
        id: 'hourly',
        coinsEach: 25,
        maxClaims: 100,
        schedule: {
          firstStart: subMinutes(wholeRoundsAgo, 5).toISOString(),
          every: { hours: 1 },
        },
      },
    ]);
    await config.set(tx, missionsSection, [
      {
        id: 'weekly',
        bonusCoins: 300,
        schedule: { ...WEEKLY, firstStart: startedDaysAgo(4) },
        steps: [
          { metric: 'surveys', target: 3 },
          { metric: 'coins', target: 1000 },
          { metric: 'dailyBonuses', target: 6 },
        ],
      },
      {
        id: 'monthly',
        bonusCoins: 1500,
        schedule: { every: { days: 28 }, firstStart: startedDaysAgo(11) },
        steps: [
          { metric: 'surveys', target: 25 },
          { metric: 'offers', target: 5 },
          { metric: 'dailyBonuses', target: 15 },
        ],
      },
    ]);
    await config.set(tx, racesSection, [
      { id: 'weekly', prizes: [5000, 2500, 1000, 500, 250], schedule: WEEKLY },
      {
        id: 'weekend',
        prizes: [2000, 1000, 500],
        schedule: { ...WEEKLY, firstStart: A_SATURDAY, lasts: { days: 2 } },
      },
    ]);
    await config.set(
      tx,
      achievementsSection,
      ACHIEVEMENTS.map(([metric, threshold, rewardCoins]) => ({
        id: `${metric.toLowerCase()}-${threshold}`,
        metric,
        threshold,
        rewardCoins,
      })),
    );
  });

/** What the jobs do each minute, for a server whose jobs are not running. */
export const planAllRounds = async (core: Core): Promise<void> => {
  await planRounds(core, dropsSection);
  await planRounds(core, missionsSection);
  await planRounds(core, racesSection);
};
