import type { Stage, StandIn } from '../../stage';

export const createSurveyPanels = (_stage: Stage): StandIn => ({});
