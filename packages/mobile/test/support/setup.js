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
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  // Missing from the library's mock.
  useBottomSheetScrollableCreator: () => undefined,
}));
jest.mock('react-native-maps', () => require('./mapsMock'));
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock')
);
