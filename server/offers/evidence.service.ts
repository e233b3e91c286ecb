import type { StepProgress } from '../../contract/offers/schemas';
import { findEntriesOfRewards } from '../ledger/ledger.queries';
import { stepRewardKey } from '../ledger/reward-keys';
import type { Sql } from '../libs/database';
import { findClick, type Click } from './clicks.queries';
import { titleOfStep } from './matching.service';
import { progressOf } from './progress.service';

/** One step of one member's click, for support to judge a claim by. */
export interface OfferStepEvidence extends Pick<
  Click,
  'partner' | 'startedAt' | 'lastOpenedAt'
> {
  rewardKey: string;
  title: string;
  /** The reward that was shown. */
  coins: number;
  priceUsd: string | null;
  progress: StepProgress;
}

export const findOfferStep = async (
  sql: Sql,
  memberId: string,
  clickId: string,
  stepId: string,
): Promise<OfferStepEvidence | undefined> => {
  const click = await findClick(sql, memberId, clickId);
  const step = click?.terms.steps.find(({ id }) => id === stepId);
  if (!click || !step) {
    return undefined;
  }
  const rewardKey = stepRewardKey(click.id, step.id);
  return {
    rewardKey,
    title: titleOfStep(click, step),
    coins: step.coins,
    priceUsd: step.priceUsd,
    partner: click.partner,
    startedAt: click.startedAt,
    lastOpenedAt: click.lastOpenedAt,
    progress: progressOf(click, await findEntriesOfRewards(sql, [rewardKey])),
  };
};
