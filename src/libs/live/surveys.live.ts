import { t } from 'i18next';
import { isTablet } from 'react-native-device-info';
import type { EventOf } from '../../../contract/socket';
import { surveyRoutes } from '../../../contract/surveys/routes';
import { queryClient, refresh } from '../../services/query.service';
import { earnTab } from '../utils/tabs.utils';
import type { Reactions } from './live.types';

/** The reads that show attempts. */
export const ATTEMPT_READS = [
  surveyRoutes.attempt,
  surveyRoutes.attempts,
  surveyRoutes.pay,
  surveyRoutes.matches,
];

/** The arrivals that can be taken on this device. */
export const arrivedIds = ({ arrivals }: EventOf<'surveys'>): string[] =>
  arrivals
    .filter(({ devices }) => devices.includes(isTablet() ? 'tablet' : 'phone'))
    .map(({ id }) => id);

export const surveyReactions: Reactions = {
  attempt: { update: () => refresh(...ATTEMPT_READS) },
  balance: {
    update: ({ entry }) =>
      entry.source === 'support' && refresh(...ATTEMPT_READS),
  },
  surveys: {
    // A list on screen must not move, so it is only marked as out of date.
    update: () =>
      queryClient.invalidateQueries({
        queryKey: [surveyRoutes.list.path],
        refetchType: 'none',
      }),
    notice: event => {
      const { alert } = event;
      return alert && arrivedIds(event).includes(alert.id)
        ? {
            title: t('surveys.alerts.notice', {
              title: alert.title ?? t(`surveys.topics.${alert.topic}`),
            }),
            body: [
              t('common.coins', { count: alert.coins }),
              t('common.minutes', { minutes: Math.ceil(alert.minutes) }),
            ].join(' · '),
            destination: { name: 'Tabs', params: earnTab('surveys') },
          }
        : undefined;
    },
  },
};
