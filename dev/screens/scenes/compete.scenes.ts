import type { Scene } from '../scene';

export const competeScenes: Scene[] = [];
