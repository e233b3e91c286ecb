import { once } from 'node:events';
import { expect, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { CLOSE_SIGNED_OUT } from '../../../contract/socket';
import { testOnPostgres } from '../../support/database';
import { startServer, withServer } from '../../support/server';

const server = withServer();

const closeCodeOf = async socket => (await once(socket, 'close'))[0];

test('a balance event reaches its member and nobody else', async () => {
  const [member, other] = [await server.signIn(), await server.signIn()];
  const [mine, theirs] = [
    await server.listen(member),
    await server.listen(other),
  ];
  await server.earn(member, 120);
  await server.earn(other, 7);
  await expect
    .poll(() => theirs.ofType('balance'))
    .toMatchObject([{ balance: { confirmed: 7 } }]);
  await expect
    .poll(() => mine.ofType('balance'))
    .toMatchObject([{ balance: { confirmed: 120 } }]);
});

test('the handshake needs a real token', async () => {
  await expect(server.listen({ token: 'forged' })).rejects.toThrow('401');
});

test('a socket hears nothing once its token has expired', async () => {
  const member = await server.signIn();
  const { socket, ofType } = await server.listen(member);
  const closing = closeCodeOf(socket);
  await server.advance({ days: 31 });
  await server.earn(member, 5);
  expect(await closing).toBe(CLOSE_SIGNED_OUT);
  expect(ofType('balance')).toEqual([]);
});

test.each([
  ['text that is not JSON', 'hello', 1008],
  ['null', 'null', 1008],
  ['an unknown frame', '{"type":"balance"}', 1008],
  ['a room that does not exist', '{"type":"join","room":"role:agent"}', 1008],
  ['bytes', Buffer.from([0, 255, 1]), 1008],
  ['an oversized frame', 'x'.repeat(100_000), 1009],
])('%s closes that socket alone', async (_name, frame, code) => {
  const member = await server.signIn();
  const [bad, good] = [
    await server.listen(member),
    await server.listen(member),
  ];
  bad.socket.send(frame);
  expect(await closeCodeOf(bad.socket)).toBe(code);
  await server.earn(member, 5);
  await expect.poll(() => good.ofType('balance')).toHaveLength(1);
});

test('a flood of frames ends the socket', async () => {
  const { socket } = await server.listen(await server.signIn());
  for (let sent = 0; sent < 250; sent++) {
    socket.send('{"type":"join","room":"en"}');
  }
  expect(await closeCodeOf(socket)).toBe(1006);
});

test('a socket that stops reading is dropped before it fills memory', async () => {
  const member = await server.signIn();
  const { socket } = await server.listen(member);
  socket.pause();
  const seated = () => server.core.hub.connectionsOf(`member:${member.id}`);
  const [connection] = seated();
  const megabyte = JSON.stringify({
    type: 'heartbeat',
    padding: 'x'.repeat(2 ** 20),
  });
  for (let sent = 0; sent < 64; sent++) {
    connection.send(megabyte);
  }
  await expect.poll(seated).toEqual([]);
});

testOnPostgres(
  'signing out ends the token and its socket on every process',
  async () => {
    const other = await startServer({ databaseUrl: server.env.DATABASE_URL });
    try {
      const member = await server.signIn();
      const otherDevice = await server.signIn({ email: member.email });
      const closing = closeCodeOf((await other.listen(member)).socket);

      await member.call(accountRoutes.signOut);

      expect(await closing).toBe(CLOSE_SIGNED_OUT);
      await expect(other.listen(member)).rejects.toThrow('401');
      expect((await otherDevice.call(accountRoutes.me)).id).toBe(member.id);
    } finally {
      await other.stop();
    }
  },
);

testOnPostgres(
  'sockets are sent to refetch when the bus may have missed events',
  async () => {
    const closing = closeCodeOf(
      (await server.listen(await server.signIn())).socket,
    );
    await server.core.db.run(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
    );
    expect(await closing).toBe(1012);
  },
);
