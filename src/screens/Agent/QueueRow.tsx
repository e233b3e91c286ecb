import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueueItem } from '../../../contract/support/agent-schemas';
import TicketRow from '../Support/TicketRow';
import ReplyClock from './ReplyClock';

interface QueueRowProps {
  ticket: QueueItem;
}

const QueueRow: React.FC<QueueRowProps> = ({ ticket }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TicketRow
      ticket={
        ticket.held ? { ...ticket, subject: t('agent.events.held') } : ticket
      }
      badge={ticket.replyDueAt && <ReplyClock dueAt={ticket.replyDueAt} />}
      notes={[
        ticket.languageName,
        t('wallet.vip.tier', { level: ticket.vipTier }),
        ticket.assigneeName,
      ]}
      onPress={() => navigation.navigate('AgentTicket', { id: ticket.id })}
    />
  );
};

export default memo(QueueRow);
