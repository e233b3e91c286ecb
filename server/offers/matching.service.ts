import { idSchema, inLanguage } from '../../contract/common';
import type { Entry } from '../ledger/book';
import { findEntriesOfRewards } from '../ledger/ledger.queries';
import { stepRewardKey, strayRewardKey } from '../ledger/reward-keys';
import type {
  RewardCall,
  RewardMatch,
  RewardSubject,
} from '../ledger/reward-matching';
import type { Sql } from '../libs/database';
import {
  clickIdFor,
  findCandidateClicks,
  queueForClicks,
  type Click,
} from './clicks.queries';
import type { Step } from './feed-item';
import { createStepChooser, stepsFitting } from './step-choice';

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

/** What the wallet and a ticket call the step. */
export const titleOfStep = ({ terms, language }: Click, step?: Step): string =>
  [terms.title, ...(step && terms.steps.length > 1 ? [step.title] : [])]
    .map(text => inLanguage(text, language))
    .join(' · ');

/** The entries of the steps that a call could equally be for. */
const findEntriesInDoubt = async (
  sql: Sql,
  reports: { call: RewardCall; click: Click }[],
): Promise<Entry[]> => {
  const doubts = reports
    .map(({ call, click }) => ({
      id: click.id,
      steps: stepsFitting(call, click),
    }))
    .filter(({ steps }) => steps.length > 1);
  if (doubts.length === 0) {
    return [];
  }
  await queueForClicks(
    sql,
    doubts.map(({ id }) => id),
  );
  return findEntriesOfRewards(
    sql,
    doubts.flatMap(({ id, steps }) =>
      steps.map(step => stepRewardKey(id, step.id)),
    ),
  );
};

const matchOf = (call: RewardCall, click: Click, step?: Step): RewardMatch => ({
  memberId: click.memberId,
  rewardKey: step
    ? stepRewardKey(click.id, step.id)
    : strayRewardKey(click.id, call.step || `#${call.transactionId}`),
  title: titleOfStep(click, step),
});

/** An offer done on the partner's offerwall may be started here later, and must not be paid again then. */
const matchWithoutClick = (call: RewardCall): RewardMatch | undefined => {
  const { memberId, partnerId, itemId, step, transactionId } = call;
  if (!memberId || !itemId) {
    return undefined;
  }
  const clickId = clickIdFor(memberId, partnerId, itemId);
  return {
    memberId,
    rewardKey: strayRewardKey(clickId, `${step}#${transactionId}`),
    title: null,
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
    const reports = calls.flatMap(call => {
      const click = clickOf(call, clicks);
      return click ? { call, click } : [];
    });
    const chooseStep = createStepChooser(
      await findEntriesInDoubt(sql, reports),
    );
    return new Map(
      calls.flatMap(call => {
        const click = clickOf(call, clicks);
        const match = click
          ? matchOf(call, click, chooseStep(call, click))
          : matchWithoutClick(call);
        return match ? [[call, match]] : [];
      }),
    );
  },
  // A step's progress is read from the ledger, so there is nothing more to keep.
  record: async () => {},
};
