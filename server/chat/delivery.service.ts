import type { Language } from '../../contract/languages';
import type { ServerEvent } from '../../contract/socket';
import { createBatcher } from '../libs/batcher';
import type { Core } from '../libs/core';
import type { Transaction } from '../libs/database';
import { findMessagesWithBlockers } from './messages.queries';

interface Change {
  id: number;
  room: Language;
}

/** Tells a room, once `tx` has committed, that a message was sent or deleted. */
export type Announce = (tx: Transaction, change: Change) => void;

const MAX_BATCH = 200;

/**
 * Only ids cross the bus. Each process reads the messages as they are now, one
 * batch after another, so a text can never follow the news of its deletion.
 */
export const createAnnouncer = ({ db, bus, hub, log }: Core): Announce => {
  const tell = (
    room: Language,
    event: ServerEvent,
    except?: string[],
  ): void => {
    const json = JSON.stringify(event);
    const skipped = new Set(except);
    for (const connection of hub.connectionsOf(`room:${room}`)) {
      if (!skipped.has(connection.caller.id)) {
        connection.send(json);
      }
    }
  };

  const deliver = createBatcher(MAX_BATCH, async (ids: number[]) => {
    const found = await findMessagesWithBlockers(db, ids);
    for (const { blockerIds, ...message } of found) {
      if (message.deleted) {
        tell(message.room, { type: 'deleted', id: message.id });
      } else {
        tell(message.room, { type: 'message', message }, blockerIds);
      }
    }
    return ids;
  });

  const changes = bus.topic<Change>('chat');
  changes.listen(({ id, room }) => {
    if (hub.connectionsOf(`room:${room}`).length > 0) {
      deliver(id).catch((err: unknown) => {
        log.warn({ err }, 'Could not deliver a chat message');
        // Makes the room fetch what it missed.
        tell(room, { type: 'joined', room });
      });
    }
  });

  return (tx, change) => tx.afterCommit(() => changes.send(change));
};
