// The stop timer's warnings, as the phone's notification system receives them.
import {
  START,
  launch,
  openZones,
  pass,
  restart,
  setAppState,
  settle,
  tap,
  tapFirst,
} from '../support/phone';
import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import {
  HOUR,
  MINUTE,
  SECOND,
  TRANSIT_MODES,
  formatClock,
} from '@sydney-transit/shared';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { network } from '../support/network';
import { DRIVER, serveZones, statusAt, tapGuarded } from '../support/zones';

const LEAVE_BY = START + 30 * MINUTE;
const BOTH_WARNINGS = [
  ['Leave by 09:30', LEAVE_BY - 5 * MINUTE],
  ['Time to leave', LEAVE_BY],
];

/** The system's alarms, by notification id. */
const alarms = new Map();
const alarmsSet = () => [...alarms.values()];

function permit(authorizationStatus, android = {}) {
  const settings = { authorizationStatus, android };
  notifee.requestPermission.mockResolvedValue(settings);
  notifee.getNotificationSettings.mockResolvedValue(settings);
}

/** Open for a full stay at nine, and closing at ten. */
const closesAtTen = zone =>
  statusAt(zone, START).leaveBy === LEAVE_BY &&
  statusAt(zone, START + 57 * MINUTE).leaveBy === START + HOUR;

/** What was shown at once, apart from Android's countdown. */
const titlesShown = () =>
  notifee.displayNotification.mock.calls
    .filter(([{ id }]) => id !== 'stop-countdown')
    .map(([{ title }]) => title);

async function stopInZone(stored) {
  await launch({ ...DRIVER, ...stored });
  await openZones();
  await tapFirst('zone');
  await tapGuarded("I've stopped");
}

beforeEach(() => {
  serveZones(zones => [zones.find(closesAtTen)]);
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
  expect(titlesShown()).toEqual([]);

  await tapGuarded('Change time');
  await tap('5 minutes later');
  await tapGuarded('Set time');
  expect(alarmsSet()).toEqual([
    ['Leave by 09:35', LEAVE_BY],
    ['Time to leave', LEAVE_BY + 5 * MINUTE],
  ]);

  await tapGuarded("I've left");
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
  await tapFirst('zone');
  expect(answer()).toHaveTextContent(/leave\sby\s09:30Here since 09:00/);
  await tap('Close this zone');
  expect(screen.getByTestId('zone')).toHaveTextContent(/leave by 09:30/);

  await pass(21 * MINUTE);
  await tapFirst('zone');
  expect(answer()).toHaveTextContent(/Time to leaveYour stop ended at 09:30/);
});

test('leaving while a warning is still being set leaves none behind', async () => {
  let createChannel;
  notifee.createChannel.mockReturnValueOnce(
    new Promise(resolve => (createChannel = resolve))
  );
  await stopInZone();
  await tapGuarded("I've left");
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
  expect(titlesShown()).toEqual(['Leave by 10:00']);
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
  expect(titlesShown()).toEqual([]);
  await tap('Back');
  expect(screen.getByLabelText('Delivery address')).toBeOnTheScreen();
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

test('the lead can be changed during a stop, and is kept', async () => {
  await stopInZone();
  await tap('15 min');
  const warnings = [
    ['Leave by 09:30', LEAVE_BY - 15 * MINUTE],
    ['Time to leave', LEAVE_BY],
  ];
  expect(alarmsSet()).toEqual(warnings);
  alarms.clear();
  await restart();
  expect(alarmsSet()).toEqual(warnings);
});

test('a change of vehicle moves the bar, the detail and the alarms together', async () => {
  await stopInZone();
  await tap('Back');
  await tap(/^My vehicle/);
  await tap('Station wagon');
  await tapFirst('zone');
  expect(screen.getByTestId('stop-timer-bar')).toHaveTextContent(/by 09:15/);
  expect(screen.getByTestId('zone-answer')).toHaveTextContent(/by\s09:15/);
  expect(alarmsSet()).toEqual([
    ['Leave by 09:15', START + 10 * MINUTE],
    ['Time to leave', START + 15 * MINUTE],
  ]);
});

const onAndroid = Platform.OS === 'android' ? test : test.skip;

onAndroid('a countdown shows, and alarms are asked for once', async () => {
  const { ENABLED, DISABLED } = AndroidNotificationSetting;
  // Notifee's own mock leaves this call out.
  notifee.openAlarmPermissionSettings = jest.fn();
  permit(AuthorizationStatus.AUTHORIZED, { alarm: DISABLED });
  await stopInZone();
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'stop-countdown',
    title: 'Leave by 09:30',
    android: { showChronometer: true, timestamp: LEAVE_BY },
  });
  await tap('Allow alarms');
  expect(notifee.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Allow alarms')).toBeNull();

  await setAppState('background');
  permit(AuthorizationStatus.AUTHORIZED, { alarm: ENABLED });
  alarms.clear();
  await setAppState('active');
  await settle();
  expect(alarmsSet()).toEqual(BOTH_WARNINGS);
  expect(screen.queryByText(/^Warnings may come late/)).toBeNull();

  notifee.cancelNotification.mockClear();
  await tapGuarded("I've left");
  expect(notifee.cancelNotification).toHaveBeenCalledWith('stop-countdown');
});
