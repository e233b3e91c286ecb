import type { Stage, StandIn } from '../../stage';

export const createPayoutProvider = (_stage: Stage): StandIn => ({});
