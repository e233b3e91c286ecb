import type { OpenedAttempt } from '../../../contract/surveys/schemas';

export type SurveyParams = {
  MySurveys: undefined;
  Attempt: { id: string };
  SurveyBrowser: OpenedAttempt;
  SurveyProfile: undefined;
  BetterMatches: undefined;
  SurveyAlerts: undefined;
};
