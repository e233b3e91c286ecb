import type { RefusalTable } from '../refusal';

export const competeRefusals = {} as const satisfies RefusalTable;
