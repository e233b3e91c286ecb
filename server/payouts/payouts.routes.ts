import { payoutRoutes } from '../../contract/payouts/routes';
import { isOpen } from '../../contract/payouts/rules';
import { getMember, lockMember } from '../accounts/members.queries';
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

  /** A locked account follows its open request to the end, and sees no earlier one. */
  const visibleTo = async (
    caller: Caller,
    found: StoredRequest[],
  ): Promise<StoredRequest[]> => {
    const lockedAt =
      caller.locked && (await getMember(db, caller.id)).deletionRequestedAt;
    return lockedAt
      ? found.filter(
          request => isOpen(request.status) || request.updatedAt >= lockedAt,
        )
      : found;
  };

  return [
    handle(payoutRoutes.localRate, ({ caller }) =>
      localRateOf(core, caller.country),
    ),
    handle(payoutRoutes.methods, async ({ caller }) => ({
      items: await methodsFor(core, db, caller),
      nextCursor: null,
    })),
    handle(payoutRoutes.giftCards, async ({ caller }) => ({
      items: await giftCardsFor(core, caller.country),
      nextCursor: null,
    })),
    handle(payoutRoutes.withdraw, async ({ tx, caller, client, body }) => {
      const member = await lockMember(tx, caller.id);
      const order = await priceWithdrawal(core, tx, member, body);
      return presentWithdrawal(
        vault,
        await requests.open(tx, member, client, order),
        caller.language,
      );
    }),
    handle(
      payoutRoutes.redeem,
      async ({ tx, caller, client, params, body }) => {
        const member = await lockMember(tx, caller.id);
        const order = await priceGiftCard(core, tx, member, { params, body });
        return presentWithdrawal(
          vault,
          await requests.open(tx, member, client, order),
          caller.language,
        );
      },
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
