import { z } from 'zod';
import { missionMetricSchema } from '../../contract/bonuses/schemas';
import { operatorTextSchema, slugSchema } from '../../contract/common';
import type { ConfigSection } from '../libs/config';
import {
  listSchema,
  prizeCoinsSchema,
  type RoundOf,
} from '../libs/rounds.config';
import { scheduleSchema } from '../libs/schedule';

const dropSeriesSchema = z.strictObject({
  id: slugSchema,
  schedule: scheduleSchema,
  coinsEach: prizeCoinsSchema,
  maxClaims: z.int32().min(1),
});
export type DropRound = RoundOf<z.output<typeof dropSeriesSchema>>;

export const dropsSection = {
  name: 'drops',
  schema: listSchema(dropSeriesSchema),
} satisfies ConfigSection;

const missionSeriesSchema = z.strictObject({
  id: slugSchema,
  title: operatorTextSchema.optional(),
  schedule: scheduleSchema,
  steps: z
    .array(
      z.strictObject({ metric: missionMetricSchema, target: z.int32().min(1) }),
    )
    .min(1)
    .max(8),
  bonusCoins: prizeCoinsSchema,
});
export type MissionRound = RoundOf<z.output<typeof missionSeriesSchema>>;

export const missionsSection = {
  name: 'missions',
  schema: listSchema(missionSeriesSchema),
} satisfies ConfigSection;
