import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  MissionMetric,
  MissionStep,
} from '../../../contract/bonuses/schemas';
import Column from '../../components/Column';
import Disc from '../../components/Disc';
import Icon, { type IconName } from '../../components/Icon';
import Label from '../../components/Label';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { useGoalText } from '../../libs/hooks/useGoalText';
import { space } from '../../libs/theme';
import { earnTab } from '../../libs/utils/tabs.utils';
import type { StackParams } from '../../types/navigation.types';

interface StepRowProps {
  step: MissionStep;
}

/** Each step's icon, and where the member goes to work on it. */
const METRICS: Record<MissionMetric, [IconName, StackParams['Tabs']]> = {
  surveys: ['clipboard-text-outline', earnTab('surveys')],
  offers: ['lightning-bolt-outline', earnTab('offers')],
  coins: ['hand-coin-outline', earnTab('surveys')],
  dailyBonuses: ['fire', { screen: 'Home' }],
};

const StepRow: React.FC<StepRowProps> = ({
  step: { metric, target, progress, done },
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [icon, destination] = METRICS[metric];
  const { goal, soFar } = useGoalText(metric, target, progress);

  return done ? (
    <Row accessible gap="m" style={styles.row}>
      <Disc size={36} icon="check-bold" ground="goodGround" tone="good" />
      <Label fill weight="medium" tone="muted">
        {goal}
      </Label>
      <Label variant="note" weight="semibold" tone="good">
        {t('common.done')}
      </Label>
    </Row>
  ) : (
    <Touchable onPress={() => navigation.navigate('Tabs', { ...destination })}>
      <Row gap="m" style={styles.row}>
        <Disc size={36} icon={icon} />
        <Column fill>
          <Label weight="semibold">{goal}</Label>
          <Row>
            <Column fill>
              <ProgressBar
                height={6}
                fraction={progress / target}
                label={goal}
              />
            </Column>
            <Label variant="note" tone="muted">
              {soFar}
            </Label>
          </Row>
        </Column>
        <Icon name="chevron-right" size={20} tone="muted" />
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({ row: { paddingVertical: space.s } });

export default StepRow;
