import { t } from 'i18next';
import { agentRoutes } from '../../../contract/support/agent-routes';
import { supportRoutes } from '../../../contract/support/routes';
import { isTicketOnScreen } from '../../services/outbox.service';
import { queryClient, refresh } from '../../services/query.service';
import type { Reactions } from './live.types';

const QUEUE_READS = [agentRoutes.queue, agentRoutes.desk];
// A busy queue changes many times a second, and is fetched once for all of them.
const QUEUE_PACE_MS = 1000;
let queueTimer: ReturnType<typeof setTimeout> | undefined;

const refreshQueueSoon = (): void => {
  queueTimer ??= setTimeout(() => {
    queueTimer = undefined;
    // Refreshing cancels a fetch on its way, so on a slow connection none would finish.
    if (
      QUEUE_READS.some(({ path }) =>
        queryClient.isFetching({ queryKey: [path] }),
      )
    ) {
      refreshQueueSoon();
    } else {
      refresh(...QUEUE_READS);
    }
  }, QUEUE_PACE_MS);
};

export const supportReactions: Reactions = {
  ticket: {
    update: () =>
      refresh(supportRoutes.ticket, supportRoutes.list, supportRoutes.unread),
    notice: ({ id, number, news, preview }) =>
      news && !isTicketOnScreen(id)
        ? {
            title: t(`support.notices.${news}`, { number }),
            body: preview,
            destination: { name: 'Ticket', params: { id } },
          }
        : undefined,
  },
  queue: { update: refreshQueueSoon },
};
