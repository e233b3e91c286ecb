import { shootReadStates } from '../read-states';
import type { Scene, Take } from '../scene';

const NOTHING = {
  items: [],
  nextCursor: null,
  me: { rank: null, coins: 0 },
  resetsAt: null,
};

/** A segment as the seed fills it, then whatever `explore` finds from there, then its other states. */
const segmentScene = (
  segment: string,
  explore?: (take: Take) => Promise<void>,
): Scene => ({
  name: `compete-${segment}`,
  play: async take => {
    const open = async (): Promise<void> => {
      for (const key of [
        'common.tabs.Compete',
        `compete.segments.${segment}`,
      ]) {
        await take.page
          .getByRole('tab', { name: take.t(key) })
          .first()
          .click();
      }
    };
    await open();
    await take.shoot(segment);
    await explore?.(take);
    await shootReadStates(take, {
      screen: segment,
      reads: new RegExp(`/${segment}(/\\w+)?$`),
      empty: NOTHING,
      open,
    });
  },
});

export const competeScenes: Scene[] = [
  segmentScene('races', async ({ page, t, tap, shoot }) => {
    await tap('compete.race.details');
    await shoot('race');
    await tap('common.back');

    const marathons = page.getByRole('button', {
      name: t('compete.race.names.week'),
    });
    await marathons.nth(1).click();
    await shoot('race-upcoming');
    await tap('common.back');

    await marathons.nth(2).scrollIntoViewIfNeeded();
    await shoot('races-recent');
    await marathons.nth(2).click();
    await shoot('race-results');
  }),
  segmentScene('leaderboards', async ({ tap, shoot }) => {
    await tap('compete.board.periods.all');
    await shoot('leaderboards-all-time');
  }),
  segmentScene('achievements', async ({ page, t, shoot }) => {
    await page
      .getByText(t('bonuses.claimed'), { exact: true })
      .last()
      .scrollIntoViewIfNeeded();
    await shoot('achievements-claimed');
  }),
];
