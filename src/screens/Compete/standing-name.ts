import type { TFunction } from 'i18next';

export const nameOfStanding = (
  { name, isMe }: { name?: string | null; isMe?: boolean },
  t: TFunction,
): string => (isMe ? t('compete.you') : (name ?? t('compete.formerMember')));
