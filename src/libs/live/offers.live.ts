import type { Reactions } from './live.types';

export const offerReactions: Reactions = {};
