import { z } from 'zod';
import { secretNameSchema } from './secret-name';

export const callbacksSchema = z.strictObject({
  /** The secret part of the callback's path. */
  tokenEnv: secretNameSchema,
  /** Any of these may sign, so that a secret can be rotated. */
  secretEnvs: z.array(secretNameSchema).min(1),
  maxCoins: z.int().min(1).max(100_000_000).default(200_000),
});
export type CallbacksConfig = z.output<typeof callbacksSchema>;
