import { walletOf } from '../../contract/ledger/rules';
import type { Core } from '../libs/core';
import type { Transaction } from '../libs/database';
import { createSignal, type Signal } from '../libs/signal';
import { Book, type Entry, type Posting } from './book';
import {
  findEntriesOfRewards,
  lockWallets,
  saveEntries,
} from './ledger.queries';
import { shrinkPending } from './reward-cap';

/** The one module that moves coins. */
export interface Ledger {
  /** Adds one confirmed entry. For a debit, lock the member and check the balance first. */
  post(tx: Transaction, posting: Posting): Promise<Entry>;
  /** Locks the wallets, lets `work` change them, then saves and announces what it did. */
  withBook<Result, Read = undefined>(
    tx: Transaction,
    memberIds: string[],
    work: (book: Book, read: Read) => Result | Promise<Result>,
    /** Sent with the lock and run under it. `work` is given its result. */
    read?: () => Promise<Read>,
  ): Promise<Result>;
  /** Heard with the saved book, its wallets still locked. One book may hold many members' changes. Only one listener may move coins. */
  saved: Signal<Book>;
}

export const createLedger = ({ clock, hub }: Core): Ledger => {
  const saved = createSignal<Book>();

  const save = async (tx: Transaction, book: Book): Promise<void> => {
    const entries = [
      ...new Map(book.changes.map(({ entry }) => [entry.id, entry])).values(),
    ];
    const firstEntries = new Map(
      entries.toReversed().map(entry => [entry.memberId, entry]),
    );
    const wallets = [...firstEntries.keys()].map(id => book.wallet(id));
    tx.pipeline(saveEntries(tx, entries, wallets));
    for (const [memberId, { id, source, coins, status }] of firstEntries) {
      hub.publish(tx, `member:${memberId}`, {
        type: 'balance',
        ...walletOf(book.wallet(memberId)),
        entry: { id, source, coins, status },
      });
    }
    await saved.emit(tx, book);
  };

  const withBook = async <Result, Read>(
    tx: Transaction,
    memberIds: string[],
    work: (book: Book, read: Read) => Result | Promise<Result>,
    read?: () => Promise<Read>,
  ): Promise<Result> => {
    const [wallets, found] = await Promise.all([
      lockWallets(tx, memberIds),
      read && tx.alongside(read()),
    ]);
    const book = new Book(wallets, clock.now().toISOString());
    const result = await work(book, found as Read);
    if (book.changes.length > 0) {
      await save(tx, book);
    }
    return result;
  };

  return {
    saved,
    withBook,
    post: (tx, posting) =>
      withBook(tx, [posting.memberId], async book => {
        const posted = book.add(posting);
        if (posting.source === 'support' && posting.rewardKey) {
          const entries = await findEntriesOfRewards(tx, [posting.rewardKey]);
          shrinkPending(book, entries, posting.coins, 'paid_by_support');
        }
        return posted;
      }),
  };
};
