import { expect, onTestFinished, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { routesBySubject } from '../../../contract/routes';
import { createDatabase, testOnPostgres } from '../../support/database';
import { withServer } from '../../support/server';
import { commandFor, rowWith } from './command';

const server = withServer();
const { sayworth } = commandFor(server);
let otherSettings;
const elsewhere = commandFor({
  get env() {
    return { ...server.env, ...otherSettings };
  },
});

test.each([
  [0, 'Exit codes', ['--help']],
  [2, 'Did you mean audit?', ['audti']],
  [2, 'Allowed choices', ['roles', 'set', 'a@example.com', 'king']],
  [2, 'whole number', ['log', '--limit', '-1']],
  [2, 'either ids or --all', ['callbacks', 'replay']],
  [1, 'Nobody has signed up', ['roles', 'set', 'a@example.com', 'agent']],
  [1, 'No partner is "x"', ['partner', 'urls', 'x']],
  [1, 'No partner is "y"', ['callbacks', 'list', '--partner', 'y']],
  [1, 'Cannot read missing.yaml', ['apply', 'missing.yaml']],
])('exit code %i: %s', async (code, message, words) => {
  expect(await sayworth(...words)).toEqual({
    code,
    text: expect.stringContaining(message),
  });
});

testOnPostgres(
  'a new role ends the old token in a running server',
  async () => {
    const member = await server.signIn({ email: 'ida@example.com' });
    await member.call(accountRoutes.me);
    await sayworth('roles', 'set', ' IDA@example.com', 'moderator');

    await expect
      .poll(() => member.call(accountRoutes.me).catch(error => error.code))
      .toBe('signed_out');
    expect(rowWith('ida@', await sayworth('roles', 'list'))[2]).toBe(
      'moderator',
    );
    const { text } = await sayworth('log');
    expect(text).toContain(`${member.id}: member -> moderator`);
    expect(text).not.toContain('ida@');
  },
);

test('a database refuses any DATA_KEY but its first', async () => {
  otherSettings = { DATA_KEY: 'k'.repeat(32) };

  expect((await sayworth('audit')).code).toBe(0);
  expect(await elsewhere.sayworth('audit')).toEqual({
    code: 1,
    text: expect.stringContaining('another DATA_KEY'),
  });
});

testOnPostgres(
  'a database that cannot hold every script is refused',
  async () => {
    const { url, stop } = await createDatabase({
      empty: true,
      encoding: 'LATIN1',
    });
    onTestFinished(stop);
    otherSettings = { DATABASE_URL: url };

    expect(await elsewhere.sayworth('migrate')).toEqual({
      code: 1,
      text: expect.stringContaining('the database is in LATIN1'),
    });
  },
);

test('the OpenAPI document has every route of the contract', async () => {
  const { paths } = JSON.parse((await sayworth('openapi')).text);
  const { post: withdraw } = paths['/withdrawals'];

  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(
    Object.values(routesBySubject).flatMap(Object.keys).length,
  );
  expect(withdraw.security).toEqual([{ token: [] }]);
  expect(
    withdraw.requestBody.content['application/json'].schema.required,
  ).toEqual(expect.arrayContaining(['method', 'destination', 'coins']));
  expect(paths['/auth/code'].post.security).toEqual([]);
  expect(paths['/tickets/{id}'].get.parameters).toContainEqual(
    expect.objectContaining({ in: 'path', name: 'id' }),
  );
});
