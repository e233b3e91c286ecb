import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Mission } from '../../../contract/bonuses/schemas';
import ActionRow from '../../components/ActionRow';
import Amount from '../../components/Amount';
import Card from '../../components/Card';
import ProgressBar from '../../components/ProgressBar';
import { useRoundName } from '../../libs/hooks/useRoundName';
import { earnTab } from '../../libs/utils/tabs.utils';
import { fractionDone } from './mission-progress';
import MissionStatus from './MissionStatus';

interface MissionSummaryProps {
  mission: Mission;
}

const MissionSummary: React.FC<MissionSummaryProps> = ({ mission }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useRoundName('bonuses.mission.names', mission);
  return (
    <Card onPress={() => navigation.navigate('Tabs', earnTab('missions'))}>
      <ActionRow
        title={t('bonuses.mission.title', { name })}
        action={<Amount coins={mission.bonusCoins} />}
      >
        <MissionStatus mission={mission} />
      </ActionRow>
      <ProgressBar fraction={fractionDone(mission)} label={name} />
    </Card>
  );
};

export default MissionSummary;
