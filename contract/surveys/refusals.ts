import type { RefusalTable } from '../refusal';

export const surveyRefusals = {} as const satisfies RefusalTable;
