import { canReopen } from '../../contract/support/rules';
import type { NewMessage, NewTicket } from '../../contract/support/schemas';
import type { Caller } from '../libs/caller';
import type { Core } from '../libs/core';
import type { Transaction } from '../libs/database';
import { Refusal, orNotFound } from '../libs/refusal';
import { cleanImages } from './images.service';
import type { FindLink } from './links.service';
import { TicketEdit } from './ticket-edit';
import { daysFrom, type TicketStart, type TicketState } from './ticket-state';
import {
  countMemberTickets,
  lockAuthor,
  lockFollower,
  lockTicket,
  lockTicketsOfItems,
} from './tickets.queries';

const MAX_OPEN_TICKETS = 5;
const MAX_CLAIMS_A_DAY = 5;
const MAX_UNANSWERED_MESSAGES = 100;

/** What members do to their tickets. Writing resolves to the id of the ticket that took the message. */
export interface Tickets {
  open(tx: Transaction, member: Caller, ticket: NewTicket): Promise<string>;
  write(
    tx: Transaction,
    member: Caller,
    id: string,
    message: NewMessage,
  ): Promise<string>;
  close(tx: Transaction, member: Caller, id: string): Promise<void>;
  rate(
    tx: Transaction,
    member: Caller,
    id: string,
    stars: number,
  ): Promise<void>;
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

const addMemberMessage = async (
  edit: TicketEdit,
  member: Caller,
  body: string,
  jpegs: Buffer[],
): Promise<string> => {
  const { ticket } = edit;
  if (++ticket.unansweredMessages > MAX_UNANSWERED_MESSAGES) {
    throw new Refusal('too_many_messages', { max: MAX_UNANSWERED_MESSAGES });
  }
  ticket.language = member.language;
  edit.moveTo('open');
  edit.addMessage(member.id, body, jpegs);
  await edit.save();
  return ticket.id;
};

export const createTickets = (core: Core, findLink: FindLink): Tickets => {
  /** The member must be locked, or two requests could both take the last place. */
  const checkRoom = async (
    tx: Transaction,
    { memberId, origin }: TicketStart,
  ): Promise<void> => {
    const { openQuestions, recentClaims } = await countMemberTickets(
      tx,
      memberId,
      daysFrom(core.clock.now(), -1),
    );
    if (origin === 'claim' && recentClaims >= MAX_CLAIMS_A_DAY) {
      throw new Refusal('too_many_claims', { max: MAX_CLAIMS_A_DAY });
    }
    if (origin === 'question' && openQuestions >= MAX_OPEN_TICKETS) {
      throw new Refusal('too_many_tickets', { max: MAX_OPEN_TICKETS });
    }
  };

  const start = async (
    tx: Transaction,
    ticket: TicketStart,
  ): Promise<TicketEdit> => {
    await checkRoom(tx, ticket);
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
    if (!canReopen(ticket.statusAt, core.clock.now())) {
      const follower = await lockFollower(tx, ticket.id);
      return follower
        ? resume(tx, follower)
        : start(tx, { ...ticket, origin: 'question', followsId: ticket.id });
    }
    if (ticket.origin === 'question') {
      await checkRoom(tx, ticket);
    }
    edit.addEvent({ kind: 'reopened', actorId: ticket.memberId });
    return edit;
  };

  return {
    open: async (tx, member, { subject, category, attemptId, ...form }) => {
      const jpegs = await cleanImages(form.images);
      await lockAccount(tx, member);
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
        : await start(tx, {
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

    write: async (tx, member, id, { body, images }) => {
      const jpegs = await cleanImages(images);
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
      await edit.save();
    },

    rate: async (tx, member, id, stars) => {
      const ticket = await lockOwn(tx, member, id);
      if (ticket.rating) {
        throw new Refusal('already_rated');
      }
      if (!ticket.firstReplyAt) {
        throw new Refusal('not_answered');
      }
      await new TicketEdit(core, tx, { ...ticket, rating: stars }).save();
    },
  };
};
