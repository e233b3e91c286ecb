import { millisecondsInDay } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import { canReopen } from '../../../contract/support/rules';
import type { Ticket } from '../../../contract/support/schemas';
import type { Format } from '../../libs/utils/format.utils';
import { serverNow } from '../../libs/utils/server-time.utils';

/** What happens next. */
export const outlookOf = (
  { closedAt, closesAt, followUpAt }: Ticket,
  t: TFunction,
  format: Format,
): string => {
  if (closedAt) {
    return t(
      canReopen(closedAt, serverNow())
        ? 'support.next.reopens'
        : 'support.next.continues',
    );
  }
  if (followUpAt) {
    return t('support.next.followUp', { date: format.date(followUpAt) });
  }
  if (closesAt) {
    const days =
      (Date.parse(closesAt) - serverNow().getTime()) / millisecondsInDay;
    return t('support.next.closes', { count: Math.max(1, Math.round(days)) });
  }
  return t('support.next.reply');
};
