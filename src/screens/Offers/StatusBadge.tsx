import { useTranslation } from 'react-i18next';
import type { StepProgress } from '../../../contract/offers/schemas';
import Badge, { type BadgeLook } from '../../components/Badge';

const LOOKS = {
  pending: 'tint',
  confirmed: 'good',
  paid: 'good',
  reversed: 'bad',
} satisfies Record<string, BadgeLook>;

const StatusBadge: React.FC<Pick<StepProgress, 'status'>> = ({ status }) => {
  const { t } = useTranslation();
  return status === 'todo' ? null : (
    <Badge look={LOOKS[status]} label={t(`offers.statuses.${status}`)} />
  );
};

export default StatusBadge;
