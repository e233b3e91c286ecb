import { inLanguage } from '../../contract/common';
import type { Language } from '../../contract/languages';
import type { LedgerEntry } from '../../contract/ledger/schemas';
import type { Entry } from './book';

export const presentEntry = (
  entry: Omit<Entry, 'history'>,
  language: Language,
): LedgerEntry => ({
  id: entry.id,
  source: entry.source,
  refId: entry.refId,
  title: entry.title && inLanguage(entry.title, language),
  coins: entry.coins,
  status: entry.status,
  createdAt: entry.createdAt,
  confirmedAt: entry.confirmedAt,
});
