import type {
  ReportReason,
  ReportedMessage,
} from '../../contract/chat/schemas';
import { PAGE_SIZE } from '../../contract/common';
import type { Sql } from '../libs/database';
import { MESSAGE_COLUMNS } from './messages.queries';

/** A member reports a message once, so nobody can keep reopening a closed report. */
export const insertReport = (
  sql: Sql,
  messageId: number,
  reporterId: string,
  reason: ReportReason,
): Promise<number> =>
  sql.run(
    `INSERT INTO chat_reports (message_id, reporter_id, reason) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [messageId, reporterId, reason],
  );

export const closeReports = (sql: Sql, messageId: number): Promise<number> =>
  sql.run(
    'UPDATE chat_reports SET is_open = false WHERE message_id = $1 AND is_open',
    [messageId],
  );

/** Oldest first, so that a report of a new message moves no card under a moderator's thumb. */
export const findReportedAfter = (
  sql: Sql,
  messageId: number,
  now: Date,
): Promise<ReportedMessage[]> =>
  sql.rows(
    `SELECT ${MESSAGE_COLUMNS}, r.report_count, r.reasons,
       coalesce(m.muted_until > $2, false) AS author_muted
     FROM (SELECT message_id, count(*) AS report_count, array_agg(DISTINCT reason) AS reasons
           FROM chat_reports WHERE is_open AND message_id > $1
           GROUP BY message_id ORDER BY message_id LIMIT ${PAGE_SIZE + 1}) r
     JOIN chat_messages c ON c.id = r.message_id JOIN members m ON m.id = c.author_id
     ORDER BY c.id`,
    [messageId, now],
  );
