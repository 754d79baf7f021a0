// A phone running the whole app. Its clock moves only when a test moves it,
// so a busy machine changes nothing that a test sees.
import { askStandIn, network } from './network';
import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../src/App';
import { useLocationState } from '../../src/services/location';
import { resetInstallStores } from '../../src/stores/perInstall';
import { moveTo } from './geolocationMock';

export const START = Date.parse(process.env.STAND_IN_START);
export const TOWN_HALL = { lat: -33.8732, lon: 151.2069 };
/** Longer than a search field's pause. */
const BEAT_MS = 130;
const SCREEN = { x: 0, y: 0, width: 390, height: 760 };

beforeEach(async () => {
  jest.useFakeTimers({
    now: START,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  jest.clearAllMocks();
  Object.assign(network, { answer: askStandIn, serverAhead: 0 });
  NetInfo.addEventListener.mockImplementation(listener => {
    listener({ isConnected: true });
    return () => {};
  });
  notifee.getInitialNotification.mockResolvedValue(null);
  await AsyncStorage.clear();
});

export const pass = ms => act(async () => jest.advanceTimersByTime(ms));

const laidOut = new WeakSet();

/** What the native side does for a new map: lays it out, then says that it is ready. */
function startMaps() {
  for (const sheet of screen.queryAllByTestId('map-sheet')) {
    if (laidOut.has(sheet)) continue;
    laidOut.add(sheet);
    fireEvent(sheet, 'layout', { nativeEvent: { layout: SCREEN } });
  }
  for (const map of screen.queryAllByTestId('map')) {
    if (laidOut.has(map)) continue;
    laidOut.add(map);
    fireEvent(map, 'mapReady');
  }
}

/** Text outside a `Text`, which is an error on a phone but not in this renderer. */
function looseText(node) {
  if (typeof node === 'string') return [node];
  if (!node || node.type === 'Text') return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(
    looseText
  );
}

/** Runs the app until it has nothing more to ask the backend. */
export async function settle() {
  for (let quietBeats = 0; quietBeats < 2;) {
    startMaps();
    await pass(BEAT_MS);
    quietBeats = network.pending.size > 0 ? 0 : quietBeats + 1;
    await act(() => Promise.all(network.pending));
  }
  expect(looseText(screen.toJSON())).toEqual([]);
}

/** Starts the app with only what is on the phone's storage. */
export async function launch(stored = {}) {
  resetInstallStores();
  useLocationState.setState(useLocationState.getInitialState());
  for (const [name, value] of Object.entries(stored))
    await AsyncStorage.setItem(`v1/${name}`, JSON.stringify(value));
  render(<App />);
  await settle();
}

export async function restart() {
  screen.unmount();
  await launch();
}

export async function press(element) {
  fireEvent.press(element);
  await settle();
}

/** Presses the control with this label or text; a tab is the last of its name. */
export const tap = name =>
  press(
    screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1)
  );

export const tapFirst = testID => press(screen.getAllByTestId(testID)[0]);

export async function type(label, text) {
  fireEvent.changeText(screen.getByPlaceholderText(label), text);
  await settle();
}

export async function standAt(point) {
  act(() => moveTo(point));
  await settle();
}

export const toLatLng = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

/** `event` is `press`, `longPress` or `poiClick`. */
export async function touchMap(event, point, more) {
  fireEvent(screen.getByTestId('map'), event, {
    nativeEvent: { coordinate: toLatLng(point), ...more },
  });
  await settle();
}

/** The map comes to rest on `centre`, about 280 m across. */
export async function panTo(centre) {
  const region = {
    ...toLatLng(centre),
    latitudeDelta: 0.003,
    longitudeDelta: 0.003,
  };
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region);
  await settle();
}

export async function setAppState(state) {
  await act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') listener(state);
  });
}

export async function openZones() {
  await tap('Drive');
  await tap('Loading zones');
}
