import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from './database';
import { Refusal } from './refusal';
import type { Vault } from './vault';

export interface RateLimit {
  name: string;
  /** Who is counted: a member, an address or an IP. */
  key: string;
  max: number;
  seconds: number;
}

/** Counts one try across all processes, and refuses it when over the limit. */
export type Throttle = (limit: RateLimit) => Promise<void>;

export const createThrottle = (db: Database, vault: Vault): Throttle => {
  const limiters = new Map<string, RateLimiterPostgres>();

  return async ({ name, key, max, seconds }) => {
    const id = `${name}:${max}:${seconds}`;
    const limiter =
      limiters.get(id) ??
      new RateLimiterPostgres({
        // Through `db`, whose statement names are safe on a shared session.
        storeClient: {
          query: async ({
            text,
            values,
          }: {
            text: string;
            values: unknown[];
          }) => ({
            rows: await db.rows(text, values),
          }),
        },
        storeType: 'client',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: max,
        duration: seconds,
        inMemoryBlockOnConsumed: max + 1,
      });
    limiters.set(id, limiter);
    try {
      await limiter.consume(vault.digest(key));
    } catch (error) {
      throw error instanceof RateLimiterRes
        ? new Refusal('rate_limited', {
            seconds: Math.ceil(error.msBeforeNext / 1000),
          })
        : error;
    }
  };
};
