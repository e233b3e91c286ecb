import type { RefusalTable } from '../refusal';

export const accountRefusals = {
  wrong_code: [400, 'That code is not right'],
  code_expired: [400, 'That code no longer works; ask for a new one'],
  sign_up_expired: [400, 'This sign-up has ended; ask for a new code'],
  too_young: [403, 'You must be {{age}} or older to join'],
  unknown_country: [400, 'That is not a country code'],
  passkey_refused: [400, 'That passkey could not be verified'],
  too_many_passkeys: [409, 'An account can have at most {{max}} passkeys'],
  time_zone_fixed: [409, 'The time zone can change again at {{until}}'],
} as const satisfies RefusalTable;
