import {
  QUESTIONS,
  type QuestionId,
} from '../../../contract/surveys/questions';
import type { MatchSummary } from '../../../contract/surveys/schemas';
import type { Match } from './listing';

const QUICK_QUESTIONS = 3;

/** Each survey's expected pay is shared among the questions that it still needs. */
const mostValuable = (
  matches: Match[],
  chosen: QuestionId[],
): QuestionId | undefined => {
  const worth = new Map<QuestionId, number>();
  for (const { listing, open } of matches) {
    const left = open.filter(question => !chosen.includes(question));
    for (const question of left) {
      worth.set(
        question,
        (worth.get(question) ?? 0) + listing.merits.likely / left.length,
      );
    }
  }
  // A sensitive question is asked only for a survey that the member has picked.
  return [...worth]
    .filter(([question]) => !QUESTIONS[question].sensitive)
    .sort(([, a], [, b]) => b - a)[0]?.[0];
};

/** The few questions that settle the most valuable surveys; more than a few only if those would settle none. */
export const planQuestions = (matches: Match[]): MatchSummary['plan'] => {
  const unsettled = matches.filter(({ open }) => open.length > 0);
  const questions: QuestionId[] = [];
  let settles = 0;
  while (questions.length < QUICK_QUESTIONS || settles === 0) {
    const next = mostValuable(unsettled, questions);
    if (!next) {
      break;
    }
    questions.push(next);
    settles = unsettled.filter(({ open }) =>
      open.every(question => questions.includes(question)),
    ).length;
  }
  return { questions: settles > 0 ? questions : [], settles };
};
