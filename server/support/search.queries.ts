import { PAGE_SIZE } from '../../contract/common';
import type { Sql } from '../libs/database';
import { opaque } from '../libs/plans';
import { QUEUE_COLUMNS, type QueueRow } from './queue.queries';

const NEWEST_PAGE = `ORDER BY number DESC LIMIT ${PAGE_SIZE + 1}`;
// Neighbours share their pages, so a run of them costs little more than one.
const SAMPLE_RUN = 6;
const SAMPLE_EVERY = 293;
const READ_BACK_TICKETS = 3000;

export const searchByNumber = (
  sql: Sql,
  agentId: string,
  number: number,
): Promise<QueueRow[]> =>
  sql.rows(
    `SELECT ${QUEUE_COLUMNS} FROM tickets t WHERE member_id <> $1 AND number = $2`,
    [agentId, number],
  );

export const searchByEmail = (
  sql: Sql,
  agentId: string,
  email: string,
  belowNumber: number,
): Promise<QueueRow[]> =>
  sql.rows(
    `SELECT ${QUEUE_COLUMNS} FROM tickets t
     WHERE member_id <> $1 AND member_id = (SELECT id FROM members WHERE email = $2)
       AND number < $3 ${NEWEST_PAGE}`,
    [agentId, email, belowNumber],
  );

const MATCHES = `words @@ ${opaque('$2', 'tsquery')}`;

/**
 * Words that turn up in a thin sample of the newest tickets are probably common. Reading back
 * through those fills their page sooner than the index, which would return much of the table.
 * `OFFSET 0` keeps each branch on its own way in; the second runs only if it is needed.
 */
const BY_WORDS = `WITH bounds AS MATERIALIZED (
    SELECT ARRAY(SELECT number FROM tickets WHERE member_id = $1) || $4::int AS left_out, coalesce(
      (SELECT newest - ${READ_BACK_TICKETS}
       FROM (SELECT max(number) AS newest FROM ticket_words WHERE number < $3) top,
         generate_series(newest, newest - ${READ_BACK_TICKETS}, -${SAMPLE_EVERY}) run, LATERAL (
         SELECT words FROM ticket_words WHERE number <= run ORDER BY number DESC LIMIT ${SAMPLE_RUN}) w
       WHERE ${MATCHES} LIMIT 1), $3) AS read_from)
  SELECT ${QUEUE_COLUMNS} FROM tickets t WHERE number = ANY (ARRAY(
    SELECT number FROM bounds, LATERAL (
      (SELECT number FROM (SELECT * FROM ticket_words WHERE number >= read_from AND number < $3
         ORDER BY number DESC OFFSET 0) w
       WHERE ${MATCHES} AND number <> ALL (left_out) ${NEWEST_PAGE})
      UNION ALL
      (SELECT number FROM (SELECT number FROM ticket_words WHERE ${MATCHES} OFFSET 0) w
       WHERE number < read_from AND number <> ALL (left_out) ${NEWEST_PAGE})
      LIMIT ${PAGE_SIZE + 1}) found))
  ORDER BY number DESC`;

export const searchByWords = (
  sql: Sql,
  agentId: string,
  tsquery: string,
  belowNumber: number,
  exceptNumber: number,
): Promise<QueueRow[]> =>
  sql.rows(BY_WORDS, [agentId, tsquery, belowNumber, exceptNumber]);
