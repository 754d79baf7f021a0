// The stop timer's notifications: ahead of the end or a ban, at the end, and a countdown.
import {
  STOP_WARNING_IDS,
  stopStanding,
  stopWarnings,
  type ZoneStop,
} from '@sydney-transit/shared';
import { now, toDeviceTime } from '../stores/clock';
import { getStored } from '../stores/stored';
import { notifications, type AppNotification } from './platform/notifications';

/** What stands between the driver and a timely warning. */
export type WarningTrouble = 'refused' | 'inexact' | null;

const COUNTDOWN_ID = 'stop-countdown';

const noticeOf = (
  words: Pick<AppNotification, 'id' | 'title' | 'body'>
): AppNotification => ({
  ...words,
  channel: 'stopTimer',
  target: { kind: 'stopTimer' },
});

function countdownOf(stop: ZoneStop): AppNotification {
  const lead = getStored('warningLeadMin');
  const { headline, caution } = stopStanding(stop, now(), lead);
  const body = [caution?.text, `Parked on ${stop.street}`].filter(Boolean);
  return noticeOf({ id: COUNTDOWN_ID, title: headline, body: body.join('. ') });
}

async function scheduleFrom(
  earliest: number,
  stop: ZoneStop
): Promise<WarningTrouble> {
  if (!(await notifications.isPermitted())) return 'refused';
  const isRunning = (): boolean => getStored('stopTimer') === stop;
  const warnings = stopWarnings(stop, getStored('warningLeadMin'));
  for (const { at, ...words } of warnings) {
    if (at >= earliest && isRunning())
      await notifications.schedule(noticeOf(words), toDeviceTime(at));
  }
  if (isRunning())
    await notifications.showCountdown(
      countdownOf(stop),
      toDeviceTime(stop.endsAt)
    );
  // The driver may have left, or deleted their data, while the system was asked.
  if (!getStored('stopTimer')) await cancelStopWarnings();
  return (await notifications.firesOnTime()) ? null : 'inexact';
}

const asRefusal = (): WarningTrouble => 'refused';

export function cancelStopWarnings(): Promise<void> {
  return notifications.cancel([...STOP_WARNING_IDS, COUNTDOWN_ID]);
}

export function startStopWarnings(stop: ZoneStop): Promise<WarningTrouble> {
  return cancelStopWarnings()
    .then(() => notifications.requestPermission())
    .then(() => scheduleFrom(stop.setAt, stop))
    .catch(asRefusal);
}

/** A force stop clears alarms, and settings can change, so those to come are set again. */
export function renewStopWarnings(stop: ZoneStop): Promise<WarningTrouble> {
  return scheduleFrom(now(), stop).catch(asRefusal);
}
