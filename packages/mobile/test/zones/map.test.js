// The loading zones on Google's map.
import {
  START,
  TOWN_HALL,
  launch,
  openZones,
  panTo,
  pass,
  press,
  restart,
  setAppState,
  standAt,
  toLatLng,
  touchMap,
} from '../support/phone';
import {
  CBD_BOUNDS,
  HOUR,
  MINUTE,
  SECOND,
  toPoint,
  zoneCentre,
} from '@sydney-transit/shared';
import { act, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { navigationRef } from '../../src/navigation/openFromOutside';
import { ZONE_LOOKS, lookOf } from '../../src/screens/zones/parts/zoneLook';
import { themes } from '../../src/theme/palettes';
import { mapCommands } from '../support/mapsMock';
import { network } from '../support/network';
import { DRIVER, heldZones, markerOf, statusAt } from '../support/zones';

/** Checking that each of hundreds of siblings is visible takes seconds. */
const propsOfAll = testID =>
  screen
    .getAllByTestId(testID, { includeHiddenElements: true })
    .map(({ props }) => props);
const polygons = () => propsOfAll('polygon');
const colours = () => polygons().map(({ strokeColor }) => strokeColor);
const coloursAt = at =>
  heldZones().map(
    zone =>
      themes.light.tones[ZONE_LOOKS[lookOf(statusAt(zone, at))].tone].solid
  );
const selectedZones = () => {
  const drawn = polygons();
  return heldZones().filter((_, index) => drawn[index].strokeWidth === 4);
};
const northOf = ({ lat, lon }, metres) => ({
  lat: lat + metres / 111_000,
  lon,
});
const northmostZone = () =>
  heldZones().reduce((a, b) => (zoneCentre(a).lat > zoneCentre(b).lat ? a : b));

async function showZones(at = START) {
  jest.setSystemTime(at);
  await launch(DRIVER);
  await openZones();
}

test("each zone is an outline on Google's map, under a few markers, also from a cold start with no signal", async () => {
  await showZones();
  network.answer = () => Promise.reject(new Error('No signal'));
  await restart();
  await panTo(TOWN_HALL);

  expect(screen.getByTestId('map').props.provider).toBe('google');
  expect(polygons().map(({ coordinates }) => coordinates)).toEqual(
    heldZones().map(zone => zone.polygon.map(toPoint).map(toLatLng))
  );
  expect(colours()).toEqual(coloursAt(START));
  expect(mapCommands.fitToCoordinates).toHaveBeenCalled();

  await pass(SECOND);
  const markers = propsOfAll(/^(marker|approach)/);
  expect(markers.length).toBeGreaterThan(10);
  expect(markers.length).toBeLessThanOrEqual(60);
  expect(markers.filter(marker => marker.tracksViewChanges)).toHaveLength(0);
});

test('a tap within reach picks the nearest zone, and Back closes it before the screen', async () => {
  const backListeners = jest.spyOn(BackHandler, 'addEventListener');
  await showZones();
  const zone = northmostZone();
  const centre = zoneCentre(zone);
  await panTo(centre);

  await touchMap('press', northOf(centre, 8));
  expect(selectedZones()).toEqual([zone]);
  expect(
    within(screen.getByTestId('zone-answer')).getByText(zone.street, {
      exact: false,
    })
  ).toBeOnTheScreen();
  await touchMap('press', northOf(centre, 150));
  expect(selectedZones()).toEqual([]);
  await touchMap('poiClick', northOf(centre, 8));
  expect(selectedZones()).toEqual([zone]);

  const [other] = heldZones();
  await panTo(zoneCentre(other));
  await press(markerOf(other));
  await touchMap('press', centre, { action: 'marker-press' });
  expect(selectedZones()).toEqual([other]);

  const [, pressBack] = backListeners.mock.lastCall;
  await act(async () => pressBack());
  expect(selectedZones()).toEqual([]);
  await act(async () => pressBack());
  expect(navigationRef.getCurrentRoute().name).toBe('Drive');
});

test('the map is held to the CBD, a long press sets the destination, and my position glides', async () => {
  await showZones();
  await panTo(TOWN_HALL);
  expect(mapCommands.animateCamera).not.toHaveBeenCalled();
  await panTo({ lat: -33.95, lon: TOWN_HALL.lon });
  const [{ center }] = mapCommands.animateCamera.mock.lastCall;
  expect(center.latitude).toBeCloseTo(CBD_BOUNDS.south, 2);
  expect(center.longitude).toBe(TOWN_HALL.lon);
  expect(screen.getByText('Only CBD zones available')).toBeOnTheScreen();

  await touchMap('longPress', TOWN_HALL);
  expect(screen.getByTestId('marker').props.coordinate).toEqual(
    toLatLng(TOWN_HALL)
  );
  expect(screen.getByLabelText(/^Delivery address: /)).toBeOnTheScreen();

  await standAt(TOWN_HALL);
  expect(mapCommands.animateMarkerToCoordinate).not.toHaveBeenCalled();
  const ahead = northOf(TOWN_HALL, 40);
  await standAt(ahead);
  expect(mapCommands.animateMarkerToCoordinate.mock.lastCall[0]).toEqual(
    toLatLng(ahead)
  );
  await pass(2 * SECOND);
  expect(screen.getByLabelText('Your position').props.coordinate).toEqual(
    toLatLng(ahead)
  );
});

test('statuses flip on the minute, redrawing only what changed, and on return to the app', async () => {
  const ten = START + HOUR;
  await showZones(ten - MINUTE);
  await pass(ten - 1 - Date.now());
  const before = polygons();
  expect(colours()).toEqual(coloursAt(ten - MINUTE));

  await pass(1);
  const after = polygons();
  expect(colours()).toEqual(coloursAt(ten));
  const idsWhere = isChanged =>
    heldZones()
      .filter(isChanged)
      .map(({ id }) => id);
  const changed = idsWhere(
    zone => lookOf(statusAt(zone, ten)) !== lookOf(statusAt(zone, ten - MINUTE))
  );
  expect(changed.length).toBeGreaterThan(0);
  expect(idsWhere((_, index) => after[index] !== before[index])).toEqual(
    changed
  );

  await setAppState('background');
  const night = ten + 12 * HOUR;
  jest.setSystemTime(night);
  await setAppState('active');
  expect(colours()).toEqual(coloursAt(night));
  expect(coloursAt(night)).not.toEqual(coloursAt(ten));
});
