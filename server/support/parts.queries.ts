import type { EventKind } from '../../contract/support/agent-schemas';
import type { Sql, Transaction } from '../libs/database';
import { wordsOf } from './search-words';
import type { TicketState } from './ticket-state';

export interface NewEvent {
  kind: EventKind;
  /** Left out for what happens by itself. */
  actorId?: string;
  coins?: number;
  until?: string;
  assigneeId?: string;
  countries?: [before: string, after: string];
}

interface Writing {
  authorId: string;
  body: string;
  at: string;
}

// A tsvector holds 1 MB, which this many of the longest words stay under.
const INDEX_WORDS = `WITH indexed AS (
  UPDATE ticket_words SET words = words || array_to_tsvector($6)
  WHERE number = $5 AND length(words) < 10000)`;

const valuesOf = (
  { id, number }: TicketState,
  { authorId, body, at }: Writing,
): unknown[] => [id, authorId, body, at, number, wordsOf(body)];

export const insertMessage = (
  tx: Transaction,
  ticket: TicketState,
  message: Writing,
  jpegs: Buffer[],
): Promise<{ id: string; seq: number }> =>
  tx.one(
    `${INDEX_WORDS},
     images AS (INSERT INTO ticket_images (ticket_id, jpeg) SELECT $1, unnest($7::bytea[]) RETURNING id)
     INSERT INTO ticket_messages (ticket_id, author_id, body, at, image_ids)
     VALUES ($1, $2, $3, $4, ARRAY(SELECT id FROM images)) RETURNING id, seq`,
    [...valuesOf(ticket, message), jpegs],
  );

export const insertNote = (
  tx: Transaction,
  ticket: TicketState,
  note: Writing,
): Promise<number> =>
  tx.run(
    `${INDEX_WORDS} INSERT INTO ticket_notes (ticket_id, author_id, body, at) VALUES ($1, $2, $3, $4)`,
    valuesOf(ticket, note),
  );

export const insertEvent = (
  tx: Transaction,
  ticketId: string,
  { kind, actorId, coins, until, assigneeId, countries }: NewEvent,
  at: string,
): Promise<{ seq: number }> =>
  tx.one(
    `INSERT INTO ticket_events (ticket_id, kind, actor_id, coins, until, assignee_id, countries, at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING seq`,
    [ticketId, kind, actorId, coins, until, assigneeId, countries, at],
  );

export const sumCreditsOfAgent = (
  sql: Sql,
  agentId: string,
  since: string,
): Promise<{ coins: number }> =>
  sql.one(
    `SELECT coalesce(sum(coins), 0) AS coins FROM ticket_events
     WHERE kind = 'credited' AND actor_id = $1 AND at > $2`,
    [agentId, since],
  );

export const findImage = (
  sql: Sql,
  id: string,
  viewer: { id: string; isAgent: boolean },
): Promise<{ jpeg: Buffer } | undefined> =>
  sql.row(
    `SELECT jpeg FROM ticket_images i JOIN tickets t ON t.id = i.ticket_id
     WHERE i.id = $1 AND (t.member_id = $2 OR $3)`,
    [id, viewer.id, viewer.isAgent],
  );
