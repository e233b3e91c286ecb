import type { RewardKind } from '../../contract/ledger/schemas';
import type { Core } from '../libs/core';
import type { Transaction } from '../libs/database';
import { limitsSection } from '../libs/limits';
import type { Book } from './book';
import type { Ledger } from './ledger.service';
import { isStray } from './reward-keys';
import {
  applyWord,
  isScreenOut,
  type PartnerTransaction,
} from './partner-transaction';
import {
  matchCalls,
  type RewardCall,
  type RewardOutcome,
  type RewardSubject,
} from './reward-matching';
import {
  lockPartnerTransactions,
  savePartnerTransactions,
} from './rewards.queries';
import { countScreenOutsToday } from './screen-outs.service';
import {
  loadRewards,
  paidElsewhere,
  type EntriesByReward,
} from './stray-reports';

export type SettleRewards = (
  tx: Transaction,
  calls: RewardCall[],
) => Promise<RewardOutcome[]>;

interface Matched {
  call: RewardCall;
  transaction: PartnerTransaction;
  title: string | null;
}

const refIdOf = ({ partnerId, step, transactionId }: RewardCall): string =>
  `${partnerId}:${encodeURIComponent(step)}:${transactionId}`;

export const createRewards = (
  { config, clock }: Core,
  ledger: Ledger,
  subjects: Record<RewardKind, RewardSubject>,
): SettleRewards => {
  const matchAll = async (
    tx: Transaction,
    calls: RewardCall[],
  ): Promise<Matched[]> => {
    const [stored, matches] = await Promise.all([
      lockPartnerTransactions(tx, calls.map(refIdOf)),
      matchCalls(tx, subjects, calls),
    ]);
    const transactions = new Map(
      stored.map(transaction => [transaction.refId, transaction]),
    );

    return calls.map(call => {
      const refId = refIdOf(call);
      const match = matches.get(call);
      const transaction = transactions.get(refId) ?? {
        refId,
        memberId: null,
        kind: match?.kind ?? call.kind,
        rewardKey: refId,
        status: null,
        coins: 0,
        spentCallIds: [],
      };
      transactions.set(refId, transaction);
      // A transaction stays with the member it was first for, whoever later calls name.
      if (!transaction.memberId) {
        transaction.memberId = match?.memberId ?? call.memberId;
        transaction.rewardKey = match?.rewardKey ?? refId;
      }
      return { call, transaction, title: match?.title ?? null };
    });
  };

  const applyAll = async (
    tx: Transaction,
    book: Book,
    matched: Matched[],
    rewards: EntriesByReward,
  ): Promise<RewardOutcome[]> => {
    const limits = config.get(limitsSection);
    for (const { transaction } of matched) {
      if (transaction.memberId && !book.has(transaction.memberId)) {
        transaction.memberId = null;
      }
    }
    const screenedOut = matched.flatMap(
      ({ call, transaction: { memberId } }) =>
        memberId && isScreenOut(call.status) ? book.wallet(memberId) : [],
    );
    const screenOutsToday = await countScreenOutsToday(
      tx,
      screenedOut,
      clock.now(),
    );
    const takeScreenOutFloor = (memberId: string): number => {
      const earlier = screenOutsToday.get(memberId) ?? 0;
      screenOutsToday.set(memberId, earlier + 1);
      return earlier < limits.paidScreenOutsPerDay ? limits.screenOutCoins : 0;
    };

    return matched.map(({ call, transaction, title }) => {
      const { memberId, rewardKey, status } = transaction;
      // A reversal is remembered even when it names nobody: its confirmation may still be on the way.
      const needsMember = status
        ? call.status === 'reinstated'
        : call.status !== 'reversed';
      if (!memberId && needsMember) {
        return { call, transaction, verdict: 'unmatched' };
      }
      const entries = rewards.get(rewardKey) ?? [];
      const screenOutFloor = (): number => takeScreenOutFloor(memberId ?? '');
      const changed = applyWord(transaction, call, {
        book,
        title,
        entries,
        screenOutFloor,
        paidBySupport: isStray(rewardKey)
          ? paidElsewhere(rewardKey, rewards)
          : 0,
      });
      return {
        call,
        transaction: { ...transaction },
        verdict: changed ? 'applied' : 'repeated',
      };
    });
  };

  const tellSubjects = async (
    tx: Transaction,
    outcomes: RewardOutcome[],
  ): Promise<void> => {
    for (const [kind, subject] of Object.entries(subjects)) {
      const own = outcomes.filter(
        ({ verdict, transaction }) =>
          verdict === 'applied' &&
          transaction.kind === kind &&
          transaction.rewardKey !== transaction.refId,
      );
      if (own.length > 0) {
        await subject.record(tx, own);
      }
    }
  };

  return async (tx, calls) => {
    const matched = await matchAll(tx, calls);
    const transactions = [
      ...new Set(matched.map(({ transaction }) => transaction)),
    ];
    const memberIds = transactions.flatMap(({ memberId }) => memberId ?? []);
    const keys = transactions.map(({ rewardKey }) => rewardKey);
    const outcomes = await ledger.withBook(
      tx,
      memberIds,
      async (book, rewards: EntriesByReward) => {
        const applied = await applyAll(tx, book, matched, rewards);
        tx.alongside(tellSubjects(tx, applied));
        return applied;
      },
      () => loadRewards(tx, keys, keys.filter(isStray)),
    );
    tx.pipeline(
      savePartnerTransactions(
        tx,
        transactions.filter(({ status }) => status),
      ),
    );
    return outcomes;
  };
};
