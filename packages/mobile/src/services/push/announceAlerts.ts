// Shows pushed alerts as one notification, and none in quiet hours.
import {
  SECOND,
  alertsOnLines,
  announcementOf,
  isQuietTime,
  type Alert,
} from '@sydney-transit/shared';
import { now } from '../../stores/clock';
import { getStored, setStored } from '../../stores/stored';
import { notifications } from '../platform/notifications';

const IDS_REMEMBERED = 500;
/** A burst may take a few polls to arrive. Its notification is then replaced. */
const BURST_GAP = 5 * SECOND;

let burst = { alerts: [] as Alert[], lastAt: 0, installId: '' };

function joinBurst(news: Alert[], installId: string): Alert[] {
  const goesOn =
    burst.installId === installId && now() - burst.lastAt < BURST_GAP;
  const all = [...(goesOn ? burst.alerts : []), ...news];
  const alerts = [...new Map(all.map(alert => [alert.id, alert])).values()];
  burst = { alerts, lastAt: now(), installId };
  return alerts;
}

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
  const shown = joinBurst(news, installId);
  const id = `alert-${shown[0].id}`;
  const { title, body } = announcementOf(shown, followed, now());
  await notifications.show({
    id,
    channel: 'alerts',
    title,
    body: getStored('onStandIn') ? `Sample data · ${body}` : body,
    target:
      shown.length > 1
        ? { kind: 'alerts' }
        : { kind: 'alert', alert: shown[0] },
  });
  // The user's data was deleted while this was on its way.
  if (installId !== getStored('installId')) await notifications.cancel([id]);
}
