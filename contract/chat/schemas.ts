import { z } from 'zod';
import { idSchema, instantSchema, typedText } from '../common';
import { languageSchema } from '../languages';

/** In code points. */
export const CHAT_MESSAGE_LIMIT = 500;

export const chatBodySchema = typedText(CHAT_MESSAGE_LIMIT).refine(
  body => /[^\p{Z}\p{Cc}\p{Cf}]/u.test(body),
  'Holds nothing visible',
);

/** Later messages have higher ids. */
export const messageIdSchema = z.int().positive();

export const chatMessageSchema = z.object({
  id: messageIdSchema,
  room: languageSchema,
  authorId: idSchema,
  authorName: z.string(),
  fromModerator: z.boolean(),
  /** Empty once deleted. */
  body: z.string(),
  deleted: z.boolean(),
  at: instantSchema,
});
export type ChatMessage = z.output<typeof chatMessageSchema>;

export const reportReasonSchema = z.enum(['spam', 'abuse', 'scam', 'other']);
export type ReportReason = z.output<typeof reportReasonSchema>;

export const reportedMessageSchema = chatMessageSchema.extend({
  reportCount: z.int(),
  reasons: z.array(reportReasonSchema),
  authorMuted: z.boolean(),
});
export type ReportedMessage = z.output<typeof reportedMessageSchema>;

export const chatMemberSchema = z.object({ id: idSchema, name: z.string() });
export type ChatMember = z.output<typeof chatMemberSchema>;

export const mutedMemberSchema = chatMemberSchema.extend({
  mutedUntil: instantSchema,
});
export type MutedMember = z.output<typeof mutedMemberSchema>;

export const moderationSchema = z.object({
  id: z.int(),
  action: z.enum(['delete', 'dismiss', 'mute', 'unmute']),
  /** Null once the moderator's account is erased. */
  moderatorName: z.string().nullable(),
  memberName: z.string(),
  /** How long a mute was for. */
  minutes: z.int().nullable(),
  at: instantSchema,
});
export type Moderation = z.output<typeof moderationSchema>;
