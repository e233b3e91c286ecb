import { bonusRoutes } from '../../contract/bonuses/routes';
import { getMember } from '../accounts/members.queries';
import type { Ledger } from '../ledger/ledger.service';
import type { Core } from '../libs/core';
import { handle, type Handler } from '../libs/handler';
import { dailyBonusOf } from '../libs/streak';
import { claimDailyBonus } from './daily.service';
import type { Drops } from './drops.service';
import type { Missions } from './missions.service';

export const bonusHandlers = (
  { db, clock }: Core,
  ledger: Ledger,
  drops: Drops,
  missions: Missions,
): Handler[] => [
  handle(bonusRoutes.daily, async ({ caller }) =>
    dailyBonusOf(await getMember(db, caller.id), clock.now()),
  ),
  handle(bonusRoutes.claimDaily, ({ tx, caller }) =>
    claimDailyBonus(tx, ledger, clock, caller.id),
  ),
  handle(bonusRoutes.drops, ({ caller }) => drops.list(caller.id)),
  handle(bonusRoutes.claimDrop, ({ tx, caller, params }) =>
    drops.claim(tx, caller.id, params.id),
  ),
  handle(bonusRoutes.missions, async ({ caller }) => ({
    items: await missions.list(caller.id),
    nextCursor: null,
  })),
];
