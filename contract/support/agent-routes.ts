import { z } from 'zod';
import {
  countrySchema,
  doneSchema,
  idParams,
  idSchema,
  pageOf,
  serialCursor,
  typedText,
} from '../common';
import { ledgerEntrySchema } from '../ledger/schemas';
import type { Route } from '../route';
import {
  actionOutcomeSchema,
  agentTicketSchema,
  colleagueSchema,
  deskSchema,
  queueFilterSchema,
  queueItemSchema,
  replySchema,
  savedReplySchema,
  statusChangeSchema,
  topicsSchema,
} from './agent-schemas';
import { presenceSchema } from './events';
import { evidenceSchema, memberFileSchema } from './evidence';
import { MAX_FOLLOW_UP_DAYS, MAX_MESSAGE } from './rules';
import { MAX_BODY_WITH_IMAGES } from './schemas';

const read = { method: 'GET', access: 'agent' } as const;
const readOfTicket = { ...read, params: idParams } as const;

const action = {
  method: 'POST',
  access: 'agent',
  params: idParams,
  response: actionOutcomeSchema,
} as const;

export const agentRoutes = {
  queue: {
    ...read,
    summary: 'List the queue, longest wait first, or search every ticket',
    path: '/agent/tickets',
    query: queueFilterSchema,
    response: pageOf(queueItemSchema),
  },
  desk: {
    ...read,
    summary: "The queue's counts and figures",
    path: '/agent/desk',
    response: deskSchema,
  },
  colleagues: {
    ...read,
    summary: 'List the agents',
    path: '/agent/colleagues',
    response: pageOf(colleagueSchema),
  },
  takeNext: {
    summary:
      'Take the longest-waiting ticket that is unassigned or has come back to me',
    method: 'POST',
    path: '/agent/next-ticket',
    access: 'agent',
    body: topicsSchema,
    response: actionOutcomeSchema,
  },
  ticket: {
    ...readOfTicket,
    summary: 'A ticket with its thread, notes and history',
    path: '/agent/tickets/:id',
    response: agentTicketSchema,
  },
  evidence: {
    ...readOfTicket,
    summary: "What is known of a ticket's item, and the room for a credit",
    path: '/agent/tickets/:id/evidence',
    response: evidenceSchema,
  },
  member: {
    ...readOfTicket,
    summary: "A ticket's member and their other tickets",
    path: '/agent/tickets/:id/member',
    response: memberFileSchema,
  },
  ledger: {
    ...readOfTicket,
    summary: "The ledger of a ticket's member, newest first",
    path: '/agent/tickets/:id/ledger',
    query: z.object({ cursor: serialCursor }),
    response: pageOf(ledgerEntrySchema),
  },
  savedReplies: {
    ...readOfTicket,
    summary: "The saved replies, filled in and in the ticket's language",
    path: '/agent/tickets/:id/saved-replies',
    response: pageOf(savedReplySchema),
  },
  presence: {
    ...action,
    summary: 'Tell the other agents that I have a ticket open',
    path: '/agent/tickets/:id/presence',
    body: z.object({ presence: presenceSchema }),
    response: doneSchema,
  },
  reply: {
    ...action,
    summary: 'Reply, and optionally close',
    path: '/agent/tickets/:id/replies',
    body: replySchema,
    maxBodyBytes: MAX_BODY_WITH_IMAGES,
  },
  note: {
    ...action,
    summary: 'Add an internal note',
    path: '/agent/tickets/:id/notes',
    body: z.object({ body: typedText(MAX_MESSAGE) }),
  },
  credit: {
    ...action,
    summary: 'Credit the member',
    path: '/agent/tickets/:id/credits',
    body: z.object({ coins: z.int().min(1) }),
  },
  status: {
    ...action,
    summary: 'Change the status',
    path: '/agent/tickets/:id/status',
    body: statusChangeSchema,
  },
  wait: {
    ...action,
    summary: 'Wait for the partner, and follow up after some days',
    path: '/agent/tickets/:id/wait',
    body: z.object({ days: z.int().min(1).max(MAX_FOLLOW_UP_DAYS) }),
  },
  assign: {
    ...action,
    summary: 'Take, hand over or release',
    path: '/agent/tickets/:id/assignment',
    body: z.object({ agentId: idSchema.nullable() }),
  },
  country: {
    ...action,
    summary: "Change the member's country",
    path: '/agent/tickets/:id/country',
    body: z.object({ country: countrySchema }),
  },
  decide: {
    ...action,
    summary: "Approve or decline the ticket's held withdrawal",
    path: '/agent/tickets/:id/decision',
    body: z.object({ approve: z.boolean() }),
  },
} as const satisfies Record<string, Route>;
