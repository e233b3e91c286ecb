import { rewardKindSchema } from '../../contract/ledger/schemas';
import type { Sql, Transaction } from '../libs/database';
import { ROUND_COLUMNS } from '../libs/rounds.queries';
import type { RaceRound } from './compete.config';
import { SCORE_COLUMNS, type Score, type ScoreMove } from './scores.queries';

export interface RaceScore extends Score {
  id: string;
  prizesPaid: boolean;
  joined: boolean;
  /** How many reached the same total sooner. */
  tiedAhead: number;
  nextHigherCoins: number | null;
}

export const findRace = (
  sql: Sql,
  id: string,
): Promise<RaceRound | undefined> =>
  sql.row(
    `SELECT ${ROUND_COLUMNS} FROM rounds WHERE id = $1 AND kind = 'races'`,
    [id],
  );

export const findRaceScores = (
  sql: Sql,
  raceIds: string[],
  memberId: string,
): Promise<RaceScore[]> =>
  sql.rows(
    `SELECT r.id, (SELECT prizes_paid FROM rounds WHERE id = r.id::uuid), ${SCORE_COLUMNS},
       (SELECT count(*) > 0 FROM race_entries WHERE race_id = r.id::uuid AND member_id = $2) AS joined,
       (SELECT count(*) FROM scores o WHERE o.board = s.board AND o.coins = s.coins AND s.coins > 0
          AND (o.reached_at, o.member_id) < (s.reached_at, s.member_id)) AS tied_ahead,
       (SELECT min(coins) FROM scores o WHERE o.board = s.board AND o.coins > s.coins) AS next_higher_coins
     FROM json_array_elements_text($1) AS r (id)
     LEFT JOIN scores s ON s.member_id = $2 AND s.board = r.id`,
    [JSON.stringify(raceIds), memberId],
  );

/** Returns whether the member is in the race. A new entry waits for a payout that is under way. */
export const enterRace = async (
  tx: Transaction,
  raceId: string,
  memberId: string,
): Promise<boolean> => {
  const entry = await tx.row(
    `WITH earlier AS (SELECT FROM race_entries WHERE race_id = $1 AND member_id = $2),
     open AS (
       SELECT id FROM rounds
       WHERE id = $1 AND NOT prizes_paid AND NOT EXISTS (TABLE earlier) FOR KEY SHARE),
     entered AS (INSERT INTO race_entries SELECT id, $2 FROM open ON CONFLICT DO NOTHING)
     SELECT true FROM earlier UNION ALL SELECT true FROM open`,
    [raceId, memberId],
  );
  return entry !== undefined;
};

/** The moves that bring members' scores in unpaid races to what the ledger says. Staff score nothing. */
export const recountRaces = (
  tx: Transaction,
  memberIds: string[],
): Promise<ScoreMove[]> =>
  tx.rows(
    `SELECT r.id AS board, e.member_id, earned.reached_at,
       earned.coins - coalesce((SELECT coins FROM scores
         WHERE member_id = e.member_id AND board = r.id::text), 0) AS coins
     FROM race_entries e JOIN rounds r ON r.id = e.race_id AND NOT r.prizes_paid,
     LATERAL (
       SELECT coalesce(sum(coins), 0) AS coins, max(confirmed_at) AS reached_at
       FROM ledger_entries
       WHERE member_id = e.member_id AND status = 'confirmed' AND source = ANY ($2) AND coins > 0
         AND confirmed_at >= r.starts_at AND confirmed_at < r.ends_at
         AND (SELECT role FROM members WHERE id = e.member_id) = 'member') earned
     WHERE e.member_id = ANY ($1)`,
    [memberIds, rewardKindSchema.options],
  );

export const findUnpaidRaces = (sql: Sql, now: Date): Promise<RaceRound[]> =>
  sql.rows(
    `SELECT ${ROUND_COLUMNS} FROM rounds
     WHERE kind = 'races' AND ends_at <= $1 AND NOT prizes_paid ORDER BY ends_at`,
    [now],
  );

/** The next entrants in id order, once whatever was writing to their wallets has committed. */
export const awaitEntrants = async (
  tx: Transaction,
  raceId: string,
  afterId: string | undefined,
): Promise<string[]> => {
  const members = await tx.rows<{ id: string }>(
    `SELECT id FROM members WHERE id = ANY (ARRAY(
       SELECT member_id FROM race_entries WHERE race_id = $1 AND member_id > $2
       ORDER BY member_id LIMIT 1000))
     ORDER BY id FOR SHARE`,
    [raceId, afterId ?? '00000000-0000-0000-0000-000000000000'],
  );
  return members.map(member => member.id);
};

/** Returns whether the prizes are still to be paid. It also shuts out new entries. */
export const lockUnpaidRace = async (
  tx: Transaction,
  id: string,
): Promise<boolean> =>
  (await tx.run(
    'SELECT FROM rounds WHERE id = $1 AND NOT prizes_paid FOR UPDATE',
    [id],
  )) > 0;

export const markPrizesPaid = (tx: Transaction, id: string): Promise<number> =>
  tx.run('UPDATE rounds SET prizes_paid = true WHERE id = $1', [id]);

export const deleteEntriesOf = (
  tx: Transaction,
  memberId: string,
): Promise<number> =>
  tx.run('DELETE FROM race_entries WHERE member_id = $1', [memberId]);
