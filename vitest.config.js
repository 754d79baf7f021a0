// Unit and API tests of the shared rules, the transit engine and the server.
import { defineConfig } from 'vitest/config';

/** These replace a module, or import one that registers hooks. */
const ISOLATED = ['packages/server/test/{commands/*,providers/budget}.test.js'];

const project = test => ({
  test: {
    ...test,
    setupFiles: ['packages/server/test/support/setup.js'],
    restoreMocks: true,
    unstubEnvs: true,
    // Limits only end a hang: no test is timed.
    expect: { poll: { timeout: 30_000 } },
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});

export default defineConfig({
  test: {
    projects: [
      // Loading the server afresh for each file would take a third of the run.
      project({
        name: 'shared modules',
        include: ['packages/{shared,transit,server}/test/**/*.test.js'],
        exclude: ISOLATED,
        isolate: false,
      }),
      project({ name: 'isolated', include: ISOLATED }),
    ],
    globalSetup: ['packages/server/test/support/buildWorkers.js'],
    // The default leaves a core spare, which on two cores is half of them.
    maxWorkers: '100%',
  },
});
