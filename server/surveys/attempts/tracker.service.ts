import { subMinutes } from 'date-fns';
import { idSchema } from '../../../contract/common';
import { ATTEMPT_KEY_PREFIX } from '../../ledger/reward-keys';
import type { RewardCall, RewardSubject } from '../../ledger/reward-matching';
import type { Core } from '../../libs/core';
import type { Transaction } from '../../libs/database';
import { findPartner } from '../../partners/partners.config';
import {
  findAttemptsByClues,
  lockOpenedBefore,
  lockProgress,
  updateProgress,
  type Progress,
} from './attempts.queries';
import {
  LONGEST_SITTING_MINUTES,
  abandoned,
  finished,
  toldByPartner,
} from './progress';

export const TALLY_JOB = 'tally-survey-attempts';

/** Keeps attempts up with what happens to them outside the app. */
export interface Tracker {
  rewards: RewardSubject;
  /** Stores changed attempts, tells their members, and has them tallied soon. */
  save(tx: Transaction, attempts: Progress[]): void;
  hoursToConfirm(attempt: Progress): number;
  noteReturn(id: string): Promise<void>;
  abandonForgotten(): Promise<void>;
}

const TALLY_AFTER_MS = 3000;

export const createTracker = ({
  db,
  hub,
  jobs,
  clock,
  config,
}: Core): Tracker => {
  // One wake-up serves every change made while it waited.
  let tallyTimer: NodeJS.Timeout | undefined;
  const tallySoon = (): void => {
    tallyTimer ??= setTimeout(() => {
      tallyTimer = undefined;
      jobs.wake(TALLY_JOB);
    }, TALLY_AFTER_MS).unref();
  };

  // A partner that is no longer configured will never call, so there is nothing to wait for.
  const hoursToConfirm = ({ partnerId }: Progress): number =>
    findPartner(config, partnerId)?.confirmsWithinHours ?? 0;

  const save: Tracker['save'] = (tx, attempts) => {
    if (attempts.length > 0) {
      tx.pipeline(updateProgress(tx, attempts, clock.now()));
      attempts.forEach(({ id, memberId }) =>
        hub.publish(tx, `member:${memberId}`, { type: 'attempt', id }),
      );
      tx.afterCommit(tallySoon);
    }
  };

  const abandonForgotten = async (): Promise<void> => {
    const now = clock.now();
    const count = await db.transaction(async tx => {
      const forgotten = await lockOpenedBefore(
        tx,
        subMinutes(now, LONGEST_SITTING_MINUTES),
      );
      save(
        tx,
        forgotten.map(attempt => abandoned(attempt, now)),
      );
      return forgotten.length;
    });
    if (count > 0) {
      await abandonForgotten();
    }
  };

  return {
    save,
    hoursToConfirm,
    abandonForgotten,
    noteReturn: id =>
      db.transaction(async tx => {
        const before = await lockProgress(tx, [id]);
        const after = before.map(attempt =>
          finished(attempt, 'link', hoursToConfirm(attempt), clock.now()),
        );
        save(
          tx,
          after.filter(attempt => !before.includes(attempt)),
        );
      }),
    rewards: {
      match: async (sql, calls) => {
        const found = await findAttemptsByClues(
          sql,
          calls.map(({ partnerId, memberId, attemptId, itemId }) => ({
            partnerId,
            memberId,
            itemId,
            attemptId: idSchema.safeParse(attemptId).data,
          })),
        );
        return new Map(
          found.map(({ place, id, memberId, title }) => [
            calls[place] as RewardCall,
            { memberId, title, rewardKey: ATTEMPT_KEY_PREFIX + id },
          ]),
        );
      },
      record: async (tx, outcomes) => {
        const ids = outcomes.map(({ transaction }) =>
          transaction.rewardKey.slice(ATTEMPT_KEY_PREFIX.length),
        );
        const attempts = await lockProgress(tx, ids);
        save(
          tx,
          attempts.map(attempt =>
            outcomes
              .filter((_, place) => ids[place] === attempt.id)
              .reduce(
                (state, outcome) =>
                  toldByPartner(
                    state,
                    outcome,
                    hoursToConfirm(state),
                    clock.now(),
                  ),
                attempt,
              ),
          ),
        );
      },
    },
  };
};
