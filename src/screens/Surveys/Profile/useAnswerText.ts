import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { incomeBandsIn } from '../../../../contract/surveys/answers';
import type {
  Answer,
  QuestionId,
} from '../../../../contract/surveys/questions';
import { useFormat } from '../../../libs/hooks/useFormat';
import { useMe } from '../../../libs/hooks/useMe';

interface AnswerText {
  question(id: QuestionId): string;
  option(id: QuestionId, option: string): string;
  answer(id: QuestionId, answer: Answer): string;
}

export const useAnswerText = (): AnswerText => {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency, edges } = incomeBandsIn(useMe(me => me.country) ?? '');

  const incomeBand = (band: number): string => {
    const [from, to] = [edges[band - 2], edges[band - 1]].map(
      edge => edge && format.number(edge),
    );
    if (!from) {
      return t('profile.questions.income.under', { to });
    }
    return to
      ? t('profile.questions.income.between', { from, to })
      : t('profile.questions.income.over', { from });
  };

  // "Other" and "None" are worded once, unless a question has its own.
  const option: AnswerText['option'] = (id, value) =>
    id === 'income'
      ? incomeBand(Number(value.slice(-1)))
      : t([
          `profile.questions.${id}.${value}`,
          `profile.options.${value}`,
        ] as ParseKeys[]);

  return {
    option,
    question: id => t(`profile.questions.${id}.ask`, { currency }),
    answer: (id, answer) =>
      Array.isArray(answer)
        ? answer.map(value => option(id, value)).join(' · ')
        : format.leftToRight(String(answer)),
  };
};
