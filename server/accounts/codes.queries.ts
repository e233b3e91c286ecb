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
     ON CONFLICT (address_digest) DO UPDATE SET code_digest = $2, expires_at = $3, tries = 0`,
    [address, code, expiresAt],
  );

/** Counts and compares in one step, so guesses made at once get no extra tries. */
export const tryCode = (
  sql: Sql,
  { address, code }: CodeDigests,
  maxTries: number,
  now: Date,
): Promise<{ matches: boolean; triesLeft: number } | undefined> =>
  sql.row(
    `UPDATE email_codes SET tries = tries + 1
     WHERE address_digest = $1 AND tries < $3 AND expires_at > $4
     RETURNING code_digest = $2 AS matches, $3 - tries AS tries_left`,
    [address, code, maxTries, now],
  );

export const deleteCode = (sql: Sql, addressDigest: string): Promise<number> =>
  sql.run('DELETE FROM email_codes WHERE address_digest = $1', [addressDigest]);

export const deleteExpiredCodes = (sql: Sql, now: Date): Promise<number> =>
  sql.run('DELETE FROM email_codes WHERE expires_at < $1', [now]);
