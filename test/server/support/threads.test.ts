import { expect, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { agentRoutes } from '../../../contract/support/agent-routes';
import { supportRoutes } from '../../../contract/support/routes';
import { savedRepliesSection } from '../../../server/support/saved-replies';
import { testOnPostgres } from '../../support/database';
import { withServer } from '../../support/server';
import {
  bodiesOf,
  creditTicket,
  kindsOf,
  on,
  openTicket,
  readTicket,
  replyTo,
  setStatus,
  ticketStory,
  writeIn,
} from '../../support/tickets';

const server = withServer();
const unreadOf = async member =>
  (await member.call(supportRoutes.unread)).count;

test("an agent's reply answers a ticket, and a member's opens it again", async () => {
  const { member, agent, ticket } = await ticketStory(server);
  const phone = await server.listen(member);
  expect(ticket).toMatchObject({ status: 'open', unread: false });

  await replyTo(agent, ticket, 'Gladly.');
  const answered = await readTicket(member, ticket);
  expect(answered).toMatchObject({
    status: 'answered',
    unread: true,
    messages: [
      { body: 'Can you help?', agentName: null },
      { body: 'Gladly.', agentName: 'KindRobin' },
    ],
  });
  expect(JSON.stringify(answered)).not.toContain(agent.email);
  await expect
    .poll(() => phone.ofType('ticket'))
    .toMatchObject([{ id: ticket.id, news: 'reply', preview: 'Gladly.' }]);

  expect((await writeIn(member, ticket, 'One more thing')).status).toBe('open');
});

test('a reply stays unread until the member has read that very reply', async () => {
  const { member, agent, ticket } = await ticketStory(server);
  const first = (await replyTo(agent, ticket)).messages.at(-1);
  const second = (await replyTo(agent, ticket)).messages.at(-1);

  await on(member, supportRoutes.markRead, ticket, { seq: first.seq });
  expect(await unreadOf(member)).toBe(1);
  await on(member, supportRoutes.markRead, ticket, { seq: second.seq });
  expect(await unreadOf(member)).toBe(0);
});

test('the second of two agents answering is refused, and can send after reading', async () => {
  const { member, agent, ticket } = await ticketStory(server);
  const slower = await server.signIn({ role: 'agent' });
  const lastSeenMessageId = ticket.messages[0].id;
  await replyTo(agent, ticket, 'First');

  await expect(
    replyTo(slower, ticket, 'Second', { lastSeenMessageId }),
  ).rejects.toMatchObject({ status: 409, code: 'stale_ticket' });
  await replyTo(slower, ticket, 'Second');
  expect(bodiesOf(await readTicket(member, ticket))).toEqual([
    'Can you help?',
    'First',
    'Second',
  ]);
});

const crossCloseAndReply = async order => {
  const { member, agent, ticket } = await ticketStory(server);
  const close = () =>
    on(agent, agentRoutes.status, ticket, {
      status: 'closed',
      lastSeenMessageId: ticket.messages[0].id,
    }).catch(error => expect(error.code).toBe('stale_ticket'));
  await order(close, () => writeIn(member, ticket, 'Wait!'));
  const after = await readTicket(member, ticket);
  return [after.status, bodiesOf(after).at(-1)];
};

test('a close and a reply that cross leave the ticket open, in either order', async () => {
  expect(
    await crossCloseAndReply((close, write) => close().then(write)),
  ).toEqual(['open', 'Wait!']);
  expect(
    await crossCloseAndReply((close, write) => write().then(close)),
  ).toEqual(['open', 'Wait!']);
});

testOnPostgres(
  'a close and a reply at the same instant leave it open',
  async () => {
    for (let round = 0; round < 8; round++) {
      expect(
        await crossCloseAndReply((close, write) =>
          Promise.all([close(), write()]),
        ),
      ).toEqual(['open', 'Wait!']);
    }
  },
);

test("reply and close mails the reply in the member's language, once SMTP is back", async () => {
  const { member, agent, ticket } = await ticketStory(server, {
    language: 'ar',
  });
  server.mailbox.state = 'refusing';
  const closed = await replyTo(agent, ticket, 'تم الحل', { close: true });
  await server.advance({ seconds: 1 });
  expect([closed.status, server.mailTo(member.email)]).toEqual(['closed', []]);

  server.mailbox.state = 'up';
  await server.advance({ minutes: 5 });
  await expect
    .poll(() => server.mailTo(member.email))
    .toMatchObject([
      {
        subject: `رد على التذكرة ${ticket.number}: A question`,
        text: expect.stringContaining('تم الحل'),
      },
    ]);
});

test('a retried message is stored once', async () => {
  const { member, ticket } = await ticketStory(server);
  const send = () =>
    on(
      member,
      supportRoutes.write,
      ticket,
      { body: 'Hello?' },
      { 'idempotency-key': 'one' },
    );
  await send();
  await send();
  expect(bodiesOf(await readTicket(member, ticket))).toEqual([
    'Can you help?',
    'Hello?',
  ]);
});

test('a reply reopens a ticket for 14 days, and later starts one linked ticket', async () => {
  const { member, ticket } = await ticketStory(server);
  await on(member, supportRoutes.close, ticket);
  await server.advance({ hours: 14 * 24 - 1 });
  const reopened = await writeIn(member, ticket, 'Back again');
  expect([reopened.id, ...kindsOf(reopened)]).toEqual([
    ticket.id,
    'closed',
    'reopened',
  ]);

  await on(member, supportRoutes.close, ticket);
  await server.advance({ hours: 14 * 24 + 1 });
  await writeIn(member, ticket, 'Much later');
  const linked = await writeIn(member, ticket, 'And this');
  expect(linked).toMatchObject({ status: 'open', follows: { id: ticket.id } });
  expect(bodiesOf(linked)).toEqual(['Much later', 'And this']);
  expect((await readTicket(member, ticket)).status).toBe('closed');
});

test('an unanswered ticket cannot be marked answered', async () => {
  const { agent, ticket } = await ticketStory(server);
  await expect(setStatus(agent, ticket, 'answered')).rejects.toMatchObject({
    code: 'not_answered',
  });
  await replyTo(agent, ticket);
  await setStatus(agent, ticket, 'open');
  expect(kindsOf(await setStatus(agent, ticket, 'answered'))).toEqual([
    'assigned',
    'marked_open',
    'marked_answered',
  ]);
});

test('help is rated once, after a reply', async () => {
  const { member, agent, ticket } = await ticketStory(server);
  const rate = stars => on(member, supportRoutes.rate, ticket, { stars });
  await expect(rate(5)).rejects.toMatchObject({ code: 'not_answered' });
  await replyTo(agent, ticket);
  expect((await rate(4)).rating).toBe(4);
  await expect(rate(1)).rejects.toMatchObject({ code: 'already_rated' });
});

test('a member has five open tickets at most, however they are opened', async () => {
  const { member, ticket } = await ticketStory(server);
  await on(member, supportRoutes.close, ticket);
  const tries = await Promise.allSettled(
    Array.from({ length: 8 }, () => openTicket(member)),
  );
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
  await expect(writeIn(member, ticket, 'Reopen')).rejects.toMatchObject({
    code: 'too_many_tickets',
    details: { max: 5 },
  });
});

test.each([
  ['subject', 120],
  ['message', 5000],
])(
  'a %s takes %i characters, and one more is refused by name',
  async (field, max) => {
    const member = await server.signIn();
    await openTicket(member, { [field]: '😀'.repeat(max) });
    await expect(
      openTicket(member, { [field]: 'a'.repeat(max + 1) }),
    ).rejects.toMatchObject({ code: 'too_long', details: { field, max } });
    await expect(openTicket(member, { [field]: ' \n' })).rejects.toMatchObject({
      code: 'invalid_input',
      details: { field },
    });
  },
);

test("a saved reply comes in the ticket's language, and is never sent unfilled", async () => {
  await server.configure(savedRepliesSection, [
    {
      id: 'paid',
      title: 'Paid',
      body: {
        en: 'Added {{credited}}',
        de: 'Hallo {{member}}, {{credited}} Münzen',
      },
    },
  ]);
  const { agent, ticket } = await ticketStory(server, {
    language: 'de',
    displayName: 'Luchs',
  });
  const saved = async () =>
    (await on(agent, agentRoutes.savedReplies, ticket)).items[0].body;

  await expect(replyTo(agent, ticket, await saved())).rejects.toMatchObject({
    code: 'unfilled_variable',
    details: { placeholder: '{{credited}}' },
  });
  await creditTicket(agent, ticket, 250);
  expect(await saved()).toBe('Hallo Luchs, 250 Münzen');
  await expect(
    server.configure(savedRepliesSection, [
      { id: 'typo', title: 'Typo', body: '{{membre}}' },
    ]),
  ).rejects.toThrow('The variables are');
});

test('a muted or locked account can still write to support', async () => {
  const member = await server.signIn();
  await server.core.db.run(
    "UPDATE members SET muted_until = '2999-01-01' WHERE id = $1",
    [member.id],
  );
  await member.call(accountRoutes.requestDeletion);
  expect(
    bodiesOf(await writeIn(member, await openTicket(member), 'Still here')),
  ).toHaveLength(2);
});

test('a thread takes 100 messages without a reply, even if it is closed between them', async () => {
  const { member, agent, ticket } = await ticketStory(server);
  for (let sent = 1; sent < 100; sent++) {
    await writeIn(member, ticket, 'Hello?');
  }
  await on(member, supportRoutes.close, ticket);
  await expect(writeIn(member, ticket, 'More')).rejects.toMatchObject({
    code: 'too_many_messages',
  });
  await replyTo(agent, ticket);
  expect((await writeIn(member, ticket, 'More')).status).toBe('open');
});
