import {
  isPartnerReward,
  type ChangeReason,
} from '../../contract/ledger/schemas';
import type { Book, Entry } from './book';

const sumOf = (entries: Entry[]): number =>
  entries.reduce((sum, entry) => sum + entry.coins, 0);

export const paidPartOf = (entries: Entry[]): number =>
  sumOf(
    entries.filter(
      ({ source, status }) =>
        status === 'confirmed' &&
        (source === 'support' || isPartnerReward(source)),
    ),
  );

export const pendingPartOf = (entries: Entry[]): number =>
  sumOf(entries.filter(entry => entry.status === 'pending'));

/** What is left of a reward, given its entries: partner and support pay it once between them. */
export const unpaidPartOf = (reward: number, entries: Entry[]): number =>
  Math.max(0, reward - paidPartOf(entries));

/** A pending entry will pay only the difference, so coins just paid for its reward are no longer pending. */
export const shrinkPending = (
  book: Book,
  entries: Entry[],
  paid: number,
  reason: ChangeReason,
): void =>
  entries
    .filter(entry => entry.status === 'pending')
    .forEach(entry =>
      book.move(entry, 'pending', reason, Math.max(0, entry.coins - paid)),
    );
