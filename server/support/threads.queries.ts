import { PAGE_SIZE } from '../../contract/common';
import type { AgentTicket } from '../../contract/support/agent-schemas';
import {
  sharedEventKindSchema,
  type Ticket,
  type TicketSummary,
} from '../../contract/support/schemas';
import type { Sql } from '../libs/database';
import { seqBefore } from '../libs/paging';

export const HEAD_COLUMNS =
  't.id, t.number, t.subject, t.category, t.status, t.follow_up_at';

export const nameOf = (memberId: string): string =>
  `(SELECT display_name FROM members WHERE id = ${memberId})`;

const isoOf = (instant: string): string =>
  `to_char(${instant} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** A ticket's rows of one table as a JSON list, so that a whole thread is one round trip. */
const partsOf = (table: string, fields: string, filter = 'true'): string =>
  `array_to_json(ARRAY(
     SELECT json_build_object('seq', p.seq, 'at', ${isoOf('p.at')}, ${fields})
     FROM ${table} p WHERE p.ticket_id = t.id AND ${filter} ORDER BY p.seq))`;

const MESSAGE_FIELDS = `'id', p.id, 'body', p.body, 'imageIds', p.image_ids,
  'agentName', ${nameOf('nullif(p.author_id, t.member_id)')}`;
const NOTE_FIELDS = `'body', p.body, 'agentName', ${nameOf('p.author_id')}`;
const EVENT_FIELDS = `'kind', p.kind, 'coins', p.coins, 'until', ${isoOf('p.until')}`;
const AUDIT_FIELDS = `${EVENT_FIELDS}, 'countries', p.countries,
  'actorName', ${nameOf('p.actor_id')}, 'assigneeName', ${nameOf('p.assignee_id')}`;
const IS_SHARED = `p.kind = ANY ('{${sharedEventKindSchema.options}}')`;

const THREAD_COLUMNS = `${HEAD_COLUMNS}, t.item, t.held, t.rating,
  (SELECT json_build_object('id', id, 'number', number) FROM tickets WHERE id = t.follows_id) AS follows,
  ${partsOf('ticket_messages', MESSAGE_FIELDS)} AS messages`;

const MEMBER_THREAD = `SELECT ${THREAD_COLUMNS}, t.status_at, t.news_seq > t.read_seq AS unread,
    ${partsOf('ticket_events', EVENT_FIELDS, IS_SHARED)} AS events
  FROM tickets t WHERE t.id = $2 AND t.member_id = $1`;

export const findMemberThread = (
  sql: Sql,
  memberId: string,
  id: string,
): Promise<
  (Omit<Ticket, 'closesAt' | 'closedAt'> & { statusAt: string }) | undefined
> => sql.row(MEMBER_THREAD, [memberId, id]);

const AGENT_THREAD = `SELECT ${THREAD_COLUMNS}, t.member_id, t.language, t.assignee_id,
    ${nameOf('t.member_id')} AS member_name, ${nameOf('t.assignee_id')} AS assignee_name,
    CASE t.status WHEN 'open' THEN t.waiting_since + make_interval(hours => $2) END AS reply_due_at,
    ${partsOf('ticket_events', AUDIT_FIELDS)} AS events,
    ${partsOf('ticket_notes', NOTE_FIELDS)} AS notes
  FROM tickets t WHERE t.id = $1`;

export const findAgentThread = (
  sql: Sql,
  id: string,
  replyWithinHours: number,
): Promise<Omit<AgentTicket, 'languageName'> | undefined> =>
  sql.row(AGENT_THREAD, [id, replyWithinHours]);

export const listMemberTickets = (
  sql: Sql,
  memberId: string,
  cursor?: string,
): Promise<(TicketSummary & { listPlace: number })[]> =>
  sql.rows(
    `SELECT ${HEAD_COLUMNS}, preview, updated_at, list_place, news_seq > read_seq AS unread
     FROM tickets t WHERE member_id = $1 AND list_place < $2
     ORDER BY list_place DESC LIMIT ${PAGE_SIZE + 1}`,
    [memberId, seqBefore(cursor)],
  );

export const countUnread = (
  sql: Sql,
  memberId: string,
): Promise<{ count: number }> =>
  sql.one(
    'SELECT count(*) FROM tickets WHERE member_id = $1 AND news_seq > read_seq',
    [memberId],
  );
