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

export interface Handler {
  route: Route;
  run(request: unknown): unknown;
  rateLimits?(request: unknown): RateLimit[];
  /** Runs before a write's transaction opens, for slow work that must hold no connection or lock. */
  prepare?(request: unknown): Promise<unknown>;
}

export const handle = <R extends Route>(
  route: R,
  run: (request: Request<R>) => RouteResponse<R> | Promise<RouteResponse<R>>,
  rateLimits?: (request: Checked<R>) => RateLimit[],
): Handler => ({ route, run, rateLimits });
