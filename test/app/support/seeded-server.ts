import { once } from 'node:events';
import { startCluster } from '../../../dev/database/cluster';
import { startPglite } from '../../../dev/database/memory';
import { seedOnce } from '../../../dev/seed';
import { findPostgres } from '../../../dev/setup/programs';
import { startWorld } from '../../../dev/world';
import { migrate } from '../../../server/libs/migrate';

const serveUntilJestEnds = async () => {
  const ended = Promise.race([
    once(process, 'disconnect'),
    once(process, 'SIGINT'),
  ]);
  const database = await (findPostgres()
    ? startCluster({ settings: { fsync: 'off' } })
    : startPglite());
  let world;
  try {
    await migrate(database.url);
    world = await startWorld({ databaseUrl: database.url });
    await seedOnce(world);
    world.open();
    process.send(world.url);
    await ended;
  } finally {
    await world?.stop();
    await database.stop();
  }
};

serveUntilJestEnds().then(() => process.exit());
