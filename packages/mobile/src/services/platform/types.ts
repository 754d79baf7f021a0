// What each phone adapter and its browser twin both offer.
import type { Alert, Point } from '@sydney-transit/shared';

export type LocationAccess = 'granted' | 'denied';

export type NotificationTarget =
  { kind: 'stopTimer' } | { kind: 'alerts' } | { kind: 'alert'; alert: Alert };

export interface AppNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channel: 'stopTimer' | 'alerts';
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Notifications {
  requestPermission(): Promise<boolean>;
  isPermitted(): Promise<boolean>;
  show(notification: AppNotification): Promise<void>;
  /** `at` is on the device's clock. A time that has passed shows it at once. */
  schedule(notification: AppNotification, at: number): Promise<void>;
  /**
   * Android only: a silent notification whose clock runs down to `until`, on
   * the device's clock. The system draws it, so it needs no alarm.
   */
  showCountdown(notification: AppNotification, until: number): Promise<void>;
  /** False while Android withholds exact alarms, and so may deliver late. */
  firesOnTime(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
  /** Removes them whether they are waiting or on show. */
  cancel(ids: string[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** Hears each tap once, and any tap made before there was a handler. */
  onOpen(handler: (target: NotificationTarget) => void): () => void;
}

/** Hands text to another app. `title` is a mail's subject, or a file's name. */
export type ShareText = (text: string, title: string) => Promise<void>;

export type OpenDirections = (point: Point, label: string) => Promise<void>;
