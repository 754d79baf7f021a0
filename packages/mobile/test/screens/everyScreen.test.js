// Every screen, reached as a user reaches it, over the phone's adapters.
import {
  TOWN_HALL,
  launch,
  openZones,
  panTo,
  press,
  standAt,
  tap,
  tapFirst,
  touchMap,
  type,
} from '../support/phone';
import { screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/openFromOutside';
import { PICKER_SCREENS, TAB_SCREENS } from '../../src/navigation/screens';
import { tapGuarded } from '../support/zones';

const SEARCH = 'Address, place or stop';
const TOURS = {
  trip: [
    'Plan',
    'TripResults',
    'JourneyDetail',
    'Saved',
    'PlaceSearch',
    'PickOnMap',
  ],
  live: ['Map', 'Tracking', 'Boards', 'Board'],
  drive: ['Drive', 'FuelMap', 'FuelStation'],
  delivery: ['LoadingZones', 'StopTimer', 'KerbRecord'],
  alerts: ['Alerts', 'AlertDetail', 'FollowLines', 'Settings'],
};
let visited;

/** The screen in front is `name`, and it holds this text or these test ids. */
function expectScreen(name, { text, testID }) {
  expect(navigationRef.getCurrentRoute().name).toBe(name);
  const found = text
    ? screen.getAllByText(text)
    : screen.getAllByTestId(testID);
  expect(found[0]).toBeOnTheScreen();
  visited.add(name);
}

function expectVisited(names) {
  expect([...visited].sort()).toEqual([...names].sort());
}

beforeEach(async () => {
  visited = new Set();
  await launch({ vehicle: 'goodsVehicle' });
});

test('the tours leave no screen out', () => {
  expect(Object.values(TOURS).flat().sort()).toEqual(
    Object.keys({ ...TAB_SCREENS, ...PICKER_SCREENS }).sort()
  );
});

test('planning a trip', async () => {
  expectScreen('Plan', { text: 'Where to?' });
  await tap('Saved');
  expectScreen('Saved', { text: 'Home and Work' });
  await tap('Back');

  await tap(/^From: /);
  await tap('Choose on the map');
  await touchMap('press', TOWN_HALL);
  expectScreen('PickOnMap', { testID: 'map' });
  await tap('Use this place');
  await tap(/^To: /);
  await type(SEARCH, 'Parramatta Station');
  expectScreen('PlaceSearch', { testID: 'place' });
  await tapFirst('place');

  await tap('Search');
  expectScreen('TripResults', { testID: 'journey' });
  await tapFirst('journey');
  expectScreen('JourneyDetail', { testID: 'timeline' });
  expect(
    screen.getAllByTestId('polyline')[0].props.coordinates.length
  ).toBeGreaterThan(1);
  expectVisited(TOURS.trip);
});

test('the map, a board and a tracked service', async () => {
  await tap('Map');
  await standAt(TOWN_HALL);
  await panTo(TOWN_HALL);
  expectScreen('Map', { testID: 'stop-marker' });
  await touchMap('longPress', TOWN_HALL);
  expect(screen.getByText('Save place')).toBeOnTheScreen();

  await tap('Boards');
  await type('Station or stop', 'Central');
  expectScreen('Boards', { testID: 'stop' });
  await tapFirst('stop');
  expectScreen('Board', { testID: 'departure' });
  await tapFirst('departure');
  expectScreen('Tracking', { testID: 'polyline' });
  expectVisited(TOURS.live);
});

test('fuel, parking and rest areas', async () => {
  await tap('Drive');
  await standAt(TOWN_HALL);
  await tap('Parking');
  expectScreen('Drive', { testID: 'car-park' });
  await tap('Rest areas');
  expectScreen('Drive', { testID: 'rest-area' });
  await tap('Fuel');
  await tapFirst('fuel');
  expectScreen('FuelStation', { testID: 'price' });
  await tap('Back');
  await press(screen.getAllByText('Map')[0]);
  expectScreen('FuelMap', { testID: 'fuel-marker' });
  expectVisited(TOURS.drive);
});

test('a delivery, from its address to the timer', async () => {
  await openZones();
  await tap('Delivery address');
  await type(SEARCH, '200 George St');
  await tapFirst('place');
  expectScreen('LoadingZones', { text: /200 George/ });
  await tapFirst('zone');
  await tapGuarded("I've stopped");
  expectScreen('StopTimer', { text: /^Leave by \d/ });
  await tap('Back');
  await tap('Your record');
  expectScreen('KerbRecord', { testID: 'recorded-stop' });
  expectVisited(TOURS.delivery);
});

test('alerts and settings', async () => {
  await tap('Settings');
  expectScreen('Settings', { text: 'Delete my data' });
  await tap('Alerts');
  await tap('All');
  expectScreen('Alerts', { testID: 'alert' });
  await tapFirst('alert');
  expectScreen('AlertDetail', { text: 'Alert' });
  await tap('Back');
  await tap('Follow lines');
  expectScreen('FollowLines', { testID: 'line' });
  expectVisited(TOURS.alerts);
});
