import { accountRoutes } from '../../../contract/accounts/routes';
import { sendCallbackFor } from '../../partners/stand-in-partner';
import type { Scene, Take } from '../scene';
import {
  cashOutScenes,
  memberWith,
  openFromWallet,
  paidRequest,
} from './cash-out.scenes';

const WALLET_READS =
  /\/(ledger|earnings|withdrawals|payout-methods|gift-cards)/;

const LISTS = {
  withdraw: 'payouts.withdraw',
  'gift-cards': 'payouts.giftCards',
  requests: 'payouts.requests',
};

const shootLists = async (take: Take, state: string): Promise<void> => {
  for (const [screen, key] of Object.entries(LISTS)) {
    await openFromWallet(take, key);
    await take.shoot(`${screen}-${state}`);
    await take.tap('common.back');
  }
};

/** Each list of the wallet as it looks while loading, or when that fails. */
const listStates = (state: 'loading' | 'error'): Scene => ({
  name: `wallet-${state}`,
  who: () => null,
  play: async take => {
    const { page, stage, cast, tap, shoot } = take;
    await page.route(WALLET_READS, route =>
      state === 'error'
        ? route.fulfill({
            status: 500,
            headers: { 'x-server-time': String(Date.now()) },
            json: {},
          })
        : undefined,
    );
    await cast.member.call(accountRoutes.updateMe, {
      body: { language: take.language },
    });
    await page.goto(`${stage.url}/app.html?again#token=${cast.member.token}`);
    await tap('common.tabs.Wallet');
    await shoot(`wallet-${state}`);
    await shootLists(take, state);
  },
});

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
    name: 'wallet-offline',
    play: async ({ page, tap, shoot }) => {
      await tap('common.tabs.Wallet');
      await page.getByRole('slider').waitFor();
      await page.context().setOffline(true);
      await page.getByRole('status').last().waitFor();
      await shoot('wallet-offline');
    },
  },
  {
    name: 'wallet-empty',
    who: setting => memberWith(setting, 0, 'FJ'),
    play: async take => {
      await take.tap('common.tabs.Wallet');
      await take.page
        .getByText(take.t('wallet.startEarning'))
        .last()
        .scrollIntoViewIfNeeded();
      await take.shoot('wallet-empty');
      await shootLists(take, 'empty');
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
  listStates('loading'),
  listStates('error'),
  ...cashOutScenes,
];
