import type { Page } from '../../contract/common';
import type { AgentTicket } from '../../contract/support/agent-schemas';
import type { Ticket, TicketSummary } from '../../contract/support/schemas';
import { daysFrom } from '../libs/calendar';
import type { Caller } from '../libs/caller';
import type { Core } from '../libs/core';
import type { Sql } from '../libs/database';
import { limitsSection } from '../libs/limits';
import { toPage } from '../libs/paging';
import { Refusal, orNotFound } from '../libs/refusal';
import { languageNamesIn } from './language-names';
import {
  findAgentThread,
  findMemberThread,
  listMemberTickets,
} from './threads.queries';
import { type TicketState } from './ticket-state';
import { findTicket } from './tickets.queries';

/** On their own ticket an agent is a member, and must not see its notes or work it. */
export const workableBy = <Found extends { memberId: string }>(
  agent: Caller,
  found: Found | undefined,
): Found => {
  const ticket = orNotFound(found);
  if (ticket.memberId === agent.id) {
    throw new Refusal('own_ticket');
  }
  return ticket;
};

export const findWorkable = async (
  sql: Sql,
  agent: Caller,
  id: string,
): Promise<TicketState> => workableBy(agent, await findTicket(sql, id));

export const readMemberThread = async (
  { config }: Core,
  sql: Sql,
  member: Caller,
  id: string,
): Promise<Ticket> => {
  const { statusAt, ...ticket } = orNotFound(
    await findMemberThread(sql, member.id, id),
  );
  const closesByItself =
    ticket.status === 'answered' && !ticket.followUpAt && !ticket.held;
  return {
    closedAt: ticket.status === 'closed' ? statusAt : null,
    closesAt: closesByItself
      ? daysFrom(statusAt, config.get(limitsSection).closeAfterDays)
      : null,
    ...ticket,
  };
};

export const readAgentThread = async (
  { config }: Core,
  sql: Sql,
  agent: Caller,
  id: string,
): Promise<AgentTicket> => {
  const ticket = workableBy(
    agent,
    await findAgentThread(sql, id, config.get(limitsSection).replyWithinHours),
  );
  return {
    languageName: languageNamesIn(agent.language)[ticket.language],
    ...ticket,
  };
};

export const readTicketList = async (
  sql: Sql,
  memberId: string,
  cursor?: string,
): Promise<Page<TicketSummary>> =>
  toPage(
    await listMemberTickets(sql, memberId, cursor),
    row => row.listPlace,
    ({ listPlace: _, ...summary }) => summary,
  );
