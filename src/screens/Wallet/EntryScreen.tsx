import { useTranslation } from 'react-i18next';
import { ledgerRoutes } from '../../../contract/ledger/routes';
import { CASH_OUT_SOURCES } from '../../../contract/ledger/schemas';
import Body from '../../components/Body';
import Button from '../../components/Button';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import { useApi } from '../../libs/hooks/useApi';
import { findListed } from '../../services/cached-lists.service';
import type { ScreenProps } from '../../types/navigation.types';
import EntryDetails from './EntryDetails';

const EntryScreen: React.FC<ScreenProps<'Entry'>> = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { id } = route.params;
  const story = useApi(ledgerRoutes.entry, { params: { id } });
  const entry = story.data ?? findListed(ledgerRoutes.history, id);
  const isReversed = entry?.status === 'reversed';

  const footer =
    entry &&
    (CASH_OUT_SOURCES.includes(entry.source) ? (
      <Button
        label={t('wallet.entry.viewRequest')}
        onPress={() =>
          navigation.navigate('RequestStatus', { id: entry.refId })
        }
      />
    ) : (
      <Button
        look={isReversed ? 'main' : 'outline'}
        label={t(isReversed ? 'wallet.entry.dispute' : 'wallet.getHelp')}
        onPress={() =>
          navigation.navigate('NewTicket', { about: { kind: 'entry', id } })
        }
      />
    ));

  return (
    <Screen title={t('wallet.entry.title')} footer={footer}>
      <Body gap="l" onRefresh={story.refetch}>
        <Loaded query={{ ...story, data: entry }} rows={3}>
          {loaded => <EntryDetails entry={loaded} story={story} />}
        </Loaded>
      </Body>
    </Screen>
  );
};

export default EntryScreen;
