import { ledgerRoutes } from '../../contract/ledger/routes';
import type { Core } from '../libs/core';
import { handle, type Handler } from '../libs/handler';
import { toPage } from '../libs/paging';
import { listEntries } from './history.queries';
import { presentEntry } from './history.service';

export const ledgerHandlers = ({ db }: Core): Handler[] => [
  handle(ledgerRoutes.history, async ({ caller, query }) =>
    toPage(
      await listEntries(db, caller.id, query),
      entry => entry.seq,
      entry => presentEntry(entry, caller.language),
    ),
  ),
];
