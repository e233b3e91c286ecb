import { millisecondsInDay } from 'date-fns/constants';
import { bonusRoutes } from '../../contract/bonuses/routes';
import type { Seeder } from './cast';
import { configureSampleSchedules, planAllRounds } from './sample-schedules';

// A short run, a gap, then five days in a row that leave today's bonus to claim.
const CLAIMED_DATES_AGO = [16, 15, 14, 5, 4, 3, 2, 1];
const SCHEDULED_DAYS = 12;

const utcDayOf = (instant: Date): number =>
  Math.floor(instant.getTime() / millisecondsInDay);

export const bonusSeeder: Seeder = {
  configure: ({ core }) => configureSampleSchedules(core, new Date()),

  liveDay: async ({ core, clock }, { member }, daysAgo) => {
    if (daysAgo <= SCHEDULED_DAYS) {
      await planAllRounds(core);
    }
    if (
      CLAIMED_DATES_AGO.includes(utcDayOf(new Date()) - utcDayOf(clock.now()))
    ) {
      await member.call(bonusRoutes.claimDaily);
    }
  },

  finish: async (_stage, { member, crowd }) => {
    for (const { id } of (await member.call(bonusRoutes.drops)).items) {
      await Promise.all(
        crowd.map(other =>
          other.call(bonusRoutes.claimDrop, { params: { id } }),
        ),
      );
    }
  },
};
