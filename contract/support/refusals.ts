import type { RefusalTable } from '../refusal';

export const supportRefusals = {} as const satisfies RefusalTable;
