import { randomUUID } from 'node:crypto';
import { payoutRoutes } from '../../../contract/payouts/routes';
import { signInAs, type SignedIn } from '../../api-client';
import { devPayoutRoutes } from '../../partners/payouts/routes';
import { sendCallbackFor } from '../../partners/stand-in-partner';
import type { Scene, Setting, Take } from '../scene';
import { slide } from '../slide';

const freshEmail = (): string =>
  `robin.${randomUUID().slice(0, 6)}@example.com`;

export const memberWith = async (
  { stage }: Setting,
  coins: number,
  country: string = 'US',
): Promise<SignedIn> => {
  const member = await signInAs(stage.url, { email: freshEmail(), country });
  if (coins > 0) {
    await sendCallbackFor(stage, {
      memberId: member.id,
      kind: 'offer',
      transactionId: member.id,
      status: 'confirmed',
      coins,
    });
  }
  return member;
};

const requestTo = (
  member: SignedIn,
  destination: string,
  method: string = 'email',
): Promise<{ id: string }> =>
  member.call(payoutRoutes.withdraw, {
    body: { method, destination, coins: 5000 },
  });

export const paidRequest = async (
  member: SignedIn,
  method: string,
): Promise<unknown> =>
  member.call(devPayoutRoutes.report, {
    params: await requestTo(member, member.email, method),
    body: { status: 'paid' },
  });

const openFromWallet = async (
  { page, t, tap }: Take,
  key: string,
): Promise<void> => {
  await tap('common.tabs.Wallet');
  await page.getByRole('button', { name: t(key), exact: true }).click();
};

/** Slides to confirm. Resolves to the function that has the provider report on the request. */
const confirm = async (
  { page, t, cast }: Take,
  key: string,
): Promise<(status: 'paid' | 'failed') => Promise<unknown>> => {
  const answer = page.waitForResponse(
    response =>
      response.request().method() === 'POST' &&
      /withdrawals|redemptions/.test(response.url()),
  );
  await slide(page, t(key));
  const params = (await (await answer).json()) as { id: string };
  await page.getByText(t('payouts.requestStatus')).waitFor();
  return status =>
    cast.member.call(devPayoutRoutes.report, { params, body: { status } });
};

export const cashOutScenes: Scene[] = [
  {
    name: 'wallet-withdraw',
    who: setting => memberWith(setting, 12_480),
    play: async take => {
      const { page, t, tap, shoot } = take;
      const fillIn = async (coins: string, email: string): Promise<void> => {
        await page.getByLabel(t('payouts.amount.label')).fill(coins);
        await page.getByLabel(t('payouts.destination.email')).fill(email);
        await page.getByLabel(t('payouts.destination.email')).blur();
      };
      await openFromWallet(take, 'payouts.withdraw');
      await fillIn('4000', 'robin@');
      await shoot('withdraw-refused');
      await fillIn('10000', freshEmail());
      await shoot('withdraw');
      await tap('common.back');
      await shoot('withdraw-leave');
      await tap('common.cancel');
      const report = await confirm(take, 'payouts.slide');
      await shoot('request-requested');
      await tap('payouts.cancel.action');
      await shoot('request-cancel');
      await tap('payouts.cancel.keep');
      for (const status of ['paid', 'failed'] as const) {
        await report(status);
        await page.getByText(t(`payouts.news.${status}.title`)).waitFor();
        await shoot(`request-${status}`);
      }
    },
  },
  {
    name: 'wallet-withdraw-short',
    who: setting => memberWith(setting, 4000, 'DE'),
    play: async take => {
      await openFromWallet(take, 'payouts.withdraw');
      await take.shoot('withdraw-short');
    },
  },
  {
    name: 'wallet-held',
    who: async setting => {
      const member = await memberWith(setting, 8000);
      await requestTo(member, setting.cast.member.email);
      return member;
    },
    play: async ({ tap, shoot }) => {
      await tap('common.tabs.Wallet');
      await shoot('wallet-open-request');
      await tap('payouts.status.held');
      await shoot('request-held');
    },
  },
  {
    name: 'wallet-gift-cards',
    who: setting => memberWith(setting, 12_480),
    play: async take => {
      const { page, t, shoot } = take;
      await openFromWallet(take, 'payouts.giftCards');
      await shoot('gift-cards');
      await page.getByText('Pagewise Books').click();
      await page.getByRole('radio').nth(1).click();
      await shoot('gift-card');
      await (
        await confirm(take, 'payouts.gift.slide')
      )('paid');
      await page.getByText(t('payouts.gift.copy')).waitFor();
      await shoot('gift-voucher');
    },
  },
  {
    name: 'wallet-requests',
    play: async take => {
      await openFromWallet(take, 'payouts.requests');
      await take.shoot('requests');
    },
  },
];
