import type { Scene } from '../scene';

export const offerScenes: Scene[] = [];
