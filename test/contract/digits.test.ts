import { expect, test } from 'vitest';
import { toAsciiDigits } from '../../contract/digits';

test.each(['٦٠٠٩', '۶۰۰۹', '६००९', '６００９', '๖๐๐๙', '𝟞𝟘𝟘𝟡', '6009'])(
  '%s is 6009',
  digits => {
    expect(toAsciiDigits(digits)).toBe('6009');
  },
);
