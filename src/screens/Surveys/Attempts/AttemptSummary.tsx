import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import {
  outcomeOf,
  type Attempt,
  type Outcome,
} from '../../../../contract/surveys/attempts';
import Badge from '../../../components/Badge';
import Column from '../../../components/Column';
import Label from '../../../components/Label';
import StageBar from '../../../components/StageBar';
import { useFormat } from '../../../libs/hooks/useFormat';
import { useUnit } from '../../../libs/hooks/useUnit';
import { serverNow } from '../../../libs/utils/server-time.utils';
import SurveyHeading from '../SurveyHeading';
import { useSurveyText } from '../useSurveyText';
import { OUTCOME_LOOKS } from './outcome-looks';

interface AttemptSummaryProps {
  attempt: Attempt;
  /** Shows the stages of any attempt that has them, not only of one that is waiting. */
  withStages?: boolean;
}

const STAGES = ['started', 'finished', 'confirmed'] as const;

/** An outcome that is missing here left the way to the reward. */
const STAGE_OF: Partial<Record<Outcome, number>> = {
  started: 0,
  abandoned: 0,
  awaiting: 1,
  overdue: 1,
  pending: 1,
  confirmed: 2,
};

const AttemptSummary: React.FC<AttemptSummaryProps> = ({
  attempt,
  withStages,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useUnit();
  const text = useSurveyText();
  const { paidCoins, dueAt } = attempt;
  const outcome = outcomeOf(attempt);
  const stage =
    outcome === 'abandoned' && !attempt.resumable
      ? undefined
      : STAGE_OF[outcome];
  const mayStillPay = stage !== undefined && outcome !== 'confirmed';
  const isWaiting = outcome === 'awaiting' || outcome === 'pending';
  const minutes =
    outcome === 'started' ? attempt.minutes : attempt.secondsSpent / 60;

  return (
    <Column gap="s">
      <SurveyHeading
        survey={attempt}
        note={`${text.length(minutes)} · ${format.leftToRight(attempt.reference)}`}
        afterTitle={
          paidCoins > 0 ? (
            <Label variant="control" tone="good">
              {unit.signed(paidCoins)}
            </Label>
          ) : (
            mayStillPay && (
              <Label variant="control">{unit.amount(attempt.coins)}</Label>
            )
          )
        }
        afterNote={
          <Badge
            look={OUTCOME_LOOKS[outcome].mood}
            label={t(`surveys.outcomes.${outcome}.badge`)}
          />
        }
      />
      {stage !== undefined && (withStages || isWaiting) && (
        <StageBar
          stages={STAGES.map(name => t(`surveys.stages.${name}`))}
          current={stage}
        />
      )}
      {isWaiting && dueAt ? (
        <Label variant="note" tone="muted">
          {new Date(dueAt) > serverNow()
            ? t(
                isSameDay(dueAt, serverNow())
                  ? 'surveys.attempt.dueToday'
                  : 'surveys.attempt.dueLater',
                { time: format.time(dueAt), date: format.date(dueAt) },
              )
            : t('surveys.attempt.slow')}
        </Label>
      ) : null}
    </Column>
  );
};

export default AttemptSummary;
