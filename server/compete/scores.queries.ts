import type { Sql, Transaction } from '../libs/database';
import { TOP_SIZE } from './boards';

export interface ScoreKey {
  board: string;
  memberId: string;
}

export interface ScoreMove extends ScoreKey {
  /** Added to the score. */
  coins: number;
  /** Null keeps the time that is stored. */
  reachedAt: string | null;
}

export interface Leader {
  memberId: string;
  name: string | null;
  coins: number;
}

export interface Freshness {
  version: number;
  /** Whether changes are waiting to be added. */
  behind: boolean;
}

export interface Score extends Freshness {
  coins: number;
  /** How many members have more coins. */
  ahead: number;
}

// Scores are counted in buckets 1, 16, 256, ... coins wide. All the scores above one lie in
// at most 15 buckets of each width, so a rank costs the same on a board of any size.
// The LIMIT tells the planner so, or on a large board it would compile the query at every call.
const WIDEST_SHIFT = 28;
const WIDTHS = `generate_series(0, ${WIDEST_SHIFT}, 4) AS width (shift)`;

/** A `Score`, for a row of `scores` named `s` that may be missing. */
export const SCORE_COLUMNS = `coalesce(s.coins, 0) AS coins,
  (SELECT version FROM score_version),
  (SELECT max(id) IS NOT NULL FROM score_changes) AS behind,
  (SELECT coalesce(sum((
     SELECT sum(members) FROM (
       SELECT members FROM score_counts c
       WHERE c.board = s.board AND c.shift = width.shift AND c.bucket > s.coins >> width.shift
         AND c.bucket <= (s.coins >> width.shift) | 15
       ORDER BY bucket LIMIT 15) above)), 0)::int FROM ${WIDTHS}) AS ahead`;

/** A score for each key, in their order. */
export const getScores = (sql: Sql, keys: ScoreKey[]): Promise<Score[]> =>
  sql.rows(
    `SELECT ${SCORE_COLUMNS}
     FROM ROWS FROM (json_to_recordset($1) AS (board text, "memberId" uuid)) WITH ORDINALITY AS wanted
     LEFT JOIN LATERAL (
       SELECT * FROM scores WHERE member_id = wanted."memberId" AND board = wanted.board LIMIT 1) s ON true
     ORDER BY ordinality`,
    [JSON.stringify(keys)],
  );

export const findLeaders = (sql: Sql, board: string): Promise<Leader[]> =>
  sql.rows(
    `SELECT member_id, coins,
       (SELECT display_name FROM members WHERE id = member_id AND erased_at IS NULL) AS name
     FROM scores WHERE board = $1 AND coins > 0
     ORDER BY coins DESC, reached_at, member_id LIMIT ${TOP_SIZE}`,
    [board],
  );

/** Takes one move for each board and member, and keeps the counts in step. */
export const moveScores = (
  tx: Transaction,
  moves: ScoreMove[],
): Promise<number> =>
  tx.run(
    `WITH moves AS MATERIALIZED (
       SELECT m.*, coalesce((SELECT coins FROM scores
         WHERE member_id = m."memberId" AND board = m.board), 0) AS before
       FROM json_to_recordset($1) AS m (board text, "memberId" uuid, coins bigint, "reachedAt" timestamptz)),
     saved AS (
       INSERT INTO scores (board, member_id, coins, reached_at)
       SELECT board, "memberId", before + coins, "reachedAt" FROM moves
       ON CONFLICT (member_id, board) DO UPDATE SET coins = excluded.coins,
         reached_at = coalesce(excluded.reached_at, scores.reached_at))
     INSERT INTO score_counts AS c (board, shift, bucket, members)
     SELECT board, shift, score >> shift, sum(members)
     FROM (
       SELECT board, score, sum(members) AS members
       FROM moves, LATERAL (VALUES (before, -1), (before + coins, 1)) AS side (score, members)
       WHERE score > 0 GROUP BY 1, 2) exact, ${WIDTHS}
     GROUP BY 1, 2, 3 HAVING sum(members) <> 0 ORDER BY 1, 2, 3
     ON CONFLICT (board, shift, bucket) DO UPDATE SET members = c.members + excluded.members`,
    [JSON.stringify(moves)],
  );

/** The moves that take members off every board, apart from the final results of races. */
export const findMovesToZero = (
  sql: Sql,
  memberIds: string[],
): Promise<ScoreMove[]> =>
  sql.rows(
    `SELECT board, member_id, -coins AS coins, reached_at FROM scores
     WHERE member_id = ANY ($1) AND board NOT IN (SELECT id::text FROM rounds WHERE prizes_paid)`,
    [memberIds],
  );

export const deleteBoardsBetween = (
  sql: Sql,
  after: string,
  before: string,
): Promise<number> =>
  sql.run(
    `WITH counts AS (DELETE FROM score_counts WHERE board > $1 AND board < $2)
     DELETE FROM scores WHERE board > $1 AND board < $2`,
    [after, before],
  );
