import { z } from 'zod';
import { achievementSchema } from '../compete/schemas';
import { dropSchema } from './schemas';

export const bonusEvents = [
  dropSchema.omit({ claimed: true }).extend({ type: z.literal('drop') }),
  achievementSchema
    .pick({ id: true, rewardCoins: true })
    .extend({ type: z.literal('achievement') }),
] as const;
