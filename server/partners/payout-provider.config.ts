import { z } from 'zod';
import { secretNameSchema } from './secret-name';

export const payoutProviderSchema = z.strictObject({
  /** Requests are posted here, and asked about at `<url>/<id>`. */
  url: z.url({ protocol: /^https?$/ }),
  /** The first signs our calls. Any may sign the provider's, so that a secret can be rotated. */
  secretEnvs: z.tuple([secretNameSchema], secretNameSchema),
  /** How long a member has to cancel a withdrawal. */
  sendAfterSeconds: z.int().min(0).max(604_800).default(120),
  pollEverySeconds: z.int().min(10).max(86_400).default(300),
  /** The error statuses by which the provider says that it already has a request. */
  repeatStatuses: z.array(z.int().min(400).max(499)).default([409]),
});
export type PayoutProvider = z.output<typeof payoutProviderSchema>;
