import { z } from 'zod';

export const payoutProviderSchema = z.strictObject({ url: z.url() });
