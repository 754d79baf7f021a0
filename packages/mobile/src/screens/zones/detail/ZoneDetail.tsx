// One zone: the answer first, then what to do, then the facts.
import {
  zoneCentre,
  zoneStatus,
  type Delivery,
  type LoadingZone,
  type Travel,
} from '@sydney-transit/shared';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { DirectionsButton } from '../../../components/DirectionsButton';
import { SheetScroll } from '../../../components/map/MapSheet';
import { Inline } from '../../../components/Stack';
import { useStored } from '../../../stores/stored';
import { NoteChip, zoneSubject } from '../parts/Notes';
import type { Stage } from '../parts/scene';
import { TapGuard } from '../parts/TapGuard';
import { ZoneBanners } from '../parts/ZoneBanners';
import { useStartStop } from '../stop/useStartStop';
import { AnswerCard } from './AnswerCard';
import { SignCheck } from './SignCheck';
import type { Reason } from './useMoveOn';
import { ZoneFacts } from './ZoneFacts';

interface Props {
  stage: Stage;
  zone: LoadingZone;
  at: number;
  delivery: Delivery;
  walk: Travel | null;
  /** Why the driver was sent on to this zone, if they were. */
  sentOn: ReactNode;
  onMoveOn: (reason: Reason) => void;
  onStopped: () => void;
  onOpenTimer: () => void;
}

export function ZoneDetail({
  stage: { vehicle, now, resource, select },
  zone,
  at,
  delivery,
  walk,
  sentOn,
  onMoveOn,
  onStopped,
  onOpenTimer,
}: Props): ReactElement {
  const isStoppedHere = useStored('stopTimer')?.zoneId === zone.id;
  const { stopAt, dialog } = useStartStop(vehicle, onStopped);
  const status = zoneStatus(zone, vehicle, at);
  const isOpenNow = zoneStatus(zone, vehicle, now).state === 'open';
  const leadsWithStop = isStoppedHere || (isOpenNow && at === now && !sentOn);
  const mayMoveOn = !isStoppedHere && vehicle !== 'passengerVehicle';
  return (
    <SheetScroll>
      <TapGuard>
        {sentOn}
        <AnswerCard
          zone={zone}
          status={status}
          walk={walk}
          at={at}
          now={now}
          onClose={() => select(null)}
        />
        <Inline wrap>
          <DirectionsButton
            grow
            kind={sentOn ? 'primary' : 'secondary'}
            to={{ ...zoneCentre(zone), name: `Loading zone, ${zone.street}` }}
          />
          <Button
            grow
            kind={leadsWithStop ? 'primary' : 'secondary'}
            icon="timer"
            label={isStoppedHere ? 'See timer' : "I've stopped"}
            onPress={isStoppedHere ? onOpenTimer : () => stopAt(zone, delivery)}
          />
        </Inline>
        {mayMoveOn && (
          <Button
            kind="secondary"
            icon="forward"
            label={isOpenNow ? "It's full" : 'Next best zone'}
            onPress={() => onMoveOn(isOpenNow ? 'full' : 'notOpen')}
          />
        )}
        <SignCheck
          zone={zone}
          vehicle={vehicle}
          now={now}
          onGone={() => onMoveOn('gone')}
        >
          <NoteChip subject={zoneSubject(zone)} />
        </SignCheck>
      </TapGuard>
      <ZoneBanners resource={resource} at={at} />
      <ZoneFacts zone={zone} vehicle={vehicle} at={at} />
      {dialog}
    </SheetScroll>
  );
}
