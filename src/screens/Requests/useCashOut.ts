import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { accountRoutes } from '../../../contract/accounts/routes';
import { ledgerRoutes } from '../../../contract/ledger/routes';
import { payoutRoutes } from '../../../contract/payouts/routes';
import type { Withdrawal } from '../../../contract/payouts/schemas';
import { useAction, type Action } from '../../libs/hooks/useAction';
import { updateCached } from '../../services/query.service';
import { toastSuccess } from '../../services/toast.service';
import type { ScreenProps } from '../../types/navigation.types';

export const OUTDATED_BY_REQUESTS = [
  accountRoutes.me,
  ledgerRoutes.history,
  payoutRoutes.list,
  payoutRoutes.request,
  payoutRoutes.methods,
  payoutRoutes.giftCards,
];

/** Shows a write's answer at once, without waiting for the request to be read again. */
export const cacheRequest = (request: Withdrawal): void =>
  updateCached(
    payoutRoutes.request,
    { params: { id: request.id } },
    () => request,
  );

type CashOutRoute = (typeof payoutRoutes)['withdraw' | 'redeem'];

/** For a screen with a confirm slider: makes the request, then gives the screen's place to its status. */
export const useCashOut = <R extends CashOutRoute>(route: R): Action<R> => {
  const { t } = useTranslation();
  const navigation =
    useNavigation<ScreenProps<'Withdraw' | 'GiftCard'>['navigation']>();
  // From iOS 26 a swipe anywhere goes back, which is also how the slider is dragged.
  useLayoutEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation],
  );
  return useAction(route, {
    refreshes: OUTDATED_BY_REQUESTS,
    onDone: (request: Withdrawal) => {
      cacheRequest(request);
      // A slow answer can find another screen on top, which `replace` would remove.
      if (navigation.isFocused()) {
        navigation.replace('RequestStatus', { id: request.id });
      } else {
        toastSuccess(t('payouts.news.requested.title'));
      }
    },
  });
};
