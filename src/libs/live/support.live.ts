import { t } from 'i18next';
import { agentRoutes } from '../../../contract/support/agent-routes';
import { supportRoutes } from '../../../contract/support/routes';
import { isOnScreen } from '../../services/navigation.service';
import { createPacedRefresh, refresh } from '../../services/query.service';
import type { Reactions } from './live.types';

export const supportReactions: Reactions = {
  ticket: {
    update: () =>
      refresh(supportRoutes.ticket, supportRoutes.list, supportRoutes.unread),
    notice: ({ id, number, news, preview }) =>
      news && !isOnScreen('Ticket', id)
        ? {
            title: t(`support.notices.${news}`, { number }),
            body: preview,
            destination: { name: 'Ticket', params: { id } },
          }
        : undefined,
  },
  queue: { update: createPacedRefresh(agentRoutes.queue, agentRoutes.desk) },
};
