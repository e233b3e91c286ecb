import { PAGE_SIZE } from '../../contract/common';
import type {
  Colleague,
  QueueFilter,
  QueueItem,
  Topics,
} from '../../contract/support/agent-schemas';
import type { Sql, Transaction } from '../libs/database';
import { HEAD_COLUMNS, nameOf } from './threads.queries';

export interface QueueRow extends Omit<
  QueueItem,
  'vipTier' | 'languageName' | 'replyDueAt'
> {
  lifetimeCoins: number;
  /** For an open ticket, when its wait began, in epoch milliseconds. */
  queuePlace: number;
}

export const QUEUE_COLUMNS = `${HEAD_COLUMNS}, t.preview, t.language, t.held, t.queue_place,
  (SELECT lifetime_coins FROM members WHERE id = t.member_id) AS lifetime_coins,
  CASE WHEN t.assignee_id IS NOT NULL THEN ${nameOf('t.assignee_id')} END AS assignee_name`;

const FITS_AGENT = `member_id <> $1 AND ($2::text IS NULL OR category = $2)
  AND ($3::text IS NULL OR language = $3)`;

const VIEWS: Record<QueueFilter['view'], string> = {
  mine: 'assignee_id = $1',
  unassigned: 'assignee_id IS NULL',
  all: 'true',
};

const STATUSES: Record<QueueFilter['status'], string> = {
  open: "status = 'open'",
  answered: "status = 'answered' AND follow_up_at IS NULL",
  waiting: 'follow_up_at IS NOT NULL',
  closed: "status = 'closed'",
};

export const listQueue = (
  sql: Sql,
  agentId: string,
  { view, status, category, language }: QueueFilter,
  [afterPlace = Number.MIN_SAFE_INTEGER, afterNumber = 0]: number[],
): Promise<QueueRow[]> =>
  sql.rows(
    `SELECT ${QUEUE_COLUMNS} FROM tickets t
     WHERE ${FITS_AGENT} AND ${VIEWS[view]} AND ${STATUSES[status]}
       AND (queue_place, number) > ($4, $5)
     ORDER BY queue_place, number LIMIT ${PAGE_SIZE + 1}`,
    [agentId, category, language, afterPlace, afterNumber],
  );

// Open again, and untouched by its agent since.
const RETURNED_TO_AGENT = `${VIEWS.mine} AND idle_since <= status_at`;

/** Passes over a ticket that another agent is taking at this moment. */
export const lockNextTicket = (
  tx: Transaction,
  agentId: string,
  { category, language }: Topics,
): Promise<{ id: string } | undefined> =>
  tx.row(
    `SELECT id FROM tickets
     WHERE ${FITS_AGENT} AND ${STATUSES.open} AND (${VIEWS.unassigned} OR (${RETURNED_TO_AGENT}))
     ORDER BY queue_place, number LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`,
    [agentId, category, language],
  );

export const ACTIVE_AGENTS =
  "members WHERE role = 'agent' AND deletion_requested_at IS NULL";

export const listAgents = (sql: Sql): Promise<Colleague[]> =>
  sql.rows(
    `SELECT id, display_name AS name FROM ${ACTIVE_AGENTS} ORDER BY name`,
    [],
  );
