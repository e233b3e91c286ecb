import { useTranslation } from 'react-i18next';
import { offerRoutes } from '../../../contract/offers/routes';
import Body from '../../components/Body';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import { useApi } from '../../libs/hooks/useApi';
import { asApiError } from '../../libs/utils/api-error.utils';
import type { ScreenProps } from '../../types/navigation.types';
import { browseOffers } from './browse-offers';
import OfferOverview from './OfferOverview';
import StartOfferButton from './StartOfferButton';

const OfferDetailScreen: React.FC<ScreenProps<'OfferDetail'>> = ({ route }) => {
  const { t } = useTranslation();
  const query = useApi(offerRoutes.detail, { params: route.params });
  const isGone = asApiError(query.error).code === 'offer_unavailable';
  const offer = isGone ? undefined : query.data;

  return (
    <Screen
      title={t('offers.offer')}
      footer={offer && <StartOfferButton offer={offer} />}
    >
      {offer && <OfferOverview offer={offer} onRefresh={query.refetch} />}
      {isGone && (
        <EmptyState
          icon="calendar-remove-outline"
          title={t('offers.refusals.offer_unavailable')}
          action={{ label: t('offers.browse'), onPress: browseOffers }}
        />
      )}
      {!offer && !isGone && (
        <Body>
          <Loaded query={query}>{() => null}</Loaded>
        </Body>
      )}
    </Screen>
  );
};

export default OfferDetailScreen;
