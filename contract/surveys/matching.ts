import type { DeviceKind } from '../headers';
import type { Answer, QuestionId, Trait } from './questions';

export interface Condition {
  question: Trait;
  /** Options, numbers or postcodes. A postcode's start is written with a `*` after it. */
  anyOf?: string[];
  noneOf?: string[];
  /** Both ends are inside. */
  ranges?: [min: number, max: number][];
}

/** Whom a survey is for. */
export interface Audience {
  countries: string[];
  language: string;
  devices: DeviceKind[];
  qualifications: Condition[];
  /** The conditions of each quota that has no place left. */
  fullQuotas: Condition[][];
}

/** A trait is left out while unknown, and null once declined. */
export type Facts = Partial<Record<Trait, Answer | null>>;

export interface Person {
  country: string;
  languages: string[];
  /** Left out, any device will do. */
  device?: DeviceKind;
  facts: Facts;
}

/** A survey with more waits for the profile to grow. */
export const MAX_OPEN_QUESTIONS = 3;

// One qualification can list thousands of postcodes.
const postcodeSets = new WeakMap<string[], Set<string>>();

const coversPostcode = (values: string[], code: string): boolean => {
  const listed = postcodeSets.get(values) ?? new Set(values);
  postcodeSets.set(values, listed);
  return (
    listed.has(code) ||
    [...code].some((_, at) => listed.has(`${code.slice(0, at + 1)}*`))
  );
};

const isAmong = (values: string[], answer: Answer): boolean => {
  if (Array.isArray(answer)) {
    return answer.some(option => values.includes(option));
  }
  return typeof answer === 'number'
    ? values.includes(String(answer))
    : coversPostcode(values, answer);
};

export const meets = (
  { anyOf, noneOf, ranges }: Condition,
  answer: Answer | null,
): boolean =>
  answer !== null &&
  (!anyOf || isAmong(anyOf, answer)) &&
  (!noneOf || !isAmong(noneOf, answer)) &&
  (!ranges ||
    ranges.some(
      ([min, max]) => Number(answer) >= min && Number(answer) <= max,
    ));

export const isWithinReach = (audience: Audience, person: Person): boolean =>
  audience.countries.includes(person.country) &&
  person.languages.includes(audience.language) &&
  (!person.device || audience.devices.includes(person.device));

/** The questions that the conditions still turn on, or null if one of them has failed. */
const unknownsOf = (
  conditions: Condition[],
  facts: Facts,
): QuestionId[] | null => {
  const unknowns: QuestionId[] = [];
  for (const condition of conditions) {
    const answer = facts[condition.question];
    if (answer === undefined && condition.question !== 'age') {
      unknowns.push(condition.question);
    } else if (!meets(condition, answer ?? null)) {
      return null;
    }
  }
  return unknowns;
};

/** What must be asked before the survey opens, or null if it is not for this person. */
export const openQuestionsFor = (
  audience: Audience,
  person: Person,
): QuestionId[] | null => {
  const open =
    isWithinReach(audience, person) &&
    unknownsOf(audience.qualifications, person.facts);
  if (!open) {
    return null;
  }
  for (const quota of audience.fullQuotas) {
    const unknowns = unknownsOf(quota, person.facts);
    if (unknowns?.length === 0) {
      return null;
    }
    open.push(...(unknowns ?? []));
  }
  return open.length > 1 ? [...new Set(open)] : open;
};

export const traitsOf = (conditions: Condition[]): Trait[] => [
  ...new Set(conditions.map(({ question }) => question)),
];
