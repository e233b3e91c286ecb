import { z } from 'zod';

export type Question = {
  /** An older answer is asked again. */
  freshDays: number;
  /** Needs the member's consent first. */
  sensitive?: true;
} & (
  | { kind: 'single' | 'multiple'; options: readonly string[] }
  | { kind: 'number'; min: number; max: number }
  | { kind: 'postcode' }
);

/** In a multiple choice, it stands alone. */
export const NONE = 'none';

const HALF_YEAR = 180;
const YEAR = 365;
const FIVE_YEARS = 1825;

const choice =
  (kind: 'single' | 'multiple') =>
  (freshDays: number, options: string): Question => ({
    kind,
    freshDays,
    options: options.split(' '),
  });
const oneOf = choice('single');
const manyOf = choice('multiple');

const questions = {
  gender: oneOf(FIVE_YEARS, 'woman man other'),
  postcode: { kind: 'postcode', freshDays: YEAR },
  area: oneOf(YEAR, 'city suburb town rural'),
  education: oneOf(
    FIVE_YEARS,
    'primary secondary vocational bachelor postgraduate',
  ),
  relationship: oneOf(YEAR, 'single partnered married separated widowed'),
  employment: oneOf(
    HALF_YEAR,
    'fullTime partTime selfEmployed student homemaker seeking retired other',
  ),
  industry: oneOf(
    YEAR,
    'technology healthcare education retail finance manufacturing transport government other none',
  ),
  jobLevel: oneOf(YEAR, 'staff manager director owner none'),
  companySize: oneOf(YEAR, 'micro small medium large none'),
  householdSize: { kind: 'number', min: 1, max: 30, freshDays: YEAR },
  income: oneOf(YEAR, 'band1 band2 band3 band4 band5 band6'),
  children: manyOf(YEAR, 'baby child teen adult none'),
  housing: oneOf(YEAR, 'own rent family other'),
  cars: oneOf(YEAR, 'none one two more'),
  pets: manyOf(YEAR, 'dog cat bird fish other none'),
  shoppingRole: oneOf(YEAR, 'main shared others'),
  devices: manyOf(HALF_YEAR, 'computer tablet tv console watch none'),
  interests: manyOf(HALF_YEAR, 'sport games films cooking fashion none'),
  trips: { kind: 'number', min: 0, max: 200, freshDays: HALF_YEAR },
  health: {
    ...manyOf(HALF_YEAR, 'allergies asthma diabetes heart other none'),
    sensitive: true,
  },
  ethnicity: {
    ...oneOf(
      FIVE_YEARS,
      'asian black hispanic indigenous middleEastern white mixed other',
    ),
    sensitive: true,
  },
} satisfies Record<string, Question>;

export type QuestionId = keyof typeof questions;
export const QUESTIONS: Record<QuestionId, Question> = questions;
export const QUESTION_IDS = Object.keys(questions) as QuestionId[];
export const questionIdSchema = z.enum(QUESTION_IDS);

/** What a survey can require: an answer, or an age, which comes from the birth date. */
export type Trait = QuestionId | 'age';
export const TRAITS: Trait[] = ['age', ...QUESTION_IDS];
export const traitSchema = z.enum(TRAITS);

/** The chosen options, a number or a postcode. */
export const answerSchema = z.union([
  z.array(z.string().max(40)).max(20),
  z.number(),
  z.string().max(40),
]);
export type Answer = z.output<typeof answerSchema>;

/** Nothing for an age, a number or a postcode. */
export const optionsOf = (trait: Trait): readonly string[] | undefined => {
  const question = trait === 'age' ? undefined : QUESTIONS[trait];
  return question && 'options' in question ? question.options : undefined;
};
