/** What a ticket is about. `id` is the attempt's, ledger entry's, withdrawal's or offer click's. */
export type TicketAbout =
  | { kind: 'attempt' | 'entry' | 'withdrawal'; id: string }
  | { kind: 'offerStep'; id: string; step: string };

export type SupportParams = {
  Tickets: undefined;
  NewTicket: { about: TicketAbout } | undefined;
  Ticket: { id: string };
  AgentQueue: undefined;
};
