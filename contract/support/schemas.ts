import { z } from 'zod';
import { colorSchema, idSchema, instantSchema, typedText } from '../common';
import { sourceSchema } from '../ledger/schemas';
import type { Attempt } from '../surveys/attempts';
import { topicSchema } from '../surveys/topics';
import { MAX_IMAGES, MAX_IMAGE_BYTES, MAX_MESSAGE, MAX_SUBJECT } from './rules';

export const categorySchema = z.enum([
  'missing_coins',
  'reversed_reward',
  'withdrawal',
  'account',
  'other',
]);
export type Category = z.output<typeof categorySchema>;

export const ticketStatusSchema = z.enum(['open', 'answered', 'closed']);
export type TicketStatus = z.output<typeof ticketStatusSchema>;

/** `id` is the attempt's, ledger entry's, withdrawal's or offer click's. */
export const ticketAboutSchema = z.object({
  kind: z.enum(['attempt', 'entry', 'withdrawal', 'offerStep']),
  id: idSchema,
  step: typedText(200, 0).optional(),
});
export type TicketAbout = z.output<typeof ticketAboutSchema>;

/** What a ticket is about, as it stood when the ticket was opened. */
export const linkedItemSchema = ticketAboutSchema.extend({
  title: z.string().nullable(),
  coins: z.int(),
  at: instantSchema,
  partnerName: z.string().optional(),
  color: colorSchema.optional(),
  reference: z.string().optional(),
  topic: topicSchema.optional(),
  minutes: z.number().optional(),
  source: sourceSchema.optional(),
  surveyId: z.string().optional(),
});
export type LinkedItem = z.output<typeof linkedItemSchema>;

export const itemOfAttempt = (attempt: Attempt): LinkedItem => ({
  kind: 'attempt',
  id: attempt.id,
  title: attempt.title,
  coins: attempt.coins,
  at: attempt.startedAt,
  partnerName: attempt.partnerName,
  color: attempt.brandColor,
  reference: attempt.reference,
  topic: attempt.topic,
  minutes: Math.round(attempt.secondsSpent / 60),
});

/** JPEG, PNG or WebP files, each in base64. */
const imagesSchema = z.array(z.string()).max(MAX_IMAGES).default([]);

/** Base64 takes four bytes for every three; the rest is room for the text. */
export const MAX_BODY_WITH_IMAGES =
  (MAX_IMAGES * MAX_IMAGE_BYTES * 4) / 3 + 128 * 1024;

export const ticketFieldsSchema = z.object({
  subject: typedText(MAX_SUBJECT).overwrite(text => text.replace(/\s+/g, ' ')),
  category: categorySchema,
  message: typedText(MAX_MESSAGE),
});
export type TicketFields = z.output<typeof ticketFieldsSchema>;

export const newTicketSchema = ticketFieldsSchema.extend({
  /** Short for `about` with the kind `attempt`. */
  attemptId: idSchema.nullish(),
  about: ticketAboutSchema.optional(),
  images: imagesSchema,
});
export type NewTicket = z.output<typeof newTicketSchema>;

export const newMessageSchema = z
  .object({ body: typedText(MAX_MESSAGE, 0), images: imagesSchema })
  .refine(({ body, images }) => body || images.length > 0, {
    path: ['body'],
    error: 'Write a message or attach an image',
  });

/** `seq` orders a ticket's messages, events and notes among each other. */
export const threadPartSchema = z.object({ seq: z.int(), at: instantSchema });

const messageSchema = threadPartSchema.extend({
  id: idSchema,
  body: z.string(),
  /** Null on the member's own messages. */
  agentName: z.string().nullable(),
  imageIds: z.array(idSchema),
});
export type TicketMessage = z.output<typeof messageSchema>;

/** The events that a member sees. */
export const sharedEventKindSchema = z.enum([
  'credited',
  'partner_confirmed',
  'waiting',
  'followed_up',
  'country_changed',
  'held',
  'approved',
  'declined',
  'cancelled',
  'closed',
  'expired',
  'reopened',
]);

export const isSharedEvent = ({ kind }: { kind: string }): boolean =>
  sharedEventKindSchema.options.some(shared => shared === kind);

export const ticketEventSchema = threadPartSchema.extend({
  kind: sharedEventKindSchema,
  coins: z.int().nullable(),
  until: instantSchema.nullable(),
});
export type TicketEvent = z.output<typeof ticketEventSchema>;

export const ticketHeadSchema = z.object({
  id: idSchema,
  number: z.int(),
  subject: z.string(),
  category: categorySchema,
  status: ticketStatusSchema,
  /** Set while the ticket waits for a partner. */
  followUpAt: instantSchema.nullable(),
});
export type TicketHead = z.output<typeof ticketHeadSchema>;

export const ticketSummarySchema = ticketHeadSchema.extend({
  /** The start of the newest message. */
  preview: z.string(),
  unread: z.boolean(),
  updatedAt: instantSchema,
});
export type TicketSummary = z.output<typeof ticketSummarySchema>;

export const threadSchema = ticketHeadSchema.extend({
  item: linkedItemSchema.nullable(),
  /** The closed ticket that this one continues. */
  follows: z.object({ id: idSchema, number: z.int() }).nullable(),
  /** Its withdrawal waits for an agent, so it cannot close. */
  held: z.boolean(),
  rating: z.int().nullable(),
  messages: z.array(messageSchema),
});

export const ticketSchema = threadSchema.extend({
  events: z.array(ticketEventSchema),
  unread: z.boolean(),
  /** When it closes unless the member replies. */
  closesAt: instantSchema.nullable(),
  closedAt: instantSchema.nullable(),
});
export type Ticket = z.output<typeof ticketSchema>;
