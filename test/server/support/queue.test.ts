import { expect, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { agentRoutes } from '../../../contract/support/agent-routes';
import { supportRoutes } from '../../../contract/support/routes';
import { testOnPostgres } from '../../support/database';
import { withServer } from '../../support/server';
import {
  act,
  kindsOf,
  on,
  openTicket,
  queueOf,
  readTicket,
  replyTo,
  setStatus,
  subjectsIn,
  ticketStory,
  writeIn,
} from '../../support/tickets';

const server = withServer({ fresh: true });
const reminders = member =>
  server
    .mailTo(member.email)
    .filter(mail => mail.subject.startsWith('Reminder'));

test('opened 09:00, noted 09:05, answered 11:00: the first reply took 120 minutes', async () => {
  const { member, agent, ticket } = await ticketStory(server);
  const openedAt = Date.parse(ticket.messages[0].at);
  await server.advance({ minutes: 5 });
  const noted = await act(agent, agentRoutes.note, ticket, { body: 'Looking' });
  expect(Date.parse(noted.replyDueAt)).toBeCloseTo(
    openedAt + 24 * 3600_000,
    -5,
  );
  expect(await member.call(supportRoutes.wait)).toEqual({
    typicalMinutes: null,
    promisedHours: 24,
  });

  server.clock.set(new Date(openedAt + 120 * 60_000));
  expect((await replyTo(agent, ticket)).replyDueAt).toBeNull();
  await on(member, supportRoutes.rate, ticket, { stars: 5 });
  expect(await agent.call(agentRoutes.desk)).toMatchObject({
    firstReplyMinutes: 120,
    satisfaction: 1,
  });
  expect((await member.call(supportRoutes.wait)).typicalMinutes).toBe(120);
});

test('writing on Monday, Tuesday and Wednesday keeps the wait and the place', async () => {
  const { member, agent, ticket } = await ticketStory(
    server,
    {},
    { subject: 'Monday' },
  );
  const [{ replyDueAt }] = await queueOf(agent);
  for (const subject of ['Tuesday', 'Wednesday']) {
    await server.advance({ hours: 23 });
    await openTicket(await server.signIn(), { subject });
    await writeIn(member, ticket, 'Anyone there?');
  }
  await setStatus(agent, ticket, 'closed');
  await setStatus(agent, ticket, 'open');

  expect(await queueOf(agent)).toMatchObject([
    { subject: 'Monday', replyDueAt },
    { subject: 'Tuesday' },
    { subject: 'Wednesday' },
  ]);
  expect((await agent.call(agentRoutes.desk)).open).toEqual({
    all: 3,
    mine: 0,
    unassigned: 3,
    overdue: 1,
  });
});

test('the queue has views and filters, and pages without gaps', async () => {
  const { agent, ticket } = await ticketStory(
    server,
    { language: 'de' },
    { subject: 'Konto', category: 'account' },
  );
  const subjects = Array.from({ length: 22 }, (_, index) => `Number ${index}`);
  for (const subject of subjects) {
    await openTicket(await server.signIn(), { subject });
  }
  expect((await agent.call(agentRoutes.takeNext)).id).toBe(ticket.id);

  for (const filter of [
    { view: 'mine' },
    { language: 'de' },
    { category: 'account' },
  ]) {
    expect(await queueOf(agent, filter)).toMatchObject([
      { subject: 'Konto', languageName: 'German', assigneeName: 'KindRobin' },
    ]);
  }
  for (const [query, expected] of [
    [{ view: 'unassigned' }, subjects],
    [{ q: 'number' }, subjects.toReversed()],
  ]) {
    const first = await agent.call(agentRoutes.queue, { query });
    const rest = await subjectsIn(agent, {
      ...query,
      cursor: first.nextCursor,
    });
    expect([...first.items.map(item => item.subject), ...rest]).toEqual(
      expected,
    );
  }
  await replyTo(agent, ticket);
  expect(await subjectsIn(agent, { status: 'answered' })).toEqual(['Konto']);
  await setStatus(agent, ticket, 'closed');
  expect(await subjectsIn(agent, { status: 'closed' })).toEqual(['Konto']);
});

testOnPostgres(
  'agents taking the next ticket at once never get the same one',
  async () => {
    for (let count = 0; count < 6; count++) {
      await openTicket(await server.signIn());
    }
    const agents = await Promise.all(
      Array.from({ length: 8 }, () => server.signIn({ role: 'agent' })),
    );
    const taken = await Promise.all(
      agents.map(agent =>
        agent.call(agentRoutes.takeNext).then(
          ({ id }) => id,
          ({ code }) => code,
        ),
      ),
    );
    expect(taken.filter(id => id === 'queue_empty')).toHaveLength(2);
    expect(new Set(taken).size).toBe(7);
  },
);

test('a ticket is handed over, released, and lapses when idle, all on record', async () => {
  const { member, agent, ticket } = await ticketStory(server);
  const colleague = await server.signIn({
    role: 'agent',
    displayName: 'WiseTern',
  });
  const assign = agentId => on(agent, agentRoutes.assign, ticket, { agentId });
  await expect(assign((await server.signIn()).id)).rejects.toMatchObject({
    code: 'not_found',
  });
  await assign(agent.id);
  await assign(null);
  await assign(colleague.id);

  await server.advance({ hours: 3 });
  await act(colleague, agentRoutes.note, ticket, { body: 'Still on it' });
  await server.advance({ hours: 3 });
  expect(await queueOf(colleague, { view: 'mine' })).toHaveLength(1);
  await server.advance({ hours: 2 });
  expect(await on(agent, agentRoutes.ticket, ticket)).toMatchObject({
    assigneeId: null,
    events: [
      { kind: 'assigned', assigneeName: 'KindRobin' },
      { kind: 'released' },
      { kind: 'assigned', actorName: 'KindRobin', assigneeName: 'WiseTern' },
      { kind: 'lapsed', actorName: null },
    ],
  });
  expect((await readTicket(member, ticket)).events).toEqual([]);
});

test('an answered ticket is reminded once on day 3 and closed on day 7; an open one never', async () => {
  const { member, agent, ticket } = await ticketStory(server);
  const unanswered = await openTicket(member);
  await replyTo(agent, ticket);
  const sweepTwiceAfter = async hours => {
    server.clock.set(new Date(server.clock.now().getTime() + hours * 3600_000));
    await Promise.all([server.core.jobs.runAll(), server.core.jobs.runAll()]);
  };

  await sweepTwiceAfter(71);
  expect(reminders(member)).toHaveLength(0);
  await sweepTwiceAfter(2);
  await expect.poll(() => reminders(member)).toHaveLength(1);
  await sweepTwiceAfter(94);
  expect((await readTicket(member, ticket)).status).toBe('answered');
  await sweepTwiceAfter(2);

  expect(await readTicket(member, ticket)).toMatchObject({
    status: 'closed',
    events: [{ kind: 'expired' }],
  });
  expect(reminders(member)).toHaveLength(1);
  expect((await readTicket(member, unanswered)).status).toBe('open');
});

test('waiting for a partner stops the closing, and returns the ticket on its date', async () => {
  const { member, agent, ticket } = await ticketStory(server);
  const { followUpAt, replyDueAt } = await act(
    agent,
    agentRoutes.wait,
    ticket,
    {
      days: 10,
    },
  );
  expect(replyDueAt).not.toBeNull();
  await replyTo(agent, ticket, 'We have asked the partner.');

  await server.advance({ days: 9 });
  expect(await readTicket(member, ticket)).toMatchObject({
    status: 'answered',
    followUpAt,
    closesAt: null,
  });
  expect(await queueOf(agent)).toEqual([]);
  expect(await queueOf(agent, { status: 'waiting' })).toHaveLength(1);

  await server.advance({ days: 2 });
  expect(await queueOf(agent, { view: 'mine' })).toMatchObject([
    { id: ticket.id, followUpAt: null },
  ]);
  expect(kindsOf(await readTicket(member, ticket))).toEqual([
    'waiting',
    'followed_up',
  ]);
  expect(reminders(member)).toEqual([]);

  await act(agent, agentRoutes.wait, ticket, { days: 3 });
  expect(await queueOf(agent)).toEqual([]);
  await server.advance({ days: 3 });
  expect(await queueOf(agent)).toHaveLength(1);
});

test("an agent changes a member's country, which signs the member out", async () => {
  const { member, agent, ticket } = await ticketStory(server);
  await expect(
    act(agent, agentRoutes.country, ticket, { country: 'ZZ' }),
  ).rejects.toMatchObject({ code: 'unknown_country' });
  const { events } = await act(agent, agentRoutes.country, ticket, {
    country: 'ca',
  });

  expect(events).toMatchObject([
    {
      kind: 'country_changed',
      countries: ['US', 'CA'],
      actorName: 'KindRobin',
    },
  ]);
  await expect(member.call(accountRoutes.me)).rejects.toMatchObject({
    status: 401,
  });
  expect(
    (
      await (
        await server.signIn({ email: member.email })
      ).call(accountRoutes.me)
    ).country,
  ).toBe('CA');
});
