// The stop timer's two notifications: five minutes before the end, and at it.
import { formatClock, stopWarningAt } from '@sydney-transit/shared';
import { getStored } from '../stores/stored';
import { now, toDeviceTime } from '../stores/clock';
import { notifications, type AppNotification } from './platform/notifications';
import type { StopTimer } from '../stores/storage/schema';

/** What stands between the driver and a timely warning. */
export type WarningTrouble = 'refused' | 'inexact' | null;

const WARNING_ID = 'stop-warning';
const END_ID = 'stop-end';

function noticeOf(id: string, { street, endsAt }: StopTimer): AppNotification {
  const clock = formatClock(endsAt);
  const words =
    id === WARNING_ID
      ? {
          title: `Leave by ${clock}`,
          body: `Your stop on ${street} is nearly up.`,
        }
      : {
          title: 'Time to leave',
          body: `Your stop on ${street} ended at ${clock}.`,
        };
  return { id, channel: 'stopTimer', target: { kind: 'stopTimer' }, ...words };
}

async function scheduleFrom(
  earliest: number,
  timer: StopTimer
): Promise<WarningTrouble> {
  if (!(await notifications.isPermitted())) return 'refused';
  const times = {
    [WARNING_ID]: stopWarningAt(timer.endsAt, timer.setAt),
    [END_ID]: timer.endsAt,
  };
  for (const [id, at] of Object.entries(times)) {
    if (at >= earliest && getStored('stopTimer') === timer)
      await notifications.schedule(noticeOf(id, timer), toDeviceTime(at));
  }
  // The driver may have left, or deleted their data, while the system was asked.
  if (!getStored('stopTimer')) await cancelStopWarnings();
  return (await notifications.firesOnTime()) ? null : 'inexact';
}

const asRefusal = (): WarningTrouble => 'refused';

export function cancelStopWarnings(): Promise<void> {
  return notifications.cancel([WARNING_ID, END_ID]);
}

export function startStopWarnings(timer: StopTimer): Promise<WarningTrouble> {
  return cancelStopWarnings()
    .then(() => notifications.requestPermission())
    .then(() => scheduleFrom(timer.setAt, timer))
    .catch(asRefusal);
}

/** A force stop clears alarms, and settings can change, so those to come are set again. */
export function renewStopWarnings(timer: StopTimer): Promise<WarningTrouble> {
  return scheduleFrom(now(), timer).catch(asRefusal);
}
