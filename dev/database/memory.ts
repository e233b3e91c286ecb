import { PGlite } from '@electric-sql/pglite';
import { PGLiteSocketServer } from '@electric-sql/pglite-socket';
import { LOOPBACK, findFreePort } from '../loopback';
import type { LocalDatabase } from './cluster';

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
  return {
    url: `postgres://postgres@${LOOPBACK}:${port}/postgres`,
    stop: async () => {
      await server.stop();
      await db.close();
    },
  };
};
