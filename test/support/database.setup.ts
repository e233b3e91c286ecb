import { startCluster } from '../../dev/database/cluster';
import { findPostgres } from '../../dev/setup/programs';
import { startWorld } from '../../dev/world';
import { migrate } from '../../server/libs/migrate';

/** One cluster for the run. Every new database is a copy of its migrated `template1`. */
export default async function setup(project) {
  if (!findPostgres()) {
    return undefined;
  }
  const cluster = await startCluster({
    settings: { fsync: 'off', max_connections: 400 },
  });
  try {
    const databaseUrl = new URL('/template1', cluster.url).href;
    await migrate(databaseUrl);
    // A first start creates the job queue's tables.
    await (await startWorld({ databaseUrl })).stop();
  } catch (error) {
    await cluster.stop();
    throw error;
  }
  project.provide('clusterUrl', cluster.url);
  return cluster.stop;
}
