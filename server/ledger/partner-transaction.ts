import { cashbackOn, isCompletion } from '../../contract/ledger/rules';
import type {
  ChangeReason,
  EntryStatus,
  PartnerStatus,
  RewardKind,
  Source,
} from '../../contract/ledger/schemas';
import type { Book, Entry } from './book';
import { pendingPartOf, shrinkPending, unpaidPartOf } from './reward-cap';

/** The state of one (partner, transaction, step). */
export interface PartnerTransaction {
  refId: string;
  memberId: string | null;
  kind: RewardKind;
  /** The attempt or offer step it pays for; its own `refId` when we know of none. */
  rewardKey: string;
  status: EntryStatus | null;
  /** The reward as the partner stated it. What a reversal names is never kept. */
  coins: number;
  /** Reversals and reinstatements already heard, whose repeats must not undo each other. */
  spentCallIds: string[];
}

export interface PartnerWord {
  status: PartnerStatus;
  coins: number;
  /** The same for every retry of one call. */
  callId: string;
}

export interface Surroundings {
  book: Book;
  title: string | null;
  /** Every entry under the transaction's reward key. New entries are added to it. */
  entries: Entry[];
  /** The least that a screen-out pays this member now. */
  screenOutFloor(): number;
  /** Support's credits under other keys, for work that this transaction may be the report of. */
  paidBySupport?: number;
}

const nextStatus = (
  stored: EntryStatus | null,
  said: PartnerStatus,
): EntryStatus => {
  if (said === 'reversed') {
    return 'reversed';
  }
  if (said === 'reinstated') {
    return stored === 'pending' ? 'pending' : 'confirmed';
  }
  if (stored === 'confirmed' || stored === 'reversed') {
    return stored;
  }
  return isCompletion(said) ? said : 'reversed';
};

export const isScreenOut = (status: PartnerStatus): boolean =>
  status === 'screened_out' || status === 'quota_full';

const moveCoins = (
  { refId, kind, rewardKey, status, coins }: PartnerTransaction,
  memberId: string,
  word: PartnerWord,
  { book, title, entries, screenOutFloor, paidBySupport = 0 }: Surroundings,
): void => {
  const own = (source: Source): Entry | undefined =>
    entries.find(entry => entry.refId === refId && entry.source === source);
  const put = (
    source: Source,
    to: EntryStatus,
    amount: number,
    reason: ChangeReason = word.status,
  ): void => {
    const entry = own(source);
    if (entry) {
      book.move(entry, to, reason, amount);
    } else if (amount > 0 || source === kind) {
      entries.push(
        book.add(
          { memberId, source, refId, rewardKey, title, coins: amount },
          to,
          reason,
        ),
      );
    }
  };

  const isCompleted = entries.some(
    entry => entry.source === kind && entry.status === 'confirmed',
  );

  if (status === 'pending') {
    const pending = pendingPartOf(entries);
    const due = unpaidPartOf(coins - pending, entries);
    const isSecondReport = isCompleted || pending > 0;
    if (due > 0 || !isSecondReport) {
      put(kind, 'pending', due);
    }
  } else if (status === 'confirmed') {
    const unpaid = unpaidPartOf(coins, entries);
    const pay = Math.max(0, unpaid - paidBySupport);
    const earlier = own(kind);
    if (isCompleted && !earlier && pay === 0) {
      return;
    }
    // A reinstatement gives back the cashback that was taken, whatever the tier is now.
    const cashback =
      earlier?.confirmedAt && earlier.coins === pay
        ? (own('cashback')?.coins ?? 0)
        : cashbackOn(pay, book.wallet(memberId).lifetimeCoins);
    if (pay < unpaid) {
      // In two steps, so that the entry's history shows what was taken off.
      put(kind, 'pending', unpaid);
      put(kind, 'confirmed', pay, 'paid_by_support');
    } else {
      put(kind, 'confirmed', pay);
    }
    put('cashback', 'confirmed', cashback);
    shrinkPending(book, entries, pay, word.status);
  } else if (word.status === 'reinstated') {
    put('screenout', 'confirmed', own('screenout')?.coins ?? 0);
  } else {
    entries
      .filter(entry => entry.refId === refId && entry.status !== 'reversed')
      .forEach(entry => book.move(entry, 'reversed', word.status));
    if (
      isScreenOut(word.status) &&
      !entries.some(entry => entry.source === 'screenout')
    ) {
      put(
        'screenout',
        'confirmed',
        Math.max(
          word.coins,
          kind === 'survey' && !isCompleted ? screenOutFloor() : 0,
        ),
      );
    }
  }
};

/** A screen-out's pay can be reversed and reinstated while its transaction stays ended. */
const turnsScreenOutPay = (
  { refId, status }: PartnerTransaction,
  word: PartnerWord,
  { entries }: Surroundings,
): boolean => {
  const [paid, ...alsoPaid] = entries.filter(
    entry => entry.refId === refId && entry.confirmedAt,
  );
  return (
    status === 'reversed' &&
    paid?.source === 'screenout' &&
    alsoPaid.length === 0 &&
    word.status === (paid.status === 'confirmed' ? 'reversed' : 'reinstated')
  );
};

/** Applies a partner's word to the transaction and the book. Returns whether anything changed. */
export const applyWord = (
  transaction: PartnerTransaction,
  word: PartnerWord,
  surroundings: Surroundings,
): boolean => {
  if (transaction.spentCallIds.includes(word.callId)) {
    return false;
  }
  const before = transaction.status;
  const turnsScreenOut = turnsScreenOutPay(transaction, word, surroundings);
  if (!turnsScreenOut) {
    transaction.status = nextStatus(before, word.status);
  }
  const changed = transaction.status !== before || turnsScreenOut;

  const credits = isCompletion(word.status);
  if (word.status === 'reinstated' ? changed : !credits) {
    transaction.spentCallIds.push(word.callId);
  }
  const fillsGap =
    transaction.coins === 0 &&
    before !== 'confirmed' &&
    (credits || word.status === 'reinstated');
  if ((changed && credits) || fillsGap) {
    transaction.coins = word.coins;
  }
  if (changed && transaction.memberId) {
    moveCoins(transaction, transaction.memberId, word, surroundings);
  }
  return changed;
};
