import { isCompletion } from '../../contract/ledger/rules';
import type { Entry } from '../ledger/book';
import { stepRewardKey } from '../ledger/reward-keys';
import type { RewardCall } from '../ledger/reward-matching';
import type { Click } from './clicks.queries';
import type { Step } from './feed-item';

/** A call that names no step fits the only step there is, or else those of its amount. */
export const stepsFitting = (call: RewardCall, { terms }: Click): Step[] =>
  terms.steps.filter(step =>
    call.step
      ? step.id === call.step
      : terms.steps.length === 1 || step.coins === call.coins,
  );

/** Places a batch of calls in turn, given the ledger entries of the steps that they fit. */
export const createStepChooser = (
  entries: Entry[],
): ((call: RewardCall, click: Click) => Step | undefined) => {
  const placed: Pick<Entry, 'rewardKey' | 'refId' | 'source' | 'status'>[] = [
    ...entries,
  ];

  return (call, click) => {
    const steps = stepsFitting(call, click);
    const ownRefEnding = `:${call.transactionId}`;
    const under = (step: Step, source: Entry['source']): typeof placed => {
      const rewardKey = stepRewardKey(click.id, step.id);
      return placed.filter(
        entry => entry.rewardKey === rewardKey && entry.source === source,
      );
    };
    const unreported = steps.filter(step =>
      under(step, 'offer').every(({ status }) => status === 'reversed'),
    );
    const chosen =
      steps.find(step =>
        under(step, 'offer').some(({ refId }) => refId.endsWith(ownRefEnding)),
      ) ??
      // Support pays for a step that was done and not reported, so this is its late report.
      unreported.find(step => under(step, 'support').length > 0) ??
      unreported[0] ??
      steps[0];

    if (chosen && isCompletion(call.status)) {
      placed.push({
        rewardKey: stepRewardKey(click.id, chosen.id),
        refId: ownRefEnding,
        source: 'offer',
        status: call.status,
      });
    }
    return chosen;
  };
};
