import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { accountRoutes } from '../../../contract/accounts/routes';
import type { DisplayUnit } from '../../../contract/accounts/schemas';
import { signInAs } from '../../api-client';
import { answerWith, shootReadStates } from '../read-states';
import type { Scene } from '../scene';

const NO_ITEMS = { items: [], nextCursor: null };

export const homeScenes: Scene[] = [
  {
    name: 'home',
    play: async take => {
      const { page, t, shoot } = take;
      const open = (): Promise<void> =>
        page.getByText(t('bonuses.balance')).waitFor();
      await open();
      await shoot('home');

      await page.context().setOffline(true);
      await page.getByRole('button', { disabled: true }).first().waitFor();
      await shoot('home-offline');
      await page.context().setOffline(false);

      await shootReadStates(take, {
        screen: 'home',
        reads: /\/(daily|drops|missions)$/,
        open,
      });
    },
  },
  {
    name: 'home-first-day',
    who: ({ stage }) =>
      signInAs(stage.url, { email: `${randomUUID()}@sayworth.test` }),
    play: async take => {
      const { stage, page, t, tap, shoot } = take;
      const nextStartsAt = addMinutes(stage.clock.now(), 134);
      await page.route(
        /\/drops$/,
        answerWith(take, { ...NO_ITEMS, nextStartsAt }),
      );
      await page.getByText(t('bonuses.balance')).waitFor();
      await page.reload();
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
    play: async ({ cast, page, t, tap, shoot }) => {
      const show = (displayUnit: DisplayUnit): Promise<unknown> =>
        cast.member.call(accountRoutes.updateMe, { body: { displayUnit } });
      await page.getByText(t('bonuses.balance')).waitFor();
      await show('usd');
      try {
        await page.reload();
        await page.getByRole('img', { name: /\$|US/ }).first().waitFor();
        await shoot('home-dollars');
        for (const [key, screen] of [
          ['common.tabs.Compete', 'races'],
          ['compete.segments.leaderboards', 'leaderboards'],
          ['compete.segments.achievements', 'achievements'],
        ] as const) {
          await page
            .getByRole('tab', { name: t(key) })
            .first()
            .click();
          await shoot(`${screen}-dollars`);
        }
        await tap('common.tabs.Earn');
        await page
          .getByRole('tab', { name: t('common.earn.missions') })
          .click();
        await shoot('missions-dollars');
      } finally {
        await show('coins');
      }
    },
  },
  {
    name: 'missions',
    play: async take => {
      const open = async (): Promise<void> => {
        for (const key of ['common.tabs.Earn', 'common.earn.missions']) {
          await take.page.getByRole('tab', { name: take.t(key) }).click();
        }
      };
      await open();
      await take.shoot('missions');
      await shootReadStates(take, {
        screen: 'missions',
        reads: /\/missions$/,
        empty: NO_ITEMS,
        open,
      });
    },
  },
];
