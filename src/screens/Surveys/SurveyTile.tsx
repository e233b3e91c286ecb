import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { coinsPerMinute } from '../../../contract/surveys/ranking';
import type { SurveyCard } from '../../../contract/surveys/schemas';
import Amount from '../../components/Amount';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Icon, { type IconName } from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { useColors } from '../../libs/hooks/useColors';
import { useFormat } from '../../libs/hooks/useFormat';
import { useUnit } from '../../libs/hooks/useUnit';
import { TOUCH_TARGET, space } from '../../libs/theme';
import SurveyHeading from './SurveyHeading';
import { useSurveyText } from './useSurveyText';

export interface Launcher {
  /** Starts the survey, or first asks its open questions. */
  open(survey: SurveyCard): void;
  showDetails(survey: SurveyCard): void;
  startingId: string | undefined;
}

interface SurveyTileProps {
  survey: SurveyCard;
  launcher: Launcher;
}

const GOOD_FINISH_RATE = 0.6;
const POOR_FINISH_RATE = 0.3;

const SurveyBadge: React.FC<{ survey: SurveyCard }> = ({
  survey: { openQuestions, finishRate },
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (openQuestions > 0) {
    return (
      <Badge
        look="outline"
        label={t('surveys.card.questions', { count: openQuestions })}
      />
    );
  }
  if (finishRate === null) {
    return <Badge label={t('surveys.card.new')} />;
  }
  const lowLook = finishRate < POOR_FINISH_RATE ? 'bad' : 'tint';
  return (
    <Badge
      look={finishRate >= GOOD_FINISH_RATE ? 'good' : lowLook}
      label={t('surveys.card.finishRate', {
        percent: format.percent(finishRate),
      })}
    />
  );
};

const SurveyTile: React.FC<SurveyTileProps> = ({ survey, launcher }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useUnit();
  const text = useSurveyText();
  const colors = useColors();
  const { coins, minutes } = survey;
  const stars = format.decimal(survey.rating);
  const facts: [icon: IconName, shown: string, spoken?: string][] = [
    ['clock-outline', text.length(minutes)],
    [
      'speedometer',
      t('surveys.card.perMinute', {
        amount: unit.amount(coinsPerMinute(survey)),
      }),
    ],
    ['star', stars, t('common.starsOfFive', { stars })],
  ];

  return (
    <View>
      <Card onPress={() => launcher.open(survey)}>
        <SurveyHeading
          survey={survey}
          note={survey.partnerName}
          afterTitle={<Amount coins={coins} variant="title" />}
          afterNote={
            <Label variant="note" tone="muted">
              {unit.other(coins)}
            </Label>
          }
        />
        <Row gap="xs" spread wrap style={styles.facts}>
          <Row wrap style={styles.shrinks}>
            {facts.map(([icon, shown, spoken = shown]) => (
              <Row key={icon} gap="xs" role="img" aria-label={spoken}>
                <Icon name={icon} size={15} tone="muted" />
                <Label variant="note" tone="muted">
                  {shown}
                </Label>
              </Row>
            ))}
          </Row>
          <SurveyBadge survey={survey} />
        </Row>
      </Card>
      {/* Over the card, not inside it, so that a screen reader finds two controls. */}
      <View style={styles.corner}>
        {launcher.startingId === survey.id ? (
          <ActivityIndicator
            accessibilityLabel={t('common.loading')}
            color={colors.brand}
          />
        ) : (
          <IconButton
            icon="information-outline"
            size={20}
            label={t('surveys.card.details')}
            onPress={() => launcher.showDetails(survey)}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  facts: { marginTop: 2, paddingEnd: space.xxl + 2 },
  shrinks: { flexShrink: 1, rowGap: 0 },
  corner: {
    position: 'absolute',
    end: 0,
    bottom: space.xs,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    justifyContent: 'center',
  },
});

export default SurveyTile;
