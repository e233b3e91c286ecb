import { hash } from 'node:crypto';
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { migrate } from '../server/libs/migrate';
import { Problem } from '../server/libs/problem';
import { buildPreview } from './build-preview';
import { startCluster, type LocalDatabase } from './database/cluster';
import { lockFolder } from './database/folder-lock';
import { startPglite } from './database/memory';
import { findFreePort } from './loopback';
import { ROOT } from './paths';
import { seedOnce } from './seed';
import { findPostgres, isRoot } from './setup/programs';
import { startWorld } from './world';

const { values: flags } = parseArgs({
  options: { memory: { type: 'boolean' }, reset: { type: 'boolean' } },
});

// Under root PostgreSQL runs as another user, who may not be able to reach the checkout.
const dataFolder = isRoot
  ? `/var/tmp/sayworth-${hash('sha1', ROOT).slice(0, 12)}`
  : path.join(ROOT, '.cache/database');
// Without this mark, the last start was cut short and left half a seed.
const seededMark = path.join(dataFolder, 'seeded');

const startDatabase = (): Promise<LocalDatabase> => {
  if (flags.memory) {
    return startPglite();
  }
  if (flags.reset || !existsSync(seededMark)) {
    rmSync(dataFolder, { recursive: true, force: true });
  }
  mkdirSync(dataFolder, { recursive: true, mode: 0o700 });
  return findPostgres()
    ? startCluster({ folder: dataFolder })
    : startPglite(path.join(dataFolder, 'pglite'));
};

const running: { stop(): Promise<void> }[] = [];
let stopping = false;

const shutDown = async (exitCode: number): Promise<void> => {
  // Ctrl-C reaches this process twice: from the terminal and from npm.
  if (stopping) {
    return;
  }
  stopping = true;
  for (const part of running.reverse()) {
    await part.stop().catch(console.error);
  }
  process.exit(exitCode);
};

const main = async (): Promise<void> => {
  const wanted = process.env.PORT || '4000';
  if (!flags.memory) {
    await lockFolder(
      dataFolder,
      `Sayworth is already running from this folder, on port ${wanted} as process ${process.pid}.`,
    );
  }
  const port = await findFreePort(Number(wanted)).catch(() => {
    throw new Problem(
      `Port ${wanted} is not free. Choose another, as in: PORT=4001 npm start`,
    );
  });

  console.log('Starting the database and building the preview…');
  const database = await startDatabase();
  running.push(database);
  await Promise.all([buildPreview(), migrate(database.url)]);

  const world = await startWorld({
    databaseUrl: database.url,
    port,
    lively: true,
  });
  running.push(world);
  await seedOnce(world);
  if (!flags.memory) {
    writeFileSync(seededMark, '');
  }
  world.open();
  console.log(`\nSayworth is running. Open ${world.url}\nCtrl-C stops it.`);
};

process.on('SIGINT', () => shutDown(0));
process.on('SIGTERM', () => shutDown(0));
main().catch((error: unknown) => {
  console.error(error instanceof Problem ? error.message : error);
  return shutDown(1);
});
