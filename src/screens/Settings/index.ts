import type { Screens } from '../../types/navigation.types';

export const lockedScreens: Screens = {};

export const settingsScreens: Screens = {};
