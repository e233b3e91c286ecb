import type { RefusalTable } from '../refusal';

export const competeRefusals = {
  race_ended: [409, 'This race has ended'],
  achievement_locked: [409, 'This achievement is still locked'],
} as const satisfies RefusalTable;
