import type { RefusalTable } from '../refusal';

export const bonusRefusals = {
  daily_claimed: [409, 'Already claimed; the next bonus is at {{nextClaimAt}}'],
  already_claimed: [409, 'Already claimed'],
  drop_ended: [409, 'Drop ended'],
} as const satisfies RefusalTable;
