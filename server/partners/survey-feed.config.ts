import { z } from 'zod';

export const surveyFeedSchema = z.strictObject({ url: z.url() });
