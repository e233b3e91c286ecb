import type { Scene } from '../scene';

export const surveyScenes: Scene[] = [];
