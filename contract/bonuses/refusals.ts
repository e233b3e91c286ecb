import type { RefusalTable } from '../refusal';

export const bonusRefusals = {} as const satisfies RefusalTable;
