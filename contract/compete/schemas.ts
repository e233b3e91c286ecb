import { z } from 'zod';
import { titledRoundSchema } from '../bonuses/schemas';
import {
  instantSchema,
  operatorTextSchema,
  pageOf,
  slugSchema,
} from '../common';

export const PODIUM_SIZE = 3;

const standingSchema = z.object({
  rank: z.int(),
  /** Null for an erased member in a race's final results. */
  name: z.string().nullable(),
  coins: z.int(),
  isMe: z.literal(true).optional(),
});
export type Standing = z.output<typeof standingSchema>;

/** The member's own row, which has no rank until they have coins. */
const placeSchema = z.object({ rank: z.int().nullable(), coins: z.int() });
export type Place = z.output<typeof placeSchema>;

export const periodSchema = z.enum(['today', 'week', 'all']);
export type Period = z.output<typeof periodSchema>;

export const leaderboardSchema = pageOf(standingSchema).extend({
  me: placeSchema,
  resetsAt: instantSchema.nullable(),
});
export type Leaderboard = z.output<typeof leaderboardSchema>;

export const raceSchema = titledRoundSchema.extend({
  /** It is `counting` between its end and the payment of its prizes. */
  status: z.enum(['upcoming', 'active', 'counting', 'final']),
  /** By rank. */
  prizes: z.array(z.int()),
  standings: z.array(standingSchema),
  /** Null unless the member has joined. */
  me: placeSchema.extend({ coinsToClimb: z.int().nullable() }).nullable(),
});
export type Race = z.output<typeof raceSchema>;

export const achievementMetricSchema = z.enum([
  'lifetimeCoins',
  'surveys',
  'streak',
]);
export type AchievementMetric = z.output<typeof achievementMetricSchema>;

export const achievementSchema = z.object({
  id: slugSchema,
  title: operatorTextSchema.nullable(),
  metric: achievementMetricSchema,
  threshold: z.int(),
  rewardCoins: z.int(),
  progress: z.int(),
  status: z.enum(['locked', 'unlocked', 'claimed']),
});
export type Achievement = z.output<typeof achievementSchema>;
