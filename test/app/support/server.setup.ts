import { fork } from 'node:child_process';

/** The server gets a process of its own, so that the app's Babel set-up never touches it. */
export default async function setup() {
  const server = fork(require.resolve('./seeded-server.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.seededServer = server;
  process.env.SEEDED_SERVER_URL = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () => reject(new Error('The server did not start')));
  });
}
