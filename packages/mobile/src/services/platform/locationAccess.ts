// Permission to read the position while the app is in use.
import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { LocationAccess } from './types';

const PRECISE = 'android.permission.ACCESS_FINE_LOCATION';
const APPROXIMATE = 'android.permission.ACCESS_COARSE_LOCATION';

if (Platform.OS === 'android') {
  // The default provider is bare GPS, which is slow among tall buildings, and
  // would prompt again at each watch when only approximate access is given.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
  });
}

async function checkOnAndroid(): Promise<LocationAccess> {
  // Precise access includes approximate.
  return (await PermissionsAndroid.check(APPROXIMATE)) ? 'granted' : 'denied';
}

async function requestOnAndroid(): Promise<LocationAccess> {
  if ((await checkOnAndroid()) === 'granted') return 'granted';
  await PermissionsAndroid.requestMultiple([PRECISE, APPROXIMATE]);
  return checkOnAndroid();
}

let iosAccess: Promise<LocationAccess> | undefined;

/**
 * On iOS the library answers the first request of a run, and a later one only
 * when the permission changes. So one request is always left waiting.
 */
function nextIosAccess(): Promise<LocationAccess> {
  return new Promise(resolve => {
    const note = (access: LocationAccess): void => {
      iosAccess = Promise.resolve(access);
      resolve(access);
      void nextIosAccess();
    };
    Geolocation.requestAuthorization(
      () => note('granted'),
      () => note('denied')
    );
  });
}

export function requestLocationAccess(): Promise<LocationAccess> {
  if (Platform.OS === 'android') return requestOnAndroid();
  return (iosAccess ??= nextIosAccess());
}

/** Never prompts. iOS is undecided until the first request of a run. */
export async function checkLocationAccess(): Promise<
  LocationAccess | 'undecided'
> {
  if (Platform.OS === 'android') return checkOnAndroid();
  return iosAccess ?? 'undecided';
}
