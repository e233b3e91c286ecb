import { formatFor } from '../../src/libs/utils/format.utils';

test.each([
  [12_489, 'USD', '1', '$12.48'],
  [12_489, 'EUR', '0.92', '€11.48'],
  [5004, 'JPY', '150', '¥750'],
  [5003, 'KWD', '0.3073', 'KWD\u00a01.537'],
  [0, 'USD', '1', '$0.00'],
  [9, 'USD', '1', '$0.009'],
  [5, 'JPY', '150', '¥0.75'],
])(
  '%i coins in %s at %s show as %s, never more than they pay',
  (coins, currency, perUsd, shown) => {
    expect(formatFor('en').worth(coins, currency, perUsd)).toBe(shown);
  },
);
