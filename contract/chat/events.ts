import { z } from 'zod';
import { instantSchema } from '../common';
import { languageSchema } from '../languages';
import { chatMessageSchema, messageIdSchema } from './schemas';

export const chatEvents = [
  /** From here on the socket hears the room, so history fetched after this leaves no gap. */
  z.object({ type: z.literal('joined'), room: languageSchema }),
  z.object({ type: z.literal('message'), message: chatMessageSchema }),
  z.object({ type: z.literal('deleted'), id: messageIdSchema }),
  /** To the member alone. Null means that the mute was lifted. */
  z.object({ type: z.literal('muted'), mutedUntil: instantSchema.nullable() }),
  /** To moderators: the reports, the mutes or the log changed. */
  z.object({ type: z.literal('moderation') }),
] as const;

export const chatFrames = [
  z.object({ type: z.literal('join'), room: languageSchema.nullable() }),
] as const;
