// Runs the app's own code over the phone's adapters, with native modules mocked.

// Set before the workers start: nothing may rely on the phone being in Sydney.
process.env.TZ = 'Europe/London';

/** `Platform.OS` and every library's platform files follow `platform`. */
function phone(platform, tests) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: '@react-native/jest-preset',
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    resolver: '<rootDir>/test/support/resolver.js',
    // Their source, as Metro takes. The sheet's compiled worklets capture all of
    // React Native, and the gesture handler would load a second Reanimated.
    moduleNameMapper: {
      '^(@gorhom/bottom-sheet|react-native-reanimated)$': '$1/src',
    },
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: tests.map(pattern => `<rootDir>/test/${pattern}.test.js`),
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/test/support/setup.js',
    ],
    transform: { '\\.[jt]sx?$': '<rootDir>/test/support/transform.js' },
    transformIgnorePatterns: [
      'node_modules/(?!((jest-)?react-native[^/]*|@react-native[^/]*|@react-navigation|@notifee|@shopify/flash-list|@gorhom|standard-navigation)/)',
    ],
  };
}

module.exports = {
  projects: [
    phone('ios', ['**/*']),
    phone('android', ['{platform,push,screens}/*', 'zones/stopTimer']),
  ],
  globalSetup: '<rootDir>/test/support/startBackend.js',
  globalTeardown: '<rootDir>/test/support/stopBackend.js',
  // Jest would leave one of two cores idle.
  maxWorkers: 2,
  // Only for a hang: a file's first test may also compile the libraries.
  testTimeout: 600_000,
};
