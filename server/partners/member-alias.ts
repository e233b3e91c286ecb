import { createCipheriv, createDecipheriv } from 'node:crypto';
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

/** A made-up alias gives an id that no member has. */
export const memberIdOf = (
  vault: Vault,
  partnerId: string,
  alias: string | undefined,
): string | null =>
  alias && /^[0-9a-f]{32}$/i.test(alias)
    ? createDecipheriv(CIPHER, vault.keyFor(`alias:${partnerId}`), null)
        .setAutoPadding(false)
        .update(alias, 'hex', 'hex')
        .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')
    : null;
