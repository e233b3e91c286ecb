import { existsSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { createApp, type App } from '../app';
import { systemClock } from '../libs/clock';
import { openCore, type Core } from '../libs/core';
import { findPendingMigrations } from '../libs/migrate';
import { Problem } from '../libs/problem';
import {
  readSettings,
  type Environment,
  type Settings,
} from '../libs/settings';
import { readText } from './files/text-file';

export const SETTINGS_FILE = 'sayworth.env';

export interface Context {
  env: Environment;
  core: Core;
  app: App;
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

/** Opens the service's parts for as long as `work` takes. */
export const withContext = async (
  work: (context: Context) => Promise<void>,
): Promise<void> => {
  const env = await loadEnvironment();
  const settings = readSettings(env);
  if ((await pendingMigrations(settings)).length > 0) {
    throw new Problem('The database is not up to date. Run: sayworth migrate');
  }
  const core = await openCore(settings, systemClock);
  try {
    await work({ env, core, app: createApp(core) });
  } finally {
    await core.close();
  }
};
