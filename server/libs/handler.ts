import type { DeviceKind } from '../../contract/headers';
import type { Route, RouteRequest, RouteResponse } from '../../contract/route';
import type { Caller } from './caller';
import type { Transaction } from './database';
import type { RateLimit } from './rate-limit';

export interface Client {
  ip: string;
  userAgent: string;
  deviceId: string | null;
  deviceKind: DeviceKind;
  idempotencyKey: string | undefined;
}

type Checked<R extends Route> = RouteRequest<R> & {
  client: Client;
} & (R['access'] extends 'public' ? unknown : { caller: Caller });

/** A signed-in write runs in one transaction, together with its Idempotency-Key. */
type Request<R extends Route> = Checked<R> &
  (R['access'] extends 'public'
    ? unknown
    : R['method'] extends 'GET'
      ? unknown
      : { tx: Transaction });

type Reply<R extends Route> = RouteResponse<R> | Promise<RouteResponse<R>>;

export interface Handler {
  route: Route;
  rateLimits?(request: unknown): RateLimit[];
  prepare?(request: unknown): Promise<unknown>;
  run(request: unknown, prepared: unknown): unknown;
}

export const handle = <R extends Route>(
  route: R,
  run: (request: Request<R>) => Reply<R>,
  rateLimits?: (request: Checked<R>) => RateLimit[],
): Handler => ({ route, run, rateLimits });

/** `prepare` runs before a write's transaction opens, for slow work that must hold no connection or lock. */
export const handlePrepared = <R extends Route, Prepared>(
  route: R,
  prepare: (request: Checked<R>) => Promise<Prepared>,
  run: (request: Request<R>, prepared: Prepared) => Reply<R>,
  rateLimits?: (request: Checked<R>) => RateLimit[],
): Handler => ({ route, prepare, run, rateLimits });
