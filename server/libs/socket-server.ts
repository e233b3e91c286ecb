import type { IncomingMessage, Server } from 'node:http';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import {
  CLOSE_SIGNED_OUT,
  HEARTBEAT_SECONDS,
  SOCKET_PATH,
  SOCKET_PROTOCOL,
  clientFrameSchema,
  type ServerEvent,
} from '../../contract/socket';
import { bearerToken, type Authenticator, type Caller } from './caller';
import type { Core } from './core';
import type { Connection } from './hub';
import { Refusal } from './refusal';

const MAX_FRAME_BYTES = 1024;
const MAX_FRAMES_PER_HEARTBEAT = 100;
const MAX_UNSENT_BYTES = 256 * 1024;
const CLOSE_BROKE_RULES = 1008;
const CLOSE_COME_BACK = 1012;
const HEARTBEAT = JSON.stringify({ type: 'heartbeat' } satisfies ServerEvent);

interface Peer {
  socket: WebSocket;
  token: string | undefined;
  answeredPing: boolean;
  frames: number;
}

const tokenOf = ({ headers }: IncomingMessage): string | undefined =>
  bearerToken(headers.authorization) ??
  headers['sec-websocket-protocol']?.split(',')[1]?.trim();

/** Accepts sockets on `server`. Returns the function that closes them all. */
export const serveSockets = (
  server: Server,
  { hub, bus, clock }: Core,
  authenticator: Authenticator,
): (() => void) => {
  const peers = new Map<Connection, Peer>();
  const sockets = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
    handleProtocols: () => SOCKET_PROTOCOL,
  });

  const recheck = async (connection: Connection): Promise<void> => {
    const peer = peers.get(connection);
    try {
      connection.caller = await authenticator.authenticate(peer?.token);
      if (peers.has(connection)) {
        hub.seat(connection);
      }
    } catch (error) {
      peer?.socket.close(
        error instanceof Refusal ? CLOSE_SIGNED_OUT : CLOSE_COME_BACK,
      );
    }
  };

  const receive = (connection: Connection, peer: Peer, data: RawData): void => {
    try {
      const { room } = clientFrameSchema.parse(JSON.parse(String(data)));
      connection.room = room;
      hub.seat(connection);
      if (room) {
        connection.send(
          JSON.stringify({ type: 'joined', room } satisfies ServerEvent),
        );
      }
    } catch {
      peer.socket.close(CLOSE_BROKE_RULES, 'malformed_request');
    }
    if (++peer.frames > MAX_FRAMES_PER_HEARTBEAT) {
      peer.socket.terminate();
    }
  };

  const admit = (
    socket: WebSocket,
    caller: Caller,
    token: string | undefined,
  ): void => {
    const peer: Peer = { socket, token, answeredPing: true, frames: 0 };
    const connection: Connection = {
      caller,
      room: null,
      send: json => {
        if (caller.tokenExpiresAt <= clock.now().getTime()) {
          socket.close(CLOSE_SIGNED_OUT);
        } else if (socket.bufferedAmount > MAX_UNSENT_BYTES) {
          // A reader this far behind reconnects and refetches instead of filling memory.
          socket.terminate();
        } else {
          socket.send(json);
        }
      },
    };
    peers.set(connection, peer);
    hub.seat(connection);
    socket.on('message', data => receive(connection, peer, data));
    socket.on('pong', () => (peer.answeredPing = true));
    socket.on('error', () => socket.terminate());
    socket.on('close', () => {
      peers.delete(connection);
      hub.remove(connection);
    });
  };

  server.on('upgrade', async (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    const token = tokenOf(request);
    try {
      const caller = await authenticator.authenticate(token);
      sockets.handleUpgrade(request, stream, head, socket =>
        admit(socket, caller, token),
      );
    } catch (error) {
      const status =
        error instanceof Refusal
          ? '401 Unauthorized'
          : '503 Service Unavailable';
      stream.end(`HTTP/1.1 ${status}\r\nConnection: close\r\n\r\n`, () =>
        stream.destroy(),
      );
    }
  });

  authenticator.onChange(memberId => {
    for (const connection of hub.connectionsOf(`member:${memberId}`)) {
      // Staff events stop before the database has confirmed the role.
      connection.caller = { ...connection.caller, role: 'member' };
      hub.seat(connection);
      recheck(connection);
    }
  });
  bus.onGap(() => peers.forEach(peer => peer.socket.close(CLOSE_COME_BACK)));

  const heartbeat = setInterval(() => {
    for (const [connection, peer] of peers) {
      if (!peer.answeredPing) {
        peer.socket.terminate();
        continue;
      }
      peer.answeredPing = false;
      peer.frames = 0;
      peer.socket.ping();
      // The app cannot see pings, and needs its own proof that the line is alive.
      connection.send(HEARTBEAT);
    }
  }, HEARTBEAT_SECONDS * 1000).unref();

  return () => {
    clearInterval(heartbeat);
    sockets.close();
    peers.forEach(peer => peer.socket.terminate());
  };
};
