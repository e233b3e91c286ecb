import type { Reactions } from './live.types';

export const surveyReactions: Reactions = {};
