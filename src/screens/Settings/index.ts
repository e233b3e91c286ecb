import type { Screens } from '../../types/navigation.types';
import LockedScreen from './LockedScreen';
import PasskeysScreen from './PasskeysScreen';
import SettingsScreen from './SettingsScreen';

export const lockedScreens: Screens = { Locked: LockedScreen };

export const settingsScreens: Screens = {
  Settings: SettingsScreen,
  Passkeys: PasskeysScreen,
};
