import { once } from 'node:events';

export default async function teardown() {
  globalThis.seededServer.disconnect();
  await once(globalThis.seededServer, 'exit');
}
