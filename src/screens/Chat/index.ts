import type { Screens } from '../../types/navigation.types';

export const chatScreens: Screens = {};

export const moderatorScreens: Screens = {};
