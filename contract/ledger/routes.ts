import { z } from 'zod';
import { idParams, pageOf, serialCursor } from '../common';
import type { Route } from '../route';
import {
  earningsSchema,
  entryStorySchema,
  historyEntrySchema,
} from './history';
import { entryStatusSchema, sourceSchema } from './schemas';

const historyFilterSchema = z.object({
  source: sourceSchema.optional(),
  status: entryStatusSchema.optional(),
});
export type HistoryFilter = z.output<typeof historyFilterSchema>;

export const ledgerRoutes = {
  history: {
    summary: 'List ledger entries, newest first',
    method: 'GET',
    path: '/ledger',
    access: 'member',
    query: historyFilterSchema.extend({ cursor: serialCursor }),
    response: pageOf(historyEntrySchema),
  },
  entry: {
    summary: 'One entry, with each change of its status',
    method: 'GET',
    path: '/ledger/:id',
    access: 'member',
    params: idParams,
    response: entryStorySchema,
  },
  earnings: {
    summary: 'Confirmed earnings for each of the last 30 days',
    method: 'GET',
    path: '/earnings',
    access: 'member',
    response: earningsSchema,
  },
} as const satisfies Record<string, Route>;
