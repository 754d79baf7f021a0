// Why the alerts that the user has asked for would not reach them, if so.
import { useEffect } from 'react';
import { notifications } from '../services/platform/notifications';
import { usePushState } from '../stores/push';
import { useStored } from '../stores/stored';
import { useIsShowing } from './useIsShowing';

export type PushProblem = 'switchedOff' | 'blocked' | 'unregistered';

function notePermission(answer: Promise<boolean>): void {
  void answer.then(allowed => usePushState.setState({ blocked: !allowed }));
}

/** For the moment at which the user first wants them. */
export function askToNotify(): void {
  notePermission(notifications.requestPermission());
}

export function usePushProblem(): PushProblem | null {
  const followsAny = useStored('followedLines').length > 0;
  const { notificationsOn } = useStored('preferences');
  const { blocked, registrationFailed } = usePushState();
  const showing = useIsShowing();
  // The user may have been to the phone's settings meanwhile.
  useEffect(() => {
    if (showing && followsAny) notePermission(notifications.isPermitted());
  }, [showing, followsAny]);

  if (!followsAny) return null;
  if (!notificationsOn) return 'switchedOff';
  if (blocked) return 'blocked';
  return registrationFailed ? 'unregistered' : null;
}
