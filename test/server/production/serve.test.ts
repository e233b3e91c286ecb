import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import path from 'node:path';
import { expect } from 'vitest';
import WebSocket from 'ws';
import { accountRoutes } from '../../../contract/accounts/routes';
import { SOCKET_PATH, SOCKET_PROTOCOL } from '../../../contract/socket';
import { apiClient } from '../../../dev/api-client';
import { STAND_IN_TOKEN } from '../../../dev/environment';
import {
  HOUSE_PARTNER,
  sendCallback,
} from '../../../dev/partners/stand-in-partner';
import { ROOT } from '../../../dev/paths';
import { partnersSection } from '../../../server/partners/partners.config';
import { issueCertificate } from '../../support/certificate';
import { createDatabase, testOnPostgres } from '../../support/database';
import { withServer } from '../../support/server';
import { startServing } from '../../support/serving';
import { scratchFolder } from '../cli/command';

// The process under test shares this server's database and mailbox.
const server = withServer({ fresh: true });
const folder = scratchFolder();
const TEST_CALL = {
  kind: 'offer',
  transactionId: '1',
  status: 'confirmed',
  test: true,
};

const serve = async (env = {}) => {
  const serving = await startServing(
    [process.execPath, '--import', 'tsx', 'server/cli/main.ts', 'serve'],
    {
      cwd: ROOT,
      env: { ...server.env, PORT: '0', LOG_LEVEL: 'debug', ...env },
    },
  );
  return { ...serving, url: `http://127.0.0.1:${serving.port}` };
};

const openSocket = async (url, options) => {
  const { token } = await server.signIn();
  const socket = new WebSocket(
    url + SOCKET_PATH,
    [SOCKET_PROTOCOL, token],
    options,
  );
  await once(socket, 'open');
  return socket;
};

testOnPostgres('it starts only with its migrations and secrets', async () => {
  const empty = await createDatabase({ empty: true });

  await expect(
    serve({ DATABASE_URL: empty.url }).finally(empty.stop),
  ).rejects.toThrow(/Exit 1: .*sayworth migrate/);
  await expect(serve({ STAND_IN_SECRET: '' })).rejects.toThrow(
    'STAND_IN_SECRET is not set',
  );
});

testOnPostgres('it serves TLS, and takes a renewed certificate', async () => {
  const { cert: first, certFile, keyFile } = issueCertificate(folder);
  const { port, url, child } = await serve({
    TLS_CERT_FILE: certFile,
    TLS_KEY_FILE: keyFile,
  });
  const secureUrl = `https://127.0.0.1:${port}`;
  const headersTrusting = async ca =>
    (
      await once(https.get(`${secureUrl}/health`, { ca }), 'response')
    )[0].resume().headers;

  expect(await headersTrusting(first)).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
  });
  (await openSocket(secureUrl, { ca: first })).terminate();
  await expect(fetch(`${url}/health`)).rejects.toThrow();

  const second = issueCertificate(folder).cert;
  child.kill('SIGHUP');
  await expect.poll(() => headersTrusting(second)).toHaveProperty('date');
});

testOnPostgres(
  'behind a proxy, what came in the clear is refused',
  async () => {
    const { url } = await serve({ TRUSTED_PROXIES: '127.0.0.1' });
    const by = protocol => ({ headers: { 'x-forwarded-proto': protocol } });

    expect((await fetch(`${url}/about`, by('https'))).status).toBe(200);
    expect(
      await (await fetch(`${url}/about`, by('http'))).json(),
    ).toMatchObject({
      code: 'https_required',
    });
    expect((await fetch(`${url}/health/live`, by('http'))).status).toBe(200);
    await expect(openSocket(url, by('http'))).rejects.toThrow();
    (await openSocket(url, by('https'))).terminate();
  },
);

testOnPostgres('two processes count one rate limit', async () => {
  const { url } = await serve();
  const askAt = at =>
    apiClient(at)(accountRoutes.sendCode, { body: { email: 'a@example.com' } });
  for (const at of [url, server.url, url, server.url, url]) {
    await askAt(at);
  }

  await expect(askAt(server.url)).rejects.toMatchObject({ status: 429 });
});

testOnPostgres(
  'metrics have their own port, and hold no token, nor do logs',
  async () => {
    const { url, metricsPort, output } = await serve({ METRICS_PORT: '0' });
    const { token } = await server.signIn();
    await apiClient(url, token)(accountRoutes.me);
    await sendCallback(url, HOUSE_PARTNER.id, { ...TEST_CALL, test: false });

    expect((await fetch(`${url}/metrics`)).status).toBe(404);
    const metrics = await (
      await fetch(`http://127.0.0.1:${metricsPort}/metrics`)
    ).text();
    expect(metrics).toContain(
      '_count{method="GET",route="/me",status="200"} 1',
    );
    expect(metrics).toContain('sayworth_callbacks_held 1');
    await expect.poll(output).toContain('/callbacks/:partnerId');
    expect(metrics + output()).not.toContain(token);
    expect(metrics + output()).not.toContain(STAND_IN_TOKEN);
  },
);

testOnPostgres('a new partner’s secret needs no restart', async () => {
  const file = path.join(folder, 'settings');
  writeFileSync(file, '');
  const { url } = await serve({ SAYWORTH_ENV_FILE: file });

  writeFileSync(file, `\ufeffLATE_TOKEN=${STAND_IN_TOKEN}\r\n`);
  const callbacks = { tokenEnv: 'LATE_TOKEN', secretEnvs: ['STAND_IN_SECRET'] };
  await server.configure(partnersSection, [
    { ...HOUSE_PARTNER, id: 'late', callbacks },
  ]);

  await expect
    .poll(() => sendCallback(url, 'late', TEST_CALL))
    .toEqual({ verdict: 'test' });
});

testOnPostgres('a stop finishes the request under way', async () => {
  const { url, child, exited, output } = await serve();
  const socketClosed = once(await openSocket(url), 'close');
  const request = http.request(`${url}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(request, 'continue');

  child.kill('SIGTERM');
  await expect.poll(output).toContain('Stopping');
  await expect(fetch(`${url}/health`)).rejects.toThrow();
  const [response] = await once(
    request.end('{"email":"a@example.com"}'),
    'response',
  );

  expect(response.statusCode).toBe(200);
  await socketClosed;
  expect(await exited).toBe(0);
});
