import { existsSync } from 'node:fs';
import { Problem } from '../libs/problem';
import type { Environment } from '../libs/settings';
import { readSettingsFile } from './files/settings-file';

export const SETTINGS_FILE = 'sayworth.env';

/** The settings file, overridden by the real environment. */
export const loadEnvironment = async (): Promise<Environment> => {
  const file =
    process.env.SAYWORTH_ENV_FILE ||
    (existsSync(SETTINGS_FILE) && SETTINGS_FILE);
  if (!file && !process.env.DATABASE_URL) {
    throw new Problem(
      `There is no ${SETTINGS_FILE} here. Go to its folder, name it in SAYWORTH_ENV_FILE, or start with: sayworth init`,
    );
  }
  return { ...(file && (await readSettingsFile(file))), ...process.env };
};
