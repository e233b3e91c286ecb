import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Port 0 takes any free one. Resolves to the port in use. */
export const listenOnLoopback = async (
  server: Server,
  port: number = 0,
): Promise<number> => {
  await once(server.listen(port, LOOPBACK), 'listening');
  return (server.address() as AddressInfo).port;
};

/** Rejects if the port that is `wanted` is taken. */
export const findFreePort = async (wanted?: number): Promise<number> => {
  const probe = createServer();
  const port = await listenOnLoopback(probe, wanted);
  await once(probe.close(), 'close');
  return port;
};
