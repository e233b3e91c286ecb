import { z } from 'zod';
import { idSchema, instantSchema, typedText } from '../common';
import { languageSchema } from '../languages';
import { MAX_SEARCH } from './rules';
import {
  categorySchema,
  newMessageSchema,
  sharedEventKindSchema,
  threadPartSchema,
  threadSchema,
  ticketEventSchema,
  ticketHeadSchema,
  ticketStatusSchema,
} from './schemas';

export const topicsSchema = z.object({
  category: categorySchema.optional(),
  language: languageSchema.optional(),
});
export type Topics = z.output<typeof topicsSchema>;

export const queueViewSchema = z.enum(['mine', 'unassigned', 'all']);
export const queueStatusSchema = z.enum([
  'open',
  'answered',
  'waiting',
  'closed',
]);

export const queueFilterSchema = topicsSchema.extend({
  view: queueViewSchema.default('all'),
  status: queueStatusSchema.default('open'),
  /** A number, email, reference or words. It searches every ticket, whatever the other filters say. */
  q: typedText(MAX_SEARCH, 0).optional(),
  cursor: z
    .string()
    .regex(/^-?\d{1,15}_\d{1,9}$/)
    .optional(),
});
export type QueueFilter = z.output<typeof queueFilterSchema>;

const forAgents = {
  language: languageSchema,
  languageName: z.string(),
  assigneeName: z.string().nullable(),
  /** When the reply clock runs out; null while it is stopped. */
  replyDueAt: instantSchema.nullable(),
};

export const queueItemSchema = ticketHeadSchema.extend({
  ...forAgents,
  preview: z.string(),
  held: z.boolean(),
  vipTier: z.int(),
});
export type QueueItem = z.output<typeof queueItemSchema>;

export const deskSchema = z.object({
  open: z.record(z.enum([...queueViewSchema.options, 'overdue']), z.int()),
  /** The median of recent tickets. */
  firstReplyMinutes: z.number().nullable(),
  /** The share of recent ratings with four or five stars. */
  satisfaction: z.number().nullable(),
  languageNames: z.record(languageSchema, z.string()),
});
export type Desk = z.output<typeof deskSchema>;

const auditEventSchema = ticketEventSchema.extend({
  kind: z.enum([
    ...sharedEventKindSchema.options,
    'assigned',
    'released',
    'lapsed',
    'marked_open',
    'marked_answered',
  ]),
  /** Null for what happened by itself. */
  actorName: z.string().nullable(),
  assigneeName: z.string().nullable(),
  /** Before and after. */
  countries: z.tuple([z.string(), z.string()]).nullable(),
});
export type AuditEvent = z.output<typeof auditEventSchema>;
export type EventKind = AuditEvent['kind'];

const noteSchema = threadPartSchema.extend({
  body: z.string(),
  agentName: z.string(),
});
export type Note = z.output<typeof noteSchema>;

export const agentTicketSchema = threadSchema.extend({
  ...forAgents,
  memberId: idSchema,
  memberName: z.string(),
  assigneeId: idSchema.nullable(),
  events: z.array(auditEventSchema),
  notes: z.array(noteSchema),
});
export type AgentTicket = z.output<typeof agentTicketSchema>;

// It is stored for the agent's retries, where the member's erasure would not reach it.
export const actionOutcomeSchema = ticketHeadSchema
  .pick({ id: true, status: true })
  .extend({ lastMessageId: idSchema.nullable() });
export type ActionOutcome = z.output<typeof actionOutcomeSchema>;

/** Null only for a ticket with no message yet. */
const lastSeenMessageId = idSchema.nullable().default(null);

export const replySchema = newMessageSchema.safeExtend({
  lastSeenMessageId,
  close: z.boolean().default(false),
});
export type Reply = z.output<typeof replySchema>;

export const statusChangeSchema = z.object({
  status: ticketStatusSchema,
  lastSeenMessageId,
});
export type StatusChange = z.output<typeof statusChangeSchema>;

export const colleagueSchema = z.object({ id: idSchema, name: z.string() });
export type Colleague = z.output<typeof colleagueSchema>;

export const replyOccasionSchema = z.enum([
  'credit',
  'wait',
  'decline',
  'country',
]);
export type ReplyOccasion = z.output<typeof replyOccasionSchema>;

export const savedReplySchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  after: replyOccasionSchema.optional(),
});
export type SavedReply = z.output<typeof savedReplySchema>;
