import type { Screens } from '../../types/navigation.types';

export const competeScreens: Screens = {};
