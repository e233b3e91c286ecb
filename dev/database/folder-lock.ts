import { hash } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { Problem } from '../../server/libs/problem';

/**
 * Keeps a folder for this process, and gives `refusal` to any other that asks.
 * The lock is a socket, so it ends with its process however that ends.
 */
export const lockFolder = async (
  folder: string,
  refusal: string,
): Promise<void> => {
  const lock = path.join(
    os.tmpdir(),
    `sayworth-${hash('sha1', folder).slice(0, 12)}.lock`,
  );
  const heard = await text(connect(lock)).catch(() => '');
  if (heard) {
    throw new Problem(heard);
  }
  rmSync(lock, { force: true });
  const holder = createServer(asker =>
    asker.on('error', () => {}).end(refusal),
  );
  await once(holder.listen(lock).unref(), 'listening');
};
