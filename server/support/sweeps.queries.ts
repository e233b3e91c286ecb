import type { Transaction } from '../libs/database';
import { ACTIVE_AGENTS } from './queue.queries';
import type { TicketState } from './ticket-state';
import { STATE_COLUMNS } from './tickets.queries';

const BATCH = 50;
const UNANSWERED_BY_MEMBER =
  "status = 'answered' AND follow_up_at IS NULL AND status_at <= $1";

const DUE = {
  followUp: 'follow_up_at <= $1',
  closing: UNANSWERED_BY_MEMBER,
  reminder: `${UNANSWERED_BY_MEMBER} AND NOT reminded AND NOT held`,
  lapse: `status = 'open' AND assignee_id IS NOT NULL
    AND (idle_since <= $1 OR assignee_id NOT IN (SELECT id FROM ${ACTIVE_AGENTS}))`,
};

export type Sweep = keyof typeof DUE;

/** Tickets that someone else has locked are left for the next sweep. */
export const lockDueTickets = (
  tx: Transaction,
  sweep: Sweep,
  cutoff: string | Date,
): Promise<TicketState[]> =>
  tx.rows(
    `SELECT ${STATE_COLUMNS} FROM tickets WHERE ${DUE[sweep]}
     LIMIT ${BATCH} FOR NO KEY UPDATE SKIP LOCKED`,
    [cutoff],
  );
