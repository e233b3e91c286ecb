import { useTranslation } from 'react-i18next';
import type { TicketHead } from '../../../contract/support/schemas';
import Badge from '../../components/Badge';

interface StatusBadgeProps {
  ticket: TicketHead;
}

const LOOKS = {
  open: 'tint',
  answered: 'good',
  waiting: 'outline',
  closed: 'outline',
} as const;

const StatusBadge: React.FC<StatusBadgeProps> = ({ ticket }) => {
  const { t } = useTranslation();
  const status =
    ticket.status === 'answered' && ticket.followUpAt
      ? 'waiting'
      : ticket.status;
  return <Badge label={t(`support.statuses.${status}`)} look={LOOKS[status]} />;
};

export default StatusBadge;
