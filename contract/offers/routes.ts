import { z } from 'zod';
import {
  idParams,
  idSchema,
  pageOf,
  serialCursor,
  slugSchema,
} from '../common';
import type { Route } from '../route';
import {
  offerCategorySchema,
  offerDetailSchema,
  offerSchema,
  startedOfferSchema,
} from './schemas';

export const offerRoutes = {
  list: {
    summary:
      "List the offers in the member's country that they have not started",
    method: 'GET',
    path: '/offers',
    access: 'member',
    query: z.object({
      category: offerCategorySchema.optional(),
      cursor: serialCursor,
    }),
    response: pageOf(offerSchema).extend({ startedCount: z.int() }),
  },
  detail: {
    summary: 'One offer; once started, as it was then, with its progress',
    method: 'GET',
    path: '/offers/:id',
    access: 'member',
    params: idParams,
    response: offerDetailSchema,
  },
  click: {
    summary: "Start or continue an offer, and get the partner's link",
    method: 'POST',
    path: '/offers/:id/click',
    access: 'member',
    params: idParams,
    body: z.object({
      /** The version that the member was shown. */
      version: z.string().max(64).optional(),
    }),
    response: z.object({ id: idSchema, url: z.string() }),
  },
  started: {
    summary: 'List the offers that the member has started, newest first',
    method: 'GET',
    path: '/offer-clicks',
    access: 'member',
    query: z.object({ cursor: serialCursor }),
    response: pageOf(startedOfferSchema),
  },
  offerwall: {
    summary: "The id that a partner's offerwall knows the member by",
    method: 'GET',
    path: '/offerwalls/:partnerId',
    access: 'member',
    params: z.object({ partnerId: slugSchema }),
    response: z.object({ alias: z.string() }),
  },
} as const satisfies Record<string, Route>;
