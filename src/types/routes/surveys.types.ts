export type SurveyParams = {
  MySurveys: undefined;
  Attempt: { id: string };
  SurveyProfile: undefined;
  SurveyAlerts: undefined;
};
