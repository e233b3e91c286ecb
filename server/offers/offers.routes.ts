import { offerRoutes } from '../../contract/offers/routes';
import type { Core } from '../libs/core';
import { handle, type Handler } from '../libs/handler';
import { Refusal } from '../libs/refusal';
import { aliasOf } from '../partners/member-alias';
import { findPartner } from '../partners/partners.config';
import type { Catalogue } from './catalogue.service';
import { describeOffer, listStartedOffers, openOffer } from './clicks.service';

export const offerHandlers = (core: Core, catalogue: Catalogue): Handler[] => [
  handle(offerRoutes.list, ({ caller, query }) =>
    catalogue.pageFor(caller, query),
  ),
  handle(offerRoutes.detail, ({ caller, params }) =>
    describeOffer(core, caller, params.id),
  ),
  handle(offerRoutes.click, ({ tx, caller, client, params, body }) =>
    openOffer(core, tx, {
      member: caller,
      client,
      offerId: params.id,
      shownVersion: body.version,
    }),
  ),
  handle(offerRoutes.started, ({ caller, query }) =>
    listStartedOffers(core.db, caller, query.cursor),
  ),
  handle(offerRoutes.offerwall, ({ caller, params: { partnerId } }) => {
    if (findPartner(core.config, partnerId)?.kind !== 'offerwall') {
      throw new Refusal('not_found');
    }
    return { alias: aliasOf(core.vault, partnerId, caller.id) };
  }),
];
