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

/** Each of these would otherwise show only later, such as when a member writes in Arabic. */
const requireFitDatabase = async (client: pg.Client): Promise<void> => {
  const { rows } = await client.query<{ fault: string | null }>(
    `SELECT CASE
       WHEN current_setting('server_version_num')::int < 150000
         THEN 'it needs PostgreSQL 15 or later'
       WHEN getdatabaseencoding() <> 'UTF8'
         THEN format('the database is in %s; create it with ENCODING UTF8', getdatabaseencoding())
       WHEN NOT (has_schema_privilege(current_schema(), 'CREATE')
                 AND has_database_privilege(current_database(), 'CREATE'))
         THEN format('its user may not create tables. Run: ALTER DATABASE %I OWNER TO %I',
                     current_database(), current_user)
     END AS fault`,
  );
  if (rows[0]?.fault) {
    throw new Error(rows[0].fault);
  }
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
      await requireFitDatabase(client);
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
