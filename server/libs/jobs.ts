import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from './database';

/**
 * A job sweeps our own tables for work that is due by the clock. It carries no
 * payload, so a lost wake-up only delays it, and it must be safe to run twice at once.
 */
export interface Job {
  name: string;
  /** Every minute unless given. */
  cron?: string;
  run(): Promise<unknown>;
}

export interface Jobs {
  /** Runs a job ahead of its schedule, on any process. Call it after the commit. */
  wake(name: string, afterSeconds?: number): void;
  /** Runs each job once, here and now. */
  runAll(): Promise<void>;
  start(jobs: Job[], withSchedules: boolean): Promise<void>;
  stop(): Promise<void>;
}

export const HOURLY = '0 * * * *';

const STOP_MS = 10_000;

// Connection, resource and shutdown errors, as opposed to a statement being wrong.
const isOutage = (error: unknown): boolean =>
  !(error instanceof pg.DatabaseError) || /^(08|53|57P)/.test(error.code ?? '');

export const createJobs = (db: Database, log: Logger): Jobs => {
  const workerIds = new Map<string, string>();
  let known: Job[] = [];
  let boss: PgBoss | undefined;

  const waking = new Set<string>();

  // pg-boss does not await some of its statements, so one that failed would end the process.
  const executeSql = (
    text: string,
    values: unknown[],
  ): Promise<pg.QueryResult> =>
    db.pool.query(text, values).catch(async (error: unknown) => {
      if (!isOutage(error)) {
        throw error;
      }
      await sleep(1000, undefined, { ref: false });
      return executeSql(text, values);
    });

  const enqueue = async (name: string, afterSeconds: number): Promise<void> => {
    const key = `${name}:${afterSeconds}`;
    if (!waking.has(key)) {
      // A burst of commits shares one wake-up.
      waking.add(key);
      await sleep(20);
      waking.delete(key);
      await boss?.send(
        name,
        {},
        { startAfter: afterSeconds, singletonKey: key },
      );
      boss?.notifyWorker(workerIds.get(name) ?? '');
    }
  };

  const runLogged = (job: Job): Promise<unknown> =>
    job
      .run()
      .catch((err: unknown) => log.error({ err, job: job.name }, 'Job failed'));

  return {
    wake: (name, afterSeconds = 0) => {
      enqueue(name, afterSeconds).catch((err: unknown) =>
        log.warn({ err, job: name }, 'Could not wake a job'),
      );
    },
    runAll: async () => {
      for (const job of known) {
        await job.run();
      }
    },
    start: async (jobs, withSchedules) => {
      known = jobs;
      boss = new PgBoss({
        db: { executeSql },
        schedule: withSchedules,
      });
      boss.on('error', err => log.warn({ err }, 'The job queue failed'));
      await boss.start();
      for (const job of jobs) {
        const { name } = job;
        // "short" keeps one waiting run however often the job is woken.
        await boss.createQueue(name, { name, policy: 'short', retryLimit: 0 });
        workerIds.set(
          name,
          await boss.work(name, async () => {
            await runLogged(job);
          }),
        );
        if (withSchedules) {
          await boss.schedule(name, job.cron ?? '* * * * *');
          await boss.send(name, {});
        }
      }
    },
    stop: async () => {
      const stopping = boss;
      boss = undefined;
      await Promise.race([
        stopping?.stop({ timeout: STOP_MS }),
        sleep(STOP_MS, undefined, { ref: false }),
      ]);
    },
  };
};
