import { z } from 'zod';
import {
  idParams,
  pageOf,
  serialCursor,
  slugSchema,
  typedText,
} from '../common';
import type { Route } from '../route';
import { MAX_DESTINATION_LENGTH } from './destination';
import { MAX_WITHDRAWAL_COINS } from './rules';
import {
  decimalSchema,
  giftCardSchema,
  localRateSchema,
  payoutMethodSchema,
  withdrawalSchema,
  withdrawalSummarySchema,
} from './schemas';

export const payoutRoutes = {
  localRate: {
    summary: "The member's local currency and its daily rate",
    method: 'GET',
    path: '/rate',
    access: 'member',
    whileLocked: true,
    response: localRateSchema,
  },
  methods: {
    summary: "The payout methods of the member's country",
    method: 'GET',
    path: '/payout-methods',
    access: 'member',
    response: pageOf(payoutMethodSchema),
  },
  withdraw: {
    summary: 'Request a withdrawal, which takes the coins at once',
    method: 'POST',
    path: '/withdrawals',
    access: 'member',
    body: z.object({
      method: typedText(40),
      destination: typedText(MAX_DESTINATION_LENGTH, 0),
      coins: z.int().max(MAX_WITHDRAWAL_COINS),
      /** The net sum that the member was shown. The request is refused if that has changed. */
      quotedAmount: decimalSchema.optional(),
    }),
    response: withdrawalSchema,
  },
  list: {
    summary: 'List requests, newest first',
    method: 'GET',
    path: '/withdrawals',
    access: 'member',
    whileLocked: true,
    query: z.object({ cursor: serialCursor }),
    response: pageOf(withdrawalSummarySchema),
  },
  request: {
    summary: 'One request, with its timeline and any gift code',
    method: 'GET',
    path: '/withdrawals/:id',
    access: 'member',
    whileLocked: true,
    params: idParams,
    response: withdrawalSchema,
  },
  cancel: {
    summary: 'Cancel a request that has not been sent, and take its coins back',
    method: 'POST',
    path: '/withdrawals/:id/cancel',
    access: 'member',
    params: idParams,
    response: withdrawalSchema,
  },
  giftCards: {
    summary: "The gift cards of the member's country",
    method: 'GET',
    path: '/gift-cards',
    access: 'member',
    response: pageOf(giftCardSchema),
  },
  redeem: {
    summary: 'Exchange coins for a gift card',
    method: 'POST',
    path: '/gift-cards/:id/redemptions',
    access: 'member',
    params: z.object({ id: slugSchema }),
    body: z.object({
      value: decimalSchema,
      /** The price that the member was shown. The request is refused if that has changed. */
      quotedCoins: z.int().optional(),
    }),
    response: withdrawalSchema,
  },
} as const satisfies Record<string, Route>;
