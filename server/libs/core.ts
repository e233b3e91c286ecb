import type { Logger } from 'pino';
import { Registry } from 'prom-client';
import { createBus, type Bus } from './bus';
import type { Clock } from './clock';
import { createConfig, type Config } from './config';
import { openDatabase, type Database } from './database';
import { createHub, type Hub } from './hub';
import { createJobs, type Jobs } from './jobs';
import { createLog } from './log';
import { createMail, type Mail } from './mail';
import { createThrottle, type Throttle } from './rate-limit';
import type { Settings } from './settings';
import { createVault, type Vault } from './vault';

/** What every subject is handed. */
export interface Core {
  settings: Settings;
  clock: Clock;
  log: Logger;
  metrics: Registry;
  db: Database;
  bus: Bus;
  hub: Hub;
  jobs: Jobs;
  mail: Mail;
  vault: Vault;
  config: Config;
  throttle: Throttle;
  close(): Promise<void>;
}

export const openCore = async (
  settings: Settings,
  clock: Clock,
): Promise<Core> => {
  const log = createLog(settings.LOG_LEVEL);
  const db = openDatabase(
    settings.DATABASE_URL,
    settings.DATABASE_POOL_SIZE,
    log,
  );
  const bus = createBus(settings.DATABASE_URL, db, log);
  const jobs = createJobs(db, log);
  const vault = createVault(settings.DATA_KEY);
  const config = createConfig(db, bus, log);
  const mail = createMail({ db, clock, jobs, vault, settings, log });

  const close = async (): Promise<void> => {
    await jobs.stop();
    mail.close();
    await bus.stop();
    await db.pool.end();
  };

  try {
    await bus.start();
    await config.load();
  } catch (error) {
    await close();
    throw error;
  }

  return {
    settings,
    clock,
    log,
    db,
    bus,
    jobs,
    vault,
    config,
    mail,
    close,
    metrics: new Registry(),
    hub: createHub(bus),
    throttle: createThrottle(db, vault),
  };
};
