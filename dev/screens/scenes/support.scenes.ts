import type { Scene } from '../scene';

export const supportScenes: Scene[] = [];
