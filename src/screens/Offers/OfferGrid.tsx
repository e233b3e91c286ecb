import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { offerRoutes } from '../../../contract/offers/routes';
import {
  offerCategorySchema,
  type OfferCategory,
} from '../../../contract/offers/schemas';
import Chips from '../../components/Chips';
import Label from '../../components/Label';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import TextLink from '../../components/TextLink';
import { usePagedApi } from '../../libs/hooks/useApi';
import { usePorts } from '../../libs/hooks/usePorts';
import OfferTile, { TILE_GAP } from './OfferTile';
import OfferwallTile from './OfferwallTile';

const OfferGrid: React.FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { offerwall } = usePorts();
  const [category, setCategory] = useState<OfferCategory>();
  const offers = usePagedApi(
    offerRoutes.list,
    { query: { category } },
    { keepPrevious: true },
  );
  const startedCount = offers.data?.pages[0]?.startedCount ?? 0;

  return (
    <PagedList
      query={offers}
      numColumns={2}
      columnWrapperStyle={styles.pair}
      renderItem={offer => <OfferTile offer={offer} />}
      empty={{
        icon: 'gamepad-variant-outline',
        title: t(category ? 'offers.emptyCategory' : 'offers.empty'),
      }}
      header={
        <>
          <Chips
            options={[undefined, ...offerCategorySchema.options].map(value => ({
              value,
              label: t(`offers.categories.${value ?? 'all'}`),
            }))}
            value={category}
            onChange={setCategory}
          />
          {offerwall && <OfferwallTile offerwall={offerwall} />}
          {startedCount > 0 && (
            <Row spread>
              <Label variant="note" tone="muted">
                {t('offers.startedCount', { count: startedCount })}
              </Label>
              <TextLink
                label={t('offers.mine')}
                onPress={() => navigation.navigate('MyOffers')}
              />
            </Row>
          )}
        </>
      }
    />
  );
};

const styles = StyleSheet.create({ pair: { gap: TILE_GAP } });

export default OfferGrid;
