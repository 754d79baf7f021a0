// What is asked of notifee, and how taps come back.
import { Platform } from 'react-native';

const alert = { id: 'a1', title: 'T1 <closed>', lines: ['T1'] };
const notice = {
  id: 'alert-a1',
  channel: 'alerts',
  title: 'T1 <closed>',
  body: 'Park & Ride\nis open',
  target: { kind: 'alert', alert },
};

function load() {
  jest.resetModules();
  const { default: notifee, ...constants } = require('@notifee/react-native');
  notifee.getInitialNotification.mockResolvedValue(null);
  return {
    notifee,
    ...constants,
    ...require('../../src/services/platform/notifications'),
  };
}

const validator = name =>
  require(`@notifee/react-native/dist/validators/${name}`).default;

test('text stays text', async () => {
  const [title, body] = Platform.select({
    android: ['T1 &lt;closed&gt;', 'Park &amp; Ride<br>is open'],
    ios: [notice.title, notice.body],
  });
  const { notifee, notifications } = load();
  await notifications.show(notice);
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    title,
    body,
  });
});

test.each([notice.body, ''])(
  "notifee's own validation accepts a body of %j",
  async body => {
    const { notifee, notifications } = load();
    await notifications.show({ ...notice, body });
    const channel = validator('validateAndroidChannel')(
      notifee.createChannel.mock.lastCall[0]
    );
    const shown = validator('validateNotification')(
      notifee.displayNotification.mock.lastCall[0]
    );
    expect(shown).toMatchObject(
      Platform.select({
        android: { android: { channelId: channel.id } },
        ios: { ios: { threadId: channel.id } },
      })
    );
  }
);

if (Platform.OS === 'android')
  test.each([
    ['ENABLED', 'SET_ALARM_CLOCK', true],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE', false],
  ])(
    'with exact alarms %s, Android schedules by %s',
    async (setting, type, onTime) => {
      const { notifee, notifications, AlarmType, AndroidNotificationSetting } =
        load();
      notifee.getNotificationSettings.mockResolvedValue({
        android: { alarm: AndroidNotificationSetting[setting] },
      });
      const at = Date.now() + 3_600_000;
      await notifications.schedule(notice, at);
      expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
        timestamp: at,
        alarmManager: { type: AlarmType[type] },
      });
      expect(await notifications.firesOnTime()).toBe(onTime);
    }
  );

const stopNotice = {
  ...notice,
  channel: 'stopTimer',
  target: { kind: 'stopTimer' },
};

test('only the stop timer breaks through Driving Focus', async () => {
  const { notifee, notifications } = load();
  await notifications.show(notice);
  await notifications.show(stopNotice);
  expect(
    notifee.displayNotification.mock.calls.map(
      ([{ ios }]) => ios.interruptionLevel
    )
  ).toEqual(['active', 'timeSensitive']);
});

test('Android alone shows a countdown, with no alarm and no sound', async () => {
  const { notifee, notifications } = load();
  const until = Date.now() + 1_800_000;
  await notifications.showCountdown(stopNotice, until);
  const shown = notifee.displayNotification.mock.calls.map(
    ([given]) => validator('validateNotification')(given).android
  );
  expect(shown).toMatchObject(
    Platform.select({
      ios: [],
      android: [
        {
          channelId: 'countdown',
          ongoing: true,
          showChronometer: true,
          chronometerDirection: 'down',
          timestamp: until,
        },
      ],
    })
  );
  expect(notifee.createChannel.mock.lastCall?.[0].sound).toBeUndefined();
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('a time that has passed is shown at once', async () => {
  const { notifee, notifications } = load();
  await notifications.schedule(notice, Date.now() - 1);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
])('%s is permitted: %s', async (status, permitted) => {
  const { notifee, notifications, AuthorizationStatus } = load();
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await notifications.requestPermission()).toBe(permitted);
});

describe('taps', () => {
  async function showOne() {
    const loaded = load();
    const { notifee, EventType } = loaded;
    loaded.listenForNotificationTaps();
    await loaded.notifications.show(notice);
    const [notification] = notifee.displayNotification.mock.lastCall;
    const report = (listener, type) =>
      notifee[listener].mock.lastCall[0]({
        type: EventType[type],
        detail: { notification },
      });
    return { ...loaded, notification, report, opened: jest.fn() };
  }

  test('a tap opens its target, and a dismissal does not', async () => {
    const { notifications, report, opened } = await showOne();
    notifications.onOpen(opened);
    report('onForegroundEvent', 'DISMISSED');
    expect(opened).not.toHaveBeenCalled();
    report('onForegroundEvent', 'PRESS');
    expect(opened.mock.calls).toEqual([[notice.target]]);
  });

  test.each([[['event']], [['launch']], [['event', 'launch']]])(
    'a cold start reported by %j opens once',
    async reports => {
      const { notifee, notifications, notification, report, opened } =
        await showOne();
      if (reports.includes('event')) await report('onBackgroundEvent', 'PRESS');
      if (reports.includes('launch'))
        notifee.getInitialNotification.mockResolvedValue({ notification });
      notifications.onOpen(opened);
      await new Promise(setImmediate);
      expect(opened.mock.calls).toEqual([[notice.target]]);
    }
  );
});
