import { useTranslation } from 'react-i18next';
import { offerRoutes } from '../../../contract/offers/routes';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { usePagedApi } from '../../libs/hooks/useApi';
import type { ScreenProps } from '../../types/navigation.types';
import { browseOffers } from './browse-offers';
import StartedOfferCard from './StartedOfferCard';

const MyOffersScreen: React.FC<ScreenProps<'MyOffers'>> = ({ navigation }) => {
  const { t } = useTranslation();
  return (
    <Screen title={t('offers.mine')}>
      <PagedList
        query={usePagedApi(offerRoutes.started, { query: {} })}
        renderItem={offer => (
          <StartedOfferCard
            offer={offer}
            onPress={() => navigation.navigate('OfferDetail', { id: offer.id })}
          />
        )}
        empty={{
          icon: 'flag-outline',
          title: t('offers.mineEmpty'),
          action: { label: t('offers.browse'), onPress: browseOffers },
        }}
      />
    </Screen>
  );
};

export default MyOffersScreen;
