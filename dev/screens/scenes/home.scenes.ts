import type { Scene } from '../scene';

export const homeScenes: Scene[] = [];
