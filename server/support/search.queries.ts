import { PAGE_SIZE } from '../../contract/common';
import type { Sql } from '../libs/database';
import { QUEUE_COLUMNS, type QueueRow } from './queue.queries';

const NEWEST_PAGE = `ORDER BY number DESC LIMIT ${PAGE_SIZE + 1}`;
const RECENT_TICKETS = 200;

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

/**
 * A common word fills its page from the newest tickets, and the index, which would
 * return most of the table, is never read. `OFFSET 0` keeps rarer words on the index.
 */
const BY_WORDS = `WITH bounds AS (
    SELECT (SELECT max(number) FROM ticket_words WHERE number < $3) - ${RECENT_TICKETS} AS older,
      ARRAY(SELECT number FROM tickets WHERE member_id = $1) AS own)
  SELECT ${QUEUE_COLUMNS} FROM tickets t WHERE number = ANY (ARRAY(
    SELECT number FROM bounds, LATERAL (
      (SELECT number FROM (SELECT * FROM ticket_words WHERE number > older AND number < $3 OFFSET 0) w
       WHERE words @@ $2::tsquery AND number <> ALL (own) ${NEWEST_PAGE})
      UNION ALL
      (SELECT number FROM (SELECT number FROM ticket_words WHERE words @@ $2::tsquery OFFSET 0) w
       WHERE number <= older AND number <> ALL (own) ${NEWEST_PAGE})
      LIMIT ${PAGE_SIZE + 1}) found))
  ORDER BY number DESC`;

export const searchByWords = (
  sql: Sql,
  agentId: string,
  tsquery: string,
  belowNumber: number,
): Promise<QueueRow[]> => sql.rows(BY_WORDS, [agentId, tsquery, belowNumber]);
