import { z } from 'zod';
import { instantSchema } from '../common';
import { achievementSchema } from '../compete/schemas';
import { dropSchema } from './schemas';

export const bonusEvents = [
  dropSchema.omit({ claimed: true }).extend({
    type: z.literal('drop'),
    nextStartsAt: instantSchema.nullable(),
  }),
  achievementSchema
    .pick({ id: true, rewardCoins: true })
    .extend({ type: z.literal('achievement') }),
] as const;
