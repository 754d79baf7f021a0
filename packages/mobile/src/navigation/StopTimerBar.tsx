// The running stop timer, above the tabs on every screen.
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useCountdown } from '../hooks/useCountdown';
import { useIsForeground } from '../stores/connection';
import { resumeStop, useWarnings } from '../services/stopTimer';
import { useStored } from '../stores/stored';
import { space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { openStopTimer } from './openFromOutside';

function Bar({ endsAt }: { endsAt: number }): ReactElement {
  const { headline, remaining, tone } = useCountdown(endsAt);
  const { solid, onSolid } = useTheme().tones[tone];
  const isSilent = useWarnings(({ trouble }) => trouble === 'refused');
  const text = {
    variant: 'item',
    colour: onSolid,
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.2,
  } as const;
  return (
    <Touchable
      testID="stop-timer-bar"
      aria-label={`Stop timer: ${headline} ${remaining}${isSilent ? ', notifications are off' : ''}`}
      onPress={openStopTimer}
      style={[styles.bar, { backgroundColor: solid }]}
    >
      <Icon name={isSilent ? 'warning' : 'timer'} colour={onSolid} />
      <Text {...text} style={styles.headline}>
        {headline}
      </Text>
      <Text {...text} style={styles.remaining}>
        {remaining}
      </Text>
    </Touchable>
  );
}

export function StopTimerBar({
  hidden,
}: {
  hidden: boolean;
}): ReactElement | null {
  const timer = useStored('stopTimer');
  const foreground = useIsForeground();
  // Alarms are set by the phone's clock, so they are set again when it is corrected.
  const clockOffset = useStored('clockOffset');
  useEffect(() => {
    if (foreground) resumeStop();
  }, [foreground, clockOffset]);
  return timer && !hidden ? <Bar endsAt={timer.endsAt} /> : null;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: space.base,
  },
  headline: { flex: 1 },
  remaining: { fontVariant: ['tabular-nums'] },
});
