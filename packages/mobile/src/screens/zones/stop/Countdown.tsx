// The running stop, large: when to be gone, what is left, and anything in its way.
import type { ZoneStop } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { ConfirmDialog } from '../../../components/Dialog';
import { Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useCountdown } from '../../../hooks/useCountdown';
import { notifications } from '../../../services/platform/notifications';
import { openAppSettings } from '../../../services/platform/systemLinks';
import { useWarnings } from '../../../services/stopTimer';
import { setStored, useStored } from '../../../stores/stored';
import { radius, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { KerbUseLine } from '../parts/KerbLines';

const TROUBLES = {
  refused: {
    text: 'Notifications are off, so you will not be warned. Watch the countdown.',
    fix: openAppSettings,
  },
  inexact: {
    text: 'Warnings may come late until this app may set alarms.',
    fix: () => notifications.openAlarmSettings(),
  },
};

export function Countdown({ stop }: { stop: ZoneStop }): ReactElement {
  const { headline, remaining, caution, tone } = useCountdown(stop);
  const { wash } = useTheme().tones[tone];
  return (
    <Stack
      role="timer"
      gap="none"
      style={[styles.card, { backgroundColor: wash }]}
    >
      <Inline wrap style={styles.times}>
        <Text variant="display" role="heading" maxFontSizeMultiplier={1.3}>
          {headline}
        </Text>
        <Text variant="item" tone={tone} style={styles.remaining}>
          {remaining}
        </Text>
      </Inline>
      {caution && <KerbUseLine line={caution} />}
    </Stack>
  );
}

/** Says when the warnings will not come, or not on time. At the first stop, it asks outright. */
export function WarningTrouble(): ReactElement | null {
  const { trouble } = useWarnings();
  const wasAsked = useStored('wasAskedForAlarms');
  if (!trouble) return null;
  const { text, fix } = TROUBLES[trouble];
  const close = (): void => setStored('wasAskedForAlarms', true);
  return (
    <>
      <Banner
        tone="bad"
        text={text}
        actions={[{ label: 'Open settings', onPress: () => void fix() }]}
      />
      {trouble === 'inexact' && !wasAsked && (
        <ConfirmDialog
          title="Allow alarms, so that your warning is on time"
          message="Until this app may set alarms, Android can hold its warning back until after you had to leave."
          confirmLabel="Allow alarms"
          onConfirm={() => {
            close();
            void fix();
          }}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.snug, borderRadius: radius.card },
  times: { alignItems: 'baseline', justifyContent: 'space-between', rowGap: 0 },
  remaining: { fontVariant: ['tabular-nums'] },
});
