import { t } from 'i18next';
import { accountRoutes } from '../../../contract/accounts/routes';
import { ledgerRoutes } from '../../../contract/ledger/routes';
import {
  isPartnerReward,
  walletSchema,
} from '../../../contract/ledger/schemas';
import { payoutRoutes } from '../../../contract/payouts/routes';
import { GIFT_CARD_METHOD } from '../../../contract/payouts/schemas';
import { isOnScreen } from '../../services/navigation.service';
import { refresh, updateCached } from '../../services/query.service';
import type { Reactions } from './live.types';

export const walletReactions: Reactions = {
  balance: {
    update: event => {
      updateCached(
        accountRoutes.me,
        {},
        me => me && { ...me, ...walletSchema.parse(event) },
      );
      refresh(ledgerRoutes.history, ledgerRoutes.entry, ledgerRoutes.earnings);
    },
    notice: ({ entry: { id, source, status, coins } }) =>
      isPartnerReward(source) &&
      status === 'confirmed' &&
      coins > 0 &&
      !(source === 'survey' && isOnScreen('Attempt'))
        ? {
            title: t(`wallet.notice.${source}`),
            body: t('wallet.notice.body', {
              amount: t('common.coins', { count: coins }),
            }),
            destination: { name: 'Entry', params: { id } },
          }
        : undefined,
  },
  withdrawal: {
    update: () => refresh(payoutRoutes.list, payoutRoutes.request),
    notice: ({ id, method, status }) => {
      if (
        (status !== 'paid' && status !== 'failed') ||
        isOnScreen('RequestStatus', id)
      ) {
        return undefined;
      }
      const news =
        status === 'paid' && method === GIFT_CARD_METHOD ? 'giftReady' : status;
      return {
        title: t(`payouts.news.${news}.title`),
        body: t(`payouts.news.${news}.detail`),
        destination: { name: 'RequestStatus', params: { id } },
      };
    },
  },
};
