// A reward key names what was earned, so that a partner and support pay it once between them.

export const ATTEMPT_KEY_PREFIX = 'attempt:';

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

/** The attempt or click that a key names, and the step of a click. */
export const readRewardKey = (
  rewardKey: string,
): { kind: 'attempt' | 'offerStep'; id: string; step?: string } | undefined => {
  const [, kind, id, step] =
    rewardKey.match(/^(attempt|offer):([\da-f-]{36}):?(.*)$/s) ?? [];
  return id
    ? { kind: kind === 'offer' ? 'offerStep' : 'attempt', id, step }
    : undefined;
};
