import type { Stage, StandIn } from '../../stage';

export const createOfferPartners = (_stage: Stage): StandIn => ({});
