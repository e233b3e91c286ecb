import { accountRoutes } from '../../../contract/accounts/routes';
import { MODERATING_OUTDATES } from '../../screens/Chat/outdated-reads';
import { createPacedRefresh, refresh } from '../../services/query.service';
import type { Reactions } from './live.types';

/** A room's own events are heard by the chat screen, for as long as it is open. */
export const chatReactions: Reactions = {
  // Fetched, because a mute and its lifting can arrive in either order.
  muted: { update: () => refresh(accountRoutes.me) },
  moderation: { update: createPacedRefresh(...MODERATING_OUTDATES) },
};
