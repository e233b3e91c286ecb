import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from './paths';

/** In a process of its own, since Vite sets NODE_ENV and keeps its memory. */
export const buildPreview = async (): Promise<void> => {
  await promisify(execFile)(
    'npm',
    ['exec', '--', 'vite', 'build', path.join(ROOT, 'dev/preview')],
    {
      cwd: ROOT,
      env: { ...process.env, NODE_ENV: 'production' },
    },
  );
};
