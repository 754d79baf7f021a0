// Local notifications on a phone, through notifee.
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { HOUR, SECOND } from '@sydney-transit/shared';
import { Platform } from 'react-native';
import { newId } from '../../helpers/newId';
import { themes } from '../../theme/palettes';
import { deliverTap, handleTaps } from './notificationTaps';
import type {
  AppNotification,
  Notifications,
  NotificationTarget,
} from './types';

export type { AppNotification, NotificationTarget } from './types';

const CHANNELS = {
  stopTimer: {
    name: 'Loading zone timer',
    description: 'When it is time to leave a loading zone',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  countdown: {
    name: 'Loading zone countdown',
    description: 'The time left in a loading zone',
    // Any lower, and Android may leave it off the lock screen.
    importance: AndroidImportance.DEFAULT,
    vibration: false,
  },
  alerts: {
    name: 'Service alerts',
    description: 'Disruptions on the lines that you follow',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
};

/** A countdown runs on past zero, and then goes if the stop was forgotten. */
const OVERRUN_SHOWN = HOUR;

/** Raised when the shape of `data` changes: a notification can outlive an update. */
const DATA_VERSION = '1';

/** Android reads a title and a body as HTML; iOS reads them as they are. */
function asPlainText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n/g, '<br>');
}

/** Creates the channel too, since Android drops a notification without one. */
async function prepare(
  { id, title, body, target }: AppNotification,
  channel: keyof typeof CHANNELS
): Promise<Notification> {
  await notifee.createChannel({ id: channel, ...CHANNELS[channel] });
  const text = asPlainText(body);
  return {
    id,
    title: asPlainText(title),
    body: text,
    data: {
      version: DATA_VERSION,
      tapId: newId(),
      target: JSON.stringify(target),
    },
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: themes.light.colours.link,
      pressAction: { id: 'default' },
      showTimestamp: true,
      // Notifee refuses this style without text.
      ...(text ? { style: { type: AndroidStyle.BIGTEXT, text } } : {}),
    },
    ios: {
      sound: 'default',
      threadId: channel,
      // Driving Focus silences any other level.
      interruptionLevel: channel === 'stopTimer' ? 'timeSensitive' : 'active',
    },
  };
}

/** The tap that launches the app is reported both as an event and as the launch. */
const heardTaps = new Set<unknown>();

function noteTap(notification: Notification | undefined): void {
  const data = notification?.data;
  if (data?.version !== DATA_VERSION || heardTaps.has(data.tapId)) return;
  // A countdown stays on show, to be tapped again.
  if (!notification?.android?.ongoing) heardTaps.add(data.tapId);
  deliverTap(JSON.parse(data.target as string) as NotificationTarget);
}

/** Called from the entry point, which Android also runs with no screen. */
export function listenForNotificationTaps(): void {
  const noteEvent = ({ type, detail }: Event): void => {
    if (type === EventType.PRESS) noteTap(detail.notification);
  };
  notifee.onForegroundEvent(noteEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(noteEvent(event)));
}

function isAuthorised({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function firesOnTime(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function schedule(
  notification: AppNotification,
  at: number
): Promise<void> {
  const prepared = await prepare(notification, notification.channel);
  // Notifee drops an exact alarm, with no error, when it is not allowed one.
  // Doze may hold back any exact alarm but an alarm clock's.
  const type = (await firesOnTime())
    ? AlarmType.SET_ALARM_CLOCK
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  // iOS keeps whole seconds, and never fires for one that has begun.
  if (at > Date.now() + SECOND) {
    await notifee.createTriggerNotification(prepared, {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      alarmManager: { type },
    });
  } else {
    await notifee.cancelTriggerNotification(notification.id);
    await notifee.displayNotification(prepared);
  }
}

async function showCountdown(
  notification: AppNotification,
  until: number
): Promise<void> {
  const timeoutAfter = Math.round(until + OVERRUN_SHOWN - Date.now());
  if (Platform.OS !== 'android' || timeoutAfter <= 0) return;
  const prepared = await prepare(notification, 'countdown');
  await notifee.displayNotification({
    ...prepared,
    android: {
      ...prepared.android,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: until,
      timeoutAfter,
    },
  });
}

export const notifications: Notifications = {
  requestPermission: async () =>
    isAuthorised(await notifee.requestPermission()),
  isPermitted: async () =>
    isAuthorised(await notifee.getNotificationSettings()),
  async show(notification) {
    await notifee.displayNotification(
      await prepare(notification, notification.channel)
    );
  },
  schedule,
  showCountdown,
  firesOnTime,
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  async cancel(ids) {
    await Promise.all(ids.map(id => notifee.cancelNotification(id)));
  },
  cancelAll: () => notifee.cancelAllNotifications(),
  onOpen(handler) {
    // Asked here because Android knows its launch only once there is a screen.
    void notifee
      .getInitialNotification()
      .then(launch => noteTap(launch?.notification));
    return handleTaps(handler);
  },
};
