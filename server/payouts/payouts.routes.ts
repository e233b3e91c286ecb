import { payoutRoutes } from '../../contract/payouts/routes';
import { isCurrent } from '../../contract/payouts/rules';
import { getMember } from '../accounts/members.queries';
import type { Caller } from '../libs/caller';
import type { Core } from '../libs/core';
import { handle, type Handler } from '../libs/handler';
import { toPage } from '../libs/paging';
import { orNotFound } from '../libs/refusal';
import { giftCardsFor, priceGiftCard } from './gift-cards.service';
import { methodsFor, priceWithdrawal } from './methods.service';
import { presentSummary, presentWithdrawal } from './present';
import { localRateOf } from './rates.service';
import type { Requests } from './requests.service';
import {
  findRequest,
  listRequests,
  type StoredRequest,
} from './withdrawals.queries';

export const payoutHandlers = (core: Core, requests: Requests): Handler[] => {
  const { db, vault } = core;

  const visibleTo = async (
    caller: Caller,
    found: StoredRequest[],
  ): Promise<StoredRequest[]> => {
    const lockedAt =
      caller.locked && (await getMember(db, caller.id)).deletionRequestedAt;
    return lockedAt
      ? found.filter(request => isCurrent(request, lockedAt))
      : found;
  };

  return [
    handle(payoutRoutes.localRate, ({ caller }) =>
      localRateOf(core, caller.country),
    ),
    handle(payoutRoutes.methods, async ({ caller }) => ({
      items: await methodsFor(core, caller),
      nextCursor: null,
    })),
    handle(payoutRoutes.giftCards, async ({ caller }) => ({
      items: await giftCardsFor(core, caller.country),
      nextCursor: null,
    })),
    handle(payoutRoutes.withdraw, async call =>
      presentWithdrawal(
        vault,
        await requests.open(call, buyer =>
          priceWithdrawal(core, buyer, call.body),
        ),
        call.caller.language,
      ),
    ),
    handle(payoutRoutes.redeem, async call =>
      presentWithdrawal(
        vault,
        await requests.open(call, buyer => priceGiftCard(core, buyer, call)),
        call.caller.language,
      ),
    ),
    handle(payoutRoutes.list, async ({ caller, query }) =>
      toPage(
        await visibleTo(
          caller,
          await listRequests(db, caller.id, query.cursor),
        ),
        request => request.seq,
        request => presentSummary(vault, request, caller.language),
      ),
    ),
    handle(payoutRoutes.request, async ({ caller, params }) => {
      const [request] = await visibleTo(caller, [
        orNotFound(await findRequest(db, caller.id, params.id)),
      ]);
      return presentWithdrawal(vault, orNotFound(request), caller.language);
    }),
    handle(payoutRoutes.cancel, async ({ tx, caller, params }) =>
      presentWithdrawal(
        vault,
        await requests.cancel(tx, caller.id, params.id),
        caller.language,
      ),
    ),
  ];
};
