import path from 'node:path';
import { runner } from 'node-pg-migrate';

/** Returns the names of the migrations that were applied. */
export const migrate = async (databaseUrl: string): Promise<string[]> => {
  const applied = await runner({
    databaseUrl,
    dir: path.join(__dirname, '../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return applied.map(migration => migration.name);
};
