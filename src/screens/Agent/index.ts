import type { Screens } from '../../types/navigation.types';

export const agentScreens: Screens = {};
