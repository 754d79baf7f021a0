// Shows pushed alerts as one notification, and none in quiet hours.
import {
  alertsOnLines,
  announcementOf,
  isQuietTime,
  type Alert,
} from '@sydney-transit/shared';
import { now } from '../../stores/clock';
import { getStored, setStored } from '../../stores/stored';
import { notifications } from '../platform/notifications';

const IDS_REMEMBERED = 500;

/** The relay sends an alert again when it grows more severe. */
const heardAs = ({ id, severity }: Alert): string => `${id} ${severity}`;

export async function announceAlerts(alerts: Alert[]): Promise<void> {
  const heard = getStored('heardAlertIds');
  const unheard = alerts.filter(alert => !heard.includes(heardAs(alert)));
  setStored(
    'heardAlertIds',
    [...heard, ...unheard.map(heardAs)].slice(-IDS_REMEMBERED)
  );

  const followed = getStored('followedLines');
  const news = alertsOnLines(
    unheard,
    followed.map(line => line.lineId)
  );
  const preferences = getStored('preferences');
  if (news.length === 0 || !preferences.notificationsOn) return;
  if (isQuietTime(preferences, now())) return;

  const installId = getStored('installId');
  const id = `alert-${news[0].id}`;
  const { title, body } = announcementOf(news, followed, now());
  await notifications.show({
    id,
    channel: 'alerts',
    title,
    body: getStored('onStandIn') ? `Sample data · ${body}` : body,
    target:
      news.length > 1 ? { kind: 'alerts' } : { kind: 'alert', alert: news[0] },
  });
  // The user's data was deleted while this was on its way.
  if (installId !== getStored('installId')) await notifications.cancel([id]);
}
