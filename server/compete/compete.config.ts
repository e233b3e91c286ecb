import { z } from 'zod';
import { operatorTextSchema, slugSchema } from '../../contract/common';
import { achievementMetricSchema } from '../../contract/compete/schemas';
import type { ConfigSection } from '../libs/config';
import {
  listSchema,
  prizeCoinsSchema,
  type RoundOf,
} from '../libs/rounds.config';
import { scheduleSchema } from '../libs/schedule';
import { TOP_SIZE } from './boards';

const raceSeriesSchema = z.strictObject({
  id: slugSchema,
  title: operatorTextSchema.optional(),
  schedule: scheduleSchema,
  prizes: z.array(prizeCoinsSchema).min(1).max(TOP_SIZE),
});
export type RaceRound = RoundOf<z.output<typeof raceSeriesSchema>>;

export const racesSection = {
  name: 'races',
  schema: listSchema(raceSeriesSchema),
} satisfies ConfigSection;

const milestoneSchema = z.strictObject({
  id: slugSchema,
  title: operatorTextSchema.optional(),
  metric: achievementMetricSchema,
  threshold: z.int().min(1),
  rewardCoins: prizeCoinsSchema,
});

export const achievementsSection = {
  name: 'achievements',
  schema: listSchema(milestoneSchema),
} satisfies ConfigSection;
