// The running stop timer, above the tabs on every screen.
import type { ZoneStop } from '@sydney-transit/shared';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../components/Icon';
import { Inline } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useCountdown } from '../hooks/useCountdown';
import { useKnownZones } from '../hooks/useKerbs';
import { useNow } from '../hooks/useNow';
import {
  resumeStop,
  reviewRunningStop,
  tidyStops,
  useWarnings,
} from '../services/stopTimer';
import { useIsForeground } from '../stores/connection';
import { useStored } from '../stores/stored';
import { space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { openStopTimer } from './openFromOutside';

function Bar({ stop }: { stop: ZoneStop }): ReactElement {
  const { headline, remaining, caution, tone } = useCountdown(stop);
  const { solid, onSolid } = useTheme().tones[tone];
  const isSilent = useWarnings(({ trouble }) => trouble === 'refused');
  const text = { colour: onSolid, maxFontSizeMultiplier: 1.2 };
  const spoken = [
    `Stop timer: ${headline} ${remaining}`,
    caution?.text,
    isSilent && 'notifications are off',
  ];
  return (
    <Touchable
      testID="stop-timer-bar"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={openStopTimer}
      style={[styles.bar, { backgroundColor: solid }]}
    >
      <Inline wrap style={styles.times}>
        <Icon name={isSilent ? 'warning' : 'timer'} colour={onSolid} />
        <Text {...text} variant="item" style={styles.fill}>
          {headline}
        </Text>
        <Text {...text} variant="item" style={styles.remaining}>
          {remaining}
        </Text>
      </Inline>
      {caution && (
        <Text {...text} variant="tag">
          {caution.text}
        </Text>
      )}
    </Touchable>
  );
}

/** Mounted only during a stop, so that a commuter never loads the zones. */
function StopReview(): null {
  const { zones } = useKnownZones();
  const vehicle = useStored('vehicle');
  useEffect(() => {
    if (vehicle) reviewRunningStop(zones, vehicle);
  }, [zones, vehicle]);
  return null;
}

export function StopTimerBar({
  hidden,
}: {
  hidden: boolean;
}): ReactElement | null {
  const stop = useStored('stopTimer');
  const now = useNow();
  const foreground = useIsForeground();
  // Alarms are set by the phone's clock, so they are set again when it is corrected.
  const clockOffset = useStored('clockOffset');
  useEffect(tidyStops, [now]);
  useEffect(() => {
    if (foreground) resumeStop();
  }, [foreground, clockOffset]);
  return (
    stop && (
      <>
        <StopReview />
        {!hidden && <Bar stop={stop} />}
      </>
    )
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.base, paddingVertical: space.hair },
  times: { rowGap: 0 },
  fill: { flexGrow: 1 },
  remaining: { fontVariant: ['tabular-nums'], flexShrink: 0 },
});
