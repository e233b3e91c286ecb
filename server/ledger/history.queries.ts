import { PAGE_SIZE } from '../../contract/common';
import type { EntryStatus, Source } from '../../contract/ledger/schemas';
import type { Sql } from '../libs/database';
import { seqBefore } from '../libs/paging';
import type { Entry } from './book';
import { ENTRY_COLUMNS } from './ledger.queries';

interface HistoryFilter {
  source?: Source;
  status?: EntryStatus;
  cursor?: string;
}

export const listEntries = (
  sql: Sql,
  memberId: string,
  filter: HistoryFilter,
): Promise<(Entry & { seq: number })[]> =>
  sql.rows(
    `SELECT seq, ${ENTRY_COLUMNS} FROM ledger_entries
     WHERE member_id = $1 AND seq < $2
       AND ($3::text IS NULL OR source = $3) AND ($4::text IS NULL OR status = $4)
     ORDER BY seq DESC LIMIT ${PAGE_SIZE + 1}`,
    [memberId, seqBefore(filter.cursor), filter.source, filter.status],
  );
