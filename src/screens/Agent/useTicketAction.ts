import type { Route } from '../../../contract/route';
import { agentRoutes } from '../../../contract/support/agent-routes';
import type { AgentTicket } from '../../../contract/support/agent-schemas';
import { useAction, type Action } from '../../libs/hooks/useAction';

/** Every read that a change to a ticket outdates. */
export const TICKET_READS = [
  agentRoutes.ticket,
  agentRoutes.evidence,
  agentRoutes.member,
  agentRoutes.ledger,
  agentRoutes.savedReplies,
];

export const newestMessageId = ({ messages }: AgentTicket): string | null =>
  messages.at(-1)?.id ?? null;

export const useTicketAction = <R extends Route>(
  route: R,
  onShown?: () => void,
): Action<R> => useAction(route, { refreshes: TICKET_READS, onShown });
