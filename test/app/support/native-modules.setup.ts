jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// These ship no mock of their own.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-config', () => ({
  API_URL: process.env.SEEDED_SERVER_URL,
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(async () => ({ didCancel: true })),
}));
jest.mock('react-native-keychain', () => {
  let credentials = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => credentials,
    setGenericPassword: async (username, password) => {
      credentials = { username, password };
    },
    resetGenericPassword: async () => {
      credentials = false;
    },
  };
});
jest.mock('react-native-passkey', () => ({
  Passkey: { isSupported: () => true, create: jest.fn(), get: jest.fn() },
}));
jest.mock('react-native-webview', () => {
  const { useEffect } = require('react');
  const WebView = ({ onLoadProgress }) => {
    useEffect(() => onLoadProgress({ nativeEvent: { progress: 1 } }));
    return null;
  };
  return { __esModule: true, default: WebView, WebView };
});

require('react-native').Linking.openURL.mockResolvedValue(true);
