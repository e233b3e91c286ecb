import type { Core } from '../libs/core';
import type { Subject } from '../libs/subject';
import { agentActionHandlers, type Needs } from './agent-actions.routes';
import { agentReadHandlers } from './agent-reads.routes';
import { createLinkFinder } from './links.service';
import { savedRepliesSection } from './saved-replies';
import { followConfirmations, followHolds } from './signals.service';
import { createTicketSweep } from './sweeps.service';
import { deleteTicketsOfMember } from './tickets.queries';
import { ticketHandlers } from './tickets.routes';

export const createSupport = (core: Core, needs: Needs): Subject => {
  const findLink = createLinkFinder(core, needs.payouts);
  followConfirmations(core, needs.ledger);
  followHolds(core, needs.payouts, findLink);
  return {
    handlers: [
      ...ticketHandlers(core, findLink),
      ...agentReadHandlers(core, findLink),
      ...agentActionHandlers(core, needs),
    ],
    jobs: [createTicketSweep(core)],
    configSections: [savedRepliesSection],
    erase: deleteTicketsOfMember,
  };
};
