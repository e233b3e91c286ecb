import {
  HEARTBEAT_SECONDS,
  SOCKET_PATH,
  SOCKET_PROTOCOL,
  serverEventSchema,
  type ClientFrame,
  type ServerEvent,
} from '../../contract/socket';
import { useConnectionStore } from '../libs/stores/connection.store';
import { API_URL } from './api.service';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 20_000;
const SILENCE_MS = (2 * HEARTBEAT_SECONDS + 5) * 1000;

const listeners = new Set<(event: ServerEvent) => void>();
let socket: WebSocket | undefined;
let room: ClientFrame['room'] = null;

/** Returns the function that stops listening. */
export const onServerEvent = (
  listener: (event: ServerEvent) => void,
): (() => void) => {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
};

/** Hears one chat room, or none. The choice survives reconnecting. */
export const joinRoom = (next: ClientFrame['room']): void => {
  room = next;
  if (socket?.readyState === WebSocket.OPEN) {
    socket.send(JSON.stringify({ type: 'join', room } satisfies ClientFrame));
  }
};

export interface SocketLink {
  /** Connects afresh at once: after a sleep or a change of network, a dead socket still looks open. */
  reopen(): void;
  close(): void;
}

/** Keeps a socket open, reconnecting with backoff, until it is closed. */
export const keepSocketOpen = (
  token: string,
  on: { open(): void; lost(): void },
): SocketLink => {
  let failures = 0;
  // Waits for the next try while closed, and for a sign of life while open.
  let timer: ReturnType<typeof setTimeout> | undefined;

  const wait = (action: () => void, ms: number): void => {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  };

  const hangUp = (): void => {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = undefined;
    }
  };

  const lose = (): void => {
    hangUp();
    useConnectionStore.setState({ socketLost: true });
    // The jitter keeps a restarted server from meeting every phone at once.
    wait(
      connect,
      Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS) *
        (0.5 + Math.random()),
    );
    on.lost();
  };

  const connect = (): void => {
    wait(lose, SILENCE_MS);
    socket = new WebSocket(API_URL.replace(/^http/, 'ws') + SOCKET_PATH, [
      SOCKET_PROTOCOL,
      token,
    ]);
    socket.onclose = lose;
    socket.onopen = () => {
      failures = 0;
      joinRoom(room);
      useConnectionStore.setState({ socketLost: false });
      on.open();
    };
    socket.onmessage = ({ data }) => {
      wait(lose, SILENCE_MS);
      // A newer server may send events that this build does not know.
      const event = serverEventSchema.safeParse(JSON.parse(String(data))).data;
      if (event) {
        listeners.forEach(listener => listener(event));
      }
    };
  };

  connect();
  return {
    reopen: () => {
      hangUp();
      connect();
    },
    close: () => {
      hangUp();
      useConnectionStore.setState({ socketLost: false });
    },
  };
};
