import { offerRoutes } from '../../../contract/offers/routes';
import { refresh } from '../../services/query.service';
import type { Reactions } from './live.types';

export const offerReactions: Reactions = {
  // The event names only its first entry, so any of them may hide a step.
  balance: { update: () => refresh(offerRoutes.detail, offerRoutes.started) },
};
