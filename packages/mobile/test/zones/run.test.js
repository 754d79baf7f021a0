// A delivery run on the phone, as the clock and the rest of the app move it on.
import {
  START,
  launch,
  openZones,
  pass,
  press,
  restart,
  settle,
  tap,
} from '../support/phone';
import { HOUR, MINUTE, formatClock } from '@sydney-transit/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { deleteMyData } from '../../src/services/privacy/deleteMyData';
import { usePlanned } from '../../src/stores/run';
import { getStored } from '../../src/stores/stored';
import { network } from '../support/network';
import { DRIVER, serveZones, tapGuarded } from '../support/zones';

/** From this door, zone 164 is nearest until it closes at 15:00. */
const DOOR = '74 Castlereagh St';

async function paste(text, stored = DRIVER) {
  serveZones(zones => zones.filter(({ id }) => /^loading-(164|161)$/.test(id)));
  await launch(stored);
  await openZones();
  await tap('Plan a run');
  fireEvent.changeText(screen.getByLabelText('Dockets'), text);
}

async function setOut(text) {
  await paste(text);
  await tap('Find the doors');
  await tap('Plan the run');
  await tapGuarded('Start the run');
}

const nextStop = () => usePlanned.getState().planned.plan.stops[0];

test('a driver who runs behind is sent to a zone that will still be open', async () => {
  jest.setSystemTime(START + 5 * HOUR + 44 * MINUTE);
  await setOut(DOOR);
  expect(nextStop().zoneId).toBe('loading-164');
  expect(screen.getByTestId('next-stop')).toHaveTextContent(/Leave by 15:00/);
  await pass(4 * MINUTE);
  await settle();
  expect(nextStop().zoneId).toBe('loading-161');
  expect(formatClock(nextStop().arriveAt)).toBe('14:48');
  expect(screen.getByTestId('next-stop')).toHaveTextContent(/Leave by 15:18/);
});

test('a stop ended from its timer delivers the doors, and Delete my data forgets the run', async () => {
  await setOut(`${DOOR}, ask for Jo`);
  await tapGuarded("I've stopped");
  expect(getStored('stopTimer').docket).toBe(`${DOOR}, ask for Jo`);
  await press(screen.getByTestId('stop-timer-bar'));
  await tapGuarded("I've left");
  expect(getStored('run')).toMatchObject({
    dockets: [],
    delivered: [{ id: 0 }],
  });
  screen.unmount();
  await deleteMyData();
  expect([getStored('run'), usePlanned.getState().planned]).toEqual([
    null,
    null,
  ]);
});

test('a docket with closed hours says that the plan does not avoid them', async () => {
  const warning = /Closed 12:00–13:00: the plan does not avoid this/;
  await paste(`${DOOR}, closed 12-1pm`);
  await tap('Find the doors');
  expect(screen.getByTestId('docket')).toHaveTextContent(warning);
  await tap('Plan the run');
  expect(screen.getByTestId('run-stop')).toHaveTextContent(warning);
});

test('with no backend the text is kept, and the doors can be pinned by hand', async () => {
  await paste(DOOR);
  network.answer = () => Promise.reject(new Error('No signal'));
  await tap('Find the doors');
  expect(screen.getByText(/The doors could not be looked up/)).toBeTruthy();
  await restart();
  await tap('Plan a run');
  await tap('Find the doors');
  await tap('Pin them myself');
  expect(screen.getByLabelText(`Find the door: ${DOOR}`)).toBeTruthy();
});

test('a passenger vehicle is told why it gets no plan, and keeps its dockets', async () => {
  await paste(DOOR, { vehicle: 'passengerVehicle' });
  await tap('Find the doors');
  await tap('Plan the run');
  expect(screen.getByText(/A passenger vehicle may not load/)).toBeTruthy();
  expect(getStored('run').dockets).toHaveLength(1);
});
