import type { RefusalTable } from '../refusal';

export const accountRefusals = {} as const satisfies RefusalTable;
