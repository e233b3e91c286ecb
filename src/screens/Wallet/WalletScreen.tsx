import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { accountRoutes } from '../../../contract/accounts/routes';
import {
  ledgerRoutes,
  type HistoryFilter,
} from '../../../contract/ledger/routes';
import { payoutRoutes } from '../../../contract/payouts/routes';
import Button from '../../components/Button';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { usePagedApi } from '../../libs/hooks/useApi';
import { refresh } from '../../services/query.service';
import type { TabProps } from '../../types/navigation.types';
import OpenRequest from '../Requests/OpenRequest';
import BalanceSummary from './BalanceSummary';
import EarningsCard from './EarningsCard';
import EntryRow from './EntryRow';
import HistoryFilters from './HistoryFilters';
import { useWalletCache } from './useWalletCache';
import VipCard from './VipCard';

const WalletScreen: React.FC<TabProps<'Wallet'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<HistoryFilter>({});
  const isFiltered = Boolean(filter.source ?? filter.status);
  const history = usePagedApi(
    ledgerRoutes.history,
    { query: filter },
    { keepOffline: !isFiltered },
  );

  const reloadCache = useWalletCache();
  const reload = (): Promise<unknown> => {
    refresh(accountRoutes.me, payoutRoutes.list);
    return Promise.all([reloadCache(), isFiltered && history.refetch()]);
  };

  return (
    <Screen tab title={t('common.tabs.Wallet')}>
      <PagedList
        flush
        query={history}
        onRefresh={reload}
        renderItem={entry => <EntryRow entry={entry} />}
        header={
          <>
            <BalanceSummary />
            <Row gap="m">
              <Button
                fill
                needsNetwork
                label={t('payouts.withdraw')}
                onPress={() => navigation.navigate('Withdraw')}
              />
              <Button
                fill
                needsNetwork
                look="outline"
                label={t('payouts.giftCards')}
                onPress={() => navigation.navigate('GiftCards')}
              />
            </Row>
            <OpenRequest />
            <VipCard />
            <EarningsCard />
            <SectionTitle
              title={t('wallet.history')}
              link={{
                label: t('payouts.requests'),
                onPress: () => navigation.navigate('Requests'),
              }}
            />
            <HistoryFilters filter={filter} onChange={setFilter} />
          </>
        }
        empty={
          isFiltered
            ? {
                icon: 'filter-variant',
                title: t('wallet.noMatches'),
                action: {
                  label: t('wallet.showAll'),
                  onPress: () => setFilter({}),
                },
              }
            : {
                icon: 'wallet-outline',
                title: t('wallet.empty'),
                detail: t('wallet.emptyDetail'),
                action: {
                  label: t('wallet.startEarning'),
                  onPress: () => navigation.navigate('Earn'),
                },
              }
        }
      />
    </Screen>
  );
};

export default WalletScreen;
