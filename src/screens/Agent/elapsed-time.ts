import type { TFunction } from 'i18next';
import { serverNow } from '../../libs/utils/server-time.utils';

export const minutesSince = (instant: string): number =>
  (serverNow().getTime() - Date.parse(instant)) / 60_000;

/** Minutes within the hour, then whole hours, and from two days on whole days. */
export const roughDuration = (minutes: number, t: TFunction): string => {
  const hours = Math.round(minutes / 60);
  if (minutes < 60) {
    return t('common.minutes', { minutes: Math.ceil(minutes) });
  }
  return hours < 48
    ? t('common.hours', { hours })
    : t('common.days', { count: Math.round(hours / 24) });
};
