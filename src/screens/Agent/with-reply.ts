import type {
  ActionOutcome,
  AgentTicket,
} from '../../../contract/support/agent-schemas';
import type { TicketMessage } from '../../../contract/support/schemas';
import { serverNow } from '../../libs/utils/server-time.utils';

/** The ticket as it reads after a reply, until it has been fetched again. */
export const withReply = (
  ticket: AgentTicket,
  { status, lastMessageId: id }: ActionOutcome,
  reply: Pick<TicketMessage, 'body' | 'agentName'>,
): AgentTicket => {
  const { messages, notes, events } = ticket;
  if (!id || messages.some(message => message.id === id)) {
    return ticket;
  }
  const seq =
    Math.max(...[...messages, ...notes, ...events].map(part => part.seq)) + 1;
  const at = serverNow().toISOString();
  return {
    ...ticket,
    status,
    replyDueAt: null,
    messages: [...messages, { ...reply, id, seq, at, imageIds: [] }],
  };
};
