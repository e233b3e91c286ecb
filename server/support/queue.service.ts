import { subHours } from 'date-fns';
import type { Page } from '../../contract/common';
import { toAsciiDigits } from '../../contract/digits';
import { tierFor } from '../../contract/ledger/rules';
import type {
  Desk,
  QueueFilter,
  QueueItem,
} from '../../contract/support/agent-schemas';
import type { Caller } from '../libs/caller';
import type { Core } from '../libs/core';
import type { Sql } from '../libs/database';
import { limitsSection } from '../libs/limits';
import { toPage } from '../libs/paging';
import { countOpenTickets, measureService } from './figures.queries';
import { languageNamesIn } from './language-names';
import { listQueue, type QueueRow } from './queue.queries';
import { queryOf } from './search-words';
import { searchByEmail, searchByNumber, searchByWords } from './search.queries';

const ABOVE_EVERY_NUMBER = 2 ** 31 - 1;

/** Newest first, except that the ticket whose number was typed leads. */
const search = async (
  sql: Sql,
  agentId: string,
  text: string,
  below: number = ABOVE_EVERY_NUMBER,
): Promise<QueueRow[]> => {
  const ofMember = text.includes('@')
    ? await searchByEmail(sql, agentId, text.toLowerCase(), below)
    : [];
  const tsquery = queryOf(text);
  if (ofMember.length > 0 || !tsquery) {
    return ofMember;
  }
  const number = Number(toAsciiDigits(text).match(/^#?(\d{1,9})$/)?.[1] ?? 0);
  const numbered =
    number && below === ABOVE_EVERY_NUMBER
      ? await searchByNumber(sql, agentId, number)
      : [];
  const worded = await searchByWords(sql, agentId, tsquery, below, number);
  return [...numbered, ...worded];
};

export const readQueue = async (
  { db, config }: Core,
  agent: Caller,
  filter: QueueFilter,
): Promise<Page<QueueItem>> => {
  const after = filter.cursor?.split('_').map(Number) ?? [];
  const rows = filter.q
    ? await search(db, agent.id, filter.q, after[1])
    : await listQueue(db, agent.id, filter, after);
  const languageNames = languageNamesIn(agent.language);
  const replyWithinMs = config.get(limitsSection).replyWithinHours * 3_600_000;
  return toPage(
    rows,
    row => `${row.queuePlace}_${row.number}`,
    row => ({
      id: row.id,
      number: row.number,
      subject: row.subject,
      category: row.category,
      status: row.status,
      followUpAt: row.followUpAt,
      preview: row.preview,
      held: row.held,
      assigneeName: row.assigneeName,
      language: row.language,
      languageName: languageNames[row.language],
      vipTier: tierFor(row.lifetimeCoins).level,
      replyDueAt:
        row.status === 'open'
          ? new Date(row.queuePlace + replyWithinMs).toISOString()
          : null,
    }),
  );
};

export const readDesk = async (
  { db, clock, config }: Core,
  agent: Caller,
): Promise<Desk> => {
  const now = clock.now();
  const { replyWithinHours } = config.get(limitsSection);
  const [open, service] = await Promise.all([
    countOpenTickets(db, agent.id, subHours(now, replyWithinHours)),
    measureService(db, now),
  ]);
  return { open, ...service, languageNames: languageNamesIn(agent.language) };
};
