// The native modules that only Android has, as React Native's own code calls them.
import { NativeModules } from 'react-native';

const dialog = () => ({ open: jest.fn(), dismiss: jest.fn() });

export const android = {
  datePicker: dialog(),
  timePicker: dialog(),
  /** The permissions that the user allows when asked; all of them if null. */
  allows: null,
  leaveApp: jest.fn(),
};

const held = new Set();

Object.assign(NativeModules, {
  RNCDatePicker: android.datePicker,
  RNCTimePicker: android.timePicker,
  RNCMaterialDatePicker: dialog(),
  RNCMaterialTimePicker: dialog(),
  DeviceEventManager: { invokeDefaultBackPressHandler: android.leaveApp },
  PermissionsAndroid: {
    checkPermission: async permission => held.has(permission),
    async requestMultiplePermissions(asked) {
      for (const permission of asked)
        if (android.allows?.includes(permission) ?? true) held.add(permission);
    },
  },
});
