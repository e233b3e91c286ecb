import { z } from 'zod';
import { doneSchema, idParams, pageOf, serialCursor } from '../common';
import { languageSchema } from '../languages';
import type { Route } from '../route';
import {
  chatBodySchema,
  chatMemberSchema,
  chatMessageSchema,
  messageIdSchema,
  moderationSchema,
  mutedMemberSchema,
  reportReasonSchema,
  reportedMessageSchema,
} from './schemas';

const MAX_MUTE_MINUTES = 365 * 24 * 60;

const roomParams = z.object({ room: languageSchema });
const messageParams = z.object({
  id: z.coerce.number<number>().pipe(messageIdSchema),
});
const pageQuery = z.object({ cursor: serialCursor });

export const chatRoutes = {
  history: {
    summary: "List a room's messages, newest first",
    method: 'GET',
    path: '/chat/rooms/:room/messages',
    access: 'member',
    params: roomParams,
    query: pageQuery,
    response: pageOf(chatMessageSchema),
  },
  send: {
    summary: 'Send a message to a room',
    method: 'POST',
    path: '/chat/rooms/:room/messages',
    access: 'member',
    params: roomParams,
    body: z.object({ body: chatBodySchema }),
    // The reply is stored for retries, where its text would outlive a deletion.
    response: chatMessageSchema.omit({ body: true }),
  },
  report: {
    summary: 'Report a message to the moderators',
    method: 'POST',
    path: '/chat/messages/:id/reports',
    access: 'member',
    params: messageParams,
    body: z.object({ reason: reportReasonSchema.default('other') }),
    response: doneSchema,
  },
  blocks: {
    summary: 'List the members whom the caller has blocked',
    method: 'GET',
    path: '/chat/blocks',
    access: 'member',
    query: pageQuery,
    response: pageOf(chatMemberSchema),
  },
  block: {
    summary: "Hide a member's messages from the caller",
    method: 'PUT',
    path: '/chat/blocks/:id',
    access: 'member',
    params: idParams,
    response: doneSchema,
  },
  unblock: {
    summary: 'Undo a block',
    method: 'DELETE',
    path: '/chat/blocks/:id',
    access: 'member',
    params: idParams,
    response: doneSchema,
  },
  deleteMessage: {
    summary: "Remove a message's text for good",
    method: 'DELETE',
    path: '/chat/messages/:id',
    access: 'moderator',
    params: messageParams,
    response: doneSchema,
  },
  reports: {
    summary: 'List the messages with open reports, oldest first',
    method: 'GET',
    path: '/chat/reports',
    access: 'moderator',
    query: pageQuery,
    response: pageOf(reportedMessageSchema),
  },
  dismissReports: {
    summary: "Close a message's reports and keep the message",
    method: 'DELETE',
    path: '/chat/messages/:id/reports',
    access: 'moderator',
    params: messageParams,
    response: doneSchema,
  },
  mutes: {
    summary: 'List the members who are muted now',
    method: 'GET',
    path: '/chat/mutes',
    access: 'moderator',
    query: pageQuery,
    response: pageOf(mutedMemberSchema),
  },
  mute: {
    summary: 'Mute a member in every room',
    method: 'PUT',
    path: '/chat/mutes/:id',
    access: 'moderator',
    params: idParams,
    body: z.object({ minutes: z.int().min(1).max(MAX_MUTE_MINUTES) }),
    response: mutedMemberSchema,
  },
  unmute: {
    summary: 'Lift a mute',
    method: 'DELETE',
    path: '/chat/mutes/:id',
    access: 'moderator',
    params: idParams,
    response: doneSchema,
  },
  log: {
    summary: 'List what moderators have done, newest first',
    method: 'GET',
    path: '/chat/log',
    access: 'moderator',
    query: pageQuery,
    response: pageOf(moderationSchema),
  },
} as const satisfies Record<string, Route>;
