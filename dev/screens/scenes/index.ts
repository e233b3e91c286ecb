import type { Scene } from '../scene';
import { accountScenes } from './accounts.scenes';
import { chatScenes } from './chat.scenes';
import { competeScenes } from './compete.scenes';
import { homeScenes } from './home.scenes';
import { offerScenes } from './offers.scenes';
import { statesScenes } from './states.scenes';
import { supportScenes } from './support.scenes';
import { surveyScenes } from './surveys.scenes';
import { walletScenes } from './wallet.scenes';

export const SCENES: Scene[] = [
  // First, before other scenes' throw-away members reach the leaderboards.
  ...homeScenes,
  ...competeScenes,
  ...statesScenes,
  ...accountScenes,
  ...surveyScenes,
  ...offerScenes,
  ...walletScenes,
  ...supportScenes,
  ...chatScenes,
];
