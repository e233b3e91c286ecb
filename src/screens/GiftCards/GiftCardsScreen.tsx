import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { payoutRoutes } from '../../../contract/payouts/routes';
import { MIN_WITHDRAWAL_COINS } from '../../../contract/payouts/rules';
import PagedList from '../../components/PagedList';
import { usePagedApi } from '../../libs/hooks/useApi';
import CashOutScreen from '../Withdraw/CashOutScreen';
import SpendingPower from '../Withdraw/SpendingPower';
import GiftCardTile from './GiftCardTile';

const GiftCardsScreen: React.FC = () => {
  const { t } = useTranslation();
  return (
    <CashOutScreen title={t('payouts.giftCards')}>
      <PagedList
        query={usePagedApi(payoutRoutes.giftCards, {})}
        numColumns={2}
        columnWrapperStyle={styles.pair}
        header={<SpendingPower neededCoins={MIN_WITHDRAWAL_COINS} />}
        renderItem={card => <GiftCardTile card={card} />}
        empty={{
          icon: 'gift-outline',
          title: t('payouts.gift.none'),
          detail: t('payouts.noneDetail'),
        }}
      />
    </CashOutScreen>
  );
};

const styles = StyleSheet.create({ pair: { justifyContent: 'space-between' } });

export default GiftCardsScreen;
