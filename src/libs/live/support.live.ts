import type { Reactions } from './live.types';

export const supportReactions: Reactions = {};
