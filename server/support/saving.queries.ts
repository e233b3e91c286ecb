import type { EventKind } from '../../contract/support/agent-schemas';
import type { Transaction } from '../libs/database';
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
  seq: number;
  authorId: string;
  body: string;
}

/** What one edit adds to a ticket. */
export interface Additions {
  messages: (Writing & { id: string; imageIds: string[] })[];
  notes: Writing[];
  events: (NewEvent & { seq: number })[];
  images: { id: string; jpeg: Buffer }[];
  words: string[];
}

const CHANGING = {
  language: 'language',
  status: 'status',
  status_at: 'statusAt',
  held: 'held',
  waiting_since: 'waitingSince',
  unanswered_messages: 'unansweredMessages',
  follow_up_at: 'followUpAt',
  reminded: 'reminded',
  assignee_id: 'assigneeId',
  idle_since: 'idleSince',
  last_message_id: 'lastMessageId',
  preview: 'preview',
  last_seq: 'lastSeq',
  news_seq: 'newsSeq',
  read_seq: 'readSeq',
  first_reply_at: 'firstReplyAt',
  rating: 'rating',
  updated_at: 'updatedAt',
} as const;

const FIXED = {
  member_id: 'memberId',
  origin: 'origin',
  subject: 'subject',
  category: 'category',
  item: 'item',
  item_key: 'itemKey',
  reward_coins: 'rewardCoins',
  follows_id: 'followsId',
} as const;

type Columns = Record<string, keyof TicketState>;

/** The additions take the parameters up to $8. */
const STORE_ADDITIONS = `
  messages AS (
    INSERT INTO ticket_messages (ticket_id, at, id, seq, author_id, body, image_ids)
    SELECT $1, $2, * FROM json_to_recordset($3)
      AS m (id uuid, seq int, "authorId" uuid, body text, "imageIds" uuid[])),
  notes AS (
    INSERT INTO ticket_notes (ticket_id, at, seq, author_id, body)
    SELECT $1, $2, * FROM json_to_recordset($4) AS n (seq int, "authorId" uuid, body text)),
  events AS (
    INSERT INTO ticket_events (ticket_id, at, seq, kind, actor_id, coins, until, assignee_id, countries)
    SELECT $1, $2, * FROM json_to_recordset($5)
      AS e (seq int, kind text, "actorId" uuid, coins int, until timestamptz, "assigneeId" uuid, countries text[])),
  images AS (
    INSERT INTO ticket_images (ticket_id, id, jpeg) SELECT $1, * FROM unnest($6::uuid[], $7::bytea[])),
  words AS (
    INSERT INTO ticket_words AS w SELECT number, array_to_tsvector($8) FROM ticket WHERE cardinality($8) > 0
    ON CONFLICT (number) DO UPDATE SET words = w.words || excluded.words
    -- A tsvector holds 1 MB, which this many of the longest words stay under.
    WHERE length(w.words) < 10000)`;
const FIRST_COLUMN_PARAMETER = 9;

type Store = (
  tx: Transaction,
  ticket: TicketState,
  additions: Additions,
  now: string,
) => Promise<{ number: number }>;

/** Writes the ticket's row and all that was added to it, in one statement. */
const storing = (
  columns: Columns,
  writeRow: (names: string, parameters: string) => string,
): Store => {
  const names = Object.keys(columns);
  const parameters = names.map((_, n) => `$${FIRST_COLUMN_PARAMETER + n}`);
  const statement = `WITH ticket AS (${writeRow(names.join(), parameters.join())} RETURNING number),
    ${STORE_ADDITIONS} SELECT number FROM ticket`;
  return (tx, ticket, { messages, notes, events, images, words }, now) =>
    tx.one(statement, [
      ticket.id,
      now,
      ...[messages, notes, events].map(parts => JSON.stringify(parts)),
      images.map(({ id }) => id),
      images.map(({ jpeg }) => jpeg),
      words,
      ...Object.values(columns).map(field => ticket[field]),
    ]);
};

export const insertTicket = storing(
  { ...FIXED, ...CHANGING },
  (names, parameters) =>
    `INSERT INTO tickets (id, created_at, ${names}) VALUES ($1, $2, ${parameters})`,
);

export const updateTicket = storing(
  CHANGING,
  (names, parameters) =>
    `UPDATE tickets SET (${names}) = (${parameters}) WHERE id = $1`,
);

/** Also lifts the ticket to the top of its member's list. */
export const updateTicketWithNews = storing(
  CHANGING,
  (names, parameters) =>
    `UPDATE tickets SET list_place = DEFAULT, (${names}) = (${parameters}) WHERE id = $1`,
);
