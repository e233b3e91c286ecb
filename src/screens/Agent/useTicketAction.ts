import type { Route } from '../../../contract/route';
import { agentRoutes } from '../../../contract/support/agent-routes';
import type {
  AgentTicket,
  ReplyOccasion,
} from '../../../contract/support/agent-schemas';
import { useAction, type Action } from '../../libs/hooks/useAction';
import { changeDraft, readDraft } from '../../libs/stores/drafts.store';
import { queryClient, queryFor } from '../../services/query.service';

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

/** Puts the saved reply for this occasion in the composer, unless the agent has begun their own. */
export const suggestReply = async (
  id: string,
  occasion: ReplyOccasion,
): Promise<void> => {
  const saved = await queryClient
    .fetchQuery(queryFor(agentRoutes.savedReplies, { params: { id } }))
    .catch(() => undefined);
  const reply = saved?.items.find(({ after }) => after === occasion);
  if (reply && !readDraft(`reply:${id}`).text) {
    changeDraft(`reply:${id}`, { text: reply.body });
  }
};
