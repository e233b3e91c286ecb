import { PAGE_SIZE } from '../../../contract/common';
import type { Attempt, ShownSurvey } from '../../../contract/surveys/attempts';
import type { Trait } from '../../../contract/surveys/questions';
import type { Measured } from '../../../contract/surveys/ranking';
import { ATTEMPT_KEY_PREFIX } from '../../ledger/reward-keys';
import type { Sql, Transaction } from '../../libs/database';
import { opaque } from '../../libs/plans';
import { TOUCH_PROFILE } from '../profile/profile.queries';

export interface NewAttempt extends ShownSurvey {
  memberId: string;
  surveyId: string;
  partnerId: string;
  itemId: string;
  exclusionGroup: string | null;
  url: string;
  /** The profile questions whose answers the partner needs. */
  questions: Trait[];
}

/** The part of an attempt that changes. */
export interface Progress extends Pick<
  Attempt,
  | 'id'
  | 'minutes'
  | 'status'
  | 'secondsSpent'
  | 'finishedAt'
  | 'finishedBy'
  | 'dueAt'
  | 'partnerStatus'
  | 'rating'
> {
  memberId: string;
  partnerId: string;
  openedAt: string | null;
  partnerStatusAt: string | null;
  /** The partner's transaction that gave the latest word. */
  transactionRef: string | null;
}

export type AttemptRow = Omit<Attempt, 'overdue' | 'resumable'> &
  NewAttempt &
  Progress;

const PROGRESS = `a.id, a.member_id, a.partner_id, a.minutes, a.status, a.opened_at, a.seconds_spent,
  a.finished_at, a.finished_by, a.due_at, a.partner_status, a.partner_status_at,
  a.transaction_ref, a.rating`;

const COLUMNS = `${PROGRESS}, a.seq, a.reference, a.survey_id, a.item_id, a.partner_name, a.brand_color,
  a.title, a.topic, a.coins, a.exclusion_group, a.url, a.questions, a.started_at`;

const WITH_PAY = `survey_attempts a, LATERAL (
  SELECT coalesce(sum(coins), 0) AS paid_coins,
    coalesce(bool_or(source = 'support'), false) AS paid_by_support
  FROM ledger_entries
  WHERE reward_key = '${ATTEMPT_KEY_PREFIX}' || a.id AND status = 'confirmed' AND source <> 'cashback'
) pay`;

/** What an attempt's entry link is made from. */
export type Entrance = Pick<
  AttemptRow,
  'id' | 'partnerId' | 'url' | 'questions'
>;

/** Returns nothing when the reference is taken. */
export const insertAttempt = (
  tx: Transaction,
  attempt: NewAttempt,
  reference: string,
  now: Date,
): Promise<Entrance | undefined> =>
  tx.row(
    `WITH touched AS (${TOUCH_PROFILE})
     INSERT INTO survey_attempts (member_id, survey_id, partner_id, item_id, partner_name,
       brand_color, title, topic, coins, minutes, exclusion_group, url, questions,
       reference, started_at, opened_at, changed_at)
     SELECT n.*, $3, $4, $4, $4 FROM json_to_record($2) AS n ("memberId" uuid, "surveyId" text,
       "partnerId" text, "itemId" text, "partnerName" text, "brandColor" text, title text,
       topic text, coins int, minutes float8, "exclusionGroup" text, url text, questions text[])
     ON CONFLICT (reference) DO NOTHING
     RETURNING id, partner_id, url, questions`,
    [attempt.memberId, JSON.stringify(attempt), reference, now],
  );

const OWN_ATTEMPT = `SELECT ${COLUMNS}, pay.* FROM ${WITH_PAY} WHERE a.member_id = $1 AND a.id = $2`;

export const findOwnAttempt = (
  sql: Sql,
  memberId: string,
  id: string,
): Promise<AttemptRow | undefined> => sql.row(OWN_ATTEMPT, [memberId, id]);

export const lockOwnAttempt = (
  tx: Transaction,
  memberId: string,
  id: string,
): Promise<AttemptRow | undefined> =>
  tx.row(`${OWN_ATTEMPT} FOR NO KEY UPDATE OF a`, [memberId, id]);

export const findAttemptAtSurvey = (
  sql: Sql,
  memberId: string,
  surveyId: string,
): Promise<AttemptRow | undefined> =>
  sql.row(
    `SELECT ${COLUMNS}, pay.* FROM ${WITH_PAY} WHERE a.member_id = $1 AND a.survey_id = $2`,
    [memberId, surveyId],
  );

export const findAttemptsWithFigures = (
  sql: Sql,
  ids: string[],
): Promise<(AttemptRow & { figures: Measured | null })[]> =>
  sql.rows(
    `SELECT ${COLUMNS}, pay.*,
       (SELECT figures FROM survey_figures f WHERE f.survey_id = a.survey_id)
     FROM ${WITH_PAY} WHERE a.id = ANY ($1)`,
    [ids],
  );

export const findAttemptsBefore = (
  sql: Sql,
  memberId: string,
  seq: number,
): Promise<(AttemptRow & { seq: number })[]> =>
  sql.rows(
    `SELECT ${COLUMNS}, pay.* FROM ${WITH_PAY}
     WHERE a.member_id = $1 AND a.seq < $2 ORDER BY a.seq DESC LIMIT ${PAGE_SIZE + 1}`,
    [memberId, seq],
  );

export const findLatestUnfinished = (
  sql: Sql,
  memberId: string,
  since: Date,
): Promise<AttemptRow | undefined> =>
  sql.row(
    `SELECT ${COLUMNS}, pay.* FROM ${WITH_PAY}
     WHERE a.member_id = $1 AND a.started_at > ${opaque('$2', 'timestamptz')}
       AND a.status IN ('started', 'abandoned')
     ORDER BY a.seq DESC LIMIT 1`,
    [memberId, since],
  );

export interface AttemptTotals {
  attempts: number;
  finished: number;
  secondsSpent: number;
  coins: number;
}

export const totalAttemptsSince = (
  sql: Sql,
  memberId: string,
  since: Date,
): Promise<AttemptTotals> =>
  sql.one(
    `SELECT count(*) AS attempts,
       count(*) FILTER (WHERE a.status IN ('awaiting', 'completed')) AS finished,
       coalesce(sum(a.seconds_spent), 0) AS seconds_spent,
       coalesce(sum(pay.paid_coins), 0)::bigint AS coins
     FROM ${WITH_PAY} WHERE a.member_id = $1 AND a.started_at > ${opaque('$2', 'timestamptz')}
       AND a.status <> 'started'`,
    [memberId, since],
  );

export const lockProgress = (
  tx: Transaction,
  ids: string[],
): Promise<Progress[]> =>
  tx.rows(
    `SELECT ${PROGRESS} FROM survey_attempts a
     WHERE id = ANY (${opaque('$1', 'uuid[]')}) ORDER BY id FOR NO KEY UPDATE`,
    [ids],
  );

export const lockOpenedBefore = (
  tx: Transaction,
  instant: Date,
): Promise<Progress[]> =>
  tx.rows(
    `SELECT ${PROGRESS} FROM survey_attempts a WHERE opened_at < $1
     LIMIT 1000 FOR NO KEY UPDATE SKIP LOCKED`,
    [instant],
  );

export const updateProgress = (
  tx: Transaction,
  attempts: Progress[],
  now: Date,
): Promise<number> =>
  tx.run(
    `WITH queued AS (INSERT INTO untallied_attempts SELECT unnest($2::uuid[]) ON CONFLICT DO NOTHING)
     UPDATE survey_attempts a SET status = p.status, opened_at = p."openedAt",
       seconds_spent = p."secondsSpent", finished_at = p."finishedAt", finished_by = p."finishedBy",
       due_at = p."dueAt", partner_status = p."partnerStatus", partner_status_at = p."partnerStatusAt",
       transaction_ref = p."transactionRef", rating = p.rating, changed_at = $3
     FROM json_to_recordset($1) AS p (id uuid, status text, "openedAt" timestamptz, "secondsSpent" int,
       "finishedAt" timestamptz, "finishedBy" text, "dueAt" timestamptz, "partnerStatus" text,
       "partnerStatusAt" timestamptz, "transactionRef" text, rating int)
     WHERE a.id = p.id AND a.id = ANY (${opaque('$2', 'uuid[]')})`,
    [JSON.stringify(attempts), attempts.map(({ id }) => id), now],
  );

export interface AttemptClue {
  partnerId: string;
  memberId: string | null;
  attemptId: string | undefined;
  itemId: string | undefined;
}

/** For each clue, by its place in the list: the attempt with its id, or else its member's attempt at its item. */
export const findAttemptsByClues = (
  sql: Sql,
  clues: AttemptClue[],
): Promise<
  { place: number; id: string; memberId: string; title: string | null }[]
> =>
  sql.rows(
    `SELECT c.place, found.* FROM json_to_recordset($1)
       AS c (place int, "partnerId" text, "memberId" uuid, "attemptId" uuid, "itemId" text),
     LATERAL (
       WITH named AS (
         SELECT id, member_id, title FROM survey_attempts
         WHERE id = c."attemptId" AND partner_id = c."partnerId"
           AND member_id = coalesce(c."memberId", member_id))
       SELECT * FROM named
       UNION ALL
       SELECT id, member_id, title FROM survey_attempts
       WHERE member_id = c."memberId" AND partner_id = c."partnerId" AND item_id = c."itemId"
         AND NOT EXISTS (SELECT FROM named)
       LIMIT 1
     ) found`,
    [JSON.stringify(clues.map((clue, place) => ({ place, ...clue })))],
  );
