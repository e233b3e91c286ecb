import type { Sql } from '../../libs/database';

interface LogEntry {
  operator: string;
  action: string;
  details: string[];
}

export const insertLogEntry = (
  sql: Sql,
  { operator, action, details }: LogEntry,
  now: Date,
): Promise<number> =>
  sql.run(
    'INSERT INTO operator_log (at, operator, action, details) VALUES ($1, $2, $3, $4)',
    [now, operator, action, details],
  );

export const findLatestLogEntries = (
  sql: Sql,
  limit: number,
): Promise<(LogEntry & { at: string })[]> =>
  sql.rows(
    'SELECT at, operator, action, details FROM operator_log ORDER BY id DESC LIMIT $1',
    [limit],
  );
