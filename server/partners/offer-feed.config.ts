import { z } from 'zod';

export const offerFeedSchema = z.strictObject({ url: z.url() });
