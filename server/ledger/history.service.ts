import { addHours } from 'date-fns';
import { inLanguage } from '../../contract/common';
import type { Language } from '../../contract/languages';
import type { EntryStory, HistoryEntry } from '../../contract/ledger/history';
import {
  isPartnerReward,
  type LedgerEntry,
} from '../../contract/ledger/schemas';
import type { Entry } from './book';
import type { ListedEntry } from './history.queries';

interface Partner {
  name: string;
  confirmsWithinHours: number;
}

export type FindPartner = (id: string) => Partner | undefined;

export const presentEntry = (
  entry: ListedEntry,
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

/** The entries that a callback makes have its partner's id at the start of their `refId`. */
const partnerOf = (
  findPartner: FindPartner,
  { source, refId }: ListedEntry,
): Partner | undefined =>
  isPartnerReward(source) || source === 'cashback' || source === 'screenout'
    ? findPartner(refId.slice(0, refId.indexOf(':')))
    : undefined;

export const presentHistoryEntry = (
  findPartner: FindPartner,
  entry: ListedEntry,
  language: Language,
): HistoryEntry => {
  const awaited = entry.status === 'pending' && partnerOf(findPartner, entry);
  return Object.assign(presentEntry(entry, language), {
    expectedAt: awaited
      ? addHours(entry.createdAt, awaited.confirmsWithinHours).toISOString()
      : null,
  });
};

export const presentStory = (
  findPartner: FindPartner,
  entry: Entry,
  language: Language,
): EntryStory => ({
  ...presentHistoryEntry(findPartner, entry, language),
  partnerName: partnerOf(findPartner, entry)?.name ?? null,
  changes: entry.history,
});
