import type { WebAuthnCredential } from '@simplewebauthn/server';
import type { SavedPasskey } from '../../contract/accounts/passkey-routes';
import type { Sql, Transaction } from '../libs/database';
import type { Member } from './members.queries';

const COLUMNS = 'id, device_name, created_at, last_used_at';

export const insertChallenge = (
  sql: Sql,
  challenge: string,
  memberId: string | null,
  expiresAt: Date,
): Promise<number> =>
  sql.run(
    'INSERT INTO passkey_challenges (challenge, member_id, expires_at) VALUES ($1, $2, $3)',
    [challenge, memberId, expiresAt],
  );

const DELETE_CHALLENGE = `DELETE FROM passkey_challenges
  WHERE challenge = $1 AND member_id IS NOT DISTINCT FROM $2 AND expires_at > $3`;

/** Touches no row unless the challenge is live and was given to this member. */
export const deleteChallenge = (
  sql: Sql,
  challenge: string,
  memberId: string,
  now: Date,
): Promise<number> => sql.run(DELETE_CHALLENGE, [challenge, memberId, now]);

export const deleteExpiredChallenges = (sql: Sql, now: Date): Promise<number> =>
  sql.run('DELETE FROM passkey_challenges WHERE expires_at < $1', [now]);

/** Returns nothing when the credential is already saved, for anyone. */
export const insertPasskey = (
  sql: Sql,
  memberId: string,
  { id, publicKey, counter }: WebAuthnCredential,
  deviceName: string,
  now: Date,
): Promise<SavedPasskey | undefined> =>
  sql.row(
    `INSERT INTO passkeys (member_id, credential_id, public_key, counter, device_name, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING RETURNING ${COLUMNS}`,
    [memberId, id, publicKey, counter, deviceName, now],
  );

export const findPasskeys = (
  sql: Sql,
  memberId: string,
): Promise<SavedPasskey[]> =>
  sql.rows(
    `SELECT ${COLUMNS} FROM passkeys WHERE member_id = $1 ORDER BY created_at`,
    [memberId],
  );

export const findCredentialIds = (
  sql: Sql,
  memberId: string,
): Promise<{ id: string }[]> =>
  sql.rows('SELECT credential_id AS id FROM passkeys WHERE member_id = $1', [
    memberId,
  ]);

/** Uses a sign-in challenge up. Returns the credential only if the challenge was live. */
export const redeemChallenge = (
  sql: Sql,
  challenge: string,
  credentialId: string,
  now: Date,
): Promise<(WebAuthnCredential & { memberId: string }) | undefined> =>
  sql.row(
    `WITH spent AS (${DELETE_CHALLENGE} RETURNING true)
     SELECT credential_id AS id, public_key, counter, member_id FROM passkeys, spent WHERE credential_id = $4`,
    [challenge, null, now, credentialId],
  );

/** Locks and returns the credential's member, unless it has been removed. */
export const noteCredentialUse = (
  tx: Transaction,
  { id, memberId }: { id: string; memberId: string },
  counter: number,
  now: Date,
): Promise<Pick<Member, 'id' | 'role' | 'country'> | undefined> =>
  tx.row(
    `UPDATE passkeys SET counter = greatest(counter, $3), last_used_at = $4
     FROM (SELECT id, role, country FROM members WHERE id = $2 FOR NO KEY UPDATE) m
     WHERE credential_id = $1 AND member_id = m.id RETURNING m.*`,
    [id, memberId, counter, now],
  );

export const deletePasskey = (
  sql: Sql,
  memberId: string,
  id: string,
): Promise<{ id: string } | undefined> =>
  sql.row(
    'DELETE FROM passkeys WHERE member_id = $1 AND id = $2 RETURNING id',
    [memberId, id],
  );
