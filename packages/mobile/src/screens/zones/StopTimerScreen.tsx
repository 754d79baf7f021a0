// Your stop: the countdown, over a map of where the vehicle is parked.
import {
  ZONE_WORDING,
  boundsAround,
  formatClock,
} from '@sydney-transit/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { MapArea } from '../../components/map/MapCanvas';
import { MapSheet, SheetScroll } from '../../components/map/MapSheet';
import { MyPositionMarker, PinMarker } from '../../components/map/markers';
import { Empty } from '../../components/Placeholder';
import { Titled } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Inline } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCountdown } from '../../hooks/useCountdown';
import { useLocation } from '../../hooks/useLocation';
import type { ScreenProps } from '../routes';
import { notifications } from '../../services/platform/notifications';
import { openAppSettings } from '../../services/platform/systemLinks';
import type { StopTimer } from '../../stores/storage/schema';
import { endStop, setStopEnd, useWarnings } from '../../services/stopTimer';
import { useStored } from '../../stores/stored';
import { useTheme } from '../../theme/useTheme';
import { StopEndDialog } from './stop/StopEndDialog';

const VIEW_RADIUS_METRES = 110;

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

function Countdown({ endsAt }: { endsAt: number }): ReactElement {
  const { headline, remaining, tone } = useCountdown(endsAt);
  return (
    <Inline
      wrap
      role="timer"
      style={{
        alignItems: 'baseline',
        justifyContent: 'space-between',
        rowGap: 0,
      }}
    >
      <Text variant="display" role="heading" maxFontSizeMultiplier={1.3}>
        {headline}
      </Text>
      <Text
        variant="item"
        tone={tone}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {remaining}
      </Text>
    </Inline>
  );
}

function RunningStop({
  timer,
  onBack,
}: {
  timer: StopTimer;
  onBack: () => void;
}): ReactElement {
  const { colours } = useTheme();
  const { point: position } = useLocation();
  const { trouble } = useWarnings();
  const [isEditing, setIsEditing] = useState(false);
  const { lat, lon, street, kerb, polygon, startedAt, endsAt } = timer;
  const frame = useMemo(
    () => boundsAround({ lat, lon }, VIEW_RADIUS_METRES),
    [lat, lon]
  );
  const leave = (): void => {
    onBack();
    endStop();
  };
  return (
    <MapSheet
      frame={frame}
      onBack={onBack}
      overlays={
        <>
          <MapArea outline={polygon} colour={colours.button} strong />
          <PinMarker point={timer} icon="truck" label={`Parked on ${street}`} />
          {position && <MyPositionMarker point={position} />}
        </>
      }
    >
      <SheetScroll>
        <Countdown endsAt={endsAt} />
        {trouble && (
          <Banner
            tone="bad"
            icon="warning"
            text={TROUBLES[trouble].text}
            actions={[
              {
                label: 'Open settings',
                onPress: () => void TROUBLES[trouble].fix(),
              },
            ]}
          />
        )}
        <Inline wrap>
          <Button
            grow
            kind="secondary"
            icon="edit"
            label="Change time"
            onPress={() => setIsEditing(true)}
          />
          <Button grow label="I've left" onPress={leave} />
        </Inline>
        <Titled
          icon="truck"
          title={`Parked on ${street} at ${formatClock(startedAt)}`}
          detail={kerb}
        />
        <Text variant="detail" tone="muted">
          {ZONE_WORDING.ticket} {ZONE_WORDING.signWins}
        </Text>
      </SheetScroll>
      {isEditing && (
        <StopEndDialog
          advice="Set the time that the sign allows."
          confirmLabel="Set time"
          value={endsAt}
          onConfirm={changed => setStopEnd(timer, changed)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </MapSheet>
  );
}

export function StopTimerScreen({
  navigation,
}: ScreenProps<'StopTimer'>): ReactElement {
  const timer = useStored('stopTimer');
  const back = (): void => navigation.goBack();
  if (timer) return <RunningStop timer={timer} onBack={back} />;
  return (
    <Screen title="Your stop" onBack={back}>
      <Empty
        icon="timer"
        title="No timer is running"
        hint={`Open a loading zone and tap "I've stopped".`}
      />
    </Screen>
  );
}
