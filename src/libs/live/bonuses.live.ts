import type { Reactions } from './live.types';

export const bonusReactions: Reactions = {};
