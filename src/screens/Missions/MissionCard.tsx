import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Mission } from '../../../contract/bonuses/schemas';
import Amount from '../../components/Amount';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Glow from '../../components/Glow';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import { useFormat } from '../../libs/hooks/useFormat';
import { useRoundName } from '../../libs/hooks/useRoundName';
import { space } from '../../libs/theme';
import { fractionDone } from './mission-progress';
import MissionStatus from './MissionStatus';
import StepRow from './StepRow';

interface MissionCardProps {
  mission: Mission;
}

const MissionCard: React.FC<MissionCardProps> = ({ mission }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useRoundName('bonuses.mission.names', mission);
  const { paid, startsAt, countsFrom, endsAt } = mission;
  const deadline = t(
    countsFrom > startsAt
      ? 'bonuses.mission.window'
      : 'bonuses.mission.deadline',
    { from: format.moment(countsFrom), until: format.moment(endsAt) },
  );
  const tone = paid ? 'good' : 'muted';
  return (
    <Card style={styles.card}>
      <Card look="ink" style={styles.head}>
        <Glow reach={1.6} />
        <Row gap="m">
          <Column fill>
            <Label role="heading" variant="title" weight="bold">
              {name}
            </Label>
            <MissionStatus mission={mission} />
          </Column>
          <Column align="end">
            <Amount coins={mission.bonusCoins} variant="title" />
            <Label variant="note" tone="muted">
              {t('bonuses.mission.bonus')}
            </Label>
          </Column>
        </Row>
        <ProgressBar fraction={fractionDone(mission)} label={name} />
      </Card>
      <Column style={styles.steps}>
        {mission.steps.map((step, index) => (
          <StepRow key={index} step={step} />
        ))}
        <Row style={styles.foot}>
          <Icon
            name={paid ? 'check-circle' : 'calendar-clock-outline'}
            size={16}
            tone={tone}
          />
          <Label variant="note" tone={tone}>
            {paid ? t('bonuses.mission.paid') : deadline}
          </Label>
        </Row>
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0 },
  head: { padding: space.l, gap: space.m },
  steps: { paddingHorizontal: space.l },
  foot: {
    justifyContent: 'center',
    paddingTop: space.s,
    paddingBottom: space.l,
  },
});

export default MissionCard;
