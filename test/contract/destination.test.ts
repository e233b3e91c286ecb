import { expect, test } from 'vitest';
import { parseDestination } from '../../contract/payouts/destination';

test.each([
  ['email', ' \u200eINFO@Example.COM\n', 'TR', 'info@example.com'],
  ['email', 'ｒｏｂｉｎ＠example.com', 'JP', 'robin@example.com'],
  ['email', 'robin@example', 'US', undefined],
  ['email', 'a@example.com, b@example.com', 'US', undefined],
  ['phone', '(202) 555-0143', 'US', '+12025550143'],
  ['phone', '+44 (0)20 7946 0018', 'US', '+442079460018'],
  ['phone', '٠١٠٠ ١٢٣ ٤٥٦٧', 'EG', '+201001234567'],
  ['phone', '555-0143', 'US', undefined],
  ['phone', '202 555 0143 x12', 'US', undefined],
  ['iban', 'de89 3704 0044 0532 0130 00', 'DE', 'DE89370400440532013000'],
  [
    'iban',
    'IBAN: DE89\u00a03704 0044 0532 0130 00',
    'DE',
    'DE89370400440532013000',
  ],
  ['iban', 'DE89 3704 0044 0532 0130 01', 'DE', undefined],
] as const)(
  'the %s %j, typed in %s, is %s',
  (destinationKind, typed, country, destination) => {
    expect(parseDestination(typed, { destinationKind }, country)).toBe(
      destination,
    );
  },
);

test("the operator's pattern must match the whole account", () => {
  const method = {
    destinationKind: 'account',
    destinationPattern: '\\d{8}|[a-z]+@bank',
  } as const;
  expect(parseDestination(' १२३४५६७८', method, 'IN')).toBe('12345678');
  expect(parseDestination('123456789', method, 'IN')).toBeUndefined();
  expect(parseDestination('=robin@bank', method, 'IN')).toBeUndefined();
});
