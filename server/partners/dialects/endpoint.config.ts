import { z } from 'zod';
import {
  partnerStatusSchema,
  rewardKindSchema,
} from '../../../contract/ledger/schemas';
import { sharePercentSchema, unitSchema } from '../amounts';
import { placeholdersOf } from './template';

/** The ways to spell the whole query in a signed text. */
export const QUERY_SPELLINGS = [
  'url',
  'query',
  'decodedQuery',
  'sortedQuery',
  'sortedPairs',
] as const;

const REFERENCE = /^(query|form|json|header)\../;
const REFERENCES = 'query.NAME, form.NAME, json.PATH or header.NAME';

const referenceSchema = z.string().regex(REFERENCE, `Write ${REFERENCES}`);

// YAML reads 2 and true as a number and a boolean; on the wire they are text.
const scalarSchema = z
  .union(
    [z.string(), z.number(), z.boolean()],
    'Give one value, in quotes if it starts with {',
  )
  .transform(String);

const templateSchema = (extras: readonly string[] = []): typeof scalarSchema =>
  scalarSchema.refine(
    text =>
      placeholdersOf(text).every(
        name => REFERENCE.test(name) || extras.includes(name),
      ),
    `Inside braces write ${[...extras, REFERENCES].join(', ')}`,
  );

const fieldSchema = z.union(
  [
    referenceSchema,
    z.strictObject({ from: referenceSchema, dropPrefix: z.string().min(1) }),
    z.strictObject({ text: templateSchema() }),
  ],
  `Write ${REFERENCES}; or give "text", or "from" with "dropPrefix"`,
);
export type Field = z.output<typeof fieldSchema>;

const signatureSchema = z
  .strictObject({
    from: referenceSchema,
    text: templateSchema(['secret', 'body', ...QUERY_SPELLINGS]),
    check: z.enum(['hash', 'hmac']),
    algorithm: z.enum(['md5', 'sha1', 'sha256', 'sha512']),
    encoding: z.enum(['hex', 'base64', 'base64url']).default('hex'),
    /** What joins `{sortedPairs}`. */
    separator: z.string().default('&'),
    /** Lets one signature vouch for several transactions. */
    reusable: z.boolean().default(false),
  })
  .refine(({ check, text }) => check === 'hmac' || text.includes('{secret}'), {
    path: ['text'],
    error: 'A plain hash proves nothing without {secret}',
  })
  .refine(({ text }) => placeholdersOf(text).some(name => name !== 'secret'), {
    path: ['text'],
    error: 'Must hold some part of the call, in braces',
  });
export type SignatureConfig = z.output<typeof signatureSchema>;

const conditionSchema = z.union(
  [
    scalarSchema.transform(value => [value]),
    z.array(scalarSchema).min(1),
    z.strictObject({ startsWith: scalarSchema }),
    z.strictObject({ present: z.boolean() }),
  ],
  'Give a value, a list of values, "startsWith" or "present"',
);
export type Condition = z.output<typeof conditionSchema>;

const ruleSchema = z.strictObject({
  when: z.record(referenceSchema, conditionSchema).default({}),
  status: z.enum([...partnerStatusSchema.options, 'test']),
  kind: rewardKindSchema.optional(),
});

const amountSchema = z.union(
  [
    z.strictObject({
      from: referenceSchema,
      unit: unitSchema,
      sharePercent: sharePercentSchema,
    }),
    z.strictObject({ fixed: z.int().min(0) }),
  ],
  'Give "fixed" coins, or "from" with a "unit" of coins, usd or cents',
);
export type AmountConfig = z.output<typeof amountSchema>;

const replySchema = z.strictObject({
  status: z.int().min(200).max(599).optional(),
  body: templateSchema().optional(),
});

/** How one of a partner's callback URLs is read, checked and answered. */
export const endpointSchema = z
  .strictObject({
    kind: rewardKindSchema,
    fields: z.strictObject({
      transaction: fieldSchema,
      /** The transaction that a reversal with an id of its own is about. */
      original: fieldSchema.optional(),
      /** The partner's id for this event, the same in each retry. */
      event: fieldSchema.optional(),
      member: fieldSchema.optional(),
      attempt: fieldSchema.optional(),
      item: fieldSchema.optional(),
      step: fieldSchema.optional(),
      reason: fieldSchema.optional(),
    }),
    signature: signatureSchema,
    rules: z.array(ruleSchema).min(1),
    amount: amountSchema,
    replies: z
      .partialRecord(z.enum(['accepted', 'repeated', 'refused']), replySchema)
      .default({}),
  })
  .refine(
    ({ fields, rules }) =>
      fields.member ??
      fields.attempt ??
      rules.every(({ status }) => status !== 'confirmed'),
    {
      path: ['fields'],
      error: 'Needs "member" or "attempt", to know whom to pay',
    },
  );
export type EndpointConfig = z.output<typeof endpointSchema>;
