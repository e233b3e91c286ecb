import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { setTimeout as sleep } from 'node:timers/promises';
import { createSecureContext, type SecureContextOptions } from 'node:tls';
import { isAmong, isLoopback } from './addresses';
import { PROBE_PATHS } from './http';
import { Problem } from './problem';
import type { Settings } from './settings';

export interface PublicServer {
  server: http.Server;
  reloadCertificate(): void;
  /** Takes no new connections, and waits for the requests under way. */
  drain(): Promise<void>;
}

const DRAIN_MS = 15_000;
// Longer than the usual proxy's 60 seconds, so that the proxy hangs up first.
const KEEP_ALIVE_MS = 65_000;
const HTTPS_REQUIRED = JSON.stringify({
  code: 'https_required',
  message: 'Use HTTPS',
});

const readCertificate = ({
  TLS_CERT_FILE = '',
  TLS_KEY_FILE = '',
}: Settings): SecureContextOptions => {
  try {
    const pair = {
      cert: readFileSync(TLS_CERT_FILE),
      key: readFileSync(TLS_KEY_FILE),
    };
    createSecureContext(pair);
    return pair;
  } catch (error) {
    throw new Problem(
      `Check TLS_CERT_FILE and TLS_KEY_FILE: ${(error as Error).message}`,
    );
  }
};

/** Whether a request came by TLS, or never left this computer. */
export const createTransportCheck = (
  settings: Pick<Settings, 'TRUSTED_PROXIES' | 'TLS_CERT_FILE'>,
): ((request: http.IncomingMessage) => boolean) => {
  const isProxy = isAmong(settings.TRUSTED_PROXIES);
  return ({ headers, socket: { remoteAddress } }) => {
    const protocols = headers['x-forwarded-proto'];
    return (protocols || headers['x-forwarded-for']) && isProxy(remoteAddress)
      ? /^(https|wss)\b/i.test(String(protocols))
      : Boolean(settings.TLS_CERT_FILE) || isLoopback(remoteAddress);
  };
};

export const createPublicServer = (
  settings: Settings,
  answer: http.RequestListener,
  options: http.ServerOptions,
): PublicServer => {
  const isProtected = createTransportCheck(settings);
  const probePaths: unknown[] = Object.values(PROBE_PATHS);
  const underWay = new Set<http.ServerResponse>();
  const server = settings.TLS_CERT_FILE
    ? https.createServer({ ...options, ...readCertificate(settings) })
    : http.createServer(options);
  server.keepAliveTimeout = KEEP_ALIVE_MS;

  const admit: http.RequestListener = (request, response) => {
    if (!isProtected(request) && !probePaths.includes(request.url)) {
      response.writeHead(403, { 'content-type': 'application/json' });
      response.end(HTTPS_REQUIRED);
      return;
    }
    response.shouldKeepAlive &&= server.listening;
    underWay.add(response);
    response.once('close', () => underWay.delete(response));
    answer(request, response);
  };
  server.on('request', admit);
  server.on('upgrade', (request: http.IncomingMessage) => {
    if (!isProtected(request)) {
      request.socket.destroy();
    }
  });

  const allAnswered = async (): Promise<void> => {
    for (const response of underWay) {
      await once(response, 'close');
    }
  };

  return {
    server,
    reloadCertificate: () => {
      if (server instanceof https.Server) {
        server.setSecureContext(readCertificate(settings));
      }
    },
    drain: async () => {
      server.close();
      underWay.forEach(response => (response.shouldKeepAlive = false));
      await Promise.race([allAnswered(), sleep(DRAIN_MS, 0, { ref: false })]);
      server.closeAllConnections();
    },
  };
};
