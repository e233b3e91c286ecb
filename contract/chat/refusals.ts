import type { RefusalTable } from '../refusal';

export const chatRefusals = {} as const satisfies RefusalTable;
