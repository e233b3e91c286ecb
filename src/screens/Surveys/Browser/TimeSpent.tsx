import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Attempt } from '../../../../contract/surveys/attempts';
import Amount from '../../../components/Amount';
import Column from '../../../components/Column';
import Label from '../../../components/Label';
import ProgressBar from '../../../components/ProgressBar';
import Row from '../../../components/Row';
import { space } from '../../../libs/theme';

interface TimeSpentProps {
  attempt: Attempt;
}

const TICK_MS = 5000;

/** Partners do not say how far along a member is, so progress is time against the stated length. */
const TimeSpent: React.FC<TimeSpentProps> = ({ attempt }) => {
  const { t } = useTranslation();
  const [sittingMs, setSittingMs] = useState(0);
  useEffect(() => {
    const openedAt = Date.now();
    const timer = setInterval(
      () => setSittingMs(Date.now() - openedAt),
      TICK_MS,
    );
    return () => clearInterval(timer);
  }, []);

  const minutes = (attempt.secondsSpent + sittingMs / 1000) / 60;
  const label = t('surveys.browser.progress', {
    spent: Math.floor(minutes),
    minutes: Math.ceil(attempt.minutes),
  });
  return (
    <Column gap="xs" style={styles.strip}>
      <Row spread>
        <Label variant="note" tone="muted">
          {label}
        </Label>
        <Amount coins={attempt.coins} variant="secondary" />
      </Row>
      <ProgressBar
        fraction={Math.max(0.02, minutes / attempt.minutes)}
        height={6}
        label={label}
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: space.l,
    paddingTop: space.s,
    paddingBottom: space.m,
  },
});

export default TimeSpent;
