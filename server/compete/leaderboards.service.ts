import { subDays } from 'date-fns';
import type { Leaderboard, Period } from '../../contract/compete/schemas';
import type { Core } from '../libs/core';
import { boardAt } from './boards';
import { deleteBoardsBetween, getScore } from './scores.queries';
import { standingsOf } from './standings';
import type { Tally } from './tally.service';

export const readLeaderboard = async (
  { db, clock }: Core,
  tally: Tally,
  period: Period,
  memberId: string,
): Promise<Leaderboard> => {
  const { key, resetsAt } = boardAt(period, clock.now());
  let score = await getScore(db, key, memberId);
  if (score.behind) {
    await tally.catchUp();
    score = await getScore(db, key, memberId);
  }
  const { coins, ahead } = score;
  return {
    items: standingsOf(await tally.leaders(key, score), memberId, 'shared'),
    nextCursor: null,
    me: { rank: coins > 0 ? ahead + 1 : null, coins },
    resetsAt,
  };
};

export const pruneLeaderboards = async ({ db, clock }: Core): Promise<void> => {
  const yesterday = subDays(clock.now(), 1);
  for (const period of ['today', 'week'] as const) {
    await deleteBoardsBetween(db, period, boardAt(period, yesterday).key);
  }
};
