import type { Reply, StatusChange } from '../../contract/support/agent-schemas';
import { isReplyVariable, placeholdersIn } from '../../contract/support/rules';
import { checkCountry } from '../accounts/countries';
import { getMember } from '../accounts/members.queries';
import { changeMember } from '../accounts/members.service';
import type { Sessions } from '../accounts/sessions.service';
import { daysFrom } from '../libs/calendar';
import type { Caller } from '../libs/caller';
import { Refusal, orNotFound } from '../libs/refusal';
import type { Payouts } from '../payouts';
import { listAgents } from './queue.queries';
import { endHold } from './signals.service';
import type { TicketEdit } from './ticket-edit';
import { mailReply } from './ticket-mail';

const checkSeen = (
  { ticket }: TicketEdit,
  lastSeenMessageId: string | null,
): void => {
  if (ticket.lastMessageId !== lastSeenMessageId) {
    throw new Refusal('stale_ticket');
  }
};

export const assign = async (
  edit: TicketEdit,
  agent: Caller,
  assigneeId: string | null,
): Promise<void> => {
  const { ticket } = edit;
  if (assigneeId === ticket.assigneeId) {
    return;
  }
  if (assigneeId === ticket.memberId) {
    throw new Refusal('own_ticket');
  }
  if (assigneeId && assigneeId !== agent.id) {
    orNotFound((await listAgents(edit.tx)).find(({ id }) => id === assigneeId));
  }
  ticket.assigneeId = assigneeId;
  ticket.idleSince = edit.now;
  edit.addEvent(
    assigneeId
      ? { kind: 'assigned', actorId: agent.id, assigneeId }
      : { kind: 'released', actorId: agent.id },
  );
};

export const reply = async (
  edit: TicketEdit,
  agent: Caller,
  { body, lastSeenMessageId, close }: Reply,
  jpegs: Buffer[],
): Promise<void> => {
  checkSeen(edit, lastSeenMessageId);
  const unfilled = placeholdersIn(body).find(isReplyVariable);
  if (unfilled) {
    throw new Refusal('unfilled_variable', {
      field: 'body',
      placeholder: `{{${unfilled}}}`,
    });
  }
  await assign(edit, agent, edit.ticket.assigneeId ?? agent.id);
  if (edit.ticket.status === 'closed' && !close) {
    edit.addEvent({ kind: 'reopened', actorId: agent.id });
  }
  edit.addMessage(agent.id, body, jpegs);
  edit.ticket.firstReplyAt ??= edit.now;
  edit.moveTo('answered');
  if (close) {
    edit.close(agent.id);
  }
  await mailReply(edit, {
    agentName: agent.displayName,
    body,
    hasImages: jpegs.length > 0,
  });
};

export const changeStatus = (
  edit: TicketEdit,
  agent: Caller,
  { status, lastSeenMessageId }: StatusChange,
): void => {
  const before = edit.ticket.status;
  checkSeen(edit, lastSeenMessageId);
  if (status === 'answered' && edit.ticket.unansweredMessages > 0) {
    // Only a reply stops the reply clock.
    throw new Refusal('not_answered');
  }
  if (status === 'closed') {
    edit.close(agent.id);
  } else if (status !== before) {
    edit.moveTo(status);
    edit.addEvent({
      kind: before === 'closed' ? 'reopened' : `marked_${status}`,
      actorId: agent.id,
    });
  }
};

export const waitForPartner = (
  edit: TicketEdit,
  agent: Caller,
  days: number,
): void => {
  const { ticket } = edit;
  if (ticket.status === 'closed') {
    throw new Refusal('ticket_closed');
  }
  // It leaves the queue until its date, unless a reply or a decision is owed.
  if (ticket.unansweredMessages === 0 && !ticket.held) {
    edit.moveTo('answered');
  }
  const until = daysFrom(edit.now, days);
  ticket.followUpAt = until;
  edit.addEvent({ kind: 'waiting', actorId: agent.id, until });
};

export const changeCountry = async (
  edit: TicketEdit,
  sessions: Sessions,
  agent: Caller,
  country: string,
): Promise<void> => {
  checkCountry(country);
  const member = await getMember(edit.tx, edit.ticket.memberId);
  if (member.country !== country) {
    await changeMember(edit.tx, sessions, member.id, { country });
    edit.addEvent({
      kind: 'country_changed',
      actorId: agent.id,
      countries: [member.country, country],
    });
  }
};

export const decide = async (
  edit: TicketEdit,
  payouts: Payouts,
  agent: Caller,
  approve: boolean,
): Promise<void> => {
  const { tx, ticket } = edit;
  if (!ticket.held || !ticket.item) {
    throw new Refusal('not_held');
  }
  await payouts.decide(tx, ticket.item.id, approve);
  endHold(edit, approve ? 'approved' : 'declined', agent.id);
};
