import type { Scene } from '../scene';

export const walletScenes: Scene[] = [];
