import { agentRoutes } from '../../contract/support/agent-routes';
import type { ActionOutcome } from '../../contract/support/agent-schemas';
import type { TicketNews } from '../../contract/support/events';
import type { Sessions } from '../accounts/sessions.service';
import type { Ledger } from '../ledger/ledger.service';
import type { Caller } from '../libs/caller';
import type { Core } from '../libs/core';
import type { Transaction } from '../libs/database';
import { handle, handlePrepared, type Handler } from '../libs/handler';
import { Refusal } from '../libs/refusal';
import type { Payouts } from '../payouts';
import {
  assign,
  changeCountry,
  changeStatus,
  decide,
  reply,
  waitForPartner,
} from './agent-actions.service';
import { credit } from './credits.service';
import { cleanImages } from './images.service';
import { lockNextTicket } from './queue.queries';
import { findWorkable, workableBy } from './threads.service';
import { TicketEdit } from './ticket-edit';
import { lockParties, lockTicket } from './tickets.queries';

export interface Needs {
  sessions: Sessions;
  ledger: Ledger;
  payouts: Payouts;
}

type Work = (
  request: { tx: Transaction; caller: Caller; params: { id: string } },
  act: (edit: TicketEdit) => Promise<void> | void,
  news?: TicketNews,
) => Promise<ActionOutcome>;

export const agentActionHandlers = (
  core: Core,
  { sessions, ledger, payouts }: Needs,
): Handler[] => {
  const onTicket: Work = async ({ tx, caller, params }, act, news) => {
    const ticket = workableBy(caller, await lockTicket(tx, params.id));
    const edit = new TicketEdit(core, tx, ticket);
    await act(edit);
    if (ticket.assigneeId === caller.id) {
      ticket.idleSince = edit.now;
    }
    await edit.save(news);
    const { id, status, lastMessageId } = ticket;
    return { id, status, lastMessageId };
  };

  /** For actions that reach the member's account, whose lock comes before the ticket's. */
  const onAccount: Work = (request, act, news) => {
    const { tx, caller, params } = request;
    tx.pipeline(lockParties(tx, params.id, caller.id));
    return onTicket(request, act, news);
  };

  return [
    handle(agentRoutes.takeNext, async ({ tx, caller, body }) => {
      const next = await lockNextTicket(tx, caller.id, body);
      if (!next) {
        throw new Refusal('queue_empty');
      }
      return onTicket({ tx, caller, params: next }, edit =>
        assign(edit, caller, caller.id),
      );
    }),
    handle(agentRoutes.presence, async ({ tx, caller, params, body }) => {
      const { id } = await findWorkable(tx, caller, params.id);
      core.hub.publish(tx, 'role:agent', {
        type: 'presence',
        id,
        agentId: caller.id,
        agentName: caller.displayName,
        presence: body.presence,
      });
      return {};
    }),
    handlePrepared(
      agentRoutes.reply,
      ({ body }) => cleanImages(body.images),
      (request, jpegs) =>
        onTicket(
          request,
          edit => reply(edit, request.caller, request.body, jpegs),
          'reply',
        ),
    ),
    handle(agentRoutes.note, ({ body, ...request }) =>
      onTicket(request, edit => edit.addNote(request.caller.id, body.body)),
    ),
    handle(agentRoutes.status, ({ body, ...request }) =>
      onTicket(request, edit => changeStatus(edit, request.caller, body)),
    ),
    handle(agentRoutes.wait, ({ body, ...request }) =>
      onTicket(request, edit =>
        waitForPartner(edit, request.caller, body.days),
      ),
    ),
    handle(agentRoutes.assign, ({ body, ...request }) =>
      onTicket(request, edit => assign(edit, request.caller, body.agentId)),
    ),
    handle(agentRoutes.credit, ({ body, ...request }) =>
      onAccount(
        request,
        edit => credit(edit, ledger, request.caller.id, body.coins),
        'update',
      ),
    ),
    handle(agentRoutes.country, ({ body, ...request }) =>
      onAccount(request, edit =>
        changeCountry(edit, sessions, request.caller, body.country),
      ),
    ),
    handle(agentRoutes.decide, ({ body, ...request }) =>
      onAccount(request, edit =>
        decide(edit, payouts, request.caller, body.approve),
      ),
    ),
  ];
};
