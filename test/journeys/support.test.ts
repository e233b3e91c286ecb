import { expect, test } from 'vitest';
import { accountRoutes } from '../../contract/accounts/routes';
import { agentRoutes } from '../../contract/support/agent-routes';
import { supportRoutes } from '../../contract/support/routes';
import { offerSamplePayouts } from '../../dev/seed/payouts.seed';
import { memberWith, reread, withdraw } from '../support/payouts';
import { see, seeNo, tap, withPhones } from '../support/phone';
import { balanceOf, withServer } from '../support/server';
import { comeBack, publish, start, survey } from '../support/surveys';
import {
  composerOf,
  openQueue,
  openSupport,
  press,
  sendMessage,
  stageOf,
} from '../support/ticket-screens';
import {
  bodiesOf,
  on,
  openTicket,
  readTicket,
  replyTo,
  ticketStory,
} from '../support/tickets';

const server = withServer({ fresh: true });
const openApp = withPhones(server);

const openThread = async (page, subject = 'A question') => {
  await openSupport(page);
  await tap(page, subject);
  await composerOf(page).waitFor();
};

test('an uncredited survey is claimed, credited, answered, closed and rated, and never paid twice', async () => {
  const member = await server.signIn();
  await publish(
    server,
    survey('pets', { title: 'Pet food brands', coins: 1100 }),
  );
  const attempt = await start(member, 'pets');
  await server.advance({ minutes: 14 });
  await comeBack(attempt);
  await server.advance({ days: 3 });

  const desk = await openApp(await server.signIn({ role: 'agent' }));
  await openQueue(desk);
  await see(desk, 'No tickets here');
  const phone = await openApp(member);
  await phone.getByRole('tab', { name: 'Earn' }).click();
  await phone.getByRole('tab', { name: 'Surveys' }).click();
  await tap(phone, 'My surveys');
  await press(phone, 'Claim coins');
  await press(phone, 'Send claim');

  await see(desk, 'Missing coins: Pet food brands');
  await press(desk, 'Take the next ticket');
  await see(desk, 'Came back by the finish link');
  await see(desk, 'Took 14 min');
  await press(desk, 'Credit 1,100');
  await press(desk, 'Add to their wallet');
  await press(desk, 'Send');

  await see(phone, '1,100 coins added to your wallet');
  await see(phone, 'Sorry for the wait.');
  await press(phone, 'This solved it');
  await press(phone, '5 of 5 stars');
  await press(phone, 'Send rating');
  await see(desk, '5 of 5 stars');
  expect(await stageOf(phone)).toBe('Closed');

  await server.earn(member, 1100, { attemptId: attempt.id });
  await see(phone, 'The partner confirmed this. Nothing more is due.');
  expect(await balanceOf(member)).toEqual({ confirmed: 1100, pending: 0 });
});

test('an agent who was typing while another answered is refused, shown the reply, and keeps the draft', async () => {
  const { member, agent, ticket } = await ticketStory(server);
  const desks = [
    await openApp(agent),
    await openApp(
      await server.signIn({ role: 'agent', displayName: 'WiseTern' }),
    ),
  ];
  for (const desk of desks) {
    await openQueue(desk);
    await tap(desk, 'A question');
  }
  const [quick, slow] = desks;
  await see(slow, 'KindRobin is also viewing');
  await composerOf(slow).fill('A slow answer');
  await see(quick, 'WiseTern is writing a reply');
  await sendMessage(quick, 'A quick answer');
  await see(slow, 'A quick answer');

  await press(slow, 'Send');
  await see(slow, 'Not sent: there is a new message.');
  expect(await composerOf(slow).inputValue()).toBe('A slow answer');
  expect(bodiesOf(await readTicket(member, ticket))).toEqual([
    'Can you help?',
    'A quick answer',
  ]);

  await press(slow, 'Send and close');
  await see(quick, 'Ticket closed');
});

test('each ticket keeps its own draft, through a restart', async () => {
  const { member } = await ticketStory(server);
  await openTicket(member, { subject: 'Another matter' });
  const phone = await openApp(member);
  await openThread(phone);
  await composerOf(phone).fill('Half a thought');
  await press(phone, 'Back');
  await tap(phone, 'Another matter');
  expect(await composerOf(phone).inputValue()).toBe('');
  await press(phone, 'Back');
  await press(phone, 'New ticket');
  await phone.getByRole('textbox', { name: 'Subject' }).fill('x'.repeat(121));
  await press(phone, 'Send ticket');
  await see(phone, 'The character limit is 120.');

  await phone.reload();
  await openThread(phone);
  expect(await composerOf(phone).inputValue()).toBe('Half a thought');
  await press(phone, 'Back');
  await press(phone, 'New ticket');
  expect(
    await phone.getByRole('textbox', { name: 'Subject' }).inputValue(),
  ).toHaveLength(121);
});

test('a message written offline is sent once, though its answer is lost and the app restarts', async () => {
  const { member, ticket } = await ticketStory(server);
  const phone = await openApp(member);
  await openThread(phone);
  await phone.context().setOffline(true);
  await sendMessage(phone, 'From the tunnel');
  await see(phone, 'Sends when you are back online');

  await phone.route('**/messages', route =>
    route.fetch().then(() => route.abort()),
  );
  await phone.context().setOffline(false);
  await expect
    .poll(async () => (await readTicket(member, ticket)).messages)
    .toHaveLength(2);
  await phone.reload();
  const retried = phone.waitForResponse('**/messages');
  await phone.unrouteAll({ behavior: 'ignoreErrors' });
  await retried;

  await openThread(phone);
  await see(phone, 'From the tunnel');
  await seeNo(phone, 'Sending…');
  expect(bodiesOf(await readTicket(member, ticket))).toEqual([
    'Can you help?',
    'From the tunnel',
  ]);
});

test('a new ticket whose answer is lost stays one ticket when it is sent again after a restart', async () => {
  const member = await server.signIn();
  const phone = await openApp(member);
  await openSupport(phone);
  await press(phone, 'New ticket');
  await tap(phone, 'Other');
  await phone.getByRole('textbox', { name: 'Subject' }).fill('Only once');
  await phone.getByRole('textbox', { name: 'Message' }).fill('Please');
  await phone.route('**/tickets', route =>
    route.fetch().then(() => route.abort()),
  );
  await press(phone, 'Send ticket');
  await see(phone, 'We cannot reach Sayworth');

  await phone.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.reload();
  await openSupport(phone);
  await press(phone, 'New ticket');
  await press(phone, 'Send ticket');

  await expect.poll(() => stageOf(phone)).toBe('Open');
  expect((await member.call(supportRoutes.list)).items).toHaveLength(1);
});

test('a refused message says why, and goes back to the composer', async () => {
  const { member, ticket } = await ticketStory(
    server,
    {},
    { subject: 'Long over' },
  );
  await on(member, supportRoutes.close, ticket);
  await Promise.all(Array.from({ length: 5 }, () => openTicket(member)));
  const phone = await openApp(member);
  await openThread(phone, 'Long over');
  await sendMessage(phone, 'One too many');
  await tap(phone, 'You can have 5 tickets open at a time.');
  expect(await composerOf(phone).inputValue()).toBe('One too many');
});

test('a reply is announced, and marks the More tab until it is read', async () => {
  const { member, agent, ticket } = await ticketStory(server);
  const phone = await openApp(member);
  await expect
    .poll(() => server.core.hub.connectionsOf(`member:${member.id}`))
    .toHaveLength(1);
  await replyTo(agent, ticket);
  await see(phone, `New reply on ticket ${ticket.number}`);
  const marked = phone.getByRole('tab', { name: /More.*Unread/ });
  await marked.waitFor();

  await press(phone, 'Open');
  await see(phone, 'Closes in 7 days unless you reply.');
  await press(phone, 'Back');
  await phone.getByRole('tab', { name: 'More' }).waitFor();
  await expect.poll(() => marked.count()).toBe(0);
});

test('a reversed entry is disputed from the wallet, and a second try finds the same ticket', async () => {
  const member = await server.signIn();
  for (const status of ['confirmed', 'reversed']) {
    await server.partnerSays(member, status, 500, { transactionId: 'one' });
  }
  const phone = await openApp(member);
  await phone.getByRole('tab', { name: 'Wallet' }).click();
  await tap(phone, /Survey.*Reversed/);
  await press(phone, 'Dispute');
  await press(phone, 'Send claim');
  await see(phone, 'Ticket 1001');
  await press(phone, 'Back');
  await press(phone, 'Dispute');
  await see(phone, 'Ticket 1001');
  expect((await member.call(supportRoutes.list)).items).toMatchObject([
    { category: 'reversed_reward' },
  ]);
});

test("an agent approves a locked account's held withdrawal and changes its country", async () => {
  await offerSamplePayouts(server);
  const [first, member] = [
    await memberWith(server, 5000),
    await memberWith(server, 5000),
  ];
  await withdraw(first, 5000, { destination: first.email });
  const request = await withdraw(member, 5000, { destination: first.email });
  await member.call(accountRoutes.requestDeletion);
  const phone = await openApp(member);
  await tap(phone, 'Write to support');
  await tap(phone, 'We are checking your withdrawal');

  const agent = await server.signIn({ role: 'agent' });
  const desk = await openApp(agent);
  await openQueue(desk);
  await tap(desk, 'Withdrawal needs a decision');
  await press(desk, 'Approve');
  await desk
    .getByRole('dialog')
    .getByRole('button', { name: 'Approve' })
    .click();
  await see(phone, 'Your withdrawal was approved');
  expect((await reread(member, request)).held).toBe(false);

  await desk.getByRole('tab', { name: 'Member' }).click();
  await tap(desk, 'Country');
  await desk.getByRole('textbox').fill('Canada');
  await desk.getByText('Canada', { exact: true }).click();
  await press(desk, 'Change country');
  await desk.getByRole('tab', { name: 'History' }).click();
  await see(desk, 'Country changed from United States to Canada');
  expect((await agent.call(agentRoutes.desk)).open.all).toBe(0);
});
