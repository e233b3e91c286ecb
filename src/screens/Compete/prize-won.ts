import type { Race } from '../../../contract/compete/schemas';

export const prizeWon = ({ status, me, prizes }: Race): number | undefined =>
  status === 'final' && me?.rank ? prizes[me.rank - 1] : undefined;
