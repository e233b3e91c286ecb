import { z } from 'zod';
import { pageOf, serialCursor } from '../common';
import type { Route } from '../route';
import { entryStatusSchema, ledgerEntrySchema, sourceSchema } from './schemas';

export const ledgerRoutes = {
  history: {
    summary: 'List ledger entries, newest first',
    method: 'GET',
    path: '/ledger',
    access: 'member',
    query: z.object({
      source: sourceSchema.optional(),
      status: entryStatusSchema.optional(),
      cursor: serialCursor,
    }),
    response: pageOf(ledgerEntrySchema),
  },
} as const satisfies Record<string, Route>;
