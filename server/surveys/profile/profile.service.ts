import { differenceInHours } from 'date-fns';
import {
  LOCAL_QUESTIONS,
  answerSchemaFor,
  questionIn,
} from '../../../contract/surveys/answers';
import {
  QUESTIONS,
  QUESTION_IDS,
  type Answer,
  type QuestionId,
} from '../../../contract/surveys/questions';
import type { ProfileItem } from '../../../contract/surveys/schemas';
import type { Caller } from '../../libs/caller';
import type { Transaction } from '../../libs/database';
import { Refusal, orNotFound } from '../../libs/refusal';
import { mergeAnswers, type StoredAnswers } from './profile.queries';

/** Every question asked in the country, with where its answer stands. */
export const profileItemsOf = (
  answers: StoredAnswers,
  country: string,
  now: Date,
): ProfileItem[] =>
  QUESTION_IDS.filter(id => questionIn(id, country)).map(question => {
    const stored = answers[question];
    if (
      !stored ||
      (stored.country !== country && LOCAL_QUESTIONS.includes(question))
    ) {
      return { question, state: 'unanswered', answer: null };
    }
    const { answer, at } = stored;
    if (answer === null) {
      return { question, state: 'declined', answer };
    }
    const isStale =
      differenceInHours(now, at) >= QUESTIONS[question].freshDays * 24;
    return { question, state: isStale ? 'stale' : 'answered', answer };
  });

export const saveAnswer = async (
  tx: Transaction,
  { id: memberId, country }: Caller,
  id: QuestionId,
  given: { answer: Answer | null; consent?: boolean },
  now: Date,
): Promise<void> => {
  const question = orNotFound(questionIn(id, country));
  const answer =
    given.answer === null
      ? null
      : answerSchemaFor(question, country).safeParse(given.answer).data;
  if (answer === undefined) {
    throw new Refusal('answer_invalid', { field: 'answer' });
  }
  if (question.sensitive && answer !== null && !given.consent) {
    throw new Refusal('consent_needed');
  }
  await mergeAnswers(tx, memberId, {
    [id]: { answer, at: now.toISOString(), country },
  });
};
