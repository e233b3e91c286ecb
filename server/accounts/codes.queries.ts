import type { Sql } from '../libs/database';

export interface CodeDigests {
  address: string;
  code: string;
}

/** A new code replaces the address's last one. */
export const saveCode = (
  sql: Sql,
  { address, code }: CodeDigests,
  expiresAt: Date,
): Promise<number> =>
  sql.run(
    `INSERT INTO email_codes (address_digest, code_digest, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (address_digest) DO UPDATE
       SET code_digest = $2, expires_at = $3, tries = 0, spent_by = NULL`,
    [address, code, expiresAt],
  );

/** Counts and compares in one step, so guesses made at once get no extra tries. */
export const tryCode = (
  sql: Sql,
  { address, code }: CodeDigests,
  requestId: string,
  maxTries: number,
  now: Date,
): Promise<{ matches: boolean; triesLeft: number } | undefined> =>
  sql.row(
    `UPDATE email_codes SET tries = tries + 1, spent_by = CASE code_digest WHEN $2 THEN $5::uuid END
     WHERE address_digest = $1 AND tries < $3 AND expires_at > $4 AND spent_by IS NULL
     RETURNING code_digest = $2 AS matches, $3 - tries AS tries_left`,
    [address, code, maxTries, now, requestId],
  );

export const isSpentBy = async (
  sql: Sql,
  { address }: CodeDigests,
  requestId: string,
  now: Date,
): Promise<boolean> =>
  (await sql.run(
    'SELECT FROM email_codes WHERE address_digest = $1 AND spent_by = $2 AND expires_at > $3',
    [address, requestId, now],
  )) > 0;

/** Passes over a code in use, whose sign-in may be waiting for the caller's lock on the member. */
export const deleteCode = (sql: Sql, addressDigest: string): Promise<number> =>
  sql.run(
    `DELETE FROM email_codes WHERE address_digest = (
       SELECT address_digest FROM email_codes WHERE address_digest = $1 FOR UPDATE SKIP LOCKED)`,
    [addressDigest],
  );

export const deleteExpiredCodes = (sql: Sql, now: Date): Promise<number> =>
  sql.run('DELETE FROM email_codes WHERE expires_at < $1', [now]);
