/** `offer:` and the click's id, which begin every reward key of that click. */
export const CLICK_KEY_LENGTH = 42;

export const stepRewardKey = (clickId: string, stepId: string): string =>
  `offer:${clickId}:${stepId}`;

/** A stray is a partner's report that fits none of its offer's steps. */
export const strayRewardKey = (clickId: string, name: string): string =>
  `offer:${clickId}+${name}`;

export const clickKeyOf = (rewardKey: string): string | undefined =>
  rewardKey.startsWith('offer:')
    ? rewardKey.slice(0, CLICK_KEY_LENGTH)
    : undefined;

/** What the keys of all strays on the same click begin with. */
export const strayPrefixOf = (rewardKey: string): string | undefined =>
  clickKeyOf(rewardKey)?.concat('+');

export const isStray = (rewardKey: string): boolean =>
  strayPrefixOf(rewardKey) === rewardKey.slice(0, CLICK_KEY_LENGTH + 1);
