import { z } from 'zod';

/** A refusal's status and English message. `{{name}}` is filled from its details. */
export type RefusalTable = Record<
  string,
  readonly [status: number, message: string]
>;

const detailsSchema = z.record(z.string(), z.union([z.string(), z.number()]));
export type RefusalDetails = z.output<typeof detailsSchema>;

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** `field` names the input at fault; the rest fill the translated message. */
  details: detailsSchema.optional(),
});
export type RefusalBody = z.output<typeof refusalSchema>;

export const commonRefusals = {
  invalid_input: [400, 'Check {{field}}: {{problem}}'],
  too_long: [400, '{{field}} can have at most {{max}} characters'],
  malformed_request: [400, 'The request could not be read'],
  signed_out: [401, 'Sign in to continue'],
  forbidden: [403, 'Your account cannot do this'],
  account_locked: [403, 'This account is locked for deletion'],
  not_found: [404, 'Not found'],
  too_large: [413, 'The request is over the limit of {{max}} bytes'],
  key_reused: [422, 'This Idempotency-Key was used for another request'],
  rate_limited: [429, 'Too many tries; wait {{seconds}} seconds'],
} as const satisfies RefusalTable;
