import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../paths';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const OUTPUT = path.join(ROOT, '.cache/bundle');

export const inPackage = (name: string, ...parts: string[]): string =>
  path.join(ROOT, 'node_modules', name, ...parts);

export const readJson = <Content>(file: string): Content =>
  JSON.parse(readFileSync(file, 'utf8')) as Content;

/** Runs a React Native command, and returns what it printed. */
export const reactNative = (
  command: string,
  options: Record<string, string> = {},
): string =>
  execFileSync(
    process.execPath,
    [
      inPackage('react-native', 'cli.js'),
      command,
      ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
    ],
    { cwd: ROOT, encoding: 'utf8' },
  );
