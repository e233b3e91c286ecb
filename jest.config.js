const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@notifee',
  '@formatjs',
  'nanoid',
];

const project = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ['<rootDir>/test/app'],
  moduleNameMapper: { '\\.svg$': '<rootDir>/test/app/support/svg.ts' },
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jest-setup',
    '<rootDir>/test/app/support/hermes.setup.ts',
    '<rootDir>/test/app/support/native-modules.setup.ts',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/test/app/support/server.setup.ts',
  globalTeardown: '<rootDir>/test/app/support/server.teardown.ts',
  testTimeout: 120_000,
};
