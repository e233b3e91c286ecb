import type { Reactions } from './live.types';

export const chatReactions: Reactions = {};
