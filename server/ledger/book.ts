import { randomUUID } from 'node:crypto';
import type { OperatorText } from '../../contract/common';
import type { WalletTotals } from '../../contract/ledger/rules';
import {
  CASH_OUT_SOURCES,
  type ChangeReason,
  type EntryStatus,
  type Source,
} from '../../contract/ledger/schemas';

export interface LockedWallet extends WalletTotals {
  id: string;
  confirmedSurveys: number;
  timeZone: string;
}

export interface Posting {
  memberId: string;
  source: Source;
  /** Unique for the member and source, so nothing can be paid twice. */
  refId: string;
  coins: number;
  title?: OperatorText | null;
  rewardKey?: string | null;
}

interface Step {
  status: EntryStatus;
  coins: number;
  reason: ChangeReason;
}

export interface Entry extends Required<Posting> {
  id: string;
  status: EntryStatus;
  history: (Step & { at: string })[];
  createdAt: string;
  /** Kept through a reversal, so that boards know which day to take the coins from. */
  confirmedAt: string | null;
}

export interface EntryChange {
  /** The entry as this change left it. */
  entry: Entry;
  /** What the change did to the confirmed balance, and to lifetime coins. */
  confirmedDelta: number;
  lifetimeDelta: number;
  /** 1 if it confirmed the entry, and -1 if it took a confirmation back. */
  confirmations: number;
}

type Worth = Pick<Entry, 'status' | 'coins'>;

const coinsIf = (status: EntryStatus, worth: Worth | null): number =>
  worth?.status === status ? worth.coins : 0;

/** Changes to locked wallets, worked out in memory and then saved together. */
export class Book {
  readonly changes: EntryChange[] = [];
  private readonly wallets: Map<string, LockedWallet>;

  constructor(
    wallets: LockedWallet[],
    readonly now: string,
  ) {
    this.wallets = new Map(wallets.map(wallet => [wallet.id, wallet]));
  }

  has(memberId: string): boolean {
    return this.wallets.has(memberId);
  }

  wallet(memberId: string): LockedWallet {
    const wallet = this.wallets.get(memberId);
    if (!wallet) {
      throw new Error(`The wallet of ${memberId} is not locked`);
    }
    return wallet;
  }

  add(
    posting: Posting,
    status: EntryStatus = 'confirmed',
    reason: ChangeReason = 'posted',
  ): Entry {
    const { memberId, source, refId, coins } = posting;
    const entry: Entry = {
      memberId,
      source,
      refId,
      coins,
      title: posting.title ?? null,
      rewardKey: posting.rewardKey ?? null,
      id: randomUUID(),
      status,
      history: [],
      createdAt: this.now,
      confirmedAt: null,
    };
    this.record(entry, null, { status, coins, reason });
    return entry;
  }

  move(
    entry: Entry,
    status: EntryStatus,
    reason: ChangeReason,
    coins: number = entry.coins,
  ): void {
    this.record(
      entry,
      { status: entry.status, coins: entry.coins },
      { status, coins, reason },
    );
  }

  private record(entry: Entry, before: Worth | null, step: Step): void {
    entry.status = step.status;
    entry.coins = step.coins;
    entry.history = [...entry.history, { at: this.now, ...step }];
    if (step.status === 'confirmed') {
      entry.confirmedAt = this.now;
    }

    const wallet = this.wallet(entry.memberId);
    const confirmedDelta =
      coinsIf('confirmed', step) - coinsIf('confirmed', before);
    const lifetimeDelta = CASH_OUT_SOURCES.includes(entry.source)
      ? 0
      : confirmedDelta;
    const confirmations =
      Number(step.status === 'confirmed') -
      Number(before?.status === 'confirmed');
    wallet.confirmedCoins += confirmedDelta;
    wallet.pendingCoins +=
      coinsIf('pending', step) - coinsIf('pending', before);
    wallet.lifetimeCoins += lifetimeDelta;
    wallet.confirmedSurveys += entry.source === 'survey' ? confirmations : 0;
    wallet.walletVersion += 1;
    this.changes.push({
      entry: { ...entry },
      confirmedDelta,
      lifetimeDelta,
      confirmations,
    });
  }
}
