import { z } from 'zod';
import { idSchema, instantSchema, operatorTextSchema } from '../common';

/** One turn of a schedule: a drop, mission or race. It runs in [startsAt, endsAt). */
const roundSchema = z.object({
  id: idSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
});
export type Round = z.output<typeof roundSchema>;

export const titledRoundSchema = roundSchema.extend({
  /** Without one, the app names it after its length. */
  title: operatorTextSchema.nullable(),
});
export type TitledRound = z.output<typeof titledRoundSchema>;

export const dailyBonusSchema = z.object({
  /** The day of the streak that today's bonus is for, and what it pays. */
  day: z.int(),
  coins: z.int(),
  claimed: z.boolean(),
  /** Days claimed in a row; 0 once the run is broken. */
  streakDays: z.int(),
  /** When the following day's bonus opens. */
  nextClaimAt: instantSchema,
});
export type DailyBonus = z.output<typeof dailyBonusSchema>;

export const dropSchema = roundSchema.extend({
  coinsEach: z.int(),
  maxClaims: z.int(),
  claims: z.int(),
  claimed: z.boolean(),
});
export type Drop = z.output<typeof dropSchema>;

export const missionMetricSchema = z.enum([
  'surveys',
  'offers',
  'coins',
  'dailyBonuses',
]);
export type MissionMetric = z.output<typeof missionMetricSchema>;

const missionStepSchema = z.object({
  metric: missionMetricSchema,
  target: z.int(),
  progress: z.int(),
  done: z.boolean(),
});
export type MissionStep = z.output<typeof missionStepSchema>;

export const missionSchema = titledRoundSchema.extend({
  /** Later than `startsAt` for a mission that was added partway through its round. */
  countsFrom: instantSchema,
  steps: z.array(missionStepSchema),
  bonusCoins: z.int(),
  paid: z.boolean(),
});
export type Mission = z.output<typeof missionSchema>;
