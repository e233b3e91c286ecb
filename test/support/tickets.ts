import { agentRoutes } from '../../contract/support/agent-routes';
import { supportRoutes } from '../../contract/support/routes';

export const openTicket = (member, more = {}, headers = {}) =>
  member.call(
    supportRoutes.open,
    {
      body: {
        subject: 'A question',
        category: 'other',
        message: 'Can you help?',
        ...more,
      },
    },
    headers,
  );

/** Calls one of a ticket's routes. */
export const on = (who, route, { id }, body?, headers = {}) =>
  who.call(route, { params: { id }, body }, headers);

export const readTicket = (member, ticket) =>
  on(member, supportRoutes.ticket, ticket);

export const writeIn = (member, ticket, body, more = {}) =>
  on(member, supportRoutes.write, ticket, { body, ...more });

/** Takes an agent's action, and resolves to the ticket as the agent then sees it. */
export const act = async (agent, route, ticket, body) => {
  await on(agent, route, ticket, body);
  return on(agent, agentRoutes.ticket, ticket);
};

const lastSeenBy = async (agent, ticket) => ({
  lastSeenMessageId: (await on(agent, agentRoutes.ticket, ticket)).messages.at(
    -1,
  )?.id,
});

/** Reads the thread first, as an agent does. */
export const replyTo = async (
  agent,
  ticket,
  body = 'Here is the answer.',
  more = {},
) =>
  act(agent, agentRoutes.reply, ticket, {
    body,
    ...(await lastSeenBy(agent, ticket)),
    ...more,
  });

export const setStatus = async (agent, ticket, status) =>
  act(agent, agentRoutes.status, ticket, {
    status,
    ...(await lastSeenBy(agent, ticket)),
  });

export const creditTicket = (agent, ticket, coins) =>
  act(agent, agentRoutes.credit, ticket, { coins });

export const queueOf = async (agent, query = {}) =>
  (await agent.call(agentRoutes.queue, { query })).items;

export const subjectsIn = async (agent, query = {}) =>
  (await queueOf(agent, query)).map(ticket => ticket.subject);

export const kindsOf = ticket => ticket.events.map(event => event.kind);

export const bodiesOf = ticket => ticket.messages.map(message => message.body);

/** A member with an open ticket, and an agent. */
export const ticketStory = async (server, login = {}, ticket = {}) => {
  const member = await server.signIn(login);
  return {
    member,
    agent: await server.signIn({ role: 'agent', displayName: 'KindRobin' }),
    ticket: await openTicket(member, ticket),
  };
};
