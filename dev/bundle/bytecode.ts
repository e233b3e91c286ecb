import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../paths';
import { OUTPUT, inPackage, reactNative, readJson, type Platform } from './cli';

const MOST_MEGABYTES = 7;
const UNSHIPPED_FOLDERS = ['dev', 'test', 'bench', 'server'];

const HERMESC_FOLDERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMESC = inPackage(
  'hermes-compiler',
  `hermesc/${HERMESC_FOLDERS[process.platform] ?? 'linux64-bin'}/hermesc`,
);

/** Returns the path of its output, without an ending. Throws if Metro fails. */
export const bundle = (
  platform: Platform,
  entryFile: string,
  name: string,
): string => {
  const output = path.join(OUTPUT, name);
  reactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': entryFile,
    'bundle-output': `${output}.js`,
    'sourcemap-output': `${output}.js.map`,
    'assets-dest': `${output}-assets`,
  });
  return output;
};

/** Compiles the app as a release build does, and returns a line for each thing wrong with it. */
export const checkBytecode = (platform: Platform): string[] => {
  const output = bundle(platform, 'index.js', platform);
  execFileSync(HERMESC, [
    ...['-w', '-O', '-emit-binary', '-output-source-map'],
    ...['-out', `${output}.hbc`, `${output}.js`],
  ]);

  const megabytes = statSync(`${output}.hbc`).size / 1e6;
  const { sources } = readJson<{ sources: string[] }>(`${output}.js.map`);
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of bytecode from ${sources.length} modules`,
  );

  const problems = sources
    .map(source => path.relative(ROOT, source))
    .filter(file =>
      UNSHIPPED_FOLDERS.some(folder => file.startsWith(folder + path.sep)),
    )
    .map(file => `${platform}: the release holds ${file}`);
  if (megabytes > MOST_MEGABYTES) {
    problems.push(`${platform}: the bytecode is over ${MOST_MEGABYTES} MB`);
  }
  return problems;
};
