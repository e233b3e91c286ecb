import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

/** Starts a `sayworth serve` process, and resolves once it listens. It ends with the test. */
export const startServing = async ([file, ...words], options) => {
  const child = spawn(file, words, options);
  const exited = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exited;
  });

  let output = '';
  const listening = await new Promise((resolve, reject) => {
    const hear = chunk => {
      output += chunk;
      const [line] = output.match(/^.*"Listening"}$/m) ?? [];
      if (line) {
        resolve(JSON.parse(line));
      }
    };
    child.stdout.on('data', hear);
    child.stderr.on('data', hear);
    exited.then(code => reject(new Error(`Exit ${code}: ${output}`)));
  });
  return { ...listening, child, exited, output: () => output };
};
