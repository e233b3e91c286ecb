import { tidyPostcode } from '../../../contract/surveys/answers';
import type { Condition, Facts } from '../../../contract/surveys/matching';
import {
  optionsOf,
  traitSchema,
  type Trait,
} from '../../../contract/surveys/questions';
import type { SurveyFeed } from '../../partners/survey-feed.config';

export type PartnerCondition = Omit<Condition, 'question'> & {
  question: string;
};

const own = <Value>(
  record: Record<string, Value>,
  key: string,
): Value | undefined => (Object.hasOwn(record, key) ? record[key] : undefined);

/** A value that needs no mapping, or nothing if it is no answer to the question. */
const asOurValue = (trait: Trait, value: string): string[] | undefined => {
  if (trait === 'postcode') {
    return [
      value.endsWith(' *')
        ? `${tidyPostcode(value.slice(0, -2))} *`
        : tidyPostcode(value),
    ];
  }
  return optionsOf(trait)?.includes(value) === false ? undefined : [value];
};

/** Puts a partner's condition in our profile's terms, or returns why that cannot be done. */
export const toOurCondition = (
  { questions }: SurveyFeed,
  theirs: PartnerCondition,
): Condition | string => {
  const { question, answers } =
    (questions
      ? own(questions, theirs.question)
      : {
          question: traitSchema.safeParse(theirs.question).data,
          answers: undefined,
        }) ?? {};
  if (!question) {
    return `Question ${theirs.question} is not mapped`;
  }

  const condition: Condition = { question, ranges: theirs.ranges };
  for (const list of ['anyOf', 'noneOf'] as const) {
    const values = theirs[list]?.map(value =>
      answers ? own(answers, value) : asOurValue(question, value),
    );
    const stray = values?.indexOf(undefined) ?? -1;
    if (stray >= 0) {
      return `Answer ${theirs[list]?.[stray]} to question ${theirs.question} is not mapped`;
    }
    condition[list] = values?.flatMap(ours => ours ?? []);
  }
  return condition;
};

/** The entry link's fields for the traits that a survey needs, under the partner's ids. */
export const toPartnerAnswers = (
  { questions }: SurveyFeed,
  traits: Trait[],
  facts: Facts,
): Record<string, string> =>
  Object.fromEntries(
    traits.flatMap(trait => {
      const ours = [facts[trait] ?? []].flat().map(String);
      // A partner may have several questions for one of ours.
      return Object.entries(
        questions ?? { [trait]: { question: trait, answers: undefined } },
      )
        .filter(([, { question }]) => question === trait)
        .flatMap(([id, { answers }]) => {
          const theirs = answers
            ? Object.entries(answers)
                .filter(([, options]) =>
                  options.some(one => ours.includes(one)),
                )
                .map(([answerId]) => answerId)
            : ours;
          return theirs.length > 0 ? [[`q_${id}`, theirs.join(',')]] : [];
        });
    }),
  );
