import { createCipheriv, createDecipheriv, type Decipher } from 'node:crypto';
import type { Vault } from '../libs/vault';

// An id is exactly one AES block, so ECB is a keyed permutation and needs no table.
const CIPHER = 'aes-256-ecb';

/** The id that one partner knows a member by. No two partners can match theirs up. */
export const aliasOf = (
  vault: Vault,
  partnerId: string,
  memberId: string,
): string =>
  createCipheriv(CIPHER, vault.keyFor(`alias:${partnerId}`), null)
    .setAutoPadding(false)
    .update(memberId.replaceAll('-', ''), 'hex', 'hex');

// Making one costs more than using it, and between whole blocks it holds no state.
const deciphers = new WeakMap<Buffer, Decipher>();

const decipherFor = (key: Buffer): Decipher => {
  const decipher =
    deciphers.get(key) ??
    createDecipheriv(CIPHER, key, null).setAutoPadding(false);
  deciphers.set(key, decipher);
  return decipher;
};

/** A made-up alias gives an id that no member has. */
export const memberIdOf = (
  vault: Vault,
  partnerId: string,
  alias: string | undefined,
): string | null =>
  alias && /^[0-9a-f]{32}$/i.test(alias)
    ? decipherFor(vault.keyFor(`alias:${partnerId}`))
        .update(Buffer.from(alias, 'hex'))
        .toString('hex')
        .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')
    : null;
