import {
  openQuestionsFor,
  type Person,
} from '../../../contract/surveys/matching';
import type { QuestionId } from '../../../contract/surveys/questions';
import {
  UNMEASURED,
  finishRateOf,
  meritsOf,
  shownRating,
  type Ranked,
} from '../../../contract/surveys/ranking';
import type { SurveyCard } from '../../../contract/surveys/schemas';
import type { Partner } from '../../partners/partners.config';
import type { Figures, Survey } from '../supply/survey';

/** A survey with what we have measured of it, ready to be ranked. */
export interface Listing extends Ranked {
  survey: Survey;
  figures: Figures;
}

export const toListing = (survey: Survey, known?: Figures | null): Listing => {
  const figures = known ?? UNMEASURED;
  return {
    id: survey.id,
    minutes: survey.minutes,
    merits: meritsOf(survey, figures),
    survey,
    figures,
  };
};

/** A person, and the surveys that are behind them. */
export interface Seeker extends Person {
  tried: Set<string>;
  triedGroups: Set<string | null>;
  hidden: Set<string>;
}

export interface Match {
  listing: Listing;
  open: QuestionId[];
}

export const isClosed = ({ survey, figures }: Listing, now: number): boolean =>
  (survey.expiresAt ?? Infinity) <= now ||
  (figures.completed === 0 && (figures.pausedUntil ?? 0) > now) ||
  survey.fullQuotas.some(conditions => conditions.length === 0);

export const hasTried = (seeker: Seeker, survey: Survey): boolean =>
  seeker.tried.has(survey.id) || seeker.triedGroups.has(survey.exclusionGroup);

export const matchOf = (
  listing: Listing,
  seeker: Seeker,
  now: number,
): Match | undefined => {
  const open = openQuestionsFor(listing.survey, seeker);
  return open &&
    !isClosed(listing, now) &&
    !hasTried(seeker, listing.survey) &&
    !seeker.hidden.has(listing.id)
    ? { listing, open }
    : undefined;
};

export const toCard = (
  { listing: { survey, figures }, open }: Match,
  partner: Partner,
): SurveyCard => ({
  id: survey.id,
  title: survey.title,
  topic: survey.topic,
  partnerName: partner.name,
  brandColor: partner.brandColor,
  coins: survey.coins,
  minutes: survey.minutes,
  rating: shownRating(survey, figures),
  finishRate: finishRateOf(figures),
  openQuestions: open.length,
});
