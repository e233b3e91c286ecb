import { streakDayOf } from '../../contract/bonuses/rules';
import type {
  Achievement,
  AchievementMetric,
} from '../../contract/compete/schemas';
import type { Book } from '../ledger/book';
import type { Ledger } from '../ledger/ledger.service';
import type { Core } from '../libs/core';
import type { Sql, Transaction } from '../libs/database';
import { Refusal, orNotFound } from '../libs/refusal';
import { streakAt } from '../libs/streak';
import {
  getMemberRecord,
  insertUnlocks,
  markClaimed,
} from './achievements.queries';
import { achievementsSection } from './compete.config';

export interface Achievements {
  list(sql: Sql, memberId: string): Promise<Achievement[]>;
  claim(tx: Transaction, memberId: string, id: string): Promise<Achievement>;
  /** Puts on record every threshold that a book crossed, up or down, so that it stays unlocked. */
  recordUnlocks(tx: Transaction, book: Book): Promise<void>;
}

type Totals = Record<AchievementMetric, number>;

/** Each member's totals after the book, then before each of their changes, going backwards. */
const trailsOf = (book: Book): Map<string, Totals[]> => {
  const trails = new Map<string, Totals[]>();
  for (const change of book.changes.toReversed()) {
    const { memberId, source, refId } = change.entry;
    const wallet = book.wallet(memberId);
    const trail = trails.get(memberId) ?? [];
    const { lifetimeCoins, surveys } = trail.at(-1) ?? {
      lifetimeCoins: wallet.lifetimeCoins,
      surveys: wallet.confirmedSurveys,
    };
    const streak = source === 'daily' ? streakDayOf(refId) : 0;
    trail.push(
      { lifetimeCoins, surveys, streak },
      {
        lifetimeCoins: lifetimeCoins - change.lifetimeDelta,
        surveys: surveys - (source === 'survey' ? change.confirmations : 0),
        streak: streak - 1,
      },
    );
    trails.set(memberId, trail);
  }
  return trails;
};

export const createAchievements = (
  { clock, config, hub }: Core,
  ledger: Ledger,
): Achievements => {
  const list: Achievements['list'] = async (sql, memberId) => {
    const record = await getMemberRecord(sql, memberId);
    const streak = streakAt(record, clock.now());
    return config.get(achievementsSection).map(milestone => {
      const { id, metric, threshold, title = null } = milestone;
      const unlock = record.unlocks.find(own => own.id === id);
      const [current, best] =
        metric === 'streak'
          ? [streak, record.longestStreakDays]
          : [record[metric], record[metric]];
      // One that the operator adds later is unlocked for all who are past it.
      return unlock || best >= threshold
        ? {
            ...milestone,
            title,
            progress: threshold,
            status: unlock?.claimed ? 'claimed' : 'unlocked',
          }
        : { ...milestone, title, progress: current, status: 'locked' };
    });
  };

  return {
    list,

    claim: (tx, memberId, id) =>
      ledger.withBook(tx, [memberId], async book => {
        const achievement = orNotFound(
          (await list(tx, memberId)).find(own => own.id === id),
        );
        const { status, title, rewardCoins: coins } = achievement;
        if (status !== 'unlocked') {
          throw new Refusal(
            status === 'claimed' ? 'already_claimed' : 'achievement_locked',
          );
        }
        tx.pipeline(markClaimed(tx, { memberId, achievementId: id }, book.now));
        book.add({ memberId, source: 'achievement', refId: id, coins, title });
        return { ...achievement, status: 'claimed' };
      }),

    recordUnlocks: async (tx, book) => {
      const milestones = config.get(achievementsSection);
      const crossed = [...trailsOf(book)].flatMap(([memberId, trail]) =>
        milestones
          .filter(
            ({ metric, threshold }) =>
              trail.some(totals => totals[metric] >= threshold) &&
              trail.some(totals => totals[metric] < threshold),
          )
          .map(({ id }) => ({ memberId, achievementId: id })),
      );
      const fresh =
        crossed.length > 0 ? await insertUnlocks(tx, crossed, book.now) : [];
      for (const { memberId, achievementId: id } of fresh) {
        const { rewardCoins } = orNotFound(
          milestones.find(own => own.id === id),
        );
        hub.publish(tx, `member:${memberId}`, {
          type: 'achievement',
          id,
          rewardCoins,
        });
      }
    },
  };
};
