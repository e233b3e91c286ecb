import { useQuery } from '@tanstack/react-query';
import { accountRoutes } from '../../../contract/accounts/routes';
import type { Me } from '../../../contract/accounts/schemas';
import { queryFor } from '../../services/query.service';

/** Selects from the signed-in member, and renders again only when the selection changes. */
export const useMe = <Selected>(
  select: (me: Me) => Selected,
): Selected | undefined =>
  useQuery({
    ...queryFor(accountRoutes.me, {}, { keepOffline: true }),
    refetchOnMount: false,
    select,
  }).data;
