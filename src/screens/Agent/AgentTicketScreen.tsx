import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { agentRoutes } from '../../../contract/support/agent-routes';
import LoadingScreen from '../../components/LoadingScreen';
import Screen from '../../components/Screen';
import Segments from '../../components/Segments';
import { useApi } from '../../libs/hooks/useApi';
import { useServerEvent } from '../../libs/hooks/useServerEvent';
import { refresh } from '../../services/query.service';
import type { ScreenProps } from '../../types/navigation.types';
import AgentComposer from './AgentComposer';
import AgentThread from './AgentThread';
import CountryChange from './CountryChange';
import HistoryTab from './HistoryTab';
import MemberTab from './MemberTab';
import type { Task } from './task.types';
import TaskSheet from './TaskSheet';
import { TICKET_READS, newestMessageId } from './useTicketAction';
import Viewers from './Viewers';

const TABS = ['thread', 'member', 'history'] as const;

const AgentTicketScreen: React.FC<ScreenProps<'AgentTicket'>> = ({ route }) => {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useApi(agentRoutes.ticket, { params: { id } });
  // Asked for with the ticket, so that neither waits for it.
  const evidence = useApi(agentRoutes.evidence, { params: { id } });
  useApi(agentRoutes.savedReplies, { params: { id } });
  const [tab, setTab] = useState<(typeof TABS)[number]>('thread');
  const [task, setTask] = useState<Task | null>(null);
  const [seenMessageId, setSeenMessageId] = useState<string | null>(null);
  useServerEvent('queue', event => event.id === id && refresh(...TICKET_READS));

  const ticket = query.data;
  if (!ticket) {
    return <LoadingScreen title={t('support.title')} query={query} />;
  }
  // A message that arrives behind a sheet or another tab has not been seen.
  if (tab === 'thread' && !task && seenMessageId !== newestMessageId(ticket)) {
    setSeenMessageId(newestMessageId(ticket));
  }
  return (
    <Screen
      title={t('support.ticket', { number: ticket.number })}
      action={{
        icon: 'dots-horizontal',
        label: t('common.options'),
        onPress: () => setTask('menu'),
      }}
      footer={
        <>
          <Viewers ticketId={id} />
          {tab === 'thread' && (
            <AgentComposer ticket={ticket} reload={query.refetch} />
          )}
        </>
      }
    >
      <Segments
        value={tab}
        onChange={setTab}
        options={TABS.map(value => ({
          value,
          label: t(`agent.tabs.${value}`),
        }))}
      />
      {tab === 'thread' && (
        <AgentThread ticket={ticket} evidence={evidence} onTask={setTask} />
      )}
      {tab === 'member' && (
        <MemberTab ticketId={id} onChangeCountry={() => setTask('country')} />
      )}
      {tab === 'history' && <HistoryTab ticket={ticket} />}
      <TaskSheet
        ticket={ticket}
        lastSeenMessageId={seenMessageId}
        task={task}
        onTask={setTask}
      />
      <CountryChange
        ticketId={id}
        listOpen={task === 'country'}
        onListClose={() => setTask(null)}
        onChanged={() => setTab('thread')}
      />
    </Screen>
  );
};

export default AgentTicketScreen;
