// A driver's day on the zones screens, where it once went wrong.
import {
  START,
  launch,
  openZones,
  pass,
  restart,
  standAt,
  tap,
  tapFirst,
  toLatLng,
  touchMap,
  type,
} from '../support/phone';
import { DAY, HOUR, MINUTE, zoneCentre } from '@sydney-transit/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { navigationRef } from '../../src/navigation/openFromOutside';
import { deleteMyData } from '../../src/services/privacy/deleteMyData';
import { getStored } from '../../src/stores/stored';
import FORMAT_1 from '../storage/format1.json';
import { mapCommands } from '../support/mapsMock';
import { network } from '../support/network';
import {
  DRIVER,
  heldZones,
  markerOf,
  serveZones,
  tapGuarded,
} from '../support/zones';

const route = () => navigationRef.getCurrentRoute().name;
const answer = () => screen.getByTestId('zone-answer');
const bar = () => screen.queryByTestId('stop-timer-bar');
const zoneById = number =>
  heldZones().find(({ id }) => id === `loading-${number}`);

/** Zone 1 is open 06:00–18:00. Zone 164 becomes No Stopping at 15:00. */
async function start(numbers, at = START, stored = {}) {
  jest.setSystemTime(at);
  serveZones(zones =>
    zones.filter(({ id }) => numbers.some(number => id === `loading-${number}`))
  );
  await launch({ ...DRIVER, ...stored });
  if (route() !== 'LoadingZones') await openZones();
}

async function stopInFirstZone() {
  await tapFirst('zone');
  await tapGuarded("I've stopped");
}

test('a running stop is replaced only when the driver says so', async () => {
  await start([1, 164]);
  await stopInFirstZone();
  const first = getStored('stopTimer');
  await tap('Back');
  fireEvent.press(screen.getAllByTestId('zone')[1]);
  await tapGuarded("I've stopped");
  await tap('Cancel');
  expect(getStored('stopTimer')).toBe(first);
  await tap("I've stopped");
  await tapGuarded('Start new stop');
  expect(getStored('stopTimer').zoneId).not.toBe(first.zoneId);
  expect(getStored('stopRecord')).toMatchObject([
    { zoneId: first.zoneId, leftAt: null },
  ]);
});

test('a stop inside a ban is proposed no green minutes', async () => {
  await start([164], START + 6 * HOUR);
  await stopInFirstZone();
  expect(screen.getByText('Leave by 15:02, in 2 min')).toBeOnTheScreen();
  await tapGuarded('Start timer');
  await tap('Back');
  expect(bar()).toHaveTextContent(/No Stopping until 20:00/);
});

test("a forgotten stop is closed, and the next day has that day's answer", async () => {
  await start([1]);
  await stopInFirstZone();
  jest.setSystemTime(START + DAY);
  await restart();
  expect(bar()).toBeNull();
  await tapFirst('zone');
  expect(answer()).toHaveTextContent(/Load now · leave\sby\s09:30/);
  expect(screen.getByText("I've stopped")).toBeOnTheScreen();
  await tap('Close this zone');
  await tap('Your record');
  expect(screen.getByText('09:00, leaving not recorded')).toBeOnTheScreen();
});

test("the first release's running stop keeps its end, and learns its zone's terms", async () => {
  const stopTimer = JSON.parse(FORMAT_1['v1/stopTimer']);
  await start([1], START + MINUTE, { stopTimer });
  expect(getStored('stopTimer')).toMatchObject({
    ...stopTimer,
    setAt: expect.any(Number),
    terms: { leaveBy: stopTimer.endsAt },
  });
  expect(bar()).toHaveTextContent(/^Leave by 09:30[\d:]+ left$/);
});

test('a time that has passed is never shown as usable', async () => {
  await start([1], START + 68 * MINUTE);
  await tap(/^Arriving/);
  await pass(MINUTE);
  await tap('Set time');
  await pass(MINUTE);
  expect(screen.getByTestId('zone')).toHaveTextContent(/Leave by 10:40/);

  await tap(/^Arriving/);
  await tap('07:00');
  await tap('Today');
  expect(screen.getByText(/^That time has passed/)).toBeOnTheScreen();
  await tap('07:00');
  await tap('Set time');
  expect(screen.getByLabelText('Arriving: Tomorrow 07:00')).toBeOnTheScreen();
});

test('on a Friday, Monday is one tap, and a restart keeps the question and the screen', async () => {
  await start([1], START + 2 * DAY);
  await tap(/^Delivery address/);
  await type('Address, place or stop', '200 George St');
  await tapFirst('place');
  await tap(/^Arriving/);
  await tap('Mon 18 Jan');
  await tap('Set time');
  await restart();
  expect(route()).toBe('LoadingZones');
  expect(screen.getByLabelText(/^Delivery address: 200/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Arriving: Mon 18 Jan 09:00')).toBeOnTheScreen();

  await tap('Back');
  await restart();
  expect(route()).toBe('Plan');
});

test('"Zones near me" follows the van, whose dot hides no zone', async () => {
  await start([1, 164]);
  const [first, second] = [zoneById(1), zoneById(164)];
  await standAt(zoneCentre(first));
  await tap('Zones near me');
  mapCommands.fitToCoordinates.mockClear();
  await standAt(zoneCentre(second));
  expect(mapCommands.fitToCoordinates).toHaveBeenCalledTimes(1);

  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
    ...toLatLng(zoneCentre(second)),
    latitudeDelta: 0.003,
    longitudeDelta: 0.003,
  });
  expect(markerOf(second).props.zIndex).toBeGreaterThan(
    screen.getByLabelText('Your position').props.zIndex
  );
});

test('a much closer zone that closes too soon is mentioned, with what follows it', async () => {
  jest.setSystemTime(START + 350 * MINUTE);
  await launch(DRIVER);
  await openZones();
  await touchMap('longPress', zoneCentre(zoneById(164)));
  expect(screen.getAllByTestId('zone')[0]).toHaveTextContent(/Leave by 15:20/);
  expect(screen.getByTestId('closer-zone')).toHaveTextContent(
    /Closer: Castlereagh Street.*closes in 10 min.*No Stopping from 15:00/
  );
});

test('when no zone allows the time needed, garages are offered with their heights', async () => {
  await start([1]);
  const { answer: backend } = network;
  const garage = {
    ...zoneCentre(zoneById(1)),
    id: 'garage-1',
    kind: 'garage',
    name: 'Goulburn Street Car Park',
    address: '101 Goulburn St',
    totalSpots: 700,
    freeSpots: null,
    updatedAt: '2016-03-01T00:00:00Z',
    heightMetres: 2.1,
  };
  network.answer = async request => {
    const reply = await backend(request);
    return request.url === '/parking'
      ? { ...reply, data: { data: [garage], meta: { source: 'published' } } }
      : reply;
  };
  await touchMap('longPress', garage);
  expect(screen.queryByText('Garages nearby')).toBeNull();
  await tap(/^Time needed/);
  await tap('45 min');
  await tap('Garages nearby');
  expect(screen.getByTestId('garage')).toHaveTextContent(
    /Goulburn Street Car Park.*height limit 2.1\sm/
  );
});

test('a first run is led from Plan to the zones, and with no backend can try again', async () => {
  const { answer: backend } = network;
  network.answer = () => Promise.reject(new Error('No signal'));
  await launch();
  await tap('Find a CBD loading zone');
  await tap('Goods vehicle');
  expect(screen.queryByLabelText(/^Delivery address/)).toBeNull();
  network.answer = backend;
  await tap('Try again');
  expect(screen.getAllByTestId('zone').length).toBeGreaterThan(0);
});

test('a zone that is gone can be brought back, is shared as a correction, and is deleted with the rest', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await start([1]);
  await stopInFirstZone();
  await tap('Zone note');
  await type('Your note', 'Tight');
  await tap('Save note');
  await tapGuarded("I've left");

  await tapFirst('zone');
  await tapGuarded('Zone is gone');
  expect(screen.queryByTestId('zone')).toBeNull();
  await tap('Undo');
  expect(answer()).toHaveTextContent(/Tight/);
  await tapGuarded('Zone is gone');
  await tap('Your record');
  await tap('Signs');
  await tap('Share as CSV');
  expect(share.mock.lastCall[0].message).toBe(
    'zone_id,effect,sign,date,source\r\nloading-1,removed,,2027-01-13,Seen by a driver\r\n'
  );

  const kept = () => ['stopRecord', 'sightings', 'notes'].flatMap(getStored);
  expect(kept()).toHaveLength(3);
  await act(deleteMyData);
  await restart();
  expect(kept()).toEqual([]);
});

test("the backend's doubt about its zones is shown, in the list and on a zone", async () => {
  const notice = "The operator's corrections could not be read.";
  serveZones(zones => zones.slice(0, 1), { notices: [notice] });
  await launch(DRIVER);
  if (route() !== 'LoadingZones') await openZones();
  expect(screen.getByText(notice)).toBeTruthy();
  await tapFirst('zone');
  expect(answer()).toBeTruthy();
  expect(screen.getByText(notice)).toBeTruthy();
});
