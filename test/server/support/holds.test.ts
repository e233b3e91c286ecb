import { beforeAll, expect, test } from 'vitest';
import { agentRoutes } from '../../../contract/support/agent-routes';
import { supportRoutes } from '../../../contract/support/routes';
import { offerSamplePayouts } from '../../../dev/seed/payouts.seed';
import { cancel, memberWith, reread, withdraw } from '../../support/payouts';
import { balanceOf, withServer } from '../../support/server';
import {
  act,
  kindsOf,
  on,
  queueOf,
  readTicket,
  replyTo,
  setStatus,
  writeIn,
} from '../../support/tickets';

const server = withServer();
beforeAll(async () => {
  await offerSamplePayouts(server);
  await server.advance({ seconds: 1 });
});

const holdStory = async () => {
  const [first, member] = [
    await memberWith(server, 6000),
    await memberWith(server, 6000),
  ];
  await withdraw(first, 5000, { destination: first.email });
  const request = await withdraw(member, 5000, { destination: first.email });
  const [ticket] = (await member.call(supportRoutes.list)).items;
  const agent = await server.signIn({ role: 'agent' });
  const decide = approve => act(agent, agentRoutes.decide, ticket, { approve });
  return { member, agent, ticket, request, decide, destination: first.email };
};

test('a held withdrawal reaches agents as a ticket, masked, and goes on once approved', async () => {
  const { member, agent, ticket, request, decide, destination } =
    await holdStory();
  expect(await queueOf(agent)).toMatchObject([
    { id: ticket.id, held: true, category: 'withdrawal' },
  ]);
  expect(
    await member.call(supportRoutes.prefill, {
      query: { kind: 'withdrawal', id: request.id },
    }),
  ).toMatchObject({ ticketId: ticket.id });
  const evidence = await on(agent, agentRoutes.evidence, ticket);
  expect(evidence).toMatchObject({
    withdrawal: { holdReason: 'destination' },
    creditRoom: { ticket: 500 },
  });
  expect(JSON.stringify(evidence)).not.toContain(destination);

  await decide(true);
  expect((await reread(member, request)).held).toBe(false);
  expect(kindsOf(await readTicket(member, ticket))).toEqual([
    'held',
    'approved',
    'closed',
  ]);
  await expect(decide(false)).rejects.toMatchObject({ code: 'not_held' });
});

test('declining refunds the coins, and leaves the ticket open for a member who wrote', async () => {
  const { member, ticket, decide } = await holdStory();
  await writeIn(member, ticket, 'We share that address.');
  expect(await decide(false)).toMatchObject({ status: 'open', held: false });
  expect((await balanceOf(member)).confirmed).toBe(6000);
});

test('nobody and nothing closes the ticket until the request is decided or cancelled', async () => {
  const { member, agent, ticket, request } = await holdStory();
  const held = { code: 'ticket_held' };
  await expect(on(member, supportRoutes.close, ticket)).rejects.toMatchObject(
    held,
  );
  await expect(setStatus(agent, ticket, 'closed')).rejects.toMatchObject(held);
  await expect(
    replyTo(agent, ticket, 'Bye', { close: true }),
  ).rejects.toMatchObject(held);
  await replyTo(agent, ticket, 'Is this your address?');
  await server.advance({ days: 8 });
  expect((await readTicket(member, ticket)).status).toBe('open');

  await cancel(member, request);
  expect(kindsOf(await readTicket(member, ticket))).toEqual([
    'held',
    'followed_up',
    'cancelled',
    'closed',
  ]);
});

test('explaining a declined request reopens its ticket, on record', async () => {
  const { member, agent, ticket, decide } = await holdStory();
  await decide(false);
  await on(agent, agentRoutes.reply, ticket, {
    body: 'Another account uses that address.',
    lastSeenMessageId: null,
  });
  const thread = await readTicket(member, ticket);
  expect(thread.status).toBe('answered');
  expect(kindsOf(thread)).toEqual(['held', 'declined', 'closed', 'reopened']);
});
