import type { Sql } from '../../libs/database';

/** Whether this is the first digest that the database was given. */
export const claimDataKey = async (
  sql: Sql,
  digest: string,
): Promise<boolean> => {
  await sql.run(
    'INSERT INTO data_key (digest) VALUES ($1) ON CONFLICT DO NOTHING',
    [digest],
  );
  return (
    (await sql.run('SELECT FROM data_key WHERE digest = $1', [digest])) > 0
  );
};
