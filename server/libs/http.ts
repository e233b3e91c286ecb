import express, {
  Router,
  type ErrorRequestHandler,
  type Express,
} from 'express';
import helmet from 'helmet';
import { SERVER_TIME_HEADER } from '../../contract/headers';
import { isAmong } from './addresses';
import type { Authenticator } from './caller';
import type { Core } from './core';
import { Refusal } from './refusal';
import { serveRoute } from './serve-route';
import type { Subject } from './subject';

export const PROBE_PATHS = { ready: '/health', alive: '/health/live' };

/** Express and its body parsers report a bad request as an error with a 4xx status. */
const asRefusal = (error: unknown): Refusal | undefined => {
  if (error instanceof Refusal) {
    return error;
  }
  const { status, expose, limit } = error as {
    status?: number;
    expose?: boolean;
    limit?: number;
  };
  if (status === 413 && limit) {
    return new Refusal('too_large', { max: limit });
  }
  return expose || error instanceof URIError
    ? new Refusal('malformed_request')
    : undefined;
};

const firstSegment = (path: string): string | undefined =>
  path.split('/', 2)[1];

export const createHttpApp = (
  core: Core,
  authenticator: Authenticator,
  subjects: Subject[],
): Express => {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', isAmong(core.settings.TRUSTED_PROXIES));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.setHeader('cache-control', 'no-store');
    response.setHeader(SERVER_TIME_HEADER, core.clock.now().getTime());
    next();
  });

  app.get(PROBE_PATHS.alive, (_request, response) => {
    response.json({ status: 'ok' });
  });
  app.get(PROBE_PATHS.ready, (_request, response) =>
    core.db.run('SELECT 1').then(
      () => response.json({ status: 'ok' }),
      () => response.status(503).json({ status: 'no_database' }),
    ),
  );
  // Express tries routes one by one, so a request meets only those of its first segment.
  const routers = new Map<string | undefined, Router>(
    subjects.flatMap(subject => Object.entries(subject.routers ?? {})),
  );
  for (const handler of subjects.flatMap(subject => subject.handlers ?? [])) {
    const segment = firstSegment(handler.route.path);
    const router = routers.get(segment) ?? Router();
    routers.set(segment, router);
    serveRoute(router, core, authenticator, handler);
  }
  app.use((request, response, next) => {
    const router = routers.get(firstSegment(request.path));
    return router ? router(request, response, next) : next();
  });

  app.use((_request, _response, next) => next(new Refusal('not_found')));

  const answerError: ErrorRequestHandler = (err, request, response, _next) => {
    const refusal = asRefusal(err);
    if (refusal) {
      response.status(refusal.status).json(refusal);
      return;
    }
    core.log.error({ err, route: request.route?.path }, 'Request failed');
    response.status(500).json({
      code: 'server_error',
      message: 'Something went wrong on our side',
    });
  };
  return app.use(answerError);
};
