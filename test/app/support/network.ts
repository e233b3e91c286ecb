import NodeWebSocket from 'ws';

const realFetch = globalThis.fetch;

/** The line between the app and the real server. */
export const network = {
  /** Requests sent and not yet answered. */
  waiting: new Set<Request>(),
  /** Each request waits for this, and fails if it rejects. */
  gate: undefined as ((request: Request) => unknown) | undefined,
  /** The app's newest socket. */
  socket: undefined as NodeWebSocket | undefined,
};

globalThis.fetch = async (request: Request) => {
  network.waiting.add(request);
  try {
    await network.gate?.(request);
    return await realFetch(request);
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
