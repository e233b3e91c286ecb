import { HELD, REFUSED } from '../../callbacks/verdicts';
import type { Sql } from '../../libs/database';
import type { SkippedItem } from '../../partners/polls.queries';

export interface PartnerHealth {
  partner: string;
  /** Of the survey attempts that have ended, from 0 to 1. */
  finishRate: number | null;
  /** The median, from a member's finish to the partner's confirmation. */
  secondsToConfirm: number | null;
  confirmed: number;
  reversed: number;
  claims: number;
  held: number;
  refused: number;
}

export const findPartnerHealth = (
  sql: Sql,
  partnerIds: string[],
  since: Date,
): Promise<PartnerHealth[]> =>
  sql.rows(
    `WITH attempts AS (
       SELECT partner_id,
         avg((status = 'completed')::int)::float8 AS finish_rate,
         percentile_cont(0.5) WITHIN GROUP (ORDER BY greatest(extract(epoch FROM partner_status_at - finished_at), 0))
           FILTER (WHERE partner_status = 'confirmed') AS seconds_to_confirm
       FROM survey_attempts WHERE started_at >= $2 AND status NOT IN ('started', 'awaiting') GROUP BY 1
     ), calls AS (
       SELECT partner_id,
         count(*) FILTER (WHERE verdict = 'applied' AND event ->> 'status' = 'confirmed') AS confirmed,
         count(*) FILTER (WHERE verdict = 'applied' AND event ->> 'status' = 'reversed') AS reversed,
         count(*) FILTER (WHERE verdict = ANY ($3)) AS held,
         count(*) FILTER (WHERE verdict = ANY ($4)) AS refused
       FROM partner_calls WHERE received_at >= $2 OR verdict = ANY ($3) GROUP BY 1
     ), claims AS (
       SELECT CASE item ->> 'kind'
           WHEN 'attempt' THEN (SELECT partner_id FROM survey_attempts WHERE id = (item ->> 'id')::uuid)
           WHEN 'offerStep' THEN (SELECT partner ->> 'id' FROM offer_clicks WHERE id = (item ->> 'id')::uuid)
           ELSE (SELECT split_part(ref_id, ':', 1) FROM ledger_entries WHERE id = (item ->> 'id')::uuid)
         END AS partner_id, count(*) AS claims
       FROM tickets WHERE origin = 'claim' AND created_at >= $2 GROUP BY 1
     )
     SELECT partner_id AS partner, finish_rate, seconds_to_confirm,
       coalesce(confirmed, 0) AS confirmed, coalesce(reversed, 0) AS reversed,
       coalesce(claims, 0) AS claims, coalesce(held, 0) AS held, coalesce(refused, 0) AS refused
     FROM unnest($1::text[]) AS partner_id
       LEFT JOIN attempts USING (partner_id) LEFT JOIN calls USING (partner_id) LEFT JOIN claims USING (partner_id)
     ORDER BY 1`,
    [partnerIds, since, HELD, REFUSED],
  );

export interface FeedHealth {
  partner: string;
  feed: string;
  succeededAt: string | null;
  itemCount: number | null;
  skippedCount: number | null;
  skipped: SkippedItem[] | null;
  error: string | null;
}

/** A feed that was never polled is listed too. */
export const findFeedHealth = (
  sql: Sql,
  feeds: { partner: string; feed: string }[],
): Promise<FeedHealth[]> =>
  sql.rows(
    `SELECT f.partner, f.feed, succeeded_at, item_count, skipped_count, skipped, error
     FROM json_to_recordset($1) AS f (partner text, feed text)
       LEFT JOIN partner_polls p ON (p.partner_id, p.feed) = (f.partner, f.feed)
     ORDER BY 1, 2`,
    [JSON.stringify(feeds)],
  );
