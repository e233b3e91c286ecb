import { accountRoutes } from '../../../contract/accounts/routes';
import { chatRoutes } from '../../../contract/chat/routes';
import { createPacedRefresh, refresh } from '../../services/query.service';
import type { Reactions } from './live.types';

/** The reads that a block outdates. */
export const BLOCK_READS = [chatRoutes.history, chatRoutes.blocks];

export const MODERATION_READS = [
  chatRoutes.reports,
  chatRoutes.mutes,
  chatRoutes.log,
];

/** A room's own events are heard by the chat screen, for as long as it is open. */
export const chatReactions: Reactions = {
  // Fetched, because a mute and its lifting can arrive in either order.
  muted: { update: () => refresh(accountRoutes.me) },
  moderation: { update: createPacedRefresh(...MODERATION_READS) },
};
