import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Command } from 'commander';
import { Problem } from '../../libs/problem';
import { SETTINGS_FILE } from '../environment';
import { print } from '../output';

const CONFIG_FILE = 'sayworth.yaml';

const starter = (name: string): string =>
  readFileSync(path.join(__dirname, '../starter', name), 'utf8').replaceAll(
    '{random}',
    () => randomBytes(32).toString('hex'),
  );

const init = (): void => {
  const missing = [
    { file: CONFIG_FILE, text: starter('config.yaml'), mode: 0o644 },
    { file: SETTINGS_FILE, text: starter('settings.txt'), mode: 0o600 },
  ].filter(({ file }) => !existsSync(file));
  if (missing.length === 0) {
    throw new Problem(`${CONFIG_FILE} and ${SETTINGS_FILE} are already here.`);
  }
  for (const { file, text, mode } of missing) {
    writeFileSync(file, text, { mode, flag: 'wx' });
    print(`Wrote ${file}`);
  }
  print(`
Fill in ${SETTINGS_FILE}, then run:
  sayworth test-mail YOUR_EMAIL
  sayworth migrate
  sayworth apply ${CONFIG_FILE}
  sayworth serve`);
};

export const addInitCommand = (program: Command): Command =>
  program
    .command('init')
    .description(`write a starter ${CONFIG_FILE} and ${SETTINGS_FILE} here`)
    .action(init);
