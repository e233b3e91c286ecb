import { PGlite } from '@electric-sql/pglite';
import { PGLiteSocketServer } from '@electric-sql/pglite-socket';
import { LOOPBACK, findFreePort, listenOnLoopback } from '../loopback';
import type { LocalDatabase } from './cluster';
import { createSerialProxy } from './serial-proxy';

/** PostgreSQL in this process. It runs one transaction at a time, so it hides races. */
export const startPglite = async (folder?: string): Promise<LocalDatabase> => {
  const db = await PGlite.create(folder);
  const port = await findFreePort();
  const server = new PGLiteSocketServer({
    db,
    host: LOOPBACK,
    port,
    maxConnections: 50,
  });
  await server.start();
  const proxy = createSerialProxy(port);
  return {
    url: `postgres://postgres@${LOOPBACK}:${await listenOnLoopback(proxy)}/postgres`,
    stop: async () => {
      proxy.close();
      await server.stop();
      await db.close();
    },
  };
};
