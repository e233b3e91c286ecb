import { useTranslation } from 'react-i18next';
import { bonusRoutes } from '../../../contract/bonuses/routes';
import type { Mission } from '../../../contract/bonuses/schemas';
import Countdown from '../../components/Countdown';

interface MissionStatusProps {
  mission: Mission;
}

const MissionStatus: React.FC<MissionStatusProps> = ({
  mission: { steps, paid, endsAt },
}) => {
  const { t } = useTranslation();
  const done = steps.filter(step => step.done).length;
  return (
    <Countdown
      until={endsAt}
      outdates={bonusRoutes.missions}
      word={time =>
        paid
          ? t('bonuses.mission.complete')
          : t('bonuses.mission.status', { done, count: steps.length, time })
      }
    />
  );
};

export default MissionStatus;
