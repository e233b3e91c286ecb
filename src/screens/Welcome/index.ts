import type { Screens } from '../../types/navigation.types';
import WelcomeScreen from './WelcomeScreen';

export const welcomeScreens: Screens = { Welcome: WelcomeScreen };
