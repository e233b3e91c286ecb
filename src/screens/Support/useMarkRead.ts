import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { supportRoutes } from '../../../contract/support/routes';
import type { Ticket } from '../../../contract/support/schemas';
import { callApi } from '../../services/api.service';
import { refresh } from '../../services/query.service';

export const useMarkRead = (id: string, ticket: Ticket | undefined): void => {
  const seq =
    useIsFocused() && ticket?.unread
      ? Math.max(
          ...[...ticket.messages, ...ticket.events].map(part => part.seq),
        )
      : 0;
  useEffect(() => {
    if (seq) {
      callApi(supportRoutes.markRead, { params: { id }, body: { seq } }).then(
        () => refresh(supportRoutes.unread, supportRoutes.list),
        // It stays unread until the next visit, which is harmless.
        () => {},
      );
    }
  }, [id, seq]);
};
