// What only a phone does to a screen: Back, the keyboard and the swipe from the edge.
import {
  TOWN_HALL,
  launch,
  openZones,
  panTo,
  settle,
  tap,
  toLatLng,
} from '../support/phone';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
} from 'react-native';
import { navigationRef } from '../../src/navigation/openFromOutside';
import { mapCommands } from '../support/mapsMock';
import { android } from '../support/androidMock';

const inFront = () => navigationRef.getCurrentRoute().name;

async function emit(event, details) {
  act(() => DeviceEventEmitter.emit(event, details));
  await settle();
}

beforeEach(() => launch());

test('a list ends above the keyboard, and grows back', async () => {
  await tap(/^To: /);
  const body = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1)
    .children[0].children[0];
  fireEvent(body, 'layout', {
    persist() {},
    nativeEvent: { layout: { x: 0, y: 100, width: 390, height: 660 } },
  });
  const when = Platform.select({ ios: 'Will', android: 'Did' });
  await emit(`keyboard${when}Show`, {
    endCoordinates: { screenY: 460, height: 300 },
  });
  expect(body).toHaveStyle({ paddingBottom: 300 });
  await emit(`keyboard${when}Hide`, {
    endCoordinates: { screenY: 760, height: 0 },
  });
  expect(body).toHaveStyle({ paddingBottom: 0 });
});

test("the system's Back closes a dialog and leaves its screen", async () => {
  await tap(/^Time: /);
  if (Platform.OS === 'ios')
    fireEvent(screen.getByText('Set time'), 'accessibilityEscape');
  else fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Set time')).toBeNull();
  expect(inFront()).toBe('Plan');
});

if (Platform.OS === 'android')
  test('Back retraces each step, and only then leaves the app', async () => {
    await tap('Alerts');
    await tap('Follow lines');
    for (const name of ['Alerts', 'Plan']) {
      await emit('hardwareBackPress');
      expect(inFront()).toBe(name);
    }
    await tap(/^To: /);
    await tap('Choose on the map');
    for (const name of ['PlaceSearch', 'Plan']) {
      await emit('hardwareBackPress');
      expect(inFront()).toBe(name);
    }
    expect(android.leaveApp).not.toHaveBeenCalled();
    await emit('hardwareBackPress');
    expect(android.leaveApp).toHaveBeenCalledTimes(1);
  });

if (Platform.OS === 'android')
  test('a covered map is taken down, and returns where it was left', async () => {
    await tap('Map');
    await panTo(TOWN_HALL);
    await tap('Alerts');
    expect(
      screen.queryByTestId('map', { includeHiddenElements: true })
    ).toBeNull();
    mapCommands.fitToCoordinates.mockClear();
    await tap('Map');
    expect(mapCommands.animateToRegion.mock.lastCall[0]).toMatchObject(
      toLatLng(TOWN_HALL)
    );
    expect(mapCommands.fitToCoordinates).not.toHaveBeenCalled();
  });

test('a sheet that has missed its first placing is placed once it is laid out', async () => {
  await tap('Map');
  const sheet = screen.UNSAFE_getByProps({ enableOverDrag: false });
  const snapToIndex = jest.spyOn(sheet.props.ref.current, 'snapToIndex');
  const layOut = () => fireEvent(screen.getByTestId('sheet-content'), 'layout');
  layOut();
  expect(snapToIndex.mock.calls).toEqual([[1]]);
  fireEvent(sheet, 'change', 2);
  layOut();
  expect(snapToIndex).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios')
  test('only a swipe from the edge leaves a map', async () => {
    const EDGE_ONLY = { fullScreenGestureEnabled: false };
    await tap(/^To: /);
    await tap('Choose on the map');
    expect(navigationRef.getCurrentOptions()).toMatchObject(EDGE_ONLY);
    await tap('Back');
    await tap('Close');
    await openZones();
    expect(navigationRef.getCurrentOptions()).toMatchObject(EDGE_ONLY);
  });
