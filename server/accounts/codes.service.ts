import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { CODE_LENGTH } from '../../contract/accounts/rules';
import type { Language } from '../../contract/languages';
import type { Core } from '../libs/core';
import type { Transaction } from '../libs/database';
import { Refusal } from '../libs/refusal';
import { translatorFor } from '../libs/translate';
import type { Vault } from '../libs/vault';
import {
  isSpentBy,
  saveCode,
  tryCode,
  type CodeDigests,
} from './codes.queries';
import { findMemberByEmail } from './members.queries';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;

export const digestsOf = (
  vault: Vault,
  email: string,
  code: string,
): CodeDigests => ({
  address: vault.digest(email),
  code: vault.digest(`${email} ${code}`),
});

export const sendCode = (
  { db, vault, clock, mail }: Core,
  email: string,
  language: Language,
): Promise<void> =>
  db.transaction(async tx => {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
      CODE_LENGTH,
      '0',
    );
    const expiresAt = addMinutes(clock.now(), CODE_MINUTES);
    const t = translatorFor(language);
    const member = await findMemberByEmail(tx, email);
    await Promise.all([
      mail.queue(tx, {
        memberId: member?.id ?? null,
        to: email,
        subject: t('accounts.code.subject', { code }),
        text: t('accounts.code.text', { code }),
        expiresAt,
      }),
      saveCode(tx, digestsOf(vault, email, code), expiresAt),
    ]);
  });

/** Uses the code up. A refusal is returned, since throwing it would take the counted try back. */
export const spendCode = async (
  { vault, clock }: Core,
  tx: Transaction,
  { email, code }: { email: string; code: string },
  requestId: string,
): Promise<'spent' | 'retried' | Refusal> => {
  const digests = digestsOf(vault, email, code);
  const tried = await tryCode(tx, digests, requestId, MAX_TRIES, clock.now());
  if (tried?.matches) {
    return 'spent';
  }
  return (await isSpentBy(tx, digests, requestId, clock.now()))
    ? 'retried'
    : new Refusal(tried?.triesLeft ? 'wrong_code' : 'code_expired', {
        field: 'code',
      });
};
