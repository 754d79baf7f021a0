// React Native's resolver inside Reanimated's, which runs worklets in plain JavaScript.
const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

module.exports = (request, { defaultResolver, ...options }) =>
  resolveForReanimated(request, {
    ...options,
    defaultResolver: (path, more) =>
      resolveForReactNative(path, { ...more, defaultResolver }),
  });
