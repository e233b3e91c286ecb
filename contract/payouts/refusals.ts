import type { RefusalTable } from '../refusal';

export const payoutRefusals = {} as const satisfies RefusalTable;
