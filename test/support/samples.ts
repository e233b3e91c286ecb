import { randomUUID } from 'node:crypto';
import { z } from 'zod';

const TEXTS = ['sample', 'US', '1', '123456', 'USD', 'x'.repeat(40)];

const sampleFrom = (shape, id) => {
  const [variant] = shape.anyOf ?? shape.oneOf ?? [];
  if (variant) {
    return sampleFrom(variant, id);
  }
  const byFormat = {
    uuid: id,
    email: 'sample@example.com',
    date: '1990-01-01',
    'date-time': '2099-01-01T00:00:00Z',
  };
  const byType = {
    object: () =>
      Object.fromEntries(
        Object.entries(shape.properties ?? {}).map(([name, inner]) => [
          name,
          sampleFrom(inner, id),
        ]),
      ),
    array: () =>
      Array.from({ length: shape.minItems ?? 0 }, () =>
        sampleFrom(shape.items, id),
      ),
    string: () =>
      byFormat[shape.format] ??
      TEXTS.find(text => new RegExp(shape.pattern ?? '').test(text)),
    integer: () => Math.max(shape.minimum ?? 1, 1),
    number: () => 1,
    boolean: () => true,
  };
  return shape.const ?? shape.enum?.[0] ?? byType[[shape.type].flat()[0]]?.();
};

/** A value of the schema's shape, with every field present and `id` wherever an id goes. */
export const sampleOf = (schema, id = randomUUID()) =>
  schema &&
  sampleFrom(
    z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
    id,
  );

export const AWKWARD_VALUES = [
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  2 ** 53 - 1,
  1e300,
  '',
  ' ',
  'a\0b',
  '\ud800',
  '💥',
  "'; DROP TABLE members; --",
  '%',
  '\\',
  '__proto__',
  'constructor',
  '0000-01-01',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
  '999999999999999',
  'x'.repeat(6000),
  [],
  [null],
  ['a\0b'],
  {},
  { toString: 1 },
];
