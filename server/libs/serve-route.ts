import express, {
  type IRouter,
  type Request,
  type RequestHandler,
} from 'express';
import { typedText } from '../../contract/common';
import {
  DEVICE_ID_HEADER,
  DEVICE_KIND_HEADER,
  IDEMPOTENCY_HEADER,
} from '../../contract/headers';
import { DEFAULT_MAX_BODY_BYTES, type Route } from '../../contract/route';
import { bearerToken, type Authenticator, type Caller } from './caller';
import type { Core } from './core';
import type { Client, Handler } from './handler';
import { runOnce, type KeepReply } from './idempotency';
import { Refusal, parseOrRefuse } from './refusal';

const shortHeaderSchema = typedText(200).optional();

const shortHeader = (request: Request, name: string): string | undefined =>
  parseOrRefuse(shortHeaderSchema, request.get(name), name);

const clientOf = (request: Request): Client => ({
  ip: request.ip ?? '',
  userAgent: request.get('user-agent')?.slice(0, 400) ?? '',
  deviceId: shortHeader(request, DEVICE_ID_HEADER) ?? null,
  deviceKind: request.get(DEVICE_KIND_HEADER) === 'tablet' ? 'tablet' : 'phone',
  idempotencyKey: shortHeader(request, IDEMPOTENCY_HEADER),
});

const checkAccess = (route: Route, caller: Caller): void => {
  if (route.access !== 'member' && route.access !== caller.role) {
    throw new Refusal('forbidden');
  }
  if (caller.locked && !route.whileLocked) {
    throw new Refusal('account_locked');
  }
};

/** Mounts a handler behind its route's token check, size limit and validation. */
export const serveRoute = (
  router: IRouter,
  core: Core,
  authenticator: Authenticator,
  handler: Handler,
): void => {
  const { route } = handler;

  const admit: RequestHandler = async (request, response, next) => {
    const caller = await authenticator.authenticate(
      bearerToken(request.headers.authorization),
    );
    checkAccess(route, caller);
    response.locals.caller = caller;
    next();
  };

  const answer: RequestHandler = async (request, response) => {
    const caller: Caller | undefined = response.locals.caller;
    const input = {
      params:
        route.params && parseOrRefuse(route.params, request.params, 'path'),
      query: route.query && parseOrRefuse(route.query, request.query, 'query'),
      body: route.body && parseOrRefuse(route.body, request.body ?? {}, 'body'),
    };
    const checked = { caller, client: clientOf(request), ...input };
    const isWrite = caller && route.method !== 'GET';

    const work = async (keepReply?: KeepReply): Promise<unknown> => {
      for (const limit of handler.rateLimits?.(checked) ?? []) {
        await core.throttle(limit);
      }
      const prepared = await handler.prepare?.(checked);
      if (!isWrite) {
        return handler.run(checked, prepared);
      }
      return core.db.transaction(async tx => {
        const reply = await handler.run({ tx, ...checked }, prepared);
        keepReply?.(tx, reply);
        return reply;
      });
    };

    const key = isWrite && checked.client.idempotencyKey;
    const content = [route.method, route.path, input];
    response.json(
      await (key
        ? runOnce(core, { memberId: caller.id, key, content }, work)
        : work()),
    );
  };

  router[route.method.toLowerCase() as Lowercase<Route['method']>](
    route.path,
    // The token comes first, so that a stranger cannot make us read a large body.
    ...(route.access === 'public' ? [] : [admit]),
    ...(route.body
      ? [express.json({ limit: route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES })]
      : []),
    answer,
  );
};
