import type { Offer, OfferCategory, OfferType, StepProgress } from './schemas';

export const CATEGORY_OF: Record<OfferType, OfferCategory> = {
  game: 'games',
  level: 'games',
  signup: 'signups',
  task: 'tasks',
};

export const hasEnded = (
  { expiresAt }: Pick<Offer, 'expiresAt'>,
  now: Date,
): boolean => expiresAt !== null && Date.parse(expiresAt) <= now.getTime();

export const isCredited = ({ status }: StepProgress): boolean =>
  status === 'confirmed' || status === 'paid';
