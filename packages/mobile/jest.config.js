// Runs the app's own code over the phone's adapters, with native modules mocked.

// Set before the workers start: nothing may rely on the phone being in Sydney.
process.env.TZ = 'Europe/London';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.js'],
  globalSetup: '<rootDir>/test/support/startBackend.js',
  globalTeardown: '<rootDir>/test/support/stopBackend.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/support/setup.js',
  ],
  // Named, because Jest is run from the root and libraries are outside this folder.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { configFile: require.resolve('./babel.config.js') },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!((jest-)?react-native[^/]*|@react-native[^/]*|@react-navigation|@notifee|@shopify/flash-list|@gorhom|standard-navigation)/)',
  ],
  // The first test of a file also pays for transforming the libraries.
  testTimeout: 120_000,
};
