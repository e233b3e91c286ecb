import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { agentRoutes } from '../../../contract/support/agent-routes';
import {
  queueViewSchema,
  type QueueFilter,
} from '../../../contract/support/agent-schemas';
import Button from '../../components/Button';
import FigureRow from '../../components/FigureRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import Segments from '../../components/Segments';
import { useApi, usePagedApi } from '../../libs/hooks/useApi';
import { useFormat } from '../../libs/hooks/useFormat';
import { useQueueTopicsStore } from '../../libs/stores/queue-topics.store';
import type { ScreenProps } from '../../types/navigation.types';
import QueueFilters from './QueueFilters';
import QueueRow from './QueueRow';
import { useTakeNext } from './useTakeNext';

const figureOf = (
  value: number | null | undefined,
  show: (value: number) => string,
): string => (typeof value === 'number' ? show(value) : '–');

const QueueScreen: React.FC<ScreenProps<'AgentQueue'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [list, setList] = useState<Pick<QueueFilter, 'view' | 'status'>>({
    view: 'unassigned',
    status: 'open',
  });
  const filter = { ...list, ...useQueueTopicsStore() };
  const change = (changes: Partial<QueueFilter>): void => {
    const { view, status, category, language } = { ...filter, ...changes };
    setList({ view, status });
    useQueueTopicsStore.setState({ category, language });
  };
  // A ticket falls overdue without any event.
  const desk = useApi(agentRoutes.desk, {}, { refetchEverySeconds: 60 }).data;
  const next = useTakeNext(id => navigation.navigate('AgentTicket', { id }));

  return (
    <Screen
      title={t('agent.queue.title')}
      action={{
        icon: 'magnify',
        label: t('agent.search.title'),
        onPress: () => navigation.navigate('AgentSearch'),
      }}
      footer={
        <Button
          needsNetwork
          label={t('agent.queue.takeNext')}
          disabled={!next.anyWaiting}
          busy={next.busy}
          onPress={next.take}
        />
      }
    >
      <Segments
        value={filter.view}
        onChange={view => change({ view })}
        options={queueViewSchema.options.map(value => ({
          value,
          // The counts are of open tickets.
          label:
            desk && filter.status === 'open'
              ? `${t(`agent.queue.${value}`)} ${format.number(desk.open[value])}`
              : t(`agent.queue.${value}`),
        }))}
      />
      <PagedList
        flush
        query={usePagedApi(agentRoutes.queue, { query: filter })}
        renderItem={ticket => <QueueRow ticket={ticket} />}
        empty={{
          icon: 'check-all',
          title: t('agent.queue.empty'),
          detail: t('agent.queue.emptyDetail'),
        }}
        header={
          <>
            <FigureRow
              figures={[
                {
                  label: t('agent.queue.overdue'),
                  value: figureOf(desk?.open.overdue, format.number),
                },
                {
                  label: t('agent.queue.firstReply'),
                  value: figureOf(desk?.firstReplyMinutes, format.duration),
                },
                {
                  label: t('agent.queue.satisfied'),
                  value: figureOf(desk?.satisfaction, format.percent),
                },
              ]}
            />
            <QueueFilters
              filter={filter}
              onChange={change}
              languageNames={desk?.languageNames}
            />
          </>
        }
      />
    </Screen>
  );
};

export default QueueScreen;
