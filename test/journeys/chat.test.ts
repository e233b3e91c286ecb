import { expect, test } from 'vitest';
import { chatRoutes } from '../../contract/chat/routes';
import { SOCKET_PATH } from '../../contract/socket';
import { holdText } from '../../dev/screens/hold';
import { limitsSection } from '../../server/libs/limits';
import { historyOf, openChat, say } from '../support/chat';
import { see, seeNo, tap, withPhones } from '../support/phone';
import { withServer } from '../support/server';

const server = withServer({ fresh: true });
const openPhone = withPhones(server);

const chatAs = async member => openChat(await openPhone(member));

test('499 letters and an emoji are sent; one more letter is blocked and kept', async () => {
  const member = await server.signIn();
  const page = await chatAs(member);
  await see(page, 'Say hello!');
  const composer = page.getByRole('textbox');
  const longest = `${'a'.repeat(499)}😀`;
  await composer.fill(longest);
  await see(page, '500/500');
  await tap(page, 'Send');
  await expect.poll(() => composer.inputValue()).toBe('');
  await expect.poll(() => page.getByText(longest).count()).toBe(1);

  await composer.fill(`${longest}a`);
  await see(page, '501/500');
  expect(await page.getByRole('button', { name: 'Send' }).isDisabled()).toBe(
    true,
  );
  await page.reload();
  await openChat(page);
  expect(await composer.inputValue()).toBe(`${longest}a`);
  expect(await historyOf(member)).toMatchObject([{ body: longest }]);
});

test('reconnecting leaves no gap or double, though a lower id was committed late', async () => {
  const [reader, writer] = [await server.signIn(), await server.signIn()];
  const moderator = await server.signIn({ role: 'moderator' });
  const page = await openPhone(reader);
  let line;
  let isCut = false;
  await page.routeWebSocket(`**${SOCKET_PATH}`, route => {
    line = route;
    return isCut ? route.close() : route.connectToServer();
  });
  await page.reload();
  await openChat(page);
  const newestFirst = () =>
    page.getByText(/^Line \d|^Message removed$/).allTextContents();

  const regretted = await say(writer, 'Line 1');
  const { db } = server.core;
  const slow = await db.one("SELECT nextval('chat_messages_id_seq') AS id");
  await say(writer, 'Line 3');
  await expect.poll(newestFirst).toEqual(['Line 3', 'Line 1']);

  isCut = true;
  await line.close();
  await see(page, 'You are offline');
  expect(await page.getByRole('textbox').isEditable()).toBe(false);
  await db.run(
    `INSERT INTO chat_messages (id, room, author_id, body, sent_at)
     OVERRIDING SYSTEM VALUE VALUES ($1, 'en', $2, 'Line 2', $3)`,
    [slow.id, writer.id, server.clock.now()],
  );
  await moderator.call(chatRoutes.deleteMessage, { params: regretted });
  await say(writer, 'Line 4');

  isCut = false;
  await seeNo(page, 'You are offline');
  await say(writer, 'Line 5');
  await expect
    .poll(newestFirst)
    .toEqual(['Line 5', 'Line 4', 'Line 3', 'Line 2', 'Message removed']);
});

test('scrolling back loads earlier pages', async () => {
  await server.configure(limitsSection, { chatMessagesPerMinute: 100 });
  const writer = await server.signIn();
  for (let number = 1; number <= 50; number++) {
    await say(writer, `Line ${number}`);
  }
  const page = await chatAs(await server.signIn());
  await page.getByText('Line 50').hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, -1500);
      return page.getByText('Line 1', { exact: true }).count();
    })
    .toBe(1);
});

test('a report reaches a moderator, whose deletion shows as removed', async () => {
  await say(await server.signIn(), 'Free coins here');
  const page = await chatAs(await server.signIn());
  const desk = await chatAs(await server.signIn({ role: 'moderator' }));
  await holdText(page, 'Free coins here');
  await tap(page, 'Report message');
  await page.getByRole('radio', { name: 'Scam' }).click();
  await tap(page, 'Report message');
  await see(page, 'A moderator will look at it.');

  await tap(desk, 'Reports are waiting');
  await see(desk, 'Scam');
  await tap(desk, 'Delete');
  await see(desk, 'No reports are waiting.');
  await see(page, 'Message removed');
  await seeNo(page, 'Free coins here');
  await tap(desk, 'Log');
  await see(desk, 'Deleted a message from');
});

test('a member blocks another, and undoes it', async () => {
  const bore = await server.signIn({ displayName: 'Bore' });
  const page = await chatAs(await server.signIn());
  await see(page, 'Say hello!');
  await say(bore, 'On and on');
  await holdText(page, 'On and on');
  await tap(page, 'Block member');
  await seeNo(page, 'On and on');

  await tap(page, 'Block list');
  await see(page, /^Bore$/);
  await page.getByRole('button', { name: 'Unblock' }).first().click();
  await see(page, 'You have not blocked anyone.');
  await tap(page, 'Back');
  await see(page, 'On and on');
});

test('lifting a mute gives the composer back', async () => {
  const member = await server.signIn();
  const moderator = await server.signIn({ role: 'moderator' });
  await moderator.call(chatRoutes.mute, {
    params: member,
    body: { minutes: 60 },
  });
  const page = await chatAs(member);
  await see(page, 'You are muted');

  const desk = await chatAs(moderator);
  await tap(desk, 'Moderation');
  await tap(desk, 'Muted');
  await tap(desk, 'Unmute');
  await seeNo(page, 'You are muted');
  expect(await page.getByRole('textbox').isEditable()).toBe(true);
});
