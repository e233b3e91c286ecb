import { canReopen } from '../../contract/support/rules';
import type { NewTicket, Ticket } from '../../contract/support/schemas';
import { daysFrom } from '../libs/calendar';
import type { Caller } from '../libs/caller';
import type { Core } from '../libs/core';
import type { Transaction } from '../libs/database';
import { Refusal, orNotFound } from '../libs/refusal';
import type { FindLink } from './links.service';
import { readMemberThread } from './threads.service';
import { TicketEdit } from './ticket-edit';
import { type TicketStart, type TicketState } from './ticket-state';
import {
  countMemberTickets,
  findFollower,
  lockAuthor,
  lockTicket,
  lockTicketsOfItems,
  type TicketCounts,
} from './tickets.queries';

const MAX_OPEN_TICKETS = 5;
const MAX_CLAIMS_A_DAY = 5;
const MAX_UNANSWERED_MESSAGES = 100;

/** What members do to their tickets. Each resolves to the ticket that it changed. */
export interface Tickets {
  open(
    tx: Transaction,
    member: Caller,
    ticket: NewTicket,
    jpegs: Buffer[],
  ): Promise<Ticket>;
  write(
    tx: Transaction,
    member: Caller,
    id: string,
    body: string,
    jpegs: Buffer[],
  ): Promise<Ticket>;
  close(tx: Transaction, member: Caller, id: string): Promise<Ticket>;
  rate(
    tx: Transaction,
    member: Caller,
    id: string,
    stars: number,
  ): Promise<Ticket>;
}

const lockAccount = async (tx: Transaction, member: Caller): Promise<void> => {
  if (!(await lockAuthor(tx, member.id))) {
    throw new Refusal('signed_out');
  }
};

const lockOwn = async (
  tx: Transaction,
  member: Caller,
  id: string,
): Promise<TicketState> => {
  const ticket = await lockTicket(tx, id);
  return orNotFound(ticket?.memberId === member.id ? ticket : null);
};

/** The member must be locked before the count, or two requests could both take the last place. */
const checkRoom = (
  { openQuestions, recentClaims }: TicketCounts,
  { origin }: TicketStart,
): void => {
  if (origin === 'claim' && recentClaims >= MAX_CLAIMS_A_DAY) {
    throw new Refusal('too_many_claims', { max: MAX_CLAIMS_A_DAY });
  }
  if (origin === 'question' && openQuestions >= MAX_OPEN_TICKETS) {
    throw new Refusal('too_many_tickets', { max: MAX_OPEN_TICKETS });
  }
};

const saveAndRead = async (
  edit: TicketEdit,
  member: Caller,
): Promise<Ticket> => {
  // Statements run in order, so the thread is read as saved.
  const [, thread] = await Promise.all([
    edit.save(),
    readMemberThread(edit.core, edit.tx, member, edit.ticket.id),
  ]);
  return thread;
};

const addMemberMessage = (
  edit: TicketEdit,
  member: Caller,
  body: string,
  jpegs: Buffer[],
): Promise<Ticket> => {
  const { ticket } = edit;
  if (++ticket.unansweredMessages > MAX_UNANSWERED_MESSAGES) {
    throw new Refusal('too_many_messages', { max: MAX_UNANSWERED_MESSAGES });
  }
  ticket.language = member.language;
  edit.moveTo('open');
  edit.addMessage(member.id, body, jpegs);
  return saveAndRead(edit, member);
};

export const createTickets = (core: Core, findLink: FindLink): Tickets => {
  const countTickets = (
    tx: Transaction,
    memberId: string,
  ): Promise<TicketCounts> =>
    countMemberTickets(tx, memberId, daysFrom(core.clock.now(), -1));

  const start = (
    tx: Transaction,
    counts: TicketCounts,
    ticket: TicketStart,
  ): TicketEdit => {
    checkRoom(counts, ticket);
    return TicketEdit.start(core, tx, ticket);
  };

  /** The ticket itself, reopened if need be, or the linked one that continues it. */
  const resume = async (
    tx: Transaction,
    ticket: TicketState,
  ): Promise<TicketEdit> => {
    const edit = new TicketEdit(core, tx, ticket);
    if (ticket.status !== 'closed') {
      return edit;
    }
    const [counts, follower] = await Promise.all([
      countTickets(tx, ticket.memberId),
      findFollower(tx, ticket.id),
    ]);
    if (!canReopen(ticket.statusAt, core.clock.now())) {
      return follower
        ? resume(tx, orNotFound(await lockTicket(tx, follower.id)))
        : start(tx, counts, {
            ...ticket,
            origin: 'question',
            followsId: ticket.id,
          });
    }
    if (ticket.origin === 'question') {
      checkRoom(counts, ticket);
    }
    edit.addEvent({ kind: 'reopened', actorId: ticket.memberId });
    return edit;
  };

  return {
    open: async (tx, member, form, jpegs) => {
      const { subject, category, attemptId } = form;
      const [, counts] = await Promise.all([
        lockAccount(tx, member),
        countTickets(tx, member.id),
      ]);
      const about = attemptId
        ? ({ kind: 'attempt', id: attemptId } as const)
        : form.about;
      const link = about && orNotFound(await findLink(tx, member, about));
      const isClaim = link?.claimable && link.category === category;
      const earlier = isClaim
        ? await lockTicketsOfItems(tx, [link.itemKey])
        : [];
      const firstClaim = earlier.find(
        ticket => ticket.origin === 'claim' && ticket.category === category,
      );
      const edit = firstClaim
        ? await resume(tx, firstClaim)
        : start(tx, counts, {
            subject,
            category,
            memberId: member.id,
            language: member.language,
            origin: isClaim ? 'claim' : 'question',
            item: link?.item ?? null,
            itemKey: link?.itemKey ?? null,
            rewardCoins: link?.rewardCoins ?? null,
            followsId: null,
          });
      return addMemberMessage(edit, member, form.message, jpegs);
    },

    write: async (tx, member, id, body, jpegs) => {
      const [, ticket] = await Promise.all([
        lockAccount(tx, member),
        lockOwn(tx, member, id),
      ]);
      return addMemberMessage(await resume(tx, ticket), member, body, jpegs);
    },

    close: async (tx, member, id) => {
      const edit = new TicketEdit(core, tx, await lockOwn(tx, member, id));
      // The member withdraws whatever was unanswered.
      edit.ticket.waitingSince = null;
      edit.close(member.id);
      return saveAndRead(edit, member);
    },

    rate: async (tx, member, id, stars) => {
      const ticket = await lockOwn(tx, member, id);
      if (ticket.rating) {
        throw new Refusal('already_rated');
      }
      if (!ticket.firstReplyAt) {
        throw new Refusal('not_answered');
      }
      ticket.rating = stars;
      return saveAndRead(new TicketEdit(core, tx, ticket), member);
    },
  };
};
