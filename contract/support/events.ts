import { z } from 'zod';
import { idSchema } from '../common';

const ticketNewsSchema = z.enum(['reply', 'update', 'reminder']);
export type TicketNews = z.output<typeof ticketNewsSchema>;

export const presenceSchema = z.enum(['viewing', 'typing', 'left']);
export type Presence = z.output<typeof presenceSchema>;

export const supportEvents = [
  /** To the ticket's member. */
  z.object({
    type: z.literal('ticket'),
    id: idSchema,
    number: z.int(),
    /** Null for a change that is not worth a notification. */
    news: ticketNewsSchema.nullable(),
    preview: z.string(),
  }),
  /** To agents: a ticket has changed. */
  z.object({ type: z.literal('queue'), id: idSchema }),
  /** To agents: who has a ticket open. */
  z.object({
    type: z.literal('presence'),
    id: idSchema,
    agentId: idSchema,
    agentName: z.string(),
    presence: presenceSchema,
  }),
] as const;
