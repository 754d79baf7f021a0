// Keeps the relay told of the followed lines, and announces what it sends.
import { useEffect } from 'react';
import { announceAlerts } from '../services/push/announceAlerts';
import { relayChannel } from '../services/push/relayChannel';
import { keepTrying } from '../services/push/retry';
import { useIsForeground, useIsOffline } from '../stores/connection';
import { usePushState } from '../stores/push';
import { useStored } from '../stores/stored';

async function register(lineIds: string[], signal: AbortSignal): Promise<void> {
  let registrationFailed = true;
  try {
    await relayChannel.register(lineIds);
    registrationFailed = false;
  } finally {
    if (!signal.aborted) usePushState.setState({ registrationFailed });
  }
}

export function usePush(): void {
  const followed = useStored('followedLines');
  const { notificationsOn } = useStored('preferences');
  const foreground = useIsForeground();
  const offline = useIsOffline();

  useEffect(
    // A notification that the phone will not show is still in the list.
    () =>
      relayChannel.onAlert(
        alerts => void announceAlerts(alerts).catch(() => {})
      ),
    []
  );

  // It runs again when the app or the network returns, to catch up at once.
  useEffect(() => {
    if (!foreground) return;
    const controller = new AbortController();
    const { signal } = controller;
    const lineIds = notificationsOn ? followed.map(line => line.lineId) : [];
    if (lineIds.length === 0) {
      usePushState.setState({ registrationFailed: false });
      void keepTrying(() => relayChannel.unregister(), signal);
    } else if (!offline) {
      void keepTrying(() => register(lineIds, signal), signal);
    }
    return () => controller.abort();
  }, [followed, notificationsOn, foreground, offline]);
}
