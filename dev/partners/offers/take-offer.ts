import type { PartnerStatus } from '../../../contract/ledger/schemas';
import { offerRoutes } from '../../../contract/offers/routes';
import type { Offer } from '../../../contract/offers/schemas';
import { orNotFound } from '../../../server/libs/refusal';
import type { SignedIn } from '../../api-client';
import type { Stage } from '../../stage';
import { sendCallbackFor } from '../stand-in-partner';

export interface TakenOffer {
  offer: Offer;
  clickId: string;
  /** Has the partner report the step at this place in the offer. */
  report(stepIndex: number, status?: PartnerStatus): Promise<unknown>;
}

/** Starts the offer with this title as the member would. */
export const takeOffer = async (
  stage: Stage,
  member: SignedIn,
  title: string,
): Promise<TakenOffer> => {
  const { items } = await member.call(offerRoutes.list);
  const offer = orNotFound(items.find(item => item.title === title));
  const click = await member.call(offerRoutes.click, { params: offer });
  return {
    offer,
    clickId: click.id,
    report: (stepIndex, status = 'confirmed') => {
      const step = orNotFound(offer.steps[stepIndex]);
      return sendCallbackFor(stage, {
        kind: 'offer',
        memberId: member.id,
        partnerId: offer.partnerId,
        transactionId: `${click.id}-${step.id}`,
        attemptId: click.id,
        step: step.id,
        coins: step.coins,
        status,
      });
    },
  };
};
