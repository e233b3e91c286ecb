import { z } from 'zod';
import { slugSchema } from '../../contract/common';
import { addressRangeSchema } from '../libs/addresses';
import { endpointSchema } from './dialects/endpoint.config';
import { secretNameSchema } from './secret-name';

/** No cap, and no person's say-so, lets one call credit more. */
export const HIGHEST_CAP = 100_000_000;

const sourceSchema = z.strictObject({
  /** The secret part of the callback's path. */
  tokenEnv: secretNameSchema,
  /** Any of these may sign, so that a secret can be rotated. */
  secretEnvs: z.array(secretNameSchema).min(1),
  addresses: z.array(addressRangeSchema).min(1).optional(),
  maxCoins: z.int().min(1).max(HIGHEST_CAP),
});

export const callbacksSchema = sourceSchema.extend({
  maxCoins: sourceSchema.shape.maxCoins.default(200_000),
  /** By the last part of their path. Without any, the partner speaks our own dialect. */
  endpoints: z
    .record(slugSchema, endpointSchema.safeExtend(sourceSchema.partial().shape))
    .optional(),
});
export type CallbacksConfig = z.output<typeof callbacksSchema>;
