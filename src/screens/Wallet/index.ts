import type { Screens } from '../../types/navigation.types';

export const requestStatusScreens: Screens = {};

export const walletScreens: Screens = {};
