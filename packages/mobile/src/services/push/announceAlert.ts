// Shows a pushed alert as a notification: once, and not in quiet hours.
import {
  alertsOnLines,
  formatAlertLines,
  formatAlertPeriod,
  isQuietTime,
  type Alert,
} from '@sydney-transit/shared';
import { getStored, setStored } from '../../stores/stored';
import { now } from '../../stores/clock';
import { notifications } from '../platform/notifications';

const IDS_REMEMBERED = 500;
const LINES_NAMED = 3;

export async function announceAlert(alert: Alert): Promise<void> {
  const heard = getStored('heardAlertIds');
  if (heard.includes(alert.id)) return;
  setStored('heardAlertIds', [...heard, alert.id].slice(-IDS_REMEMBERED));

  const followed = getStored('followedLines').map(line => line.lineId);
  const preferences = getStored('preferences');
  if (alertsOnLines([alert], followed).length === 0) return;
  if (!preferences.notificationsOn || isQuietTime(preferences, now())) return;

  const installId = getStored('installId');
  const id = `alert-${alert.id}`;
  const sample = getStored('onStandIn') ? 'Sample data' : '';
  await notifications.show({
    id,
    channel: 'alerts',
    title: alert.title,
    body: [
      sample,
      formatAlertLines(alert, LINES_NAMED),
      formatAlertPeriod(alert, now()),
    ]
      .filter(Boolean)
      .join(' · '),
    target: { kind: 'alert', alert },
  });
  // The user's data was deleted while this was on its way.
  if (installId !== getStored('installId')) await notifications.cancel([id]);
}
