import { version } from '../../../package.json';

export const getUniqueId = async (): Promise<string> =>
  (sessionStorage.deviceId ??= window.crypto.randomUUID());

export const isTablet = (): boolean => false;
export const getVersion = (): string => version;
export const getReadableVersion = (): string => `${version}.0`;
export const getModel = (): string => 'Browser';
