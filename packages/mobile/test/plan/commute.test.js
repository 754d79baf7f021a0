// Planning and following a trip, as the network and the user's places change.
import { askStandIn, network } from '../support/network';
import {
  MINUTE,
  SECOND,
  floorToMinute,
  rideKeyOf,
  toIso,
} from '@sydney-transit/shared';
import { screen, within } from '@testing-library/react-native';
import { getStored } from '../../src/stores/stored';
import {
  TOWN_HALL,
  launch,
  pass,
  press,
  settle,
  standAt,
  tap,
  tapFirst,
  type,
} from '../support/phone';

const fail = () => Promise.reject(new Error('No signal'));
let plans, planned, rides;

async function choose(text) {
  await type('Address, place or stop', text);
  await tapFirst('place');
}

async function searchTo(name) {
  await tap(/^To: /);
  await choose(name);
  await tap('Search');
}

async function wait(ms) {
  await pass(ms);
  await settle();
}

/** The stand-in's own clock runs on, so it plans for the test's time, and rides keep the times planned. */
async function answer(request) {
  const [path, query] = request.url.split('?');
  if (path === '/rides')
    return {
      ...planned,
      headers: { ...planned.headers, date: new Date().toUTCString() },
      data: { ...planned.data, data: [...rides] },
    };
  if (path !== '/trips') return askStandIn(request);
  const asked = Object.fromEntries(new URLSearchParams(query));
  plans.push(asked);
  const time = asked.time ? '' : `&time=${toIso(Date.now())}`;
  const reply = await askStandIn({ ...request, url: request.url + time });
  planned = { ...reply, data: JSON.parse(reply.data) };
  for (const leg of planned.data.data.flatMap(({ legs }) => legs))
    rides.push({
      ...leg,
      key: rideKeyOf(leg),
      canBoard: !leg.cancelled,
      canAlight: true,
    });
  return planned;
}

beforeEach(async () => {
  [plans, rides] = [[], []];
  network.answer = answer;
  await launch();
  await standAt(TOWN_HALL);
});

test('results are planned once, and outlast a walk with no signal', async () => {
  await tap('Arrive By');
  await searchTo('Parramatta Station');
  expect(plans[0]).toMatchObject({
    to: expect.stringMatching(/^-33\.8/),
    toStop: expect.any(String),
  });
  await tapFirst('journey');
  await wait(MINUTE);
  await tap('Back');
  expect(plans).toHaveLength(1);

  network.answer = fail;
  await standAt({ ...TOWN_HALL, lat: TOWN_HALL.lat + 0.003 });
  await tap('Refresh');
  expect(screen.getAllByTestId('journey')).toHaveLength(6);
  await tapFirst('journey');
  expect(screen.getByText('Live data unavailable')).toBeTruthy();
  expect(screen.queryByText(/^on time$|^\+\d+ min$/)).toBeNull();
});

test('a delay that loses the connection says so, and offers the next', async () => {
  await searchTo('Manly Wharf');
  await press(screen.getAllByText(/^1 change/)[0]);
  for (const ride of rides)
    if (ride.mode !== 'ferry')
      ride.estimatedArr = toIso(Date.parse(ride.plannedArr) + 60 * MINUTE);
  await wait(30 * SECOND);
  expect(screen.getByText('Connection lost')).toBeTruthy();
  expect(plans.at(-1).fromStop).toBeDefined();
  expect(screen.getAllByTestId('journey')).toHaveLength(1);

  network.answer = fail;
  await wait(30 * SECOND);
  expect(screen.getByText('Connection lost')).toBeTruthy();
});

test('a row opened with no signal keeps what live times last showed', async () => {
  await searchTo('Manly Wharf');
  for (const ride of rides)
    if (ride.mode !== 'ferry')
      ride.estimatedArr = toIso(Date.parse(ride.plannedArr) + 60 * MINUTE);
  network.answer = request =>
    request.url.startsWith('/trips') ? fail() : answer(request);
  await wait(30 * SECOND);
  network.answer = fail;
  await wait(30 * SECOND);

  await press(screen.getAllByText('Connection lost')[0]);
  expect(screen.getByText(/^At the last live times/)).toBeTruthy();
});

test('a search is remembered as it was asked, and Home ignores its chips', async () => {
  await tap('Saved');
  await tap('Set Home');
  await choose('Manly Wharf');
  await tap('Back');
  await tap('Bus');
  await tap('Arrive By');
  await searchTo('Parramatta Station');
  await tap('Back');
  await tap('Depart At');
  await tap('From current location · Arrive by 10:00 · No bus');
  expect(plans[1]).toEqual(plans[0]);
  await tap('Return trip');
  expect(plans[2]).toMatchObject({ from: plans[0].to, to: plans[0].from });
  await tap('Back');
  await tap(/^Home: /);
  expect(plans[3].modes).toBeUndefined();
  await tap('Back');

  await tap(/^From: /);
  const [, recent] = screen.getAllByTestId('place');
  expect(recent).toHaveTextContent(/Parramatta Station/);
  await tap('Close');

  await tap('Settings');
  await tap('Ferry');
  await tap('Back');
  expect(screen.getByRole('checkbox', { name: 'Bus' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Ferry' })).not.toBeChecked();
});

test('recent trips follow a saved place that is moved, deleted and restored', async () => {
  const destination = () => getStored('recentTrips')[0].toPlace;
  await tap('Saved');
  await tap('Add a place');
  await choose('Manly Wharf');
  await tap('Edit Manly Wharf');
  await tap('Save');
  await tap('Manly Wharf');
  await tap('Back');

  await tap('Edit Manly Wharf');
  await tap('Change place');
  await choose('Parramatta Station');
  const [moved] = getStored('savedPlaces');
  expect(moved.label).toBe('Parramatta Station');
  expect(destination()).toMatchObject({ name: moved.label, lon: moved.lon });

  await tap('Edit Parramatta Station');
  await tap('Delete');
  expect(screen.queryByTestId('saved-place')).toBeNull();
  await tap('Undo');
  expect(
    within(screen.getByTestId('saved-place')).getAllByText(moved.label)
  ).not.toHaveLength(0);
});

test('swapping twice still starts from wherever the user is', async () => {
  await tap(/^To: /);
  await choose('Manly Wharf');
  await tap('Swap From and To');
  expect(screen.getByLabelText('To: Current location')).toBeTruthy();
  await tap('Swap From and To');
  await standAt({ lat: -33.8688, lon: 151.2073 });
  await tap('Search');
  expect(plans[0].from).toBe('-33.86880,151.20730');
});

test('results for now are planned again once the first has gone', async () => {
  await searchTo('Parramatta Station');
  const leaves = planned.data.data.map(({ departAt }) => Date.parse(departAt));
  await wait(Math.max(0, floorToMinute(Math.min(...leaves)) - Date.now()));
  expect(plans).toHaveLength(1);
  await wait(MINUTE);
  expect(plans).toHaveLength(2);
});
