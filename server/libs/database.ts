import pg from 'pg';
import type { Logger } from 'pino';
import { columnTypes, toRows } from './rows';

/**
 * Rows come back with camelCase keys, timestamps as ISO text, dates as
 * `yyyy-MM-dd`, bigints as numbers and numerics as text. Statements with values
 * are prepared, so their text must come from a bounded set.
 */
export interface Sql {
  rows<Row>(text: string, values?: unknown[]): Promise<Row[]>;
  /** The first row, if there is one. */
  row<Row>(text: string, values?: unknown[]): Promise<Row | undefined>;
  /** The first row of a statement that always returns one. */
  one<Row>(text: string, values?: unknown[]): Promise<Row>;
  /** How many rows the statement touched. */
  run(text: string, values?: unknown[]): Promise<number>;
}

export interface Transaction extends Sql {
  afterCommit(action: () => void): void;
  /** Saves the wait for a single statement whose result is not needed. If it fails, so does the commit. */
  pipeline(statement: Promise<unknown>): void;
  /** For work of several statements that shares round trips with other work. The transaction ends only after it. */
  alongside<Result>(task: Promise<Result>): Promise<Result>;
}

export interface Database extends Sql {
  pool: pg.Pool;
  /** `work` must use only `tx`: waiting for a second connection can starve the pool. */
  transaction<Result>(
    work: (tx: Transaction) => Promise<Result>,
  ): Promise<Result>;
}

type Execute = (
  text: string,
  values?: unknown[],
) => Promise<pg.QueryArrayResult<unknown[]>>;

const sqlOver = (execute: Execute): Sql => ({
  rows: async (text, values) => toRows(text, await execute(text, values)),
  row: async <Row>(text: string, values?: unknown[]) =>
    toRows<Row>(text, await execute(text, values))[0],
  one: async <Row>(text: string, values?: unknown[]) => {
    const [row] = toRows<Row>(text, await execute(text, values));
    if (!row) {
      throw new Error(`Expected a row from: ${text}`);
    }
    return row;
  },
  run: async (text, values) => (await execute(text, values)).rowCount ?? 0,
});

// Names are unique across connections, which may share one session behind a proxy.
const statementNames = new WeakMap<pg.PoolClient, Map<string, string>>();
let statementCount = 0;

const executeOn = (client: pg.PoolClient): Execute => {
  const names = statementNames.get(client) ?? new Map<string, string>();
  statementNames.set(client, names);
  return (text, values) => {
    if (values && !names.has(text)) {
      names.set(text, `s${++statementCount}`);
    }
    // Statements sent in one tick share one write to the socket.
    const { stream } = client.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    return client.query({
      name: names.get(text),
      text,
      values,
      rowMode: 'array',
    });
  };
};

export const openDatabase = (
  url: string,
  poolSize: number,
  log: Logger,
): Database => {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
    // A new connection has every statement to prepare again.
    idleTimeoutMillis: 600_000,
    pipeline: true,
    // On large tables a short statement can look costly, and would be compiled at every run.
    // PgBouncer refuses these as startup options.
    onConnect: client => client.query("SET jit = off; SET TIME ZONE 'UTC'"),
    types: columnTypes,
  });
  // Without a listener on both, a dropped connection would end the process.
  const noteLoss = (err: Error): void =>
    log.warn({ err }, 'Database connection lost');
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', noteLoss));

  const withClient = async <Result>(
    work: (execute: Execute) => Promise<Result>,
  ): Promise<Result> => {
    const client = await pool.connect();
    try {
      return await work(executeOn(client));
    } finally {
      client.release();
    }
  };

  return {
    ...sqlOver((text, values) => withClient(execute => execute(text, values))),
    pool,
    transaction: async work => {
      const actions: (() => void)[] = [];
      const failures: unknown[] = [];
      const pipeline = (statement: Promise<unknown>): unknown =>
        statement.catch(error => failures.push(error));
      const tasks: Promise<unknown>[] = [];
      const alongside: Transaction['alongside'] = task => {
        tasks.push(task);
        pipeline(task);
        return task;
      };
      const result = await withClient(async execute => {
        pipeline(execute('BEGIN'));
        try {
          const value = await work({
            afterCommit: action => actions.push(action),
            pipeline,
            alongside,
            ...sqlOver(execute),
          });
          await Promise.all(tasks);
          // PostgreSQL answers COMMIT with ROLLBACK if any statement has failed.
          if ((await execute('COMMIT')).command !== 'COMMIT') {
            throw new Error('The transaction was rolled back');
          }
          return value;
        } catch (error) {
          await Promise.allSettled(tasks);
          await execute('ROLLBACK').catch(noteLoss);
          throw failures[0] ?? error;
        }
      });
      actions.forEach(action => action());
      return result;
    },
  };
};
