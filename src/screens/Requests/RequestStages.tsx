import { useTranslation } from 'react-i18next';
import type {
  WithdrawalStatus,
  WithdrawalSummary,
} from '../../../contract/payouts/schemas';
import StageBar from '../../components/StageBar';

interface RequestStagesProps {
  request: WithdrawalSummary;
}

const USUAL_WAY: WithdrawalStatus[] = ['requested', 'processing', 'paid'];

const RequestStages: React.FC<RequestStagesProps> = ({
  request: { status, events },
}) => {
  const { t } = useTranslation();
  const failed = !USUAL_WAY.includes(status);
  const stages = failed
    ? [...new Set(events.map(event => event.status))].filter(
        stage => stage !== 'paid',
      )
    : USUAL_WAY;
  return (
    <StageBar
      stages={stages.map(stage => t(`payouts.status.${stage}`))}
      current={stages.indexOf(status)}
      failed={failed}
    />
  );
};

export default RequestStages;
