// The stop timer's warnings, as the phone's notification system receives them.
import {
  START,
  launch,
  openZones,
  pass,
  press,
  restart,
  setAppState,
  settle,
  tap,
} from '../support/phone';
import notifee, { AuthorizationStatus } from '@notifee/react-native';
import {
  HOUR,
  MINUTE,
  SECOND,
  TRANSIT_MODES,
  formatClock,
} from '@sydney-transit/shared';
import { screen } from '@testing-library/react-native';
import { askStandIn, network } from '../support/network';
import { DRIVER, heldZones, markerOf, statusAt } from '../support/zones';

const LEAVE_BY = START + 30 * MINUTE;
const BOTH_WARNINGS = [
  ['Leave by 09:30', LEAVE_BY - 5 * MINUTE],
  ['Time to leave', LEAVE_BY],
];

/** The system's alarms, by notification id. */
const alarms = new Map();
const alarmsSet = () => [...alarms.values()];

function permit(authorizationStatus) {
  const settings = { authorizationStatus, android: {} };
  notifee.requestPermission.mockResolvedValue(settings);
  notifee.getNotificationSettings.mockResolvedValue(settings);
}

/** One zone draws much faster than all: one open for a full stay at nine, and closing at ten. */
async function withOneZone(request) {
  const reply = await askStandIn(request);
  if (request.url !== '/loading-zones') return reply;
  const { data, meta } = JSON.parse(reply.data);
  const zone = data.find(
    each =>
      statusAt(each, START).leaveBy === LEAVE_BY &&
      statusAt(each, START + 57 * MINUTE).leaveBy === START + HOUR
  );
  return { ...reply, data: { data: [zone], meta } };
}

async function stopInZone(stored) {
  await launch({ ...DRIVER, ...stored });
  await openZones();
  await press(markerOf(heldZones()[0]));
  await tap("I've stopped");
}

beforeEach(() => {
  network.answer = withOneZone;
  alarms.clear();
  permit(AuthorizationStatus.AUTHORIZED);
  notifee.createTriggerNotification.mockImplementation(
    async ({ id, title }, { timestamp }) => {
      alarms.set(id, [title, timestamp]);
    }
  );
  notifee.cancelNotification.mockImplementation(async id => alarms.delete(id));
});

test('it warns five minutes before and at the end, even in quiet hours, until the driver leaves', async () => {
  await stopInZone({
    preferences: {
      defaultModes: TRANSIT_MODES,
      maxWalk: 800,
      notificationsOn: true,
      quietStart: '08:00',
      quietEnd: '12:00',
    },
  });
  expect(screen.getByText('Leave by 09:30')).toBeOnTheScreen();
  expect(alarmsSet()).toEqual(BOTH_WARNINGS);
  expect(notifee.displayNotification).not.toHaveBeenCalled();

  await tap('Change time');
  await tap('5 minutes later');
  await tap('Set time');
  expect(alarmsSet()).toEqual([
    ['Leave by 09:35', LEAVE_BY],
    ['Time to leave', LEAVE_BY + 5 * MINUTE],
  ]);

  await tap("I've left");
  expect(alarmsSet()).toEqual([]);
  await restart();
  expect(alarmsSet()).toEqual([]);
  expect(screen.queryByTestId('stop-timer-bar')).toBeNull();
});

test("the zone stopped in keeps the stop's end, not that of a fresh stay", async () => {
  const answer = () => screen.getByTestId('zone-answer');
  await stopInZone();
  await tap('Back');
  await pass(10 * MINUTE);
  expect(answer()).toHaveTextContent(/leave\sby\s09:30Here since 09:00/);
  await tap('Close this zone');
  expect(screen.getByTestId('zone')).toHaveTextContent(/leave by 09:30/);

  await pass(21 * MINUTE);
  await press(markerOf(heldZones()[0]));
  expect(answer()).toHaveTextContent(/Time to leaveYour stop ended at 09:30/);
});

test('leaving while a warning is still being set leaves none behind', async () => {
  let createChannel;
  notifee.createChannel.mockReturnValueOnce(
    new Promise(resolve => (createChannel = resolve))
  );
  await stopInZone();
  await tap("I've left");
  createChannel();
  await settle();
  expect(alarmsSet()).toEqual([]);
});

test('a short stay warns at once, and only once', async () => {
  jest.setSystemTime(START + 57 * MINUTE);
  await stopInZone();
  await setAppState('background');
  await pass(SECOND);
  await setAppState('active');
  await settle();
  expect(
    notifee.displayNotification.mock.calls.map(([{ title }]) => title)
  ).toEqual(['Leave by 10:00']);
  expect(alarmsSet()).toEqual([['Time to leave', START + HOUR]]);
});

test('a phone whose clock is slow shows the true time, and sets alarms by its own', async () => {
  network.serverAhead = 2 * HOUR;
  jest.setSystemTime(START - 2 * HOUR);
  await stopInZone();
  expect(screen.getByText('Leave by 09:30')).toBeOnTheScreen();
  // The server's clock is known to the second.
  expect(alarmsSet().map(([, at]) => formatClock(at))).toEqual([
    '07:25',
    '07:30',
  ]);
});

test('a restart sets cleared alarms again, and a tapped warning opens the timer from cold', async () => {
  await stopInZone();
  const [notification] = notifee.createTriggerNotification.mock.lastCall;
  alarms.clear();
  await restart();
  expect(alarmsSet()).toEqual(BOTH_WARNINGS);
  expect(screen.getByTestId('stop-timer-bar')).toHaveTextContent(
    /Leave by 09:30/
  );

  jest.setSystemTime(LEAVE_BY + MINUTE);
  notifee.getInitialNotification.mockResolvedValue({ notification });
  await restart();
  expect(screen.getByText('Time to leave')).toBeOnTheScreen();
  expect(screen.getByText("I've left")).toBeOnTheScreen();
  expect(notifee.displayNotification).not.toHaveBeenCalled();
  await tap('Back');
  expect(screen.getByText('Loading zones')).toBeOnTheScreen();
});

test('refused notifications are said, and allowing them later sets the warnings', async () => {
  permit(AuthorizationStatus.DENIED);
  await stopInZone();
  expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  expect(alarmsSet()).toEqual([]);

  await setAppState('background');
  permit(AuthorizationStatus.AUTHORIZED);
  await setAppState('active');
  await settle();
  expect(screen.queryByText(/^Notifications are off/)).toBeNull();
  expect(alarmsSet()).toEqual(BOTH_WARNINGS);
});
