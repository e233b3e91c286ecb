import { subDays } from 'date-fns';
import type { Leaderboard, Period } from '../../contract/compete/schemas';
import { createBatcher } from '../libs/batcher';
import type { Core } from '../libs/core';
import { boardAt } from './boards';
import {
  deleteBoardsBetween,
  getScores,
  type ScoreKey,
} from './scores.queries';
import { standingsOf } from './standings';
import type { Tally } from './tally.service';

const READS_AT_ONCE = 100;

export const createLeaderboardReader = (
  { db, clock }: Core,
  tally: Tally,
): ((period: Period, memberId: string) => Promise<Leaderboard>) => {
  // Members who ask at the same moment share one query.
  const getScore = createBatcher(READS_AT_ONCE, (keys: ScoreKey[]) =>
    getScores(db, keys),
  );

  return async (period, memberId) => {
    const { key: board, resetsAt } = boardAt(period, clock.now());
    let score = await getScore({ board, memberId });
    if (score.behind) {
      await tally.catchUp();
      score = await getScore({ board, memberId });
    }
    const { coins, ahead } = score;
    return {
      items: standingsOf(await tally.leaders(board, score), memberId, 'shared'),
      nextCursor: null,
      me: { rank: coins > 0 ? ahead + 1 : null, coins },
      resetsAt,
    };
  };
};

export const pruneLeaderboards = async ({ db, clock }: Core): Promise<void> => {
  const yesterday = subDays(clock.now(), 1);
  for (const period of ['today', 'week'] as const) {
    await deleteBoardsBetween(db, period, boardAt(period, yesterday).key);
  }
};
