/** The tables, the job queue's included, where any row holds this text in any column. */
export const tablesHolding = async (db, text) => {
  const tables = await db.rows(
    `SELECT oid::regclass::text AS name FROM pg_class
     WHERE relkind = 'r' AND relnamespace::regnamespace::text NOT IN ('pg_catalog', 'information_schema')`,
  );
  const searches = tables.map(
    ({ name }) =>
      `SELECT '${name}' AS name FROM ${name} whole_row
       WHERE strpos(lower(whole_row::text), lower($1)) > 0 OR strpos(whole_row::text, $2) > 0`,
  );
  const found = await db.rows(`${searches.join(' UNION ')} ORDER BY name`, [
    text,
    Buffer.from(text).toString('hex'),
  ]);
  return found.map(({ name }) => name);
};
