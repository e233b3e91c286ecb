import { addMilliseconds, addMinutes } from 'date-fns';
import { expect, test } from 'vitest';
import {
  LONGEST_SITTING_MINUTES,
  abandoned,
} from '../../../server/surveys/attempts/progress';

const openedAt = '2030-03-04T09:00:00.000Z';
const attempt = { status: 'started', minutes: 10, secondsSpent: 0, openedAt };

test.each([1, 999, 60_000])(
  'a forgotten survey counts as its stated length when swept %i ms past the limit',
  ms => {
    const limit = addMinutes(openedAt, LONGEST_SITTING_MINUTES);

    expect(abandoned(attempt, addMilliseconds(limit, ms)).secondsSpent).toBe(
      600,
    );
  },
);
