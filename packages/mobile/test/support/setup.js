// Stands in for each library's native side. Nothing of the app's own is mocked.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('@react-native-community/geolocation', () =>
  require('./geolocationMock')
);
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock')
);
jest.mock('react-native-maps', () => require('./mapsMock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

if (require('react-native').Platform.OS === 'android') require('./androidMock');

const SHEET_NOISE = [
  // The bottom sheet passes Reanimated lists that only the web needs.
  'Dependencies should only be used on the web',
  // No view has a native handle here.
  "Couldn't find the scrollable node handle",
];
const { warn } = console;
console.warn = (...parts) => {
  if (!SHEET_NOISE.some(text => String(parts[0]).includes(text)))
    warn(...parts);
};
