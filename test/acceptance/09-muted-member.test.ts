import { expect, test } from 'vitest';
import { holdText } from '../../dev/screens/hold';
import { openChat, say } from '../support/chat';
import { see, tap, withPhones } from '../support/phone';
import { withServer } from '../support/server';

const server = withServer();
const openPhone = withPhones(server);

test('Muted member: a mute of an hour disables the composer and shows a banner', async () => {
  const member = await server.signIn();
  const memberPhone = await openChat(await openPhone(member));
  const moderatorPhone = await openChat(
    await openPhone(await server.signIn({ role: 'moderator' })),
  );
  await memberPhone.getByRole('textbox').fill('Buy my coins');
  await tap(memberPhone, 'Send');

  await holdText(moderatorPhone, 'Buy my coins');
  await tap(moderatorPhone, 'Mute');
  await moderatorPhone.getByRole('radio', { name: '1 hour' }).click();
  await tap(moderatorPhone, 'Mute');

  await see(memberPhone, 'You are muted');
  await see(memberPhone, /You can write again in (1 h|5\d min)\./);
  expect(await memberPhone.getByRole('textbox').isEditable()).toBe(false);
  expect(
    await memberPhone.getByRole('button', { name: 'Send' }).isDisabled(),
  ).toBe(true);
  await expect(say(member, 'Let me in')).rejects.toMatchObject({
    code: 'muted',
  });
});
