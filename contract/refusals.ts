import { accountRefusals } from './accounts/refusals';
import { bonusRefusals } from './bonuses/refusals';
import { chatRefusals } from './chat/refusals';
import { competeRefusals } from './compete/refusals';
import { offerRefusals } from './offers/refusals';
import { payoutRefusals } from './payouts/refusals';
import { commonRefusals } from './refusal';
import { supportRefusals } from './support/refusals';
import { surveyRefusals } from './surveys/refusals';

/** Keyed by the translation namespace that words each code in the app. */
export const refusalsBySubject = {
  common: commonRefusals,
  accounts: accountRefusals,
  surveys: surveyRefusals,
  offers: offerRefusals,
  payouts: payoutRefusals,
  bonuses: bonusRefusals,
  compete: competeRefusals,
  chat: chatRefusals,
  support: supportRefusals,
};

type Tables = typeof refusalsBySubject;
export type RefusalCode = {
  [S in keyof Tables]: keyof Tables[S];
}[keyof Tables];
