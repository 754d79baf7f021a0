// Unit and API tests of the shared rules, the transit engine and the server.
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/{shared,transit,server}/test/**/*.test.js'],
    globalSetup: ['packages/server/test/support/buildWorkers.js'],
    setupFiles: ['packages/server/test/support/setup.js'],
    // The default leaves a core spare, which on two cores is half of them.
    maxWorkers: '100%',
    // Limits only end a hang: no test is timed.
    expect: { poll: { timeout: 30_000 } },
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
