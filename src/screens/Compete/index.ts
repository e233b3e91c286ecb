import type { Screens } from '../../types/navigation.types';
import RaceScreen from './RaceScreen';

export const competeScreens: Screens = { Race: RaceScreen };
