import { agentRoutes } from '../../contract/support/agent-routes';
import { getMember } from '../accounts/members.queries';
import { listEntries } from '../ledger/history.queries';
import { presentEntry } from '../ledger/history.service';
import type { Core } from '../libs/core';
import { handle, type Handler } from '../libs/handler';
import { toPage } from '../libs/paging';
import { readEvidence, readMemberFile } from './evidence.service';
import type { FindLink } from './links.service';
import { listAgents } from './queue.queries';
import { readDesk, readQueue } from './queue.service';
import { savedRepliesFor } from './saved-replies';
import { findWorkable, readAgentThread } from './threads.service';

export const agentReadHandlers = (
  core: Core,
  findLink: FindLink,
): Handler[] => {
  const { db, config } = core;
  return [
    handle(agentRoutes.queue, ({ caller, query }) =>
      readQueue(core, caller, query),
    ),
    handle(agentRoutes.desk, ({ caller }) => readDesk(core, caller)),
    handle(agentRoutes.colleagues, async () => ({
      items: await listAgents(db),
      nextCursor: null,
    })),
    handle(agentRoutes.ticket, ({ caller, params }) =>
      readAgentThread(core, db, caller, params.id),
    ),
    handle(agentRoutes.evidence, async ({ caller, params }) =>
      readEvidence(
        core,
        findLink,
        caller,
        await findWorkable(db, caller, params.id),
      ),
    ),
    handle(agentRoutes.member, async ({ caller, params }) =>
      readMemberFile(db, await findWorkable(db, caller, params.id)),
    ),
    handle(agentRoutes.ledger, async ({ caller, params, query }) => {
      const { memberId } = await findWorkable(db, caller, params.id);
      return toPage(
        await listEntries(db, memberId, query),
        entry => entry.seq,
        entry => presentEntry(entry, caller.language),
      );
    }),
    handle(agentRoutes.savedReplies, async ({ caller, params }) => {
      const ticket = await readAgentThread(core, db, caller, params.id);
      const { timeZone } = await getMember(db, ticket.memberId);
      return {
        items: savedRepliesFor(config, caller, ticket, timeZone),
        nextCursor: null,
      };
    }),
  ];
};
