import type { Answer, QuestionId } from '../../../contract/surveys/questions';
import type { AlertSettings } from '../../../contract/surveys/schemas';
import type { Sql, Transaction } from '../../libs/database';
import { opaque } from '../../libs/plans';

interface StoredAnswer {
  /** Null when the member declined. */
  answer: Answer | null;
  at: string;
  country: string;
}

export type StoredAnswers = Partial<Record<QuestionId, StoredAnswer>>;

const STAMP =
  "concat_ws(' ', p.version, m.birth_date, m.survey_languages) AS stamp";
const MEMBERS = 'members m LEFT JOIN survey_profiles p ON p.member_id = m.id';

/** For each member, text that changes whenever anything that `getRespondent` reads does. */
export const findStamps = async (
  sql: Sql,
  memberIds: string[],
): Promise<(string | undefined)[]> => {
  const rows = await sql.rows<{ id: string; stamp: string }>(
    `SELECT m.id, ${STAMP} FROM ${MEMBERS} WHERE m.id = ANY (${opaque('$1', 'uuid[]')})`,
    [memberIds],
  );
  const stamps = new Map(rows.map(({ id, stamp }) => [id, stamp]));
  return memberIds.map(id => stamps.get(id));
};

export interface RespondentRow {
  stamp: string;
  birthDate: string;
  surveyLanguages: string[];
  answers: StoredAnswers | null;
  alerts: AlertSettings | null;
  tried: [surveyId: string, exclusionGroup: string | null][] | null;
  hidden: string[] | null;
}

export const getRespondent = (
  sql: Sql,
  memberId: string,
): Promise<RespondentRow> =>
  sql.one(
    `SELECT ${STAMP}, m.birth_date, m.survey_languages, p.answers, p.alerts,
       (SELECT json_agg(ARRAY[survey_id, exclusion_group]) FROM survey_attempts WHERE member_id = $1) AS tried,
       (SELECT json_agg(survey_id) FROM hidden_surveys WHERE member_id = $1) AS hidden
     FROM ${MEMBERS} WHERE m.id = $1`,
    [memberId],
  );

const UPSERT = 'ON CONFLICT (member_id) DO UPDATE SET version = p.version + 1';
/** Raises the version of the member in `$1`. */
export const TOUCH_PROFILE = `INSERT INTO survey_profiles AS p (member_id) VALUES ($1) ${UPSERT}`;

export const mergeAnswers = (
  tx: Transaction,
  memberId: string,
  answers: StoredAnswers,
): Promise<number> =>
  tx.run(
    `INSERT INTO survey_profiles AS p (member_id, answers) VALUES ($1, $2)
     ${UPSERT}, answers = p.answers || $2`,
    [memberId, JSON.stringify(answers)],
  );

export const deleteAnswers = (
  tx: Transaction,
  memberId: string,
  questions: QuestionId[],
): Promise<number> =>
  tx.run(`${TOUCH_PROFILE}, answers = p.answers - $2::text[]`, [
    memberId,
    questions,
  ]);

export const saveAlerts = (
  tx: Transaction,
  memberId: string,
  alerts: AlertSettings,
): Promise<number> =>
  tx.run(
    `INSERT INTO survey_profiles AS p (member_id, alerts) VALUES ($1, $2) ${UPSERT}, alerts = $2`,
    [memberId, JSON.stringify(alerts)],
  );

/** Only the newest are kept, since old ones have long left the feeds. */
export const hideSurvey = (
  tx: Transaction,
  memberId: string,
  surveyId: string,
): Promise<number> =>
  tx.run(
    `WITH added AS (
       INSERT INTO hidden_surveys (member_id, survey_id) VALUES ($1, $2) ON CONFLICT DO NOTHING),
     dropped AS (
       DELETE FROM hidden_surveys WHERE member_id = $1 AND seq <=
         (SELECT seq FROM hidden_surveys WHERE member_id = $1 ORDER BY seq DESC OFFSET 1000 LIMIT 1))
     ${TOUCH_PROFILE}`,
    [memberId, surveyId],
  );

/** Without a survey, shows them all. */
export const showSurveys = (
  tx: Transaction,
  memberId: string,
  surveyId?: string,
): Promise<number> =>
  tx.run(
    `WITH shown AS (
       DELETE FROM hidden_surveys WHERE member_id = $1 AND survey_id = coalesce($2, survey_id))
     ${TOUCH_PROFILE}`,
    [memberId, surveyId],
  );

export const eraseRespondent = (
  tx: Transaction,
  memberId: string,
): Promise<number> =>
  tx.run(
    `WITH hidden AS (DELETE FROM hidden_surveys WHERE member_id = $1),
       attempts AS (DELETE FROM survey_attempts WHERE member_id = $1 RETURNING id),
       unqueued AS (DELETE FROM untallied_attempts WHERE attempt_id IN (SELECT id FROM attempts))
     DELETE FROM survey_profiles WHERE member_id = $1`,
    [memberId],
  );
