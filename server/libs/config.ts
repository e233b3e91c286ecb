import type { Logger } from 'pino';
import type { z } from 'zod';
import type { Bus } from './bus';
import type { Database, Transaction } from './database';

/** One top-level key of the operator's file. Its schema must accept `undefined` and its own output. */
export interface ConfigSection<Schema extends z.ZodType = z.ZodType> {
  name: string;
  schema: Schema;
}

/** The operator's configuration: kept in the database, and in effect everywhere without a restart. */
export interface Config {
  get<Schema extends z.ZodType>(
    section: ConfigSection<Schema>,
  ): z.output<Schema>;
  set(tx: Transaction, section: ConfigSection, value: unknown): Promise<void>;
  load(): Promise<void>;
}

export const createConfig = (db: Database, bus: Bus, log: Logger): Config => {
  const changes = bus.topic<string>('config');
  const parsed = new Map<string, unknown>();
  const stored = new Map<string, unknown>();
  let newestLoad = 0;

  const keep = (name: string, value: unknown): void => {
    stored.set(name, value);
    parsed.delete(name);
  };

  const load = async (): Promise<void> => {
    const thisLoad = ++newestLoad;
    const rows = await db.rows<{ name: string; value: unknown }>(
      'SELECT name, value FROM config_sections',
    );
    if (thisLoad === newestLoad) {
      rows.forEach(({ name, value }) => keep(name, value));
    }
  };

  const reload = (): Promise<void> =>
    load().catch((err: unknown) =>
      log.error({ err }, 'Could not reload the configuration'),
    );
  changes.listen(reload);
  bus.onGap(reload);

  return {
    load,
    get: <Schema extends z.ZodType>({
      name,
      schema,
    }: ConfigSection<Schema>) => {
      if (!parsed.has(name)) {
        parsed.set(name, schema.parse(stored.get(name)));
      }
      return parsed.get(name) as z.output<Schema>;
    },
    set: async (tx, { name, schema }, input) => {
      const value = schema.parse(input);
      await tx.run(
        `INSERT INTO config_sections (name, value) VALUES ($1, $2)
         ON CONFLICT (name) DO UPDATE SET value = excluded.value`,
        [name, JSON.stringify(value)],
      );
      tx.afterCommit(() => keep(name, value));
      await changes.sendWith(tx, name);
    },
  };
};
