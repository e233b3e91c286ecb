import { accountRoutes } from '../../contract/accounts/routes';
import type { Me } from '../../contract/accounts/schemas';
import type { RouteInput } from '../../contract/route';
import { callApi } from './api.service';
import { queryClient, updateCached } from './query.service';

/** Shows what a write returned, unless its member has signed out meanwhile. */
export const showMe = async (me: Me): Promise<void> => {
  // A read that began before the write would bring the old values back.
  await queryClient.cancelQueries({ queryKey: [accountRoutes.me.path] });
  updateCached(accountRoutes.me, {}, shown =>
    shown?.id === me.id ? me : shown,
  );
};

/** Saves preferences that the app sends by itself. */
export const reportPreferences = async (
  body: RouteInput<typeof accountRoutes.updateMe>['body'],
): Promise<void> => showMe(await callApi(accountRoutes.updateMe, { body }));
