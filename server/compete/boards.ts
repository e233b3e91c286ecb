import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import type { Period } from '../../contract/compete/schemas';
import { A_MONDAY } from '../libs/schedule';

export const TOP_SIZE = 100;

interface Board {
  /** Of one period's boards, the later sorts after the earlier. */
  key: string;
  resetsAt: string | null;
}

const LENGTHS = { today: millisecondsInDay, week: millisecondsInWeek };
const ORIGIN = Date.parse(A_MONDAY);

/** The board that an instant falls on: days are UTC, and weeks start on Monday. */
export const boardAt = (period: Period, instant: Date): Board => {
  if (period === 'all') {
    return { key: period, resetsAt: null };
  }
  const length = LENGTHS[period];
  const passed = Math.floor((instant.getTime() - ORIGIN) / length);
  const resetsAt = new Date(ORIGIN + (passed + 1) * length).toISOString();
  return { key: `${period}:${resetsAt.slice(0, 10)}`, resetsAt };
};
