import { PAGE_SIZE } from '../../contract/common';
import type { HistoryFilter } from '../../contract/ledger/routes';
import {
  CASH_OUT_SOURCES,
  isPartnerReward,
} from '../../contract/ledger/schemas';
import type { Sql } from '../libs/database';
import { seqBefore } from '../libs/paging';
import type { Entry } from './book';

export type ListedEntry = Omit<Entry, 'history' | 'memberId' | 'rewardKey'>;

/** A prepared statement uses a partial index only if its text repeats the index's condition. */
const indexHint = ({ source, status }: HistoryFilter): string => {
  if (status && status !== 'confirmed') {
    return `AND status = $4 AND status <> 'confirmed'`;
  }
  return source && source !== 'cashback' && !isPartnerReward(source)
    ? `AND source = $3 AND source NOT IN ('survey', 'offer', 'cashback')`
    : '';
};

export const listEntries = (
  sql: Sql,
  memberId: string,
  filter: HistoryFilter & { cursor?: string },
): Promise<(ListedEntry & { seq: number })[]> =>
  sql.rows(
    `SELECT seq, id, source, ref_id, title, coins, status, created_at, confirmed_at
     FROM ledger_entries
     WHERE member_id = $1 AND seq < $2
       AND ($3::text IS NULL OR source = $3) AND ($4::text IS NULL OR status = $4) ${indexHint(filter)}
     ORDER BY seq DESC LIMIT ${PAGE_SIZE + 1}`,
    [memberId, seqBefore(filter.cursor), filter.source, filter.status],
  );

/** Confirmed earnings between each bound and the next; `day` counts from 0. */
export const sumEarningsByDay = (
  sql: Sql,
  memberId: string,
  bounds: string[],
): Promise<{ day: number; coins: number }[]> =>
  sql.rows(
    `SELECT width_bucket(confirmed_at, $2::timestamptz[]) - 1 AS day, sum(coins) AS coins
     FROM ledger_entries
     WHERE member_id = $1 AND status = 'confirmed' AND confirmed_at >= $3 AND confirmed_at < $4
       AND source <> ALL ($5)
     GROUP BY 1`,
    [memberId, bounds, bounds[0], bounds.at(-1), CASH_OUT_SOURCES],
  );
