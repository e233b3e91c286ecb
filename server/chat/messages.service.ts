import type { ChatMessage, ReportReason } from '../../contract/chat/schemas';
import type { Language } from '../../contract/languages';
import { getMember } from '../accounts/members.queries';
import type { Caller } from '../libs/caller';
import type { Core } from '../libs/core';
import type { Transaction } from '../libs/database';
import { Refusal, orNotFound } from '../libs/refusal';
import type { Announce } from './delivery.service';
import { insertMessage, lockMessage } from './messages.queries';
import { insertReport } from './reports.queries';

export interface Messages {
  send(
    tx: Transaction,
    author: Caller,
    room: Language,
    body: string,
  ): Promise<Omit<ChatMessage, 'body'>>;
  report(
    tx: Transaction,
    reporterId: string,
    messageId: number,
    reason: ReportReason,
  ): Promise<void>;
}

export const createMessages = (
  { clock, hub }: Core,
  announce: Announce,
): Messages => ({
  send: async (tx, author, room, body) => {
    const now = clock.now();
    const sent = await insertMessage(tx, author.id, room, body, now);
    if (!sent) {
      const { mutedUntil } = await getMember(tx, author.id);
      throw new Refusal('muted', { until: mutedUntil ?? now.toISOString() });
    }
    announce(tx, { id: sent.id, room });
    return {
      id: sent.id,
      room,
      authorId: author.id,
      authorName: author.displayName,
      fromModerator: author.role === 'moderator',
      deleted: false,
      at: now.toISOString(),
    };
  },
  report: async (tx, reporterId, messageId, reason) => {
    const { authorId, deleted } = orNotFound(await lockMessage(tx, messageId));
    if (authorId === reporterId) {
      throw new Refusal('forbidden');
    }
    if (!deleted && (await insertReport(tx, messageId, reporterId, reason))) {
      hub.publish(tx, 'role:moderator', { type: 'moderation' });
    }
  },
});
