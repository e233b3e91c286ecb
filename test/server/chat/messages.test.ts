import { expect, test } from 'vitest';
import { chatRoutes } from '../../../contract/chat/routes';
import { limitsSection } from '../../../server/libs/limits';
import { enterRoom, historyOf, say } from '../../support/chat';
import { testOnPostgres } from '../../support/database';
import { startServer, withServer } from '../../support/server';

const server = withServer();

test('a message reaches its own room and no other', async () => {
  const author = await server.signIn({ displayName: 'Otter' });
  const french = await enterRoom(server, await server.signIn(), 'fr');
  const german = await enterRoom(server, await server.signIn(), 'de');
  await say(author, '  <b>Salut</b> ', 'fr');
  await say(author, 'Hallo', 'de');

  await expect.poll(german.bodies).toEqual(['Hallo']);
  await expect.poll(french.bodies).toEqual(['<b>Salut</b>']);
  expect(await historyOf(author, 'fr')).toMatchObject([
    { authorName: 'Otter', body: '<b>Salut</b>', deleted: false },
  ]);
});

testOnPostgres(
  'a message reaches a socket on another process',
  async ({ onTestFinished }) => {
    const second = await startServer({ databaseUrl: server.env.DATABASE_URL });
    onTestFinished(() => second.stop());
    const room = await enterRoom(second, await server.signIn());
    await say(await server.signIn(), 'Across');
    await expect.poll(room.bodies).toEqual(['Across']);
  },
);

test('499 letters and an emoji are sent, and one more letter is refused', async () => {
  const member = await server.signIn();
  const longest = `${'a'.repeat(499)}😀`;
  await say(member, longest, 'it');
  await expect(say(member, `${longest}a`, 'it')).rejects.toMatchObject({
    code: 'too_long',
    details: { max: 500 },
  });
  expect(await historyOf(member, 'it')).toMatchObject([{ body: longest }]);
});

test.each([
  [' \n', 'en'],
  ['\u200b\u200f', 'en'],
  ['a\0b', 'en'],
  ['Hello', 'xx'],
])('%j in the room %s is refused', async (body, room) => {
  await expect(say(await server.signIn(), body, room)).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('a retried send is one message', async () => {
  const member = await server.signIn();
  const send = () => say(member, 'Hej', 'da', { 'idempotency-key': 'once' });
  expect(await send()).toEqual(await send());
  expect(await historyOf(member, 'da')).toHaveLength(1);
});

test('sending is rate-limited, and history pages with no gap as more arrives', async () => {
  const { chatMessagesPerMinute } = server.core.config.get(limitsSection);
  const [eager, other] = [await server.signIn(), await server.signIn()];
  const sent = [await say(other, 'First', 'sv')];
  while (sent.length <= chatMessagesPerMinute) {
    sent.push(await say(eager, 'Again', 'sv'));
  }
  await expect(say(eager, 'Again', 'nl')).rejects.toMatchObject({
    code: 'rate_limited',
  });

  const params = { room: 'sv' };
  const newer = await other.call(chatRoutes.history, { params });
  await say(other, 'Meanwhile', 'sv');
  const query = { cursor: newer.nextCursor };
  const older = await other.call(chatRoutes.history, { params, query });
  expect([...newer.items, ...older.items]).toMatchObject(sent.toReversed());
  expect(older.nextCursor).toBeNull();
});

test('a block hides a member from the blocker alone, until it is undone', async () => {
  const [reader, bore, friend] = [
    await server.signIn(),
    await server.signIn({ displayName: 'Bore' }),
    await server.signIn(),
  ];
  const readerHears = await enterRoom(server, reader, 'pl');
  const friendHears = await enterRoom(server, friend, 'pl');
  await reader.call(chatRoutes.block, { params: bore });
  await reader.call(chatRoutes.block, { params: bore });
  await say(bore, 'Dull', 'pl');
  await say(friend, 'Bright', 'pl');

  await expect.poll(friendHears.bodies).toEqual(['Dull', 'Bright']);
  await expect.poll(readerHears.bodies).toEqual(['Bright']);
  expect(await historyOf(reader, 'pl')).toMatchObject([{ body: 'Bright' }]);
  expect((await reader.call(chatRoutes.blocks)).items).toEqual([
    { id: bore.id, name: 'Bore' },
  ]);

  await reader.call(chatRoutes.unblock, { params: bore });
  expect(await historyOf(reader, 'pl')).toHaveLength(2);
  await expect(
    reader.call(chatRoutes.block, { params: reader }),
  ).rejects.toMatchObject({
    code: 'not_found',
  });
});
