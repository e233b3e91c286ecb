import { LRUCache } from 'lru-cache';
import { periodSchema } from '../../contract/compete/schemas';
import { isPartnerReward } from '../../contract/ledger/schemas';
import type { Book } from '../ledger/book';
import { createBatcher } from '../libs/batcher';
import type { Core } from '../libs/core';
import type { Transaction } from '../libs/database';
import { boardAt } from './boards';
import { recountRaces } from './races.queries';
import {
  lockScores,
  queueChanges,
  takeChanges,
  type ScoreChange,
} from './score-changes.queries';
import {
  findLeaders,
  findMovesToZero,
  moveScores,
  type Freshness,
  type Leader,
  type ScoreMove,
} from './scores.queries';

/**
 * The scores of leaderboards and races. A partner's callback only appends to a
 * queue, so it shares no row with any other. The queue is added up within a
 * second, and before any read that finds something in it.
 */
export interface Tally {
  noteEarnings(tx: Transaction, book: Book): Promise<void>;
  /** Has members' races counted again, and erased members taken off every board. */
  review(tx: Transaction, memberIds: string[]): Promise<void>;
  /** Resolves once all that was queued before the call is in the scores. */
  catchUp(): Promise<void>;
  /** The same inside a transaction, which then holds the lock on all scores. */
  catchUpIn(tx: Transaction): Promise<void>;
  /** A board's top 100, no older than `freshness`. */
  leaders(board: string, freshness: Freshness): Promise<Leader[]>;
  stop(): Promise<void>;
}

const CHANGES_AT_ONCE = 5000;
const DELAY_MS = 1000;

const leaderboardMoves = (changes: ScoreChange[], now: Date): ScoreMove[] =>
  periodSchema.options.flatMap(period => {
    const current = boardAt(period, now).key;
    // Calls that were settled together share their instant.
    const boards = new Map(
      [...new Set(changes.map(change => change.confirmedAt))].map(at => [
        at,
        at && boardAt(period, new Date(at)).key,
      ]),
    );
    const moves = new Map<string, ScoreMove>();
    for (const { memberId, coins, confirmedAt } of changes) {
      const board = boards.get(confirmedAt);
      // The reversal of an older reward takes nothing from this day or week.
      if (board && board >= current) {
        const earlier = moves.get(board + memberId);
        moves.set(board + memberId, {
          board,
          memberId,
          coins: coins + (earlier?.coins ?? 0),
          reachedAt: coins > 0 ? confirmedAt : (earlier?.reachedAt ?? null),
        });
      }
    }
    return [...moves.values()];
  });

export const createTally = ({ db, clock, log }: Core): Tally => {
  // Scores change the key. The time limit is for changes of name.
  const leaders = new LRUCache<string, Leader[], string>({
    max: 200,
    ttl: 1000,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => findLeaders(db, context),
  });
  let timer: NodeJS.Timeout | undefined;
  let background: Promise<void> | undefined;

  /** Returns whether more may be waiting. */
  const addUpSome = async (tx: Transaction): Promise<boolean> => {
    await lockScores(tx);
    const changes = await takeChanges(tx, CHANGES_AT_ONCE);
    if (changes.length > 0) {
      const memberIds = [...new Set(changes.map(change => change.memberId))];
      await moveScores(tx, [
        ...leaderboardMoves(changes, clock.now()),
        ...(await recountRaces(tx, memberIds)),
      ]);
    }
    const gone = changes.flatMap(({ erased, memberId }) =>
      erased ? memberId : [],
    );
    if (gone.length > 0) {
      await moveScores(tx, await findMovesToZero(tx, gone));
    }
    return changes.length === CHANGES_AT_ONCE;
  };

  const repeat = async (step: () => Promise<boolean>): Promise<void> =>
    (await step()) ? repeat(step) : undefined;

  const catchUp = createBatcher<void, void>(Infinity, async callers => {
    await repeat(() => db.transaction(addUpSome));
    return callers;
  });

  const catchUpSoon = (): void => {
    timer ??= setTimeout(() => {
      timer = undefined;
      background = catchUp().catch((err: unknown) =>
        log.warn({ err }, 'Could not add up the scores'),
      );
    }, DELAY_MS).unref();
  };

  const queue = async (
    tx: Transaction,
    changes: ScoreChange[],
  ): Promise<void> => {
    if (changes.length > 0) {
      tx.pipeline(queueChanges(tx, changes));
      tx.afterCommit(catchUpSoon);
    }
  };

  return {
    noteEarnings: (tx, book) =>
      queue(
        tx,
        book.changes.flatMap(
          ({ entry: { memberId, source, confirmedAt }, confirmedDelta }) =>
            isPartnerReward(source) && confirmedDelta !== 0
              ? { memberId, coins: confirmedDelta, confirmedAt }
              : [],
        ),
      ),
    review: (tx, memberIds) =>
      queue(
        tx,
        memberIds.map(memberId => ({ memberId, coins: 0, confirmedAt: null })),
      ),
    catchUp,
    catchUpIn: tx => repeat(() => addUpSome(tx)),
    leaders: (board, { version }) =>
      leaders.forceFetch(`${board}@${version}`, { context: board }),
    stop: async () => {
      clearTimeout(timer);
      await background;
    },
  };
};
