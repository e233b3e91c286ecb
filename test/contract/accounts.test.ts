import { expect, test } from 'vitest';
import { isOldEnough } from '../../contract/accounts/rules';
import {
  codeSchema,
  displayNameSchema,
  emailSchema,
} from '../../contract/accounts/schemas';

test.each([
  ['2010-01-08', '2027-01-07', false],
  ['2010-01-08', '2027-01-08', true],
  ['2009-12-31', '2027-01-01', true],
  ['2012-02-29', '2029-02-28', false],
  ['2012-02-29', '2029-03-01', true],
  ['9999-01-01', '2027-01-01', false],
])('born %s, on %s old enough: %s', (birthDate, today, expected) => {
  expect(isOldEnough(birthDate, today)).toBe(expected);
});

test.each([
  '012345',
  ' 012 345 ',
  '012-345',
  '٠١٢٣٤٥',
  '०१२३४५',
  '０１２３４５',
  '\u200f012345',
])('the code %j reads as 012345', typed => {
  expect(codeSchema.parse(typed)).toBe('012345');
});

test('an address copied from right-to-left text is the same address', () => {
  expect(emailSchema.parse('\u2066 Info@Example.com\u2069')).toBe(
    'info@example.com',
  );
});

test('a name is one visible line that cannot reorder its neighbours', () => {
  expect(displayNameSchema.parse(' Quiet\n\tOtter\u202e ')).toBe('Quiet Otter');
  expect(displayNameSchema.parse('نور')).toBe('نور');
  for (const name of ['x', '\u200b\u200b', '...', 'x'.repeat(25)]) {
    expect(displayNameSchema.safeParse(name).success).toBe(false);
  }
});
