// Position and its permission, on each platform.
import { Platform } from 'react-native';

const TOWN_HALL = { lat: -33.8732, lon: 151.2069 };

function load() {
  jest.resetModules();
  return {
    ...require('../support/androidMock'),
    receiver: require('@react-native-community/geolocation'),
    ...require('../../src/services/platform/location'),
  };
}

describe('watching', () => {
  function watch() {
    const { receiver, watchLocation } = load();
    const heard = [];
    const note = event => heard.push(event);
    return { receiver, heard, stop: watchLocation(note, note) };
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('gives points until it is stopped', () => {
    const { receiver, heard, stop } = watch();
    receiver.moveTo(TOWN_HALL);
    stop();
    receiver.moveTo({ lat: 0, lon: 0 });
    jest.runAllTimers();
    expect(heard).toEqual([TOWN_HALL]);
  });

  test('says when no fix comes, and recovers when one does', () => {
    const { receiver, heard } = watch();
    jest.runAllTimers();
    receiver.moveTo(TOWN_HALL);
    expect(heard).toEqual(['unavailable', TOWN_HALL]);
  });

  test('keeps the last point in a tunnel, but reports a refusal', () => {
    const { receiver, heard } = watch();
    receiver.moveTo(TOWN_HALL);
    receiver.failWith(2);
    receiver.failWith(1);
    expect(heard).toEqual([TOWN_HALL, 'denied']);
  });
});

if (Platform.OS === 'ios')
  test('iOS answers every request, and follows a change made in Settings', async () => {
    const { receiver, checkLocationAccess, requestLocationAccess } = load();
    const { requestAuthorization } = receiver.default;
    expect(await checkLocationAccess()).toBe('undecided');
    expect(requestAuthorization).not.toHaveBeenCalled();
    expect(await requestLocationAccess()).toBe('granted');
    expect(await requestLocationAccess()).toBe('granted');
    const [, onRefused] = requestAuthorization.mock.lastCall;
    onRefused();
    expect(await checkLocationAccess()).toBe('denied');
  });

if (Platform.OS === 'android')
  test.each([
    ['granted', ['android.permission.ACCESS_COARSE_LOCATION']],
    ['denied', []],
  ])('Android is %s when the user allows %j', async (access, allowed) => {
    const { android, checkLocationAccess, requestLocationAccess } = load();
    android.allows = allowed;
    expect(await checkLocationAccess()).toBe('denied');
    expect(await requestLocationAccess()).toBe(access);
  });
