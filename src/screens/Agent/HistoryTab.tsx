import { useTranslation } from 'react-i18next';
import type { AgentTicket } from '../../../contract/support/agent-schemas';
import Body from '../../components/Body';
import EventTrail from '../../components/EventTrail';
import { useEventWords } from './useEventWords';

interface HistoryTabProps {
  ticket: AgentTicket;
}

const HistoryTab: React.FC<HistoryTabProps> = ({ ticket }) => {
  const { t } = useTranslation();
  const wordsFor = useEventWords();
  const steps = [
    ...ticket.messages.map(message => ({
      ...message,
      title: t(
        message.agentName === null
          ? 'agent.history.wrote'
          : 'agent.history.replied',
      ),
      detail: message.agentName ?? ticket.memberName,
    })),
    ...ticket.notes.map(note => ({
      ...note,
      title: t('agent.internalNote'),
      detail: note.agentName,
    })),
    ...ticket.events.map(event => ({
      ...event,
      title: wordsFor(event),
      detail: event.actorName ?? t('agent.history.automatic'),
    })),
  ];
  return (
    <Body>
      <EventTrail events={steps.sort((one, other) => one.seq - other.seq)} />
    </Body>
  );
};

export default HistoryTab;
