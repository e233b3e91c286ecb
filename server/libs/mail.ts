import { addSeconds } from 'date-fns';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Database, Transaction } from './database';
import type { Job, Jobs } from './jobs';
import type { Settings } from './settings';
import { SMTP_CONNECTIONS, openSmtp, type Message } from './smtp';
import type { Vault } from './vault';

interface Letter extends Message {
  /** Null before an account exists. */
  memberId: string | null;
  /** For mail that is useless when late. */
  expiresAt?: Date;
}

export interface Mail {
  /** Sends after the commit, and keeps trying while SMTP is down. */
  queue(tx: Transaction, letter: Letter): Promise<void>;
  erase(tx: Transaction, memberId: string): Promise<unknown>;
  countWaiting(): Promise<number>;
  job: Job;
  close(): void;
}

interface Queued {
  id: string;
  sealedMessage: Buffer;
  tries: number;
}

interface Needs {
  db: Database;
  clock: Clock;
  jobs: Jobs;
  vault: Vault;
  settings: Settings;
  log: Logger;
}

const JOB = 'send-mail';
const LEASE_SECONDS = 120;
const LONGEST_WAIT_SECONDS = 900;

/** A mailbox that does not exist will not start to. */
const isUnknownRecipient = (error: unknown): boolean => {
  const { command, response } = error as {
    command?: string;
    response?: string;
  };
  return command === 'RCPT TO' && /^5\d\d[ -]5\.1\./.test(response ?? '');
};

export const createMail = ({
  db,
  clock,
  jobs,
  vault,
  settings,
  log,
}: Needs): Mail => {
  const smtp = openSmtp(settings);

  const lease = (now: Date): Promise<Queued[]> =>
    db.rows(
      `UPDATE mail_outbox SET tries = tries + 1, next_try_at = $2
       WHERE id = ANY (ARRAY(
         SELECT id FROM mail_outbox WHERE next_try_at <= $1
         ORDER BY next_try_at LIMIT ${SMTP_CONNECTIONS} FOR UPDATE SKIP LOCKED))
       RETURNING id, sealed_message, tries`,
      [now, addSeconds(now, LEASE_SECONDS)],
    );

  /** Resolves to whether the letter is done with. */
  const deliver = async ({
    id,
    sealedMessage,
    tries,
  }: Queued): Promise<boolean> => {
    try {
      await smtp.send({
        ...(JSON.parse(vault.open(sealedMessage)) as Message),
        // Lets a mailbox drop the second copy after a crash between sending and deleting.
        messageId: `<${id}@${new URL(settings.PUBLIC_URL).hostname}>`,
      });
    } catch (error) {
      // The error's message may hold the address.
      log.warn(
        { id, tries, code: (error as { code?: string }).code },
        'Mail not sent; sayworth test-mail shows why',
      );
      if (!isUnknownRecipient(error)) {
        const wait = Math.min(2 ** tries, LONGEST_WAIT_SECONDS);
        await db.run('UPDATE mail_outbox SET next_try_at = $2 WHERE id = $1', [
          id,
          addSeconds(clock.now(), wait),
        ]);
        jobs.wake(JOB, wait);
        return false;
      }
    }
    await db.run('DELETE FROM mail_outbox WHERE id = $1', [id]);
    return true;
  };

  const sendDue = async (): Promise<void> => {
    await db.run('DELETE FROM mail_outbox WHERE expires_at < $1', [
      clock.now(),
    ]);
    let done: boolean[];
    do {
      done = await Promise.all((await lease(clock.now())).map(deliver));
    } while (done.includes(true));
  };

  return {
    queue: async (tx, { memberId, expiresAt, ...message }) => {
      tx.pipeline(
        tx.run(
          `INSERT INTO mail_outbox (member_id, sealed_message, next_try_at, expires_at)
           VALUES ($1, $2, $3, $4)`,
          [
            memberId,
            vault.seal(JSON.stringify(message)),
            clock.now(),
            expiresAt,
          ],
        ),
      );
      tx.afterCommit(() => jobs.wake(JOB));
    },
    erase: (tx, memberId) =>
      tx.run('DELETE FROM mail_outbox WHERE member_id = $1', [memberId]),
    countWaiting: async () =>
      (await db.one<{ count: number }>('SELECT count(*) FROM mail_outbox'))
        .count,
    job: { name: JOB, run: sendDue },
    close: smtp.close,
  };
};
