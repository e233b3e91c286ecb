import { z } from 'zod';
import { secretNameSchema } from './secret-name';

/** What every kind of feed is configured with. */
export const feedSchema = z.strictObject({
  url: z.url({ protocol: /^https?$/ }),
  /** Sent as a bearer token. */
  tokenEnv: secretNameSchema.optional(),
  everyMinutes: z.int().min(1).default(5),
});
export type Feed = z.output<typeof feedSchema>;
