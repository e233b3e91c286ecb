import { isPartnerReward } from '../../contract/ledger/schemas';
import { getMember } from '../accounts/members.queries';
import type { Ledger } from '../ledger/ledger.service';
import type { Core } from '../libs/core';
import { orNotFound } from '../libs/refusal';
import { translatorFor } from '../libs/translate';
import type { Payouts } from '../payouts';
import { withdrawalKey, type FindLink } from './links.service';
import { TicketEdit } from './ticket-edit';
import { lockTicketsOfItems } from './tickets.queries';

/** Says in a reward's tickets that its partner has confirmed it. */
export const followConfirmations = (core: Core, ledger: Ledger): void =>
  ledger.saved.listen(async (tx, { changes }) => {
    const paid = new Map<string, number>();
    for (const { entry } of changes) {
      if (
        entry.rewardKey &&
        entry.status === 'confirmed' &&
        isPartnerReward(entry.source)
      ) {
        paid.set(entry.rewardKey, entry.coins);
      }
    }
    if (paid.size === 0) {
      return;
    }
    for (const ticket of await lockTicketsOfItems(tx, [...paid.keys()])) {
      const edit = new TicketEdit(core, tx, ticket);
      edit.addEvent({
        kind: 'partner_confirmed',
        coins: paid.get(ticket.itemKey ?? ''),
      });
      if (ticket.followUpAt) {
        // The wait is over, and an answered ticket's days to closing start now.
        ticket.followUpAt = null;
        edit.moveTo(ticket.status);
      }
      await edit.save(ticket.status === 'closed' ? null : 'update');
    }
  });

/** The ticket closes with its hold, unless the member is owed a reply. */
export const endHold = (
  edit: TicketEdit,
  outcome: 'approved' | 'declined' | 'cancelled',
  actorId: string,
): void => {
  const { ticket } = edit;
  ticket.held = false;
  edit.addEvent({ kind: outcome, actorId });
  if (ticket.unansweredMessages === 0) {
    edit.close(actorId);
  }
};

/** Gives each held withdrawal a ticket. */
export const followHolds = (
  core: Core,
  payouts: Payouts,
  findLink: FindLink,
): void => {
  payouts.held.listen(async (tx, { id, memberId }) => {
    const member = await getMember(tx, memberId);
    const { item, itemKey, category } = orNotFound(
      await findLink(tx, member, { kind: 'withdrawal', id }),
    );
    const edit = TicketEdit.start(core, tx, {
      memberId,
      item,
      itemKey,
      category,
      origin: 'hold',
      subject: translatorFor(member.language)('support.heldSubject'),
      language: member.language,
      rewardCoins: null,
      followsId: null,
    });
    edit.ticket.held = true;
    edit.addEvent({ kind: 'held' });
    await edit.save();
  });

  // An agent's decision is recorded where it is made, under the agent's name.
  payouts.holdEnded.listen(async (tx, { id, memberId, outcome }) => {
    if (outcome !== 'cancelled') {
      return;
    }
    const tickets = await lockTicketsOfItems(tx, [withdrawalKey(id)]);
    for (const ticket of tickets.filter(({ held }) => held)) {
      const edit = new TicketEdit(core, tx, ticket);
      endHold(edit, outcome, memberId);
      await edit.save();
    }
  });
};
