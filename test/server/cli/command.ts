import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, vi } from 'vitest';
import { runCommand } from '../../../server/cli/program';

/** A folder that goes when the test file ends. */
export const scratchFolder = () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'sayworth-test-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
};

/** The command, run in this process with connections of its own to a server's database. */
export const commandFor = server => {
  const folder = scratchFolder();
  const newPath = () => path.join(folder, randomUUID());

  const sayworth = async (...words) => {
    let text = '';
    const spies = [process.stdout, process.stderr].map(stream =>
      vi.spyOn(stream, 'write').mockImplementation(part => {
        text += part;
        return true;
      }),
    );
    Object.entries(server.env).forEach(pair => vi.stubEnv(...pair));
    try {
      await runCommand(words.map(String));
      return { code: process.exitCode ?? 0, text };
    } finally {
      process.exitCode = undefined;
      spies.forEach(spy => spy.mockRestore());
      vi.unstubAllEnvs();
    }
  };

  return {
    sayworth,
    newPath,
    fileWith: content => {
      const file = newPath();
      writeFileSync(file, content);
      return file;
    },
  };
};

/** The cells of the table row that holds `word`. */
export const rowWith = (word, { text }) =>
  text
    .split('\n')
    .find(line => line.startsWith('│') && line.includes(word))
    ?.split('│')
    .slice(1, -1)
    .map(cell => cell.trim());
