// Your stop: the countdown, over a map of the van, the door and the walk between.
import {
  WARNING_LEADS_MIN,
  ZONE_WORDING,
  describeTravel,
  formatClock,
  formatDuration,
  toPoint,
  type ZoneStop,
} from '@sydney-transit/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ChipChoice } from '../../components/Chip';
import { MapArea } from '../../components/map/MapCanvas';
import { MapSheet, SheetScroll } from '../../components/map/MapSheet';
import { MyPositionMarker, PinMarker } from '../../components/map/markers';
import { Empty } from '../../components/Placeholder';
import { Titled } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Inline } from '../../components/Stack';
import { SmallPrint } from '../../components/Text';
import { useKnownZones } from '../../hooks/useKerbs';
import { useLocation } from '../../hooks/useLocation';
import { useStreets } from '../../hooks/useZones';
import { endStop, setStopEnd, setWarningLead } from '../../services/stopTimer';
import { useStored } from '../../stores/stored';
import { useTheme } from '../../theme/useTheme';
import type { ScreenProps } from '../routes';
import { VanMarker, WalkLine } from './map/DeliveryOverlays';
import { closeAround } from './map/useZoneCamera';
import { NoteChip, NoteLine, zoneSubject } from './parts/Notes';
import { TapGuard } from './parts/TapGuard';
import { useWalk } from './parts/useWalk';
import { Countdown, WarningTrouble } from './stop/Countdown';
import { StopEndDialog } from './stop/StopEndDialog';

const LEADS = WARNING_LEADS_MIN.map(value => ({
  value,
  label: formatDuration(value),
}));

function RunningStop({
  stop,
  onBack,
}: {
  stop: ZoneStop;
  onBack: () => void;
}): ReactElement {
  const { colours } = useTheme();
  const { point: position } = useLocation();
  const lead = useStored('warningLeadMin');
  const [isEditing, setIsEditing] = useState(false);
  const { zoneId, lat, lon, street, kerb, polygon, door, docket } = stop;
  const walk = useWalk(useStreets(), useKnownZones().zones, zoneId, door);
  const frame = useMemo(
    () => closeAround([{ lat, lon }, ...(walk?.path.map(toPoint) ?? [])]),
    [lat, lon, walk]
  );
  const zone = zoneSubject({ id: zoneId, street });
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
          {walk && <WalkLine walk={walk} />}
          <VanMarker stop={stop} />
          {door && <PinMarker point={door} label={door.name} />}
          {position && <MyPositionMarker point={position} />}
        </>
      }
    >
      <SheetScroll>
        <Countdown stop={stop} />
        <WarningTrouble />
        <TapGuard>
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
        </TapGuard>
        {(door ?? docket) ? (
          <Titled
            icon="walk"
            title={docket ?? door?.name ?? ''}
            detail={walk && describeTravel(walk)}
          />
        ) : null}
        {door && <NoteLine subject={door} />}
        <Titled
          icon="truck"
          title={`Parked on ${street} at ${formatClock(stop.startedAt)}`}
          detail={kerb}
        />
        <NoteLine subject={zone} />
        <SmallPrint>
          {ZONE_WORDING.ticket} {ZONE_WORDING.signWins}
        </SmallPrint>
        <Inline wrap>
          {door && <NoteChip subject={door} />}
          <NoteChip subject={zone} />
        </Inline>
        <Section title="Warn me before the end">
          <ChipChoice
            label="Warn me before the end"
            options={LEADS}
            value={lead}
            onChange={setWarningLead}
          />
        </Section>
      </SheetScroll>
      {isEditing && (
        <StopEndDialog
          stop={stop}
          advice="Set the time that the sign allows."
          confirmLabel="Set time"
          onConfirm={setStopEnd}
          onClose={() => setIsEditing(false)}
        />
      )}
    </MapSheet>
  );
}

export function StopTimerScreen({
  navigation,
}: ScreenProps<'StopTimer'>): ReactElement {
  const stop = useStored('stopTimer');
  const back = (): void => navigation.goBack();
  if (stop) return <RunningStop stop={stop} onBack={back} />;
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
