import { accountRoutes } from '../../contract/accounts/routes';
import { payoutRoutes } from '../../contract/payouts/routes';
import {
  giftCardsSection,
  payoutMethodsSection,
} from '../../server/payouts/payouts.config';
import type { SignedIn } from '../api-client';
import { SAMPLE_CARDS, SAMPLE_METHODS } from '../partners/payouts/catalogue';
import { devPayoutRoutes } from '../partners/payouts/routes';
import { sendCallbackFor } from '../partners/stand-in-partner';
import type { Stage } from '../stage';
import type { Seeder } from './cast';

export const offerSamplePayouts = ({ core }: Stage): Promise<void> =>
  core.db.transaction(async tx => {
    await core.config.set(tx, payoutMethodsSection, SAMPLE_METHODS);
    await core.config.set(tx, giftCardsSection, SAMPLE_CARDS);
  });

/** The balance that offerwall tasks bring the member up to, by days ago. */
const SAVED_BY: Record<number, number> = {
  27: 1400,
  25: 2600,
  23: 4300,
  21: 5400,
  18: 1900,
  16: 3100,
  14: 4700,
  12: 5600,
  10: 2400,
  8: 3900,
  7: 5800,
  5: 7300,
  4: 9200,
  2: 10_500,
  1: 12_100,
};

const topUp = async (
  stage: Stage,
  member: SignedIn,
  daysAgo: number,
): Promise<void> => {
  const goal = SAVED_BY[daysAgo];
  const coins = goal
    ? goal - (await member.call(accountRoutes.me)).balance.confirmed
    : 0;
  if (coins > 0) {
    await sendCallbackFor(stage, {
      memberId: member.id,
      kind: 'offer',
      transactionId: `wall-${daysAgo}`,
      status: 'confirmed',
      coins: Math.ceil(coins / 50) * 50,
    });
  }
};

export const payoutSeeder: Seeder = {
  configure: offerSamplePayouts,
  liveDay: async (stage, { member }, daysAgo) => {
    const pay = ({ id }: { id: string }): Promise<unknown> =>
      member.call(devPayoutRoutes.report, {
        params: { id },
        body: { status: 'paid' },
      });

    await topUp(stage, member, daysAgo);
    if (daysAgo === 21) {
      await pay(
        await member.call(payoutRoutes.withdraw, {
          body: { method: 'email', destination: member.email, coins: 5000 },
        }),
      );
    }
    if (daysAgo === 12) {
      await pay(
        await member.call(payoutRoutes.redeem, {
          params: { id: 'pagewise' },
          body: { value: '5' },
        }),
      );
    }
  },
};
