import { expect, test } from 'vitest';
import { devEnvironment } from '../../../dev/environment';
import { createLog } from '../../../server/libs/log';
import { createTransportCheck } from '../../../server/libs/public-server';
import { readSettings } from '../../../server/libs/settings';

const settingsWith = more =>
  readSettings({
    ...devEnvironment('http://localhost', 'postgres://db', 'smtp://localhost'),
    ...more,
  });

test.each([
  [{ DATA_KEY: '' }, 'DATA_KEY: Not set'],
  [{ TERMS_URL: '' }, 'TERMS_URL: Not set'],
  [{ TOKEN_SECRET: 'short' }, 'TOKEN_SECRET: Needs 32'],
  [{ PORT: 'eighty' }, 'PORT: '],
  [{ PUBLIC_URL: 'api.example.com' }, 'PUBLIC_URL: Write it like'],
  [{ PUBLIC_URL: 'http://api.example.com' }, 'PUBLIC_URL: Use https'],
  [{ PUBLIC_URL: 'https://api.example.com' }, 'Name the proxy'],
  [
    { SMTP_URL: 'smtps://a@example.com:12/b@host' },
    'SMTP_URL: In a name or password',
  ],
  [{ SMTP_URL: 'smtp:587' }, 'SMTP_URL: Write it like'],
  [
    { DATABASE_URL: 'postgres://a:b#c@host/db' },
    'DATABASE_URL: In a name or password',
  ],
  [{ APPLE_APP_IDS: 'com.sayworth' }, 'APPLE_APP_IDS: Write the team id'],
  [{ ANDROID_CERT_SHA256: 'AB'.repeat(20) }, 'Needs a SHA-256 fingerprint'],
  [{ HOST: '0.0.0.0' }, 'Name the proxy'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES: Give an IP address'],
  [{ TLS_CERT_FILE: 'cert.pem' }, 'TLS_KEY_FILE: Set it together'],
])('%o is refused', (more, message) => {
  expect(() => settingsWith(more)).toThrow(message);
});

test.each([
  'postgres://a%40b:c%2Fd@host:5432/db?sslmode=verify-full',
  'postgres:///db?host=/run/postgresql',
  'postgres://a@/db?host=/run/postgresql',
])('the database %s is taken', DATABASE_URL => {
  expect(settingsWith({ DATABASE_URL })).toMatchObject({ DATABASE_URL });
});

test.each([
  ['127.0.0.1', {}, true],
  ['::ffff:127.0.0.1', {}, true],
  ['192.0.2.1', {}, false],
  ['192.0.2.1', { 'x-forwarded-proto': 'https' }, false],
  ['::ffff:10.0.0.5', { 'x-forwarded-proto': 'https' }, true],
  ['10.0.0.5', { 'x-forwarded-proto': 'http' }, false],
  ['10.0.0.5', {}, false],
])(
  'plain HTTP from %s with %o passes: %s',
  (remoteAddress, headers, passes) => {
    const check = createTransportCheck(
      settingsWith({ TRUSTED_PROXIES: '10.0.0.0/8' }),
    );

    expect(check({ headers, socket: { remoteAddress } })).toBe(passes);
  },
);

test('a logged error keeps its cause and none of what it carried', () => {
  const lines = [];
  const err = Object.assign(new Error('Timed out'), {
    code: 'ETIMEDOUT',
    detail: 'Key (email)=(private@example.com)',
    config: { headers: { authorization: 'private' } },
  });
  createLog('info', { write: line => lines.push(line) }).error({
    err,
    request: { destination: 'private', token: 'private' },
  });

  expect(JSON.parse(lines[0])).toMatchObject({
    level: 'error',
    err: { message: 'Timed out', code: 'ETIMEDOUT' },
  });
  expect(lines[0]).not.toMatch(/private["@]/);
});
