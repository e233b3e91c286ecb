import { once } from 'node:events';
import { createServer } from 'node:http';
import express from 'express';
import { createApp } from '../server/app';
import { openCore } from '../server/libs/core';
import { createHttpApp } from '../server/libs/http';
import { readSettings, type Environment } from '../server/libs/settings';
import { partnersSection } from '../server/partners/partners.config';
import { createMovableClock } from './clock';
import { devHandlers } from './dev.routes';
import { devEnvironment } from './environment';
import { createLegalPages } from './legal-pages';
import { listenOnLoopback } from './loopback';
import { startMailbox } from './mailbox';
import { createOfferPartners } from './partners/offers';
import { createPayoutProvider } from './partners/payouts';
import { HOUSE_PARTNER } from './partners/stand-in-partner';
import { createSurveyPanels } from './partners/surveys';
import { PREVIEW_BUILD } from './paths';
import type { Stage } from './stage';

export interface World extends Stage {
  /** Lets `/health` answer. Until then it says 503, so that nobody starts on a half-made seed. */
  open(): void;
  stop(): Promise<void>;
}

export interface WorldOptions {
  databaseUrl: string;
  port?: number;
  lively?: boolean;
  now?: Date;
  env?: Environment;
}

/** Serves the real API, the stand-ins and the browser preview on one loopback port. */
export const startWorld = async ({
  databaseUrl,
  port,
  lively = false,
  now,
  env: overrides,
}: WorldOptions): Promise<World> => {
  const site = express();
  const server = createServer(site);
  let isOpen = false;
  site.get('/health', (_request, response, next) =>
    isOpen ? next() : response.sendStatus(503),
  );
  // Passkeys need a host name.
  const url = `http://localhost:${await listenOnLoopback(server, port)}`;

  const mailbox = await startMailbox();
  const clock = createMovableClock();
  clock.set(now ?? new Date());
  const env = {
    ...devEnvironment(url, databaseUrl, mailbox.url),
    JOB_SCHEDULES: String(lively),
    ...overrides,
  };
  const core = await openCore(readSettings(env), clock);
  const app = createApp(core);
  const stage: Stage = { url, env, core, app, clock, mailbox, lively };

  const standIns = [
    createSurveyPanels,
    createOfferPartners,
    createPayoutProvider,
    createLegalPages,
  ].map(create => create(stage));
  const handlers = [
    ...devHandlers(stage, standIns),
    ...standIns.flatMap(standIn => standIn.handlers ?? []),
  ];
  const devApi = createHttpApp(core, app.sessions, [{ handlers }]);
  standIns.forEach(({ router }) => router && site.use('/dev', router));
  site.all('/dev/*rest', devApi);
  site.get(['/', '/app.html', '/assets/*file'], express.static(PREVIEW_BUILD));
  site.use((request, response) => app.http(request, response));

  const partners = [
    HOUSE_PARTNER,
    ...standIns.flatMap(standIn => standIn.partners ?? []),
  ];
  await core.db.transaction(tx =>
    core.config.set(tx, partnersSection, partners),
  );
  const stopApp = await app.start(server);

  return {
    ...stage,
    open: () => {
      isOpen = true;
    },
    stop: async () => {
      standIns.forEach(standIn => standIn.stop?.());
      await stopApp();
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
      await core.close();
      await mailbox.stop();
    },
  };
};
