import { existsSync } from 'node:fs';
import { hostname } from 'node:os';
import { parseEnv } from 'node:util';
import { createApp, type App } from '../app';
import { systemClock } from '../libs/clock';
import { openCore, type Core } from '../libs/core';
import type { Database, Transaction } from '../libs/database';
import { findPendingMigrations } from '../libs/migrate';
import { Problem } from '../libs/problem';
import {
  readSettings,
  type Environment,
  type Settings,
} from '../libs/settings';
import { readText } from './files/text-file';
import { insertLogEntry } from './queries/log.queries';

export const SETTINGS_FILE = 'sayworth.env';

export interface Context {
  env: Environment;
  core: Core;
  app: App;
}

export interface Change extends Context {
  tx: Transaction;
  /** Adds to the operator's log, unless there are no details. */
  record(action: string, details: string[]): Promise<void>;
}

/** The settings file, overridden by the real environment. */
export const loadEnvironment = async (): Promise<Environment> => {
  const file =
    process.env.SAYWORTH_ENV_FILE ||
    (existsSync(SETTINGS_FILE) && SETTINGS_FILE);
  return { ...(file && parseEnv(await readText(file, 1))), ...process.env };
};

export const pendingMigrations = (settings: Settings): Promise<string[]> =>
  findPendingMigrations(settings.DATABASE_URL).catch(
    ({ message, code }: NodeJS.ErrnoException) => {
      throw new Problem(`Cannot use DATABASE_URL: ${message || code}`);
    },
  );

const withCore = async <Result>(
  work: (core: Core, env: Environment) => Promise<Result>,
): Promise<Result> => {
  const env = await loadEnvironment();
  const settings = readSettings(env);
  if ((await pendingMigrations(settings)).length > 0) {
    throw new Problem('The database is not up to date. Run: sayworth migrate');
  }
  const core = await openCore(settings, systemClock);
  try {
    return await work(core, env);
  } finally {
    await core.close();
  }
};

/** Opens the service's parts for as long as `work` takes. */
export const withContext = <Result>(
  work: (context: Context) => Promise<Result>,
): Promise<Result> =>
  withCore((core, env) => work({ env, core, app: createApp(core) }));

export const recorderFor =
  ({ clock }: Core, tx: Transaction): Change['record'] =>
  async (action, details) => {
    const { SUDO_USER, USER, USERNAME } = process.env;
    const operator = `${SUDO_USER ?? USER ?? USERNAME ?? process.getuid?.()}@${hostname()}`;
    if (details.length > 0) {
      await insertLogEntry(tx, { operator, action, details }, clock.now());
    }
  };

/** The same inside one transaction, which the subjects join: all of a change is made and logged, or none. */
export const withChange = <Result>(
  work: (change: Change) => Promise<Result>,
): Promise<Result> =>
  withCore((outer, env) =>
    outer.db.transaction(tx => {
      const db: Database = { ...outer.db, ...tx, transaction: run => run(tx) };
      const core = { ...outer, db };
      const record = recorderFor(core, tx);
      return work({ env, core, tx, record, app: createApp(core) });
    }),
  );
