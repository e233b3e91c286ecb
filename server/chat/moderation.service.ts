import { addMinutes } from 'date-fns';
import type { MutedMember } from '../../contract/chat/schemas';
import type { Core } from '../libs/core';
import type { Transaction } from '../libs/database';
import { Refusal, orNotFound } from '../libs/refusal';
import type { Announce } from './delivery.service';
import { lockMessage, wipeMessage } from './messages.queries';
import {
  insertModeration,
  liftMute,
  setMute,
  type NewModeration,
} from './moderation.queries';
import { closeReports } from './reports.queries';

type Act<Target> = (
  tx: Transaction,
  moderatorId: string,
  target: Target,
) => Promise<void>;

/** Whatever changes something is logged. Doing it a second time changes nothing. */
export interface Moderator {
  deleteMessage: Act<number>;
  dismissReports: Act<number>;
  mute(
    tx: Transaction,
    moderatorId: string,
    memberId: string,
    minutes: number,
  ): Promise<MutedMember>;
  unmute: Act<string>;
}

export const createModerator = (
  { clock, hub }: Core,
  announce: Announce,
): Moderator => {
  const record = (tx: Transaction, moderation: NewModeration): void => {
    tx.pipeline(insertModeration(tx, moderation, clock.now()));
    hub.publish(tx, 'role:moderator', { type: 'moderation' });
  };

  return {
    deleteMessage: async (tx, moderatorId, messageId) => {
      const message = orNotFound(await lockMessage(tx, messageId));
      if (message.deleted) {
        return;
      }
      tx.pipeline(wipeMessage(tx, messageId));
      tx.pipeline(closeReports(tx, messageId));
      const memberId = message.authorId;
      record(tx, { action: 'delete', moderatorId, memberId, messageId });
      announce(tx, { id: messageId, room: message.room });
    },
    dismissReports: async (tx, moderatorId, messageId) => {
      const memberId = orNotFound(await lockMessage(tx, messageId)).authorId;
      if (await closeReports(tx, messageId)) {
        record(tx, {
          action: 'dismiss',
          moderatorId,
          memberId,
          messageId,
        });
      }
    },
    mute: async (tx, moderatorId, memberId, minutes) => {
      const { role, ...muted } = orNotFound(
        await setMute(tx, memberId, addMinutes(clock.now(), minutes)),
      );
      if (role === 'moderator') {
        throw new Refusal('cannot_mute_moderator');
      }
      record(tx, { action: 'mute', moderatorId, memberId, minutes });
      const { mutedUntil } = muted;
      hub.publish(tx, `member:${memberId}`, { type: 'muted', mutedUntil });
      return muted;
    },
    unmute: async (tx, moderatorId, memberId) => {
      if (await liftMute(tx, memberId, clock.now())) {
        record(tx, { action: 'unmute', moderatorId, memberId });
        hub.publish(tx, `member:${memberId}`, {
          type: 'muted',
          mutedUntil: null,
        });
      }
    },
  };
};
