import { z } from 'zod';
import {
  doneSchema,
  idParams,
  idSchema,
  pageOf,
  serialCursor,
} from '../common';
import type { Route } from '../route';
import {
  MAX_BODY_WITH_IMAGES,
  categorySchema,
  linkedItemSchema,
  newMessageSchema,
  newTicketSchema,
  ticketAboutSchema,
  ticketSchema,
  ticketSummarySchema,
} from './schemas';

const anyMember = { access: 'member', whileLocked: true } as const;

export const supportRoutes = {
  list: {
    ...anyMember,
    summary: 'List my tickets, latest news first',
    method: 'GET',
    path: '/tickets',
    query: z.object({ cursor: serialCursor }),
    response: pageOf(ticketSummarySchema),
  },
  unread: {
    ...anyMember,
    summary: 'Count my tickets with unread news',
    method: 'GET',
    path: '/support/unread',
    response: z.object({ count: z.int() }),
  },
  wait: {
    ...anyMember,
    summary: 'How long a first reply takes',
    method: 'GET',
    path: '/support/wait',
    response: z.object({
      /** The median of recent tickets, if there are any. */
      typicalMinutes: z.number().nullable(),
      promisedHours: z.int(),
    }),
  },
  prefill: {
    ...anyMember,
    summary: 'What a ticket about an attempt, step, entry or withdrawal holds',
    method: 'GET',
    path: '/support/prefill',
    query: ticketAboutSchema,
    response: z.object({
      item: linkedItemSchema,
      category: categorySchema,
      isClaim: z.boolean(),
      /** The ticket that already covers it. */
      ticketId: idSchema.nullable(),
    }),
  },
  open: {
    ...anyMember,
    summary: 'Open a ticket. A repeated claim joins the first',
    method: 'POST',
    path: '/tickets',
    body: newTicketSchema,
    maxBodyBytes: MAX_BODY_WITH_IMAGES,
    response: ticketSchema,
  },
  ticket: {
    ...anyMember,
    summary: 'One of my tickets, with its thread',
    method: 'GET',
    path: '/tickets/:id',
    params: idParams,
    response: ticketSchema,
  },
  write: {
    ...anyMember,
    summary: 'Add a message. A long-closed ticket continues in a new one',
    method: 'POST',
    path: '/tickets/:id/messages',
    params: idParams,
    body: newMessageSchema,
    maxBodyBytes: MAX_BODY_WITH_IMAGES,
    response: ticketSchema,
  },
  markRead: {
    ...anyMember,
    summary: 'Mark a thread as read up to a message or event',
    method: 'POST',
    path: '/tickets/:id/read',
    params: idParams,
    body: z.object({ seq: z.int().min(0) }),
    response: doneSchema,
  },
  close: {
    ...anyMember,
    summary: 'Close my ticket',
    method: 'POST',
    path: '/tickets/:id/close',
    params: idParams,
    response: ticketSchema,
  },
  rate: {
    ...anyMember,
    summary: 'Rate the help, once',
    method: 'POST',
    path: '/tickets/:id/rating',
    params: idParams,
    body: z.object({ stars: z.int().min(1).max(5) }),
    response: ticketSchema,
  },
  image: {
    ...anyMember,
    summary: 'An image of a ticket, as a data URI',
    method: 'GET',
    path: '/support/images/:id',
    params: idParams,
    response: z.object({ uri: z.string(), aspectRatio: z.number() }),
  },
} as const satisfies Record<string, Route>;
