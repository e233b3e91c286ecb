import type { RefusalTable } from '../refusal';

export const offerRefusals = {} as const satisfies RefusalTable;
