import { StyleSheet } from 'react-native';
import type { ShownSurvey } from '../../../contract/surveys/attempts';
import Column from '../../components/Column';
import IconTile from '../../components/IconTile';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { TOPIC_ICONS } from './topic-icons';
import { useSurveyText } from './useSurveyText';

interface SurveyHeadingProps {
  survey: ShownSurvey;
  note: string;
  large?: boolean;
  /** Stacked at the end. */
  children?: React.ReactNode;
}

const SurveyHeading: React.FC<SurveyHeadingProps> = ({
  survey,
  note,
  large,
  children,
}) => (
  <Row gap="m">
    <IconTile icon={TOPIC_ICONS[survey.topic]} color={survey.brandColor} />
    <Column fill>
      <Label
        role={large ? 'heading' : undefined}
        variant={large ? 'heading' : 'control'}
        numberOfLines={3}
      >
        {useSurveyText().title(survey)}
      </Label>
      <Label variant="note" tone="muted">
        {note}
      </Label>
    </Column>
    {children ? (
      <Column align="end" style={styles.end}>
        {children}
      </Column>
    ) : null}
  </Row>
);

const styles = StyleSheet.create({ end: { maxWidth: '40%' } });

export default SurveyHeading;
