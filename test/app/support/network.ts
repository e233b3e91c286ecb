import NodeWebSocket from 'ws';
import { SERVER_TIME_HEADER } from '../../../contract/headers';

const realFetch = globalThis.fetch;

/** The line between the app and the real server. */
export const network = {
  /** Requests sent and not yet answered. */
  waiting: new Set<Request>(),
  /** Each request waits for this, which may fail it or answer in the server's place. */
  gate: undefined as ((request: Request) => unknown) | undefined,
  /** The app's newest socket. */
  socket: undefined as NodeWebSocket | undefined,
};

globalThis.fetch = async (request: Request) => {
  // The server closes a kept connection while Jest is busy compiling, and its next use would fail.
  request.headers.set('connection', 'close');
  network.waiting.add(request);
  try {
    return (await network.gate?.(request)) ?? (await realFetch(request));
  } finally {
    network.waiting.delete(request);
  }
};

globalThis.WebSocket = class extends NodeWebSocket {
  constructor(url, protocols) {
    super(url, protocols);
    network.socket = this;
    // On a phone an error that nobody listens to is not thrown.
    this.on('error', () => {});
  }
};

/** Keeps the seed as it is for the tests running alongside. */
export const refuseWrites = () => {
  network.gate = ({ method }) =>
    method === 'GET'
      ? undefined
      : Response.json(
          { code: 'rate_limited', message: '', details: { seconds: 60 } },
          { status: 429, headers: { [SERVER_TIME_HEADER]: Date.now() } },
        );
};
