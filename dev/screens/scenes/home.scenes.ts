import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { accountRoutes } from '../../../contract/accounts/routes';
import type { DisplayUnit } from '../../../contract/accounts/schemas';
import { signInAs } from '../../api-client';
import type { Scene } from '../scene';
import { answerWith, goToTab, press } from '../steps';

export const homeScenes: Scene[] = [
  {
    name: 'home',
    play: async take => {
      const { page, t, shoot } = take;
      await page.getByText(t('bonuses.balance')).waitFor();
      await shoot('home');
      await goToTab(take, 'Earn', 'missions');
      await shoot('missions');

      const refusal = { code: 'drop_ended', message: 'Drop ended' };
      await page.route(/\/claim$/, answerWith(take, refusal, 409));
      await goToTab(take, 'Home');
      await press(take, 'bonuses.claim');
      await page.getByRole('alert').waitFor();
      await shoot('home-refused');
    },
  },
  {
    name: 'home-first-day',
    who: ({ stage }) =>
      signInAs(stage.url, { email: `${randomUUID()}@sayworth.test` }),
    prepare: (page, setting) =>
      page.route(
        /\/drops$/,
        answerWith(setting, {
          items: [],
          nextCursor: null,
          nextStartsAt: addMinutes(setting.stage.clock.now(), 134),
        }),
      ),
    play: async ({ page, t, tap, shoot }) => {
      await tap('bonuses.claimAmount', { amount: 15 });
      await page.getByText(t('bonuses.claimed'), { exact: true }).waitFor();
      await page
        .getByRole('button', { name: t('bonuses.drop.notify') })
        .waitFor();
      await shoot('home-first-day');
    },
  },
  {
    name: 'home-dollars',
    play: async take => {
      const { cast, page, t, shoot } = take;
      const show = (displayUnit: DisplayUnit): Promise<unknown> =>
        cast.member.call(accountRoutes.updateMe, { body: { displayUnit } });
      await page.getByText(t('bonuses.balance')).waitFor();
      await show('usd');
      try {
        await page.reload();
        await page.getByRole('img', { name: /\$|US/ }).first().waitFor();
        await shoot('home-dollars');
        for (const [tab, segment] of [
          ['Compete', 'races'],
          ['Compete', 'leaderboards'],
          ['Compete', 'achievements'],
          ['Earn', 'missions'],
        ] as const) {
          await goToTab(take, tab, segment);
          await shoot(`${segment}-dollars`);
        }
      } finally {
        await show('coins');
      }
    },
  },
];
