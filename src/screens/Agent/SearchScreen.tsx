import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { agentRoutes } from '../../../contract/support/agent-routes';
import { MAX_SEARCH } from '../../../contract/support/rules';
import Body from '../../components/Body';
import EmptyState from '../../components/EmptyState';
import Field from '../../components/Field';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { usePagedApi } from '../../libs/hooks/useApi';
import { space } from '../../libs/theme';
import QueueRow from './QueueRow';

const TYPING_PAUSE_MS = 250;

const SearchScreen: React.FC = () => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const results = usePagedApi(
    agentRoutes.queue,
    { query: { q } },
    { enabled: q !== '', keepPrevious: true },
  );

  return (
    <Screen title={t('agent.search.title')}>
      <View style={styles.field}>
        <Field
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={MAX_SEARCH}
          label={t('agent.search.label')}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      {q ? (
        <PagedList
          flush
          query={results}
          renderItem={ticket => <QueueRow ticket={ticket} />}
          empty={{
            icon: 'magnify-close',
            title: t('agent.search.none'),
            detail: t('agent.search.noneDetail'),
          }}
        />
      ) : (
        <Body>
          <EmptyState icon="magnify" title={t('agent.search.about')} />
        </Body>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.l, paddingTop: space.l },
});

export default SearchScreen;
