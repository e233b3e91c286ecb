import type { Sql, Transaction } from '../../libs/database';
import type { Figures, Survey } from './survey';

/** Writers take turns, so that revisions commit in order and a reader can miss none. */
export const lockCatalogue = (tx: Transaction): Promise<number> =>
  tx.run("SELECT pg_advisory_xact_lock(hashtext('survey_revisions'))");

export const findDigestsAfter = (
  sql: Sql,
  partnerId: string,
  id: string,
): Promise<{ id: string; digest: string }[]> =>
  sql.rows(
    `SELECT id, digest FROM surveys WHERE partner_id = $1 AND id > $2 AND digest IS NOT NULL
     ORDER BY id LIMIT 5000`,
    [partnerId, id],
  );

/** An id that is live at another partner stays theirs. */
export const upsertSurveys = (
  tx: Transaction,
  partnerId: string,
  surveys: { id: string; digest: string; content: Survey }[],
  now: Date,
): Promise<number> =>
  tx.run(
    `INSERT INTO surveys AS s (id, digest, content, partner_id, changed_at)
     SELECT n.*, $2, $3 FROM json_to_recordset($1) AS n (id text, digest text, content json)
     ON CONFLICT (id) DO UPDATE SET digest = excluded.digest, content = excluded.content,
       partner_id = $2, changed_at = $3, revision = excluded.revision
     WHERE s.partner_id = $2 OR s.digest IS NULL`,
    [JSON.stringify(surveys), partnerId, now],
  );

const WITHDRAW = `UPDATE surveys SET content = NULL, digest = NULL, changed_at = $2,
  revision = nextval('survey_revisions') WHERE digest IS NOT NULL`;

export const withdrawSurveys = (
  tx: Transaction,
  ids: string[],
  now: Date,
): Promise<number> => tx.run(`${WITHDRAW} AND id = ANY ($1)`, [ids, now]);

export const withdrawOtherPartners = (
  tx: Transaction,
  partnerIds: string[],
  now: Date,
): Promise<number> =>
  tx.run(`${WITHDRAW} AND partner_id <> ALL ($1)`, [partnerIds, now]);

export const deleteWithdrawnBefore = (
  tx: Transaction,
  instant: Date,
): Promise<number> =>
  tx.run(
    `WITH gone AS (DELETE FROM surveys WHERE digest IS NULL AND changed_at < $1 RETURNING id)
     DELETE FROM survey_figures WHERE survey_id IN (SELECT id FROM gone)`,
    [instant],
  );

export interface Revision {
  id: string;
  revision: number;
  content: Survey | null;
  figures: Figures | null;
}

export const findRevisionsAfter = (
  sql: Sql,
  revision: number,
): Promise<Revision[]> =>
  sql.rows(
    `SELECT id, revision, content, (SELECT figures FROM survey_figures WHERE survey_id = id)
     FROM surveys WHERE revision > $1 ORDER BY revision LIMIT 1000`,
    [revision],
  );

export const findFigures = async (
  sql: Sql,
  surveyIds: string[],
): Promise<Map<string, Figures>> => {
  const rows = await sql.rows<{ surveyId: string; figures: Figures }>(
    'SELECT survey_id, figures FROM survey_figures WHERE survey_id = ANY ($1)',
    [surveyIds],
  );
  return new Map(rows.map(row => [row.surveyId, row.figures]));
};

export const saveFigures = (
  tx: Transaction,
  figures: Map<string, Figures>,
): Promise<number> =>
  tx.run(
    `WITH saved AS (
       INSERT INTO survey_figures SELECT * FROM unnest($1::text[], $2::jsonb[])
       ON CONFLICT (survey_id) DO UPDATE SET figures = excluded.figures)
     UPDATE surveys SET revision = nextval('survey_revisions') WHERE id = ANY ($1)`,
    [[...figures.keys()], [...figures.values()]],
  );
