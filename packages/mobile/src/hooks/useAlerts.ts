// Service alerts, and the search for lines to follow.
import { MINUTE, type Alert, type Line } from '@sydney-transit/shared';
import { useEffect, useState } from 'react';
import { alertsResource, linesResource } from '../services/api/alerts';
import { relayChannel } from '../services/push/relayChannel';
import { now } from '../stores/clock';
import { WHILE_CHANGING, useResource, type ResourceState } from './useResource';

export function useAlerts(): ResourceState<Alert[]> {
  const alerts = useResource(alertsResource(), { refreshMs: MINUTE });
  const { refresh } = alerts;
  useEffect(() => relayChannel.onAlert(refresh), [refresh]);
  return alerts;
}

/** The alert as it stands now. `hasEnded` needs a live list that lacks it. */
export function useLatestAlert(opened: Alert): {
  alert: Alert;
  hasEnded: boolean;
  list: ResourceState<Alert[]>;
} {
  const list = useAlerts();
  const [openedAt] = useState(now);
  const isFresh =
    !list.isOld &&
    !list.meta?.liveUnavailable &&
    (list.receivedAt ?? 0) >= openedAt;
  const latest = isFresh
    ? list.data?.find(({ id }) => id === opened.id)
    : undefined;
  const [lastSeen, setLastSeen] = useState(opened);
  if (latest && latest !== lastSeen) setLastSeen(latest);
  return { alert: lastSeen, hasEnded: isFresh && !latest, list };
}

export function useLineSearch(text: string): ResourceState<Line[]> {
  return useResource(linesResource(text.trim()), WHILE_CHANGING);
}
