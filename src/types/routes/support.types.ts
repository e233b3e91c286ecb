import type { TicketAbout } from '../../../contract/support/schemas';

export type SupportParams = {
  Tickets: undefined;
  NewTicket: { about: TicketAbout } | undefined;
  Ticket: { id: string };
  AgentQueue: undefined;
  AgentSearch: undefined;
  AgentTicket: { id: string };
};
