import { useTranslation } from 'react-i18next';
import type { ShownSurvey } from '../../../contract/surveys/attempts';
import { useFormat } from '../../libs/hooks/useFormat';

interface SurveyText {
  title(survey: Pick<ShownSurvey, 'title' | 'topic'>): string;
  /** Never less than a minute. */
  length(minutes: number): string;
}

export const useSurveyText = (): SurveyText => {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    title: ({ title, topic }) => title ?? t(`surveys.topics.${topic}`),
    length: minutes => format.duration(Math.max(1, minutes)),
  };
};
