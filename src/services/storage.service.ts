import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Everything of the signed-in member's. Signing out empties it. */
export const accountStorage = createAsyncStorage('account');

export const deviceStorage = createAsyncStorage('device');
