import { idSchema, inLanguage } from '../../contract/common';
import type {
  RewardCall,
  RewardMatch,
  RewardSubject,
} from '../ledger/rewards.service';
import { findCandidateClicks, type Click } from './clicks.queries';
import type { Terms } from './feed-item';
import { offerRewardKey } from './progress.service';

type Step = Terms['steps'][number];

const clickIdOf = (call: RewardCall): string | undefined =>
  idSchema.safeParse(call.attemptId).data;

const clickOf = (call: RewardCall, clicks: Click[]): Click | undefined => {
  const id = clickIdOf(call);
  const own = clicks.filter(
    click =>
      click.partner.id === call.partnerId &&
      click.memberId === (call.memberId ?? click.memberId),
  );
  return (
    own.find(click => click.id === id) ??
    own.find(click => call.memberId && click.itemId === call.itemId)
  );
};

/** A call that names no step is for the only step there is, or the only one of its amount. */
const stepOf = (call: RewardCall, steps: Step[]): Step | undefined => {
  const fitting = steps.filter(step =>
    call.step
      ? step.id === call.step
      : steps.length === 1 || step.coins === call.coins,
  );
  return fitting.length === 1 ? fitting[0] : undefined;
};

/** What the wallet and a ticket call the step. */
export const titleOfStep = ({ terms, language }: Click, step?: Step): string =>
  [terms.title, ...(step && terms.steps.length > 1 ? [step.title] : [])]
    .map(text => inLanguage(text, language))
    .join(' · ');

const matchOf = (call: RewardCall, click: Click): RewardMatch => {
  const step = stepOf(call, click.terms.steps);
  // Calls under one key share one reward, so a step that we cannot name gets a key of its own.
  const stepId = step?.id ?? (call.step || `#${call.transactionId}`);
  return {
    memberId: click.memberId,
    rewardKey: offerRewardKey(click.id, stepId),
    title: titleOfStep(click, step),
  };
};

export const offerRewards: RewardSubject = {
  match: async (sql, calls) => {
    const clicks = await findCandidateClicks(
      sql,
      calls.flatMap(call => clickIdOf(call) ?? []),
      calls.flatMap(call => call.memberId ?? []),
      calls.flatMap(call => call.itemId ?? []),
    );
    return new Map(
      calls.flatMap(call => {
        const click = clickOf(call, clicks);
        return click ? [[call, matchOf(call, click)] as const] : [];
      }),
    );
  },
  // A step's progress is read from the ledger, so there is nothing more to keep.
  record: async () => {},
};
