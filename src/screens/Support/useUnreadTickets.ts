import { supportRoutes } from '../../../contract/support/routes';
import { useApi } from '../../libs/hooks/useApi';

export const useUnreadTickets = (): number =>
  useApi(supportRoutes.unread, {}, { keepOffline: true }).data?.count ?? 0;
