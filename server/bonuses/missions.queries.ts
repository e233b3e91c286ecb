import type { Sql, Transaction } from '../libs/database';
import type { MissionCounts, MissionProgress } from './mission-counts';

const COLUMNS = 'member_id, mission_id, surveys, offers, coins, daily_bonuses';

export const findProgress = (
  sql: Sql,
  memberId: string,
  missionIds: string[],
): Promise<MissionProgress[]> =>
  sql.rows(
    `SELECT ${COLUMNS}, paid FROM mission_progress WHERE member_id = $1 AND mission_id = ANY ($2)`,
    [memberId, missionIds],
  );

export const addProgress = (
  tx: Transaction,
  counts: MissionCounts[],
): Promise<MissionProgress[]> =>
  tx.rows(
    `INSERT INTO mission_progress AS p (${COLUMNS})
     SELECT * FROM json_to_recordset($1) AS c ("memberId" uuid, "missionId" uuid, surveys int,
       offers int, coins bigint, "dailyBonuses" int)
     WHERE (SELECT erased_at FROM members WHERE id = "memberId") IS NULL
     ON CONFLICT (member_id, mission_id) DO UPDATE SET surveys = p.surveys + excluded.surveys,
       offers = p.offers + excluded.offers, coins = p.coins + excluded.coins,
       daily_bonuses = p.daily_bonuses + excluded.daily_bonuses
     RETURNING ${COLUMNS}, paid`,
    [JSON.stringify(counts)],
  );

export const markPaid = (
  tx: Transaction,
  missionId: string,
  memberIds: string[],
): Promise<number> =>
  tx.run(
    'UPDATE mission_progress SET paid = true WHERE mission_id = $1 AND member_id = ANY ($2)',
    [missionId, memberIds],
  );

export const deleteProgressOf = (
  tx: Transaction,
  memberId: string,
): Promise<number> =>
  tx.run('DELETE FROM mission_progress WHERE member_id = $1', [memberId]);
