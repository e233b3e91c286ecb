import type { Role } from '../../contract/accounts/schemas';
import type { ClientFrame, ServerEvent } from '../../contract/socket';
import type { Bus } from './bus';
import type { Caller } from './caller';
import type { Transaction } from './database';

export type Audience =
  'everyone' | `member:${string}` | `role:${Role}` | `room:${string}`;

export interface Connection {
  caller: Caller;
  room: ClientFrame['room'];
  send(json: string): void;
}

/** Decides which sockets hear which events. */
export interface Hub {
  /** Reaches the audience on every process, once `tx` has committed. */
  publish(tx: Transaction, audience: Audience, event: ServerEvent): void;
  /** The audience's sockets on this process alone. */
  connectionsOf(audience: Audience): Connection[];
  /** Seats a connection by its caller and room. Call it again when either changes. */
  seat(connection: Connection): void;
  remove(connection: Connection): void;
}

const audiencesOf = ({ caller, room }: Connection): Audience[] =>
  caller.locked
    ? [`member:${caller.id}`]
    : [
        `member:${caller.id}`,
        'everyone',
        `role:${caller.role}`,
        ...(room ? [`room:${room}` as const] : []),
      ];

export const createHub = (bus: Bus): Hub => {
  const audiences = new Map<Audience, Set<Connection>>();
  const seats = new Map<Connection, Audience[]>();
  const events = bus.topic<[Audience, ServerEvent]>('event');

  events.listen(([audience, event]) => {
    const listeners = audiences.get(audience);
    if (listeners) {
      const json = JSON.stringify(event);
      listeners.forEach(connection => connection.send(json));
    }
  });

  const remove = (connection: Connection): void => {
    for (const audience of seats.get(connection) ?? []) {
      const listeners = audiences.get(audience);
      if (listeners?.delete(connection) && listeners.size === 0) {
        audiences.delete(audience);
      }
    }
    seats.delete(connection);
  };

  return {
    publish: (tx, audience, event) =>
      tx.afterCommit(() => events.send([audience, event])),
    connectionsOf: audience => [...(audiences.get(audience) ?? [])],
    seat: connection => {
      remove(connection);
      const joined = audiencesOf(connection);
      seats.set(connection, joined);
      for (const audience of joined) {
        audiences.set(
          audience,
          (audiences.get(audience) ?? new Set<Connection>()).add(connection),
        );
      }
    },
    remove,
  };
};
