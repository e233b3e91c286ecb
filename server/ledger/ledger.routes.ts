import { ledgerRoutes } from '../../contract/ledger/routes';
import type { Core } from '../libs/core';
import { handle, type Handler } from '../libs/handler';
import { toPage } from '../libs/paging';
import { orNotFound } from '../libs/refusal';
import { earningsOf } from './earnings.service';
import { listEntries } from './history.queries';
import {
  presentHistoryEntry,
  presentStory,
  type FindPartner,
} from './history.service';
import { findEntry } from './ledger.queries';

export const ledgerHandlers = (
  core: Core,
  findPartner: FindPartner,
): Handler[] => [
  handle(ledgerRoutes.history, async ({ caller, query }) =>
    toPage(
      await listEntries(core.db, caller.id, query),
      entry => entry.seq,
      entry => presentHistoryEntry(findPartner, entry, caller.language),
    ),
  ),
  handle(ledgerRoutes.entry, async ({ caller, params }) =>
    presentStory(
      findPartner,
      orNotFound(await findEntry(core.db, caller.id, params.id)),
      caller.language,
    ),
  ),
  handle(ledgerRoutes.earnings, ({ caller }) => earningsOf(core, caller)),
];
