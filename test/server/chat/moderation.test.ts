import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { chatRoutes } from '../../../contract/chat/routes';
import { eraseFromChat } from '../../../server/chat/erasure.queries';
import { enterRoom, historyOf, say } from '../../support/chat';
import { testOnPostgres } from '../../support/database';
import { withServer } from '../../support/server';

const server = withServer();

const meet = async () => ({
  moderator: await server.signIn({ role: 'moderator', displayName: 'Owl' }),
  member: await server.signIn({ displayName: 'Magpie' }),
  witness: await server.signIn(),
});
const itemsOf = async (moderator, route) => (await moderator.call(route)).items;
const muteForAnHour = (moderator, params) =>
  moderator.call(chatRoutes.mute, { params, body: { minutes: 60 } });

test('removed text leaves by no route, report, event or stored reply', async () => {
  const { moderator, member, witness } = await meet();
  const send = () =>
    say(member, 'Something vile', 'en', { 'idempotency-key': 'k' });
  const early = await enterRoom(server, member);
  const params = await send();
  await expect.poll(early.bodies).toEqual(['Something vile']);
  await witness.call(chatRoutes.report, { params });
  const room = await enterRoom(server, witness);
  await moderator.call(chatRoutes.deleteMessage, { params });
  await (await server.signIn()).call(chatRoutes.report, { params });

  await expect
    .poll(() => room.ofType('deleted'))
    .toMatchObject([{ id: params.id }]);
  const history = await historyOf(moderator);
  expect(history[0]).toMatchObject({ id: params.id, deleted: true });
  expect(await itemsOf(moderator, chatRoutes.reports)).toEqual([]);
  const { db, vault } = server.core;
  const replies = await db.rows('SELECT sealed_reply FROM idempotency_keys');
  const everything = [
    history,
    room.events,
    await send(),
    await itemsOf(moderator, chatRoutes.log),
    await db.rows('SELECT * FROM chat_messages'),
    replies.map(reply => vault.open(reply.sealedReply)),
  ];
  expect(JSON.stringify(everything)).not.toContain('vile');
});

test('a mute covers every room, and ends by itself', async () => {
  const { moderator, member } = await meet();
  const line = await server.listen(member);
  const { mutedUntil } = await muteForAnHour(moderator, member);

  await expect.poll(() => line.ofType('muted')).toMatchObject([{ mutedUntil }]);
  expect(await member.call(accountRoutes.me)).toMatchObject({ mutedUntil });
  expect(await itemsOf(moderator, chatRoutes.mutes)).toEqual([
    { id: member.id, name: 'Magpie', mutedUntil },
  ]);
  for (const room of ['en', 'ja']) {
    await expect(say(member, 'Hello', room)).rejects.toMatchObject({
      code: 'muted',
      details: { until: mutedUntil },
    });
  }

  await server.advance({ hours: 1 });
  await say(member, 'Sorry');
  expect(await itemsOf(moderator, chatRoutes.mutes)).toEqual([]);
});

test('a mute can be lifted, and each deed is logged once', async () => {
  const { moderator, member } = await meet();
  const line = await server.listen(member);
  await muteForAnHour(moderator, member);
  await moderator.call(chatRoutes.unmute, { params: member });
  await moderator.call(chatRoutes.unmute, { params: member });
  const params = await say(member, 'Back');
  await moderator.call(chatRoutes.deleteMessage, { params });
  await moderator.call(chatRoutes.deleteMessage, { params });

  await expect
    .poll(() => line.ofType('muted')[1])
    .toMatchObject({ mutedUntil: null });
  expect((await itemsOf(moderator, chatRoutes.log)).slice(0, 3)).toMatchObject([
    { action: 'delete' },
    { action: 'unmute' },
    { action: 'mute', minutes: 60, moderatorName: 'Owl', memberName: 'Magpie' },
  ]);
});

test('reports gather on their message, and stay closed once dismissed', async () => {
  const { moderator, member, witness } = await meet();
  const line = await server.listen(moderator);
  const params = await say(member, 'Borderline');
  const report = (reporter, reason) =>
    reporter.call(chatRoutes.report, { params, body: { reason } });
  await report(witness, 'spam');
  await report(witness, 'abuse');
  await report(await server.signIn(), 'scam');
  await expect(report(member, 'spam')).rejects.toMatchObject({
    code: 'forbidden',
  });

  await expect.poll(() => line.ofType('moderation')).toHaveLength(2);
  expect(await itemsOf(moderator, chatRoutes.reports)).toMatchObject([
    { body: 'Borderline', reportCount: 2, reasons: ['scam', 'spam'] },
  ]);
  await moderator.call(chatRoutes.dismissReports, { params });
  await report(witness, 'spam');
  expect(await itemsOf(moderator, chatRoutes.reports)).toEqual([]);
  expect((await historyOf(witness))[0].body).toBe('Borderline');
});

test('reported messages are listed and paged oldest first', async () => {
  const { moderator, member, witness } = await meet();
  const [first, second] = [await say(member, 'One'), await say(member, 'Two')];
  const bodiesAfter = async cursor =>
    (await moderator.call(chatRoutes.reports, { query: { cursor } })).items.map(
      ({ body }) => body,
    );
  for (const params of [second, first]) {
    await witness.call(chatRoutes.report, { params });
  }

  expect(await bodiesAfter(undefined)).toEqual(['One', 'Two']);
  expect(await bodiesAfter(first.id)).toEqual(['Two']);
  for (const params of [first, second]) {
    await moderator.call(chatRoutes.dismissReports, { params });
  }
});

testOnPostgres('reports that cross a deletion leave none open', async () => {
  const { moderator, member } = await meet();
  const params = await say(member, 'Contested');
  const reporters = await Promise.all(
    Array.from({ length: 8 }, () => server.signIn()),
  );
  await Promise.all(
    reporters.flatMap(reporter => [
      reporter.call(chatRoutes.report, { params }),
      moderator.call(chatRoutes.deleteMessage, { params }),
    ]),
  );
  expect(await itemsOf(moderator, chatRoutes.reports)).toEqual([]);
});

test.each(['member', 'agent'])('no %s can moderate', async role => {
  const caller = await server.signIn({ role });
  const { deleteMessage, dismissReports, reports, mutes, mute, unmute, log } =
    chatRoutes;
  for (const route of [
    deleteMessage,
    dismissReports,
    reports,
    mutes,
    mute,
    unmute,
    log,
  ]) {
    await expect(caller.call(route, { params: caller })).rejects.toMatchObject({
      code: 'forbidden',
    });
  }
});

test('a moderator, a stranger and a missing message are refused by name', async () => {
  const { moderator } = await meet();
  await expect(muteForAnHour(moderator, moderator)).rejects.toMatchObject({
    code: 'cannot_mute_moderator',
  });
  await say(moderator, 'Still here');
  await expect(
    muteForAnHour(moderator, { id: randomUUID() }),
  ).rejects.toMatchObject({
    code: 'not_found',
  });
  for (const [id, code] of [
    [2 ** 40, 'not_found'],
    [1e30, 'invalid_input'],
  ]) {
    await expect(
      moderator.call(chatRoutes.deleteMessage, { params: { id } }),
    ).rejects.toMatchObject({ code });
  }
});

test("erasure takes a member's messages, and a moderator's name from the log", async () => {
  const { moderator, member, witness } = await meet();
  await witness.call(chatRoutes.report, {
    params: await say(member, 'Hi', 'ko'),
  });
  await witness.call(chatRoutes.block, { params: member });
  await muteForAnHour(moderator, witness);
  for (const { id } of [member, moderator]) {
    await server.core.db.transaction(tx => eraseFromChat(tx, id));
  }

  expect(await historyOf(moderator, 'ko')).toEqual([]);
  expect(await itemsOf(witness, chatRoutes.blocks)).toEqual([]);
  expect((await itemsOf(moderator, chatRoutes.log))[0]).toMatchObject({
    action: 'mute',
    moderatorName: null,
  });
});
