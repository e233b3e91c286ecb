import type { Mission } from '../../../contract/bonuses/schemas';

/** Every step weighs the same, and one that is under way counts in part. */
export const fractionDone = ({ steps }: Mission): number =>
  steps.reduce((sum, step) => sum + step.progress / step.target, 0) /
  steps.length;
