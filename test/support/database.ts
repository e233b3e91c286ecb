import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { inject, test } from 'vitest';
import { startPglite } from '../../dev/database/memory';
import { migrate } from '../../server/libs/migrate';

const clusterUrl = inject('clusterUrl');

/** For races and second processes, which PGlite would hide. */
export const testOnPostgres = (name, body, timeout?) =>
  test.runIf(clusterUrl)(`${name} [PostgreSQL]`, body, timeout);

const onCluster = async statement => {
  const admin = new pg.Client(clusterUrl);
  await admin.connect();
  await admin.query(statement).finally(() => admin.end());
};

/** A throw-away database, migrated unless `empty`. */
export const createDatabase = async ({
  empty = false,
  encoding = 'UTF8',
} = {}) => {
  if (!clusterUrl) {
    const database = await startPglite();
    await (empty || migrate(database.url));
    return database;
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onCluster(
    `CREATE DATABASE ${name} TEMPLATE ${empty ? 'template0' : 'template1'} ENCODING ${encoding}`,
  );
  return {
    url: new URL(`/${name}`, clusterUrl).href,
    stop: () => onCluster(`DROP DATABASE ${name} WITH (FORCE)`),
  };
};
