import { subDays } from 'date-fns';
import type { Core } from './core';
import type { Transaction } from './database';
import { HOURLY } from './jobs';
import { Refusal } from './refusal';
import type { Subject } from './subject';

// As long as a token lasts, so a message that waited offline is still recognised.
const KEEP_DAYS = 30;

interface KeyedRequest {
  memberId: string;
  key: string;
  /** Everything that makes it this request and not another. */
  content: unknown;
}

/** Stores a reply under the request's key, in the transaction that made it. */
export type KeepReply = (tx: Transaction, reply: unknown) => void;

/**
 * Gives a repeat the first result. Repeats are rare, so none is looked for
 * beforehand: it runs, fails on the key if not sooner, and is rolled back.
 */
export const runOnce = async (
  { db, vault, clock }: Core,
  { memberId, key, content }: KeyedRequest,
  work: (keepReply: KeepReply) => Promise<unknown>,
): Promise<unknown> => {
  const fingerprint = vault.digest(JSON.stringify(content));
  try {
    return await work((tx, reply) =>
      tx.pipeline(
        tx.run(
          `INSERT INTO idempotency_keys (member_id, key, fingerprint, sealed_reply, created_at)
           VALUES ($1, $2, $3, $4, $5)`,
          [
            memberId,
            key,
            fingerprint,
            vault.seal(JSON.stringify(reply)),
            clock.now(),
          ],
        ),
      ),
    );
  } catch (error) {
    const first = await db.row<{ fingerprint: string; sealedReply: Buffer }>(
      'SELECT fingerprint, sealed_reply FROM idempotency_keys WHERE member_id = $1 AND key = $2',
      [memberId, key],
    );
    if (first?.fingerprint !== fingerprint) {
      throw first ? new Refusal('key_reused') : error;
    }
    return JSON.parse(vault.open(first.sealedReply));
  }
};

export const createKeyKeeper = ({ db, clock }: Core): Subject => ({
  jobs: [
    {
      name: 'prune-idempotency-keys',
      cron: HOURLY,
      run: () =>
        db.run('DELETE FROM idempotency_keys WHERE created_at < $1', [
          subDays(clock.now(), KEEP_DAYS),
        ]),
    },
  ],
  erase: (tx, memberId) =>
    tx.run('DELETE FROM idempotency_keys WHERE member_id = $1', [memberId]),
});
