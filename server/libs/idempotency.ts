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

/** Runs `work` the first time a key is seen; a repeat gets the first result. */
export const runOnce = async (
  { vault, clock }: Core,
  tx: Transaction,
  { memberId, key, content }: KeyedRequest,
  work: () => unknown,
): Promise<unknown> => {
  const fingerprint = vault.digest(JSON.stringify(content));
  // A simultaneous repeat waits here until the first has committed.
  const isFirst = await tx.run(
    `INSERT INTO idempotency_keys (member_id, key, fingerprint, created_at)
     VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING`,
    [memberId, key, fingerprint, clock.now()],
  );

  if (!isFirst) {
    const first = await tx.one<{ fingerprint: string; sealedReply: Buffer }>(
      'SELECT fingerprint, sealed_reply FROM idempotency_keys WHERE member_id = $1 AND key = $2',
      [memberId, key],
    );
    if (first.fingerprint !== fingerprint) {
      throw new Refusal('key_reused');
    }
    return JSON.parse(vault.open(first.sealedReply));
  }

  const reply = await work();
  await tx.run(
    'UPDATE idempotency_keys SET sealed_reply = $3 WHERE member_id = $1 AND key = $2',
    [memberId, key, vault.seal(JSON.stringify(reply))],
  );
  return reply;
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
