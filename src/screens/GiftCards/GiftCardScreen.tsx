import { useTranslation } from 'react-i18next';
import { payoutRoutes } from '../../../contract/payouts/routes';
import Body from '../../components/Body';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import { usePagedApi } from '../../libs/hooks/useApi';
import type { ScreenProps } from '../../types/navigation.types';
import CashOutScreen from '../Withdraw/CashOutScreen';
import RedeemForm from './RedeemForm';

const GiftCardScreen: React.FC<ScreenProps<'GiftCard'>> = ({
  route,
  navigation,
}) => {
  const { t } = useTranslation();
  return (
    <CashOutScreen title={t('wallet.sources.giftcard')}>
      <Body>
        <Loaded query={usePagedApi(payoutRoutes.giftCards, {})}>
          {({ pages }) => {
            const card = pages
              .flatMap(page => page.items)
              .find(({ id }) => id === route.params.id);
            return card ? (
              <RedeemForm card={card} />
            ) : (
              <EmptyState
                icon="gift-off-outline"
                title={t('payouts.refusals.method_unavailable')}
                action={{
                  label: t('payouts.giftCards'),
                  onPress: navigation.goBack,
                }}
              />
            );
          }}
        </Loaded>
      </Body>
    </CashOutScreen>
  );
};

export default GiftCardScreen;
