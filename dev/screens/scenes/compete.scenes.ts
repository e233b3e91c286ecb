import type { Scene, Take } from '../scene';
import { goToTab } from '../steps';

/** A segment as the seed fills it, then whatever `explore` finds from there. */
const segmentScene = (
  segment: string,
  explore?: (take: Take) => Promise<void>,
): Scene => ({
  name: `compete-${segment}`,
  play: async take => {
    await goToTab(take, 'Compete', segment);
    await take.shoot(segment);
    await explore?.(take);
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
