import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ledgerRoutes } from '../../../contract/ledger/routes';
import { agentRoutes } from '../../../contract/support/agent-routes';
import { supportRoutes } from '../../../contract/support/routes';
import { takeOffer } from '../../../dev/partners/offers/take-offer';
import { testOnPostgres } from '../../support/database';
import { balanceOf, withServer } from '../../support/server';
import { comeBack, publish, start, survey } from '../../support/surveys';
import {
  act,
  bodiesOf,
  creditTicket,
  on,
  openTicket,
  queueOf,
  readTicket,
  replyTo,
  ticketStory,
} from '../../support/tickets';

const server = withServer();
const claim = (member, attempt) =>
  openTicket(member, { category: 'missing_coins', attemptId: attempt.id });
const coinsOf = async member => (await balanceOf(member)).confirmed;

const overdueAttempts = async (member, count = 1, coins = 1100) => {
  const surveys = Array.from({ length: count }, () =>
    survey(randomUUID(), { title: 'Pet food', coins, minutes: 13 }),
  );
  await publish(server, ...surveys);
  const attempts = [];
  for (const { id } of surveys) {
    attempts.push(await start(member, id));
    server.clock.set(new Date(server.clock.now().getTime() + 14 * 60_000));
    await comeBack(attempts.at(-1));
  }
  await server.advance({ hours: 25 });
  return attempts;
};

const claimStory = async (coins?) => {
  const member = await server.signIn();
  const [attempt] = await overdueAttempts(member, 1, coins);
  const partnerSays = (status, amount = 1100) =>
    server.partnerSays(member, status, amount, {
      attemptId: attempt.id,
      transactionId: attempt.id,
    });
  return {
    member,
    attempt,
    partnerSays,
    agent: await server.signIn({ role: 'agent' }),
    ticket: await claim(member, attempt),
  };
};

test('a claim carries its evidence, and is found by its reference', async () => {
  const { agent, ticket, partnerSays } = await claimStory();
  expect(ticket.item).toMatchObject({
    title: 'Pet food',
    coins: 1100,
    minutes: 14,
  });
  expect(
    await queueOf(agent, { q: ticket.item.reference.toLowerCase() }),
  ).toMatchObject([{ id: ticket.id }]);

  await partnerSays('pending');
  const raw = await fetch(`${server.url}/agent/tickets/${ticket.id}/evidence`, {
    headers: { authorization: `Bearer ${agent.token}` },
  }).then(answer => answer.text());
  expect(JSON.parse(raw)).toMatchObject({
    attempt: { finishedBy: 'link', typicalMinutes: 13 },
    reward: { calls: [{ status: 'pending', coins: 1100 }], earlierClaims: 0 },
    creditRoom: { ticket: 1100, today: 20_000 },
  });
  expect(raw).not.toMatch(/signature|callbacks|http/i);
});

test("another member's attempt cannot be attached", async () => {
  const { attempt } = await claimStory();
  await expect(claim(await server.signIn(), attempt)).rejects.toMatchObject({
    status: 404,
  });
});

test('a partner who confirms after a credit pays only the difference, and the ticket says so', async () => {
  const { member, agent, ticket, partnerSays } = await claimStory();
  await creditTicket(agent, ticket, 800);
  await partnerSays('confirmed');
  await partnerSays('confirmed');

  expect(await coinsOf(member)).toBe(1100);
  expect((await readTicket(member, ticket)).events).toMatchObject([
    { kind: 'credited', coins: 800 },
    { kind: 'partner_confirmed', coins: 300 },
  ]);
});

test("the partner's confirmation ends the wait for it, and the member is told", async () => {
  const { member, agent, ticket, partnerSays } = await claimStory();
  await act(agent, agentRoutes.wait, ticket, { days: 14 });
  await replyTo(agent, ticket);
  await server.advance({ days: 10 });
  const phone = await server.listen(member);
  await partnerSays('confirmed');
  await server.advance({ days: 1 });

  expect(await readTicket(member, ticket)).toMatchObject({
    status: 'answered',
    followUpAt: null,
  });
  await expect
    .poll(() => phone.ofType('ticket'))
    .toMatchObject([{ news: 'update' }]);
});

test('after the partner, an agent can add only what is left, over any number of tickets', async () => {
  const { member, agent, attempt, ticket, partnerSays } = await claimStory();
  const another = await openTicket(member, { attemptId: attempt.id });
  await partnerSays('confirmed', 1000);
  await expect(creditTicket(agent, ticket, 1100)).rejects.toMatchObject({
    code: 'credit_over_limit',
    details: { max: 100 },
  });
  await creditTicket(agent, ticket, 100);
  await expect(creditTicket(agent, another, 1)).rejects.toMatchObject({
    details: { max: 0 },
  });
  expect(await coinsOf(member)).toBe(1100);
});

testOnPostgres(
  'agents and the partner paying at one instant pay the reward once',
  async () => {
    const { member, ticket, partnerSays } = await claimStory();
    const agents = await Promise.all(
      Array.from({ length: 6 }, () => server.signIn({ role: 'agent' })),
    );
    await Promise.all([
      ...agents.map(agent =>
        creditTicket(agent, ticket, 1100).catch(error =>
          expect(error.code).toBe('credit_over_limit'),
        ),
      ),
      partnerSays('confirmed'),
    ]);
    expect(await coinsOf(member)).toBe(1100);
  },
);

test('a ticket with no reward takes 500 coins in all', async () => {
  const { member, agent, ticket } = await ticketStory(server);
  expect((await creditTicket(agent, ticket, 300)).events).toMatchObject([
    { kind: 'credited', coins: 300, actorName: 'KindRobin' },
  ]);
  await expect(creditTicket(agent, ticket, 201)).rejects.toMatchObject({
    details: { max: 200 },
  });
  for (const coins of [0, -5, 1.5, '10']) {
    await expect(creditTicket(agent, ticket, coins)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  }
  expect(await coinsOf(member)).toBe(300);
});

test('an agent credits 20,000 coins a day, even on two tickets at once', async () => {
  const first = await claimStory(15_000);
  const { agent, ticket } = await claimStory(15_000);
  const creditBoth = () =>
    Promise.all(
      [first.ticket, ticket].map(each =>
        creditTicket(agent, each, 15_000).then(
          () => 'paid',
          ({ code }) => code,
        ),
      ),
    );

  expect((await creditBoth()).sort()).toEqual([
    'credit_over_daily_limit',
    'paid',
  ]);
  await server.advance({ hours: 24 });
  expect((await creditBoth()).sort()).toEqual(['credit_over_limit', 'paid']);
});

test('claims stand apart from open tickets: one for each attempt, five a day', async () => {
  const member = await server.signIn();
  const [sixth, ...five] = await overdueAttempts(member, 6);
  const claims = [];
  for (const attempt of five) {
    await openTicket(member);
    claims.push(await claim(member, attempt));
  }
  await expect(claim(member, sixth)).rejects.toMatchObject({
    code: 'too_many_claims',
    details: { max: 5 },
  });

  const repeated = await claim(member, five[0]);
  expect([repeated.id, bodiesOf(repeated).length]).toEqual([claims[0].id, 2]);
  expect(
    await member.call(supportRoutes.prefill, {
      query: { kind: 'attempt', id: five[0].id },
    }),
  ).toMatchObject({ ticketId: claims[0].id });

  await server.advance({ hours: 24 });
  expect((await claim(member, sixth)).status).toBe('open');
});

test('a missing offer step is claimed, and shares its cap with the partner', async () => {
  const { member, agent } = await ticketStory(server);
  await server.app.offers.sync();
  const { offer, clickId, report } = await takeOffer(
    server,
    member,
    'Castle Tiles',
  );
  const step = offer.steps[1];
  await server.advance({ days: 4 });
  const about = { kind: 'offerStep', id: clickId, step: step.id };
  expect(
    await member.call(supportRoutes.prefill, { query: about }),
  ).toMatchObject({ isClaim: true, item: { coins: step.coins } });

  await creditTicket(
    agent,
    await openTicket(member, { category: 'missing_coins', about }),
    step.coins,
  );
  await report(1);
  expect(await coinsOf(member)).toBe(step.coins);
});

const disputeLatest = async member => {
  const [{ id }] = (
    await member.call(ledgerRoutes.history, { query: { status: 'reversed' } })
  ).items;
  return openTicket(member, {
    category: 'reversed_reward',
    about: { kind: 'entry', id },
  });
};

test("a disputed reversal is credited up to what was taken, and the partner's reinstating adds nothing", async () => {
  const { member, agent } = await ticketStory(server);
  const partnerSays = status =>
    server.partnerSays(member, status, 900, { transactionId: member.id });
  await partnerSays('confirmed');
  await partnerSays('reversed');
  const ticket = await disputeLatest(member);

  await expect(creditTicket(agent, ticket, 901)).rejects.toMatchObject({
    details: { max: 900 },
  });
  await creditTicket(agent, ticket, 900);
  await partnerSays('reinstated');
  expect(await coinsOf(member)).toBe(900);
});

test("disputing a survey's entry reaches the attempt behind it, and its cap", async () => {
  const { member, agent, attempt, ticket, partnerSays } = await claimStory();
  await partnerSays('confirmed');
  await partnerSays('reversed');
  const dispute = await disputeLatest(member);
  expect(dispute.id).not.toBe(ticket.id);
  expect(dispute.item).toMatchObject({ kind: 'attempt', id: attempt.id });

  await creditTicket(agent, dispute, 1100);
  await expect(creditTicket(agent, ticket, 1)).rejects.toMatchObject({
    details: { max: 0 },
  });
});

test("with nothing configured, a credit has its reply in the member's language", async () => {
  const { agent, ticket } = await ticketStory(server, { language: 'de' });
  await creditTicket(agent, ticket, 250);
  const { items } = await on(agent, agentRoutes.savedReplies, ticket);
  expect(items).toMatchObject([
    { title: 'Coins added', body: expect.stringContaining('dir 250 Münzen') },
    { after: 'wait', body: expect.stringContaining('{{followUp}}') },
    { id: 'screenshot' },
    { id: 'upheld' },
    { after: 'decline' },
    { after: 'country', body: expect.stringContaining('dein Land') },
  ]);
});
