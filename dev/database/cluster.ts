import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { LOOPBACK, findFreePort } from '../loopback';
import { findPostgres, isRoot } from '../setup/programs';

export interface LocalDatabase {
  url: string;
  stop(): Promise<void>;
}

export interface Cluster extends LocalDatabase {
  /** Stops without a checkpoint, as a power cut would, and starts again. */
  crashAndRecover(): Promise<void>;
}

interface ClusterOptions {
  /** Where the data is kept. Without it, the data goes when the cluster stops. */
  folder?: string;
  settings?: Record<string, string | number>;
}

// Stops a program when its input closes, as it does even if this process is killed.
const UNTIL_INPUT_CLOSES =
  'exec 3<&0; (read _ <&3; kill -INT $$) & exec "$0" "$@"';

const idOfNobody = (flag: '-u' | '-g'): number =>
  Number(execFileSync('id', [flag, 'nobody']));

const waitUntilReady = (server: ChildProcess): Promise<void> =>
  new Promise((resolve, reject) => {
    let output = '';
    server.stderr?.on('data', (chunk: Buffer) => {
      output = (output + chunk).slice(-4000);
      if (output.includes('ready to accept connections')) {
        resolve();
      }
    });
    server.once('exit', () =>
      reject(new Error(`PostgreSQL did not start:\n${output}`)),
    );
  });

/** A private cluster on loopback, from the PostgreSQL installed on this computer. */
export const startCluster = async (
  options: ClusterOptions = {},
): Promise<Cluster> => {
  const bin = findPostgres();
  if (!bin) {
    throw new Error('This needs PostgreSQL, which is not installed');
  }
  const folder =
    options.folder ?? path.join(os.tmpdir(), `sayworth-${randomUUID()}`);
  const data = path.join(folder, 'data');
  const passwordFile = path.join(folder, 'password');
  // PostgreSQL refuses to run as root.
  const owner = isRoot
    ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') }
    : undefined;
  const asOwner = {
    ...owner,
    cwd: folder,
    env: { ...process.env, LC_ALL: 'C' },
  };

  if (!fs.existsSync(path.join(data, 'PG_VERSION'))) {
    fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
    fs.writeFileSync(passwordFile, randomUUID());
    if (owner) {
      [folder, passwordFile].forEach(owned =>
        fs.chownSync(owned, owner.uid, owner.gid),
      );
    }
    execFileSync(
      path.join(bin, 'initdb'),
      [
        '-D',
        data,
        '-U',
        'sayworth',
        '-E',
        'UTF8',
        '--locale=C',
        '--auth=password',
        `--pwfile=${passwordFile}`,
        '--no-sync',
      ],
      asOwner,
    );
  }

  const port = await findFreePort();
  const flags = Object.entries({
    port,
    listen_addresses: LOOPBACK,
    unix_socket_directories: '',
    ...options.settings,
  }).map(([name, value]) => `--${name}=${value}`);

  let server: ChildProcess;
  const launch = (): Promise<void> => {
    server = spawn(
      'sh',
      [
        '-c',
        UNTIL_INPUT_CLOSES,
        path.join(bin, 'postgres'),
        '-D',
        data,
        ...flags,
      ],
      { ...asOwner, stdio: ['pipe', 'ignore', 'pipe'] },
    );
    return waitUntilReady(server);
  };
  const halt = async (signal: NodeJS.Signals): Promise<void> => {
    if (server.kill(signal)) {
      await once(server, 'exit');
    }
  };
  await launch();

  return {
    url: `postgres://sayworth:${fs.readFileSync(passwordFile, 'utf8')}@${LOOPBACK}:${port}/postgres`,
    crashAndRecover: () => halt('SIGQUIT').then(launch),
    stop: async () => {
      await halt('SIGINT');
      if (!options.folder) {
        fs.rmSync(folder, { recursive: true, force: true });
      }
    },
  };
};
