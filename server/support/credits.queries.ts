import type { Sql } from '../libs/database';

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
