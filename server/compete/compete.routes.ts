import { competeRoutes } from '../../contract/compete/routes';
import type { Core } from '../libs/core';
import { handle, type Handler } from '../libs/handler';
import type { Achievements } from './achievements.service';
import { createLeaderboardReader } from './leaderboards.service';
import type { Races } from './races.service';
import type { Tally } from './tally.service';

export const competeHandlers = (
  core: Core,
  tally: Tally,
  races: Races,
  achievements: Achievements,
): Handler[] => {
  const readLeaderboard = createLeaderboardReader(core, tally);
  return [
    handle(competeRoutes.races, async ({ caller }) => ({
      items: await races.list(caller.id),
      nextCursor: null,
    })),
    handle(competeRoutes.race, ({ caller, params }) =>
      races.get(caller.id, params.id),
    ),
    handle(competeRoutes.joinRace, async ({ tx, caller, params }) => {
      await races.join(tx, caller.id, params.id);
      return {};
    }),
    handle(competeRoutes.leaderboard, ({ caller, params }) =>
      readLeaderboard(params.period, caller.id),
    ),
    handle(competeRoutes.achievements, async ({ caller }) => ({
      items: await achievements.list(core.db, caller.id),
      nextCursor: null,
    })),
    handle(competeRoutes.claimAchievement, ({ tx, caller, params }) =>
      achievements.claim(tx, caller.id, params.id),
    ),
  ];
};
