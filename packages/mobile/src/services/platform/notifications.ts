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
import { SECOND } from '@sydney-transit/shared';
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
  },
  alerts: {
    name: 'Service alerts',
    description: 'Disruptions on the lines that you follow',
  },
};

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
async function prepare({
  id,
  channel,
  title,
  body,
  target,
}: AppNotification): Promise<Notification> {
  await notifee.createChannel({
    id: channel,
    ...CHANNELS[channel],
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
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
    ios: { sound: 'default', threadId: channel },
  };
}

/** The tap that launches the app is reported both as an event and as the launch. */
const heardTaps = new Set<unknown>();

function noteTap(notification: Notification | undefined): void {
  const data = notification?.data;
  if (data?.version !== DATA_VERSION || heardTaps.has(data.tapId)) return;
  heardTaps.add(data.tapId);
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
  const prepared = await prepare(notification);
  // Notifee drops an exact alarm, with no error, when it is not allowed one.
  const type = (await firesOnTime())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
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

export const notifications: Notifications = {
  requestPermission: async () =>
    isAuthorised(await notifee.requestPermission()),
  isPermitted: async () =>
    isAuthorised(await notifee.getNotificationSettings()),
  async show(notification) {
    await notifee.displayNotification(await prepare(notification));
  },
  schedule,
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
