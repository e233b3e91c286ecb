import { hostname } from 'node:os';
import type { App } from '../app';
import { systemClock } from '../libs/clock';
import type { Core } from '../libs/core';
import type { Database, Transaction } from '../libs/database';
import { findPendingMigrations } from '../libs/migrate';
import { Problem } from '../libs/problem';
import {
  readSettings,
  type Environment,
  type Settings,
} from '../libs/settings';
import { SETTINGS_FILE, loadEnvironment } from './environment';
import { claimDataKey } from './queries/data-key.queries';
import { insertLogEntry } from './queries/log.queries';

export interface Context {
  env: Environment;
  core: Core;
}

export interface AppContext extends Context {
  app: App;
}

export interface Change extends AppContext {
  tx: Transaction;
  /** Adds to the operator's log, unless there are no details. */
  record(action: string, details: string[]): Promise<void>;
}

export const pendingMigrations = (settings: Settings): Promise<string[]> =>
  findPendingMigrations(settings.DATABASE_URL).catch(
    ({ message, code }: NodeJS.ErrnoException) => {
      throw new Problem(`Cannot use DATABASE_URL: ${message || code}`);
    },
  );

/** Opens the database and configuration for as long as `work` takes. */
export const withContext = async <Result>(
  work: (context: Context) => Promise<Result>,
): Promise<Result> => {
  const env = await loadEnvironment();
  const settings = readSettings(env);
  if ((await pendingMigrations(settings)).length > 0) {
    throw new Problem('The database is not up to date. Run: sayworth migrate');
  }
  // The heavy parts load only when needed, so that --help and usage errors answer at once.
  const { openCore } = await import('../libs/core.js');
  const core = await openCore(settings, systemClock);
  try {
    // Another key, as from a second `init`, would seal codes that no server can open.
    if (!(await claimDataKey(core.db, core.vault.digest('DATA_KEY')))) {
      throw new Problem(
        `This database was set up with another DATA_KEY. Copy it from the first ${SETTINGS_FILE}.`,
      );
    }
    return await work({ env, core });
  } finally {
    await core.close();
  }
};

const loadApp = async (core: Core): Promise<App> =>
  (await import('../app.js')).createApp(core);

/** The same, with every subject wired up. */
export const withApp = <Result>(
  work: (context: AppContext) => Promise<Result>,
): Promise<Result> =>
  withContext(async ({ env, core }) =>
    work({ env, core, app: await loadApp(core) }),
  );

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
  withContext(({ env, core: outer }) =>
    outer.db.transaction(async tx => {
      const db: Database = { ...outer.db, ...tx, transaction: run => run(tx) };
      const core = { ...outer, db };
      const record = recorderFor(core, tx);
      return work({ env, core, tx, record, app: await loadApp(core) });
    }),
  );
