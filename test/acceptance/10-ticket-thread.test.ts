import { expect, test } from 'vitest';
import { see, tap, withPhones } from '../support/phone';
import { withServer } from '../support/server';
import {
  openQueue,
  openSupport,
  press,
  sendMessage,
  stageOf,
} from '../support/ticket-screens';

const server = withServer();
const openApp = withPhones(server);

test("Ticket thread: a new member's ticket shows as answered, with the agent's reply in its thread", async () => {
  const phone = await openApp(await server.signIn());
  await openSupport(phone);
  await press(phone, 'New ticket');
  await tap(phone, 'Account');
  await phone.getByRole('textbox', { name: 'Subject' }).fill('Moved to Canada');
  await phone
    .getByRole('textbox', { name: 'Message' })
    .fill('Can you change my country?');
  await press(phone, 'Send ticket');
  await expect.poll(() => stageOf(phone)).toBe('Open');

  const desk = await openApp(await server.signIn({ role: 'agent' }));
  await openQueue(desk);
  await tap(desk, 'Moved to Canada');
  await sendMessage(desk, 'Of course. Give me a moment.');

  await see(phone, 'Of course. Give me a moment.');
  await expect.poll(() => stageOf(phone)).toBe('Answered');
});
