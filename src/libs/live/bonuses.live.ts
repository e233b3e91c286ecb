import { t } from 'i18next';
import { bonusRoutes } from '../../../contract/bonuses/routes';
import { competeRoutes } from '../../../contract/compete/routes';
import { isPartnerReward } from '../../../contract/ledger/schemas';
import { refresh, updateCached } from '../../services/query.service';
import { competeTab, earnTab } from '../utils/tabs.utils';
import type { Reactions } from './live.types';

const inCoins = (count: number): { amount: string } => ({
  amount: t('common.coins', { count }),
});

export const bonusReactions: Reactions = {
  drop: {
    // Every phone hears this at once, so it is shown without asking the server again.
    update: ({ nextStartsAt, ...drop }) =>
      updateCached(bonusRoutes.drops, {}, cached => {
        const items =
          cached?.items.filter(({ endsAt }) => endsAt > drop.startsAt) ?? [];
        if (!items.some(({ id }) => id === drop.id)) {
          items.push({ ...drop, claimed: false });
        }
        return { items, nextCursor: null, nextStartsAt };
      }),
    notice: ({ coinsEach }) => ({
      title: t('bonuses.drop.noticeTitle'),
      body: t('bonuses.drop.noticeBody', inCoins(coinsEach)),
      destination: { name: 'Tabs', params: { screen: 'Home' } },
    }),
  },

  achievement: {
    notice: ({ rewardCoins }) => ({
      title: t('compete.achievement.noticeTitle'),
      body: t('compete.achievement.noticeBody', inCoins(rewardCoins)),
      destination: { name: 'Tabs', params: competeTab('achievements') },
    }),
  },

  balance: {
    update: ({ entry: { source } }) => {
      refresh(competeRoutes.achievements);
      if (source === 'daily') {
        refresh(bonusRoutes.daily, bonusRoutes.missions);
      } else if (source === 'drop') {
        refresh(bonusRoutes.drops);
      } else if (source === 'race' || isPartnerReward(source)) {
        const { races, race, leaderboard } = competeRoutes;
        refresh(bonusRoutes.missions, races, race, leaderboard);
      }
    },
    notice: ({ entry: { source, coins } }) => {
      const body = t('bonuses.added', inCoins(coins));
      if (source === 'mission') {
        return {
          title: t('bonuses.mission.complete'),
          body,
          destination: { name: 'Tabs', params: earnTab('missions') },
        };
      }
      return source === 'race'
        ? {
            title: t('compete.race.noticeTitle'),
            body,
            destination: { name: 'Tabs', params: competeTab('races') },
          }
        : undefined;
    },
  },
};
