import { supportRoutes } from '../../contract/support/routes';
import type { Caller } from '../libs/caller';
import type { Core } from '../libs/core';
import { handle, handlePrepared, type Handler } from '../libs/handler';
import { limitsSection } from '../libs/limits';
import type { RateLimit } from '../libs/rate-limit';
import { orNotFound } from '../libs/refusal';
import { measureService } from './figures.queries';
import { findImage } from './images.queries';
import { cleanImages, presentImage } from './images.service';
import type { FindLink } from './links.service';
import { countUnread } from './threads.queries';
import { readMemberThread, readTicketList } from './threads.service';
import { findCoveringTicket, markRead } from './tickets.queries';
import { createTickets } from './tickets.service';

const hourly = (name: string, caller: Caller): RateLimit => ({
  name,
  key: caller.id,
  max: 60,
  seconds: 3600,
});

const uploadLimits = (caller: Caller, images: string[]): RateLimit[] =>
  images.map(() => hourly('ticket-images', caller));

export const ticketHandlers = (core: Core, findLink: FindLink): Handler[] => {
  const { db, clock, config } = core;
  const tickets = createTickets(core, findLink);
  return [
    handle(supportRoutes.list, ({ caller, query }) =>
      readTicketList(db, caller.id, query.cursor),
    ),
    handle(supportRoutes.unread, ({ caller }) => countUnread(db, caller.id)),
    handle(supportRoutes.wait, async () => ({
      typicalMinutes: (await measureService(db, clock.now())).firstReplyMinutes,
      promisedHours: config.get(limitsSection).replyWithinHours,
    })),
    handle(supportRoutes.prefill, async ({ caller, query }) => {
      const { item, itemKey, category, claimable } = orNotFound(
        await findLink(db, caller, query),
      );
      const ticket = await findCoveringTicket(db, itemKey, category);
      return {
        item,
        category,
        isClaim: claimable,
        ticketId: ticket?.id ?? null,
      };
    }),
    handlePrepared(
      supportRoutes.open,
      ({ body }) => cleanImages(body.images),
      ({ tx, caller, body }, jpegs) => tickets.open(tx, caller, body, jpegs),
      ({ caller, body }) => [
        hourly('tickets', caller),
        ...uploadLimits(caller, body.images),
      ],
    ),
    handle(supportRoutes.ticket, ({ caller, params }) =>
      readMemberThread(core, db, caller, params.id),
    ),
    handlePrepared(
      supportRoutes.write,
      ({ body }) => cleanImages(body.images),
      ({ tx, caller, params, body }, jpegs) =>
        tickets.write(tx, caller, params.id, body.body, jpegs),
      ({ caller, body }) => uploadLimits(caller, body.images),
    ),
    handle(supportRoutes.markRead, async ({ tx, caller, params, body }) => {
      orNotFound(await markRead(tx, caller.id, params.id, body.seq));
      return {};
    }),
    handle(supportRoutes.close, ({ tx, caller, params }) =>
      tickets.close(tx, caller, params.id),
    ),
    handle(supportRoutes.rate, ({ tx, caller, params, body }) =>
      tickets.rate(tx, caller, params.id, body.stars),
    ),
    handle(supportRoutes.image, async ({ caller, params }) => {
      const isAgent = caller.role === 'agent' && !caller.locked;
      const { jpeg } = orNotFound(
        await findImage(db, params.id, { id: caller.id, isAgent }),
      );
      return presentImage(jpeg);
    }),
  ];
};
