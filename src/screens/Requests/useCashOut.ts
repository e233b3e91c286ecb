import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { accountRoutes } from '../../../contract/accounts/routes';
import { ledgerRoutes } from '../../../contract/ledger/routes';
import { payoutRoutes } from '../../../contract/payouts/routes';
import type { Withdrawal } from '../../../contract/payouts/schemas';
import type { RouteInput } from '../../../contract/route';
import { useAction, type Action } from '../../libs/hooks/useAction';
import { serverNow } from '../../libs/utils/server-time.utils';
import { markAnswered } from '../../services/api.service';
import { updateCached } from '../../services/query.service';
import { toastSuccess } from '../../services/toast.service';
import type { ScreenProps } from '../../types/navigation.types';
import { useRequests } from './useRequests';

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

  const asked = useRef<{ input: RouteInput<R>; at: Date }>(undefined);
  const isMade = useRef(false);
  const follow = (id: string): void => {
    asked.current = undefined;
    isMade.current = true;
    // A slow answer can find another screen on top, which `replace` would remove.
    if (navigation.isFocused()) {
      navigation.replace('RequestStatus', { id });
    }
  };
  const announce = (): void => toastSuccess(t('payouts.news.requested.title'));

  const { run, busy } = useAction(route, {
    refreshes: OUTDATED_BY_REQUESTS,
    onDone: (request: Withdrawal) => {
      if (!isMade.current) {
        cacheRequest(request);
        if (!navigation.isFocused()) {
          announce();
        }
        follow(request.id);
      }
    },
    onError: ({ isRefusal }) => {
      if (isRefusal) {
        asked.current = undefined;
      }
      return isMade.current;
    },
  });

  // When the answer is lost, the list still tells that the request was made.
  const newest = useRequests().data?.pages[0]?.items[0];
  const noticeNewest = useEffectEvent(() => {
    if (
      newest &&
      asked.current &&
      new Date(newest.createdAt) >= asked.current.at
    ) {
      markAnswered(route, asked.current.input);
      announce();
      follow(newest.id);
    }
  });
  useEffect(() => noticeNewest(), [newest]);

  return {
    busy,
    run: input => {
      asked.current = { input, at: asked.current?.at ?? serverNow() };
      isMade.current = false;
      run(input);
    },
  };
};
