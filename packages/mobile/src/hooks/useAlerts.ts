// Service alerts, and the search for lines to follow.
import { MINUTE, type Alert, type Line } from '@sydney-transit/shared';
import { useEffect } from 'react';
import { alertsResource, linesResource } from '../services/api/alerts';
import { relayChannel } from '../services/push/relayChannel';
import { WHILE_CHANGING, useResource, type ResourceState } from './useResource';

export function useAlerts(): ResourceState<Alert[]> {
  const alerts = useResource(alertsResource(), { refreshMs: MINUTE });
  const { refresh } = alerts;
  useEffect(() => relayChannel.onAlert(refresh), [refresh]);
  return alerts;
}

export function useLineSearch(text: string): ResourceState<Line[]> {
  return useResource(linesResource(text.trim()), WHILE_CHANGING);
}
