import { z } from 'zod';

export const surveyOrderSchema = z.enum([
  'best',
  'likely',
  'shortest',
  'highest',
]);
export type SurveyOrder = z.output<typeof surveyOrderSchema>;

/** What a partner says of a survey. */
export interface Stated {
  coins: number;
  minutes: number;
  rating: number | null;
  /** The share of entrants who finish, from 0 to 1. */
  conversion: number | null;
}

/** What our own members' attempts show. */
export interface Measured {
  ended: number;
  completed: number;
  /** The time that all completions took. */
  completedSeconds: number;
  /** The time that all other ended attempts took. */
  lostSeconds: number;
  ratings: number;
  ratingSum: number;
}

export const UNMEASURED: Measured = {
  ended: 0,
  completed: 0,
  completedSeconds: 0,
  lostSeconds: 0,
  ratings: 0,
  ratingSum: 0,
};

const DEFAULT_RATING = 3.5;
const DEFAULT_CONVERSION = 0.5;
const DEFAULT_LOST_MINUTES = 3;
// How many of our own observations a partner's figure counts for.
const RATING_WEIGHT = 5;
const CONVERSION_WEIGHT = 4;
const LENGTH_WEIGHT = 2;
const ATTEMPTS_TO_SHOW = 10;
const FAILURES_TO_PAUSE = 20;

const blend = (
  stated: number,
  weight: number,
  observedSum: number,
  observations: number,
): number => (stated * weight + observedSum) / (weight + observations);

export const surveyScore = (
  coins: number,
  minutes: number,
  rating: number,
): number => ((coins * rating) / (minutes * 5)) * 0.9 ** (minutes / 10);

/** As a survey's card shows it, and as an alert's minimum is compared with it. */
export const coinsPerMinute = ({
  coins,
  minutes,
}: Pick<Stated, 'coins' | 'minutes'>): number => Math.round(coins / minutes);

export const shownRating = (
  { rating }: Stated,
  { ratings, ratingSum }: Measured,
): number =>
  Math.round(
    blend(rating ?? DEFAULT_RATING, RATING_WEIGHT, ratingSum, ratings) * 10,
  ) / 10;

/** Expected coins for each minute spent, counting the time that goes unpaid. */
const expectedRate = (stated: Stated, measured: Measured): number => {
  const { ended, completed } = measured;
  const lost = ended - completed;
  const chance = blend(
    stated.conversion ?? DEFAULT_CONVERSION,
    CONVERSION_WEIGHT,
    completed,
    ended,
  );
  const minutesIfPaid = blend(
    stated.minutes,
    LENGTH_WEIGHT,
    measured.completedSeconds / 60,
    completed,
  );
  const minutesIfNot = blend(
    Math.min(DEFAULT_LOST_MINUTES, stated.minutes),
    LENGTH_WEIGHT,
    measured.lostSeconds / 60,
    lost,
  );
  return (
    (chance * stated.coins) /
    (chance * minutesIfPaid + (1 - chance) * minutesIfNot)
  );
};

export type Merits = Record<SurveyOrder, number>;

// Without it, float noise would break ties that the rules give to the shorter survey.
const rounded = (merit: number): number => Math.round(merit * 1e9) / 1e9;

/** Under each order, the higher merit is listed first. */
export const meritsOf = (stated: Stated, measured: Measured): Merits => ({
  best: rounded(
    surveyScore(stated.coins, stated.minutes, shownRating(stated, measured)),
  ),
  likely: rounded(expectedRate(stated, measured)),
  shortest: -stated.minutes,
  highest: stated.coins,
});

export interface Ranked {
  id: string;
  minutes: number;
  merits: Merits;
}

export const compareBy =
  (order: SurveyOrder) =>
  (a: Ranked, b: Ranked): number =>
    b.merits[order] - a.merits[order] ||
    a.minutes - b.minutes ||
    Number(a.id > b.id) - Number(a.id < b.id);

export const finishRateOf = ({ ended, completed }: Measured): number | null =>
  ended >= ATTEMPTS_TO_SHOW
    ? Math.round((completed / ended) * 100) / 100
    : null;

export const typicalMinutesOf = (measured: Measured): number | null =>
  measured.ended >= ATTEMPTS_TO_SHOW && measured.completed > 0
    ? Math.max(
        1,
        Math.round(measured.completedSeconds / measured.completed / 60),
      )
    : null;

export const paysNobody = ({ ended, completed }: Measured): boolean =>
  completed === 0 && ended >= FAILURES_TO_PAUSE;
