// Says why alerts on the followed lines would not arrive as notifications.
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { usePushProblem } from '../../hooks/usePushProblem';
import { openAppSettings } from '../../services/platform/systemLinks';

/** Without `onOpenSettings`, being switched off needs no telling. */
export function PushBanner({
  onOpenSettings,
}: {
  onOpenSettings?: () => void;
}): ReactElement | null {
  const problem = usePushProblem();
  if (problem === 'switchedOff' && onOpenSettings) {
    return (
      <Banner
        tone="neutral"
        icon="bell"
        text="Notifications are off"
        actions={[{ label: 'Settings', onPress: onOpenSettings }]}
      />
    );
  }
  if (problem === 'blocked') {
    return (
      <Banner
        tone="caution"
        icon="bell"
        text="This phone blocks the app's notifications"
        actions={[
          { label: 'Open settings', onPress: () => void openAppSettings() },
        ]}
      />
    );
  }
  if (problem !== 'unregistered') return null;
  return (
    <Banner
      tone="caution"
      icon="bell"
      text="Notifications could not be set up. The app will keep trying."
    />
  );
}
