import { defineConfig } from 'vitest/config';

const timeouts = {
  testTimeout: 90_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 20_000 } },
};

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    globalSetup: 'test/support/database.setup.ts',
    projects: [
      {
        test: {
          ...timeouts,
          name: 'server',
          include: ['test/{contract,server}/**/*.test.ts'],
        },
      },
      {
        test: {
          ...timeouts,
          name: 'browser',
          include: ['test/{acceptance,journeys}/**/*.test.ts'],
          globalSetup: 'test/support/preview.setup.ts',
        },
      },
    ],
  },
});
