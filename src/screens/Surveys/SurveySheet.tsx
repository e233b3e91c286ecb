import { useTranslation } from 'react-i18next';
import { surveyRoutes } from '../../../contract/surveys/routes';
import type { SurveyCard } from '../../../contract/surveys/schemas';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Loaded from '../../components/Loaded';
import Sheet from '../../components/Sheet';
import { useApi } from '../../libs/hooks/useApi';
import { useFormat } from '../../libs/hooks/useFormat';
import { asApiError } from '../../libs/utils/api-error.utils';
import { updateCached } from '../../services/query.service';
import NextBest from './NextBest';
import QuestionForm from './Profile/QuestionForm';
import SurveyFacts from './SurveyFacts';
import SurveyHeading from './SurveyHeading';
import type { Launcher } from './SurveyTile';
import { useSurveyText } from './useSurveyText';
import Verdict from './Verdict';

interface SurveySheetProps {
  survey: SurveyCard;
  launcher: Launcher;
  onStart(): void;
  onHide(): void;
  onClose(): void;
}

const DEAD_ENDS = ['survey_mismatch', 'survey_closed', 'survey_tried'] as const;

const SurveySheet: React.FC<SurveySheetProps> = ({
  survey,
  launcher,
  onStart,
  onHide,
  onClose,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const title = useSurveyText().title(survey);
  const input = { params: { id: survey.id } };
  const details = useApi(surveyRoutes.details, input);
  const isStarting = launcher.startingId === survey.id;
  const deadEnd = DEAD_ENDS.find(
    code => code === asApiError(details.error).code,
  );

  // An error cached from an earlier visit may no longer hold.
  if (deadEnd && details.isFetchedAfterMount && !isStarting) {
    return (
      <Sheet hideTitle title={title} onClose={onClose}>
        <Verdict
          icon="sign-direction"
          mood="tint"
          title={t(
            deadEnd === 'survey_mismatch'
              ? 'surveys.sheet.ruledOut'
              : 'surveys.sheet.gone',
          )}
          message={t(`surveys.refusals.${deadEnd}`)}
        />
        <NextBest launcher={launcher} exceptId={survey.id} />
        <Button look="outline" label={t('common.done')} onPress={onClose} />
      </Sheet>
    );
  }

  const hide = {
    label: t('surveys.sheet.hide'),
    needsNetwork: true,
    onPress: onHide,
  };
  const count = details.data?.ratings ?? 0;
  const rated = {
    partner: survey.partnerName,
    rating: format.decimal(survey.rating),
  };
  return (
    <Sheet hideTitle title={title} onClose={onClose}>
      <SurveyHeading
        large
        survey={survey}
        note={
          count > 0
            ? t('surveys.sheet.ratedBy', { ...rated, count })
            : t('surveys.sheet.rated', rated)
        }
      />
      <Loaded query={details} rows={2}>
        {loaded => {
          const [question, ...later] = loaded.questions;
          // The next question can be read while the match is checked again.
          const askNext = (): void =>
            updateCached(surveyRoutes.details, input, () => ({
              ...loaded,
              questions: later,
            }));
          return (
            <>
              <SurveyFacts survey={loaded} />
              {question ? (
                <QuestionForm
                  key={question}
                  id={question}
                  lead={t('surveys.sheet.questionsFirst', {
                    count: later.length + 1,
                  })}
                  submitLabel={t(
                    later.length > 0
                      ? 'common.continue'
                      : 'surveys.sheet.start',
                  )}
                  busy={isStarting || details.isFetching}
                  aside={hide}
                  onSaved={later.length > 0 ? askNext : onStart}
                />
              ) : (
                <Column>
                  <Button
                    needsNetwork
                    label={t('surveys.sheet.start')}
                    busy={isStarting}
                    onPress={onStart}
                  />
                  <Button small look="quiet" {...hide} />
                </Column>
              )}
            </>
          );
        }}
      </Loaded>
    </Sheet>
  );
};

export default SurveySheet;
