import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { startCluster } from '../../../dev/database/cluster';
import { lockFolder } from '../../../dev/database/folder-lock';
import { ROOT } from '../../../dev/paths';
import { testOnPostgres } from '../../support/database';
import { scratchFolder } from '../cli/command';

const folder = scratchFolder();

const LAUNCHER = `
  const [, folder] = process.argv;
  require('./dev/database/folder-lock.ts').lockFolder(folder, 'Mine')
    .then(() => require('./dev/database/cluster.ts').startCluster({ folder }))
    .then(() => console.log('Started'));`;

testOnPostgres('a launcher holds its database until it is killed', async () => {
  const launcher = spawn(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', LAUNCHER, folder],
    { cwd: ROOT, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  onTestFinished(() => {
    launcher.kill();
  });
  await once(launcher.stdout, 'data');
  await expect(lockFolder(folder, 'Second')).rejects.toThrow('Mine');

  launcher.kill('SIGKILL');
  await expect
    .poll(() => existsSync(path.join(folder, 'data/postmaster.pid')))
    .toBe(false);
  await lockFolder(folder, 'Second');
  await (await startCluster({ folder })).stop();
});
