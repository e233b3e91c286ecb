import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createMetricsApp, observeRequests } from '../libs/metrics';
import { Problem, problemsIn } from '../libs/problem';
import { createPublicServer } from '../libs/public-server';
import { serverOptionsFor } from '../libs/server-options';
import { partnersSection } from '../partners/partners.config';
import { checkSecrets } from './config/checks';
import type { AppContext } from './context';
import { loadEnvironment } from './environment';

const listen = async (
  server: Server,
  host: string,
  port: number,
): Promise<number> => {
  await once(server.listen(port, host), 'listening').catch((error: Error) => {
    throw new Problem(`Cannot ${error.message}`);
  });
  return (server.address() as AddressInfo).port;
};

const requireSecrets = ({ core, env }: AppContext): void => {
  const findings = checkSecrets(core.config.get(partnersSection), env);
  if (findings.length > 0) {
    throw problemsIn('Check the secrets that partners name:', [
      ...new Set(findings.map(({ message }) => message)),
    ]);
  }
};

export const serve = async (context: AppContext): Promise<void> => {
  requireSecrets(context);
  const { env, core, app } = context;
  const { settings, log, bus } = core;
  const stopSignal = new Promise(resolve =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  const api = createPublicServer(
    settings,
    observeRequests(core, app.http),
    serverOptionsFor(app.http),
  );
  const metrics = createServer(createMetricsApp(core));

  // A new partner's secrets arrive with its configuration, and need no restart either.
  const reload = async (): Promise<void> => {
    try {
      Object.assign(env, await loadEnvironment());
      api.reloadCertificate();
      await core.config.load();
      requireSecrets(context);
      log.info('Reloaded');
    } catch (err) {
      log.error({ err }, 'Could not reload');
    }
  };
  process.on('SIGHUP', reload);
  bus.topic('config').listen(reload);
  bus.onGap(reload);

  const stopApp = await app.start(api.server);
  try {
    const metricsPort =
      settings.METRICS_PORT === undefined
        ? undefined
        : await listen(metrics, settings.METRICS_HOST, settings.METRICS_PORT);
    const port = await listen(api.server, settings.HOST, settings.PORT);
    log.info({ host: settings.HOST, port, metricsPort }, 'Listening');
    log.info({ signal: await stopSignal }, 'Stopping');
    await api.drain();
  } finally {
    metrics.close().closeAllConnections();
    await stopApp();
  }
};
