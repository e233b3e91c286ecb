import { StyleSheet } from 'react-native';
import type { ShownSurvey } from '../../../contract/surveys/attempts';
import Column from '../../components/Column';
import IconTile from '../../components/IconTile';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { useFontScale } from '../../libs/hooks/useFontScale';
import { TOPIC_ICONS } from './topic-icons';
import { useSurveyText } from './useSurveyText';

interface SurveyHeadingProps {
  survey: ShownSurvey;
  note: string;
  large?: boolean;
  afterTitle?: React.ReactNode;
  /** Drops below the note when there is no room beside it. */
  afterNote?: React.ReactNode;
}

const ROOM_FOR_TITLE = 120;

const SurveyHeading: React.FC<SurveyHeadingProps> = ({
  survey,
  note,
  large,
  afterTitle,
  afterNote,
}) => (
  <Row gap="m">
    <IconTile icon={TOPIC_ICONS[survey.topic]} color={survey.brandColor} />
    <Column fill>
      <Row wrap style={styles.line}>
        <Label
          role={large ? 'heading' : undefined}
          variant={large ? 'heading' : 'control'}
          numberOfLines={3}
          style={[styles.title, { flexBasis: ROOM_FOR_TITLE * useFontScale() }]}
        >
          {useSurveyText().title(survey)}
        </Label>
        {afterTitle}
      </Row>
      <Row wrap spread style={styles.line}>
        <Label variant="note" tone="muted">
          {note}
        </Label>
        {afterNote}
      </Row>
    </Column>
  </Row>
);

const styles = StyleSheet.create({
  line: { rowGap: 2 },
  title: { flexGrow: 1 },
});

export default SurveyHeading;
