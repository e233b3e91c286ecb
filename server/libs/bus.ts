import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database, Sql, Transaction } from './database';
import { watchPeers } from './peer-watch';

/** Carries small messages to every server process, this one included. */
export interface Topic<Message> {
  /** Heard here at once and elsewhere moments later. Call it after the commit. */
  send(message: Message): void;
  /** Goes out with the commit itself, so no crash can lose it. Slower: commits that notify take turns. */
  sendWith(tx: Transaction, message: Message): Promise<void>;
  listen(listener: (message: Message) => void): void;
}

export interface Bus {
  topic<Message>(name: string): Topic<Message>;
  /** Called when messages may have been missed, so caches must be dropped. */
  onGap(listener: () => void): void;
  start(): Promise<void>;
  stop(): Promise<void>;
}

const CHANNEL = 'sayworth';
const GAP = Symbol('gap');
const RETRY_MS = 500;
// After one NOTIFY, the next waits this long for more messages to share it.
const GATHER_MS = 10;
// NOTIFY takes under 8,000 bytes, the envelope included.
const MAX_PAYLOAD_BYTES = 7800;

export const createBus = (url: string, db: Database, log: Logger): Bus => {
  const origin = randomUUID();
  const local = new EventEmitter().setMaxListeners(0);
  const waiting: string[] = [];
  let flushing: Promise<void> | undefined;
  let listener: pg.Client | undefined;
  let stopped = false;
  let stopWatching = (): void => {};

  const encode = (name: string, message: unknown): string => {
    const item = JSON.stringify([name, message]);
    if (Buffer.byteLength(item) >= MAX_PAYLOAD_BYTES) {
      throw new Error(`A message on "${name}" is too large for the bus`);
    }
    return item;
  };

  const notify = (sql: Sql, items: string[]): Promise<number> =>
    sql.run('SELECT pg_notify($1, $2)', [
      CHANNEL,
      `${origin}[${items.join(',')}]`,
    ]);

  const flush = async (): Promise<void> => {
    // Lets the messages of one commit share a NOTIFY.
    await Promise.resolve();
    while (waiting.length > 0) {
      let bytes = 0;
      const overflow = waiting.findIndex(
        item => (bytes += Buffer.byteLength(item) + 1) > MAX_PAYLOAD_BYTES,
      );
      const items = overflow < 0 ? [...waiting] : waiting.slice(0, overflow);
      try {
        await notify(db, items);
        waiting.splice(0, items.length);
        if (overflow < 0) {
          await sleep(GATHER_MS);
        }
      } catch (err) {
        log.warn({ err }, 'Could not reach the other processes');
        if (stopped) {
          break;
        }
        await sleep(RETRY_MS);
      }
    }
    flushing = undefined;
  };

  const send = (name: string, message: unknown): void => {
    waiting.push(encode(name, message));
    flushing ??= flush();
    local.emit(name, message);
  };

  const connect = async (): Promise<void> => {
    const client = new pg.Client({ connectionString: url, keepAlive: true });
    listener = client;
    client.on('error', err => log.warn({ err }, 'The bus lost its connection'));
    client.on('notification', ({ payload }) => {
      if (payload && !payload.startsWith(origin)) {
        const items: [string, unknown][] = JSON.parse(
          payload.slice(origin.length),
        );
        items.forEach(([name, message]) => local.emit(name, message));
      }
    });
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    client.once('end', reconnect);
  };

  const reconnect = async (): Promise<void> => {
    await sleep(RETRY_MS, undefined, { ref: false });
    if (!stopped) {
      connect().then(() => local.emit(GAP), reconnect);
    }
  };

  return {
    topic: name => ({
      send: message => send(name, message),
      sendWith: async (tx, message) => {
        await notify(tx, [encode(name, message)]);
        tx.afterCommit(() => local.emit(name, message));
      },
      listen: handler => local.on(name, handler),
    }),
    onGap: handler => local.on(GAP, handler),
    start: async () => {
      await connect();
      const peers = watchPeers(
        origin,
        pulse => send('pulse', pulse),
        () => local.emit(GAP),
      );
      local.on('pulse', peers.hear);
      stopWatching = peers.stop;
    },
    stop: async () => {
      local.removeAllListeners();
      stopWatching();
      stopped = true;
      await flushing;
      await listener?.end();
    },
  };
};
