import type { AgentTicket } from '../../../contract/support/agent-schemas';

/** What an agent can do to a ticket in a sheet or dialog of its own. */
export type Task =
  | 'menu'
  | 'credit'
  | 'wait'
  | 'handOver'
  | 'status'
  | 'approve'
  | 'decline'
  | 'country';

export interface TaskProps {
  ticket: AgentTicket;
  onClose(): void;
}
