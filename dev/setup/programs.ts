import { existsSync, readdirSync, realpathSync } from 'node:fs';
import path from 'node:path';
import which from 'which';

export const isRoot = process.getuid?.() === 0;

export const findProgram = (
  ...names: (string | undefined)[]
): string | undefined =>
  names
    .map(name => (name && which.sync(name, { nothrow: true })) || undefined)
    .find(Boolean);

const versionedFolders = (parent: string, prefix: string): string[] =>
  (existsSync(parent) ? readdirSync(parent) : [])
    .filter(name => name.startsWith(prefix))
    .reverse()
    .map(name => path.join(parent, name));

/** The folder of PostgreSQL's server programs, which Debian and Homebrew keep off the PATH. */
export const findPostgres = (): string | undefined => {
  const initdb = findProgram(
    'initdb',
    ...[
      ...versionedFolders('/usr/lib/postgresql', ''),
      ...versionedFolders('/opt/homebrew/opt', 'postgresql'),
      ...versionedFolders('/usr/local/opt', 'postgresql'),
    ].map(folder => path.join(folder, 'bin/initdb')),
  );
  return initdb && path.dirname(realpathSync(initdb));
};

export const findChromium = (): string | undefined =>
  findProgram(
    process.env.CHROMIUM_PATH,
    'chromium',
    'chromium-browser',
    'google-chrome',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  );
