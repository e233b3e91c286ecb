import { surveyRoutes } from '../../../contract/surveys/routes';

/** The reads that an answer, a hidden survey or a new attempt outdates. */
export const MATCH_READS = [
  surveyRoutes.list,
  surveyRoutes.matches,
  surveyRoutes.details,
  surveyRoutes.profile,
];
