import type { RefusalTable } from '../refusal';

export const offerRefusals = {
  offer_unavailable: [404, 'This offer is not available'],
  offer_changed: [409, 'The steps or rewards of this offer have changed'],
} as const satisfies RefusalTable;
