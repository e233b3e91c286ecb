import { readdirSync } from 'node:fs';
import path from 'node:path';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

const FOLDER = path.join(__dirname, '../migrations');
const UNDEFINED_TABLE = '42P01';

/** Returns the names of the migrations that were applied. */
export const migrate = async (databaseUrl: string): Promise<string[]> => {
  const applied = await runner({
    databaseUrl,
    dir: FOLDER,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return applied.map(migration => migration.name);
};

const findApplied = async (databaseUrl: string): Promise<string[]> => {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    const { rows } = await client.query('SELECT name FROM migrations');
    return rows.map(row => row.name);
  } catch (error) {
    if ((error as pg.DatabaseError).code === UNDEFINED_TABLE) {
      return [];
    }
    throw error;
  } finally {
    await client.end();
  }
};

export const findPendingMigrations = async (
  databaseUrl: string,
): Promise<string[]> => {
  const applied = await findApplied(databaseUrl);
  return readdirSync(FOLDER)
    .map(file => path.parse(file).name)
    .filter(name => !applied.includes(name));
};
