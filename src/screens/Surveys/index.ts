import type { Screens } from '../../types/navigation.types';

export const surveyScreens: Screens = {};
