import { addMinutes, subHours } from 'date-fns';
import { ledgerRoutes } from '../../contract/ledger/routes';
import { payoutRoutes } from '../../contract/payouts/routes';
import { agentRoutes } from '../../contract/support/agent-routes';
import { supportRoutes } from '../../contract/support/routes';
import type { Ticket, TicketAbout } from '../../contract/support/schemas';
import { surveyRoutes } from '../../contract/surveys/routes';
import { orNotFound } from '../../server/libs/refusal';
import { signInAs, type SignedIn } from '../api-client';
import { sendCallbackFor } from '../partners/stand-in-partner';
import type { Stage } from '../stage';
import type { Cast, Seeder } from './cast';
import { SAMPLE_TICKETS, type SampleTicket } from './sample-tickets';

const goBack = ({ clock }: Stage, hours: number): void =>
  clock.set(subHours(new Date(), hours));

const answer = (
  { clock }: Stage,
  agent: SignedIn,
  ticket: Ticket,
  [afterMinutes, body]: [number, string],
): Promise<unknown> => {
  clock.set(addMinutes(clock.now(), afterMinutes));
  return agent.call(agentRoutes.reply, {
    params: ticket,
    body: { body, lastSeenMessageId: ticket.messages.at(-1)?.id },
  });
};

const reverseReward = async (
  stage: Stage,
  member: SignedIn,
): Promise<TicketAbout> => {
  for (const status of ['confirmed', 'reversed'] as const) {
    await sendCallbackFor(stage, {
      status,
      memberId: member.id,
      kind: 'survey',
      transactionId: '7731-0452',
      coins: 500,
    });
  }
  const { items } = await member.call(ledgerRoutes.history, {
    query: { status: 'reversed' },
  });
  return { kind: 'entry', id: orNotFound(items[0]).id };
};

const play = async (
  stage: Stage,
  cast: Cast,
  { hoursAgo, from, reply, stars, ...fields }: SampleTicket,
): Promise<void> => {
  goBack(stage, hoursAgo);
  const member =
    cast.crowd.find(({ language }) => language === from) ?? cast.member;
  const about =
    fields.category === 'reversed_reward'
      ? await reverseReward(stage, member)
      : undefined;
  const ticket = await member.call(supportRoutes.open, {
    body: { ...fields, about },
  });
  if (reply) {
    await answer(stage, cast.agent, ticket, reply);
  }
  if (stars) {
    await member.call(supportRoutes.markRead, {
      params: ticket,
      body: { seq: Number.MAX_SAFE_INTEGER },
    });
    await member.call(supportRoutes.close, { params: ticket });
    await member.call(supportRoutes.rate, { params: ticket, body: { stars } });
  }
};

const claimOverdue = async (
  member: SignedIn,
  message: string,
): Promise<Ticket> => {
  const { items } = await member.call(surveyRoutes.attempts);
  const attempt = orNotFound(items.find(({ overdue }) => overdue));
  return member.call(supportRoutes.open, {
    body: {
      message,
      subject: `Missing coins: ${attempt.title}`,
      category: 'missing_coins',
      attemptId: attempt.id,
    },
  });
};

/** Three members claim the survey that its partner never reported, and a fourth has a withdrawal held. */
const playToday = async (
  stage: Stage,
  { member, agent, crowd }: Cast,
): Promise<void> => {
  const someone = (place: number): SignedIn => orNotFound(crowd[place]);
  const colleague = await signInAs(stage.url, {
    email: 'kindrobin@sayworth.test',
    displayName: 'KindRobin',
    role: 'agent',
  });

  goBack(stage, 3);
  const waiting = await claimOverdue(
    someone(1),
    'I finished this survey but the coins never came.',
  );
  await colleague.call(agentRoutes.wait, {
    params: waiting,
    body: { days: 3 },
  });
  await answer(stage, colleague, waiting, [
    34,
    'Thank you. I have asked the panel about it.',
  ]);

  goBack(stage, 2);
  await agent.call(agentRoutes.assign, {
    params: await claimOverdue(someone(2), 'Still nothing after three days.'),
    body: { agentId: agent.id },
  });

  goBack(stage, 1);
  await colleague.call(agentRoutes.note, {
    params: await claimOverdue(
      someone(0),
      'I reached the thank-you page but the coins never came.',
    ),
    body: { body: 'Third claim on this survey today.' },
  });

  goBack(stage, 0);
  await sendCallbackFor(stage, {
    memberId: someone(3).id,
    kind: 'offer',
    transactionId: 'wall-savings',
    status: 'confirmed',
    coins: 5000,
  });
  await someone(3).call(payoutRoutes.withdraw, {
    body: { method: 'email', destination: member.email, coins: 5000 },
  });
};

export const supportSeeder: Seeder = {
  finish: async (stage, cast) => {
    for (const sample of SAMPLE_TICKETS) {
      await play(stage, cast, sample);
    }
    await playToday(stage, cast);
  },
};
