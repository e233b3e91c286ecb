import { z } from 'zod';

export const topicSchema = z.enum([
  'general',
  'entertainment',
  'shopping',
  'finance',
  'cars',
  'pets',
  'food',
  'travel',
  'health',
  'technology',
  'work',
  'home',
  'sport',
  'games',
  'society',
]);
export type Topic = z.output<typeof topicSchema>;
