import { agentRoutes } from '../../../contract/support/agent-routes';
import type { ReplyOccasion } from '../../../contract/support/agent-schemas';
import { changeDraft, readDraft } from '../../libs/stores/drafts.store';
import { queryClient, queryFor } from '../../services/query.service';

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
