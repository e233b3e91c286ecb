import type { Desk } from '../../contract/support/agent-schemas';
import { daysFrom } from '../libs/calendar';
import type { Sql } from '../libs/database';

const RECENT_DAYS = 30;
const RECENT_TICKETS = 200;
const SATISFIED_STARS = 4;

/** Over the tickets most recently given a first reply. */
export const measureService = (
  sql: Sql,
  now: Date,
): Promise<Pick<Desk, 'firstReplyMinutes' | 'satisfaction'>> =>
  sql.one(
    `SELECT round(percentile_cont(0.5) WITHIN GROUP (ORDER BY seconds) / 60) AS first_reply_minutes,
       avg((rating >= ${SATISFIED_STARS})::int)::float AS satisfaction
     FROM (SELECT date_part('epoch', first_reply_at - created_at) AS seconds, rating FROM tickets
       WHERE first_reply_at > $1 ORDER BY first_reply_at DESC LIMIT ${RECENT_TICKETS}) recent`,
    [daysFrom(now, -RECENT_DAYS)],
  );

export const countOpenTickets = (
  sql: Sql,
  agentId: string,
  overdueBefore: Date,
): Promise<Desk['open']> =>
  sql.one(
    `SELECT count(*) AS "all", count(*) FILTER (WHERE assignee_id = $1) AS mine,
       count(*) FILTER (WHERE assignee_id IS NULL) AS unassigned,
       count(*) FILTER (WHERE waiting_since < $2) AS overdue
     FROM tickets WHERE status = 'open' AND member_id <> $1`,
    [agentId, overdueBefore],
  );
