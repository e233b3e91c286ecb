import { accountRoutes } from '../../../contract/accounts/routes';
import { sendCallbackFor } from '../../partners/stand-in-partner';
import type { Scene } from '../scene';
import { goToTab } from '../steps';
import { cashOutScenes, memberWith, paidRequest } from './cash-out.scenes';

export const walletScenes: Scene[] = [
  {
    name: 'wallet',
    play: async ({ page, t, tap, shoot }) => {
      await tap('common.tabs.Wallet');
      await shoot('wallet');
      await page
        .getByRole('button', { name: t('wallet.units.coins'), exact: true })
        .click();
      await shoot('wallet-unit');
      await page.keyboard.press('Escape');
      await page
        .getByRole('progressbar', { name: t('wallet.vip.title') })
        .click();
      await shoot('wallet-vip');
      await page.keyboard.press('Escape');
      await page.getByRole('slider').click();
      await page.mouse.wheel(0, 250);
      await shoot('wallet-history');
      await tap('wallet.filter');
      await shoot('wallet-filter');
      await tap('wallet.sources.reversal');
      await tap('wallet.statuses.reversed');
      await tap('common.done');
      await page.getByText(t('wallet.showAll')).scrollIntoViewIfNeeded();
      await shoot('wallet-filter-empty');
    },
  },
  {
    name: 'wallet-local',
    who: async setting => {
      const member = await memberWith(setting, 112_480, 'ID');
      await member.call(accountRoutes.updateMe, {
        body: { displayUnit: 'local' },
      });
      return member;
    },
    play: async take => {
      await goToTab(take, 'Wallet');
      await take.shoot('wallet-local');
      await goToTab(take, 'Home');
      await take.shoot('home-local');
      await goToTab(take, 'Earn', 'offers');
      await take.shoot('offers-local');
      await goToTab(take, 'Compete', 'races');
      await take.shoot('races-local');
    },
  },
  {
    name: 'wallet-empty',
    who: setting => memberWith(setting, 0),
    play: async take => {
      await take.tap('common.tabs.Wallet');
      await take.page
        .getByText(take.t('wallet.startEarning'))
        .last()
        .scrollIntoViewIfNeeded();
      await take.shoot('wallet-empty');
    },
  },
  {
    name: 'wallet-entries',
    who: async setting => {
      const member = await memberWith(setting, 6200, 'DE');
      await member.call(accountRoutes.updateMe, {
        body: { displayUnit: 'local' },
      });
      await paidRequest(member, 'email-eur');
      const offer = {
        memberId: member.id,
        kind: 'offer',
        transactionId: member.id,
      } as const;
      await sendCallbackFor(setting.stage, { ...offer, status: 'reversed' });
      await sendCallbackFor(setting.stage, {
        ...offer,
        kind: 'survey',
        step: 'next',
        status: 'pending',
        coins: 620,
      });
      return member;
    },
    play: async ({ tap, shoot }) => {
      await tap('common.tabs.Wallet');
      await shoot('wallet-negative');
      for (const [screen, key] of [
        ['pending', 'statuses.pending'],
        ['reversed', 'statuses.reversed'],
        ['withdrawal', 'sources.withdrawal'],
      ]) {
        await tap(`wallet.${key}`);
        await shoot(`entry-${screen}`);
        await tap('common.back');
      }
    },
  },
  ...cashOutScenes,
];
