// A run on the map: its drives, and the doors at hand with their walks.
import {
  doorPlace,
  type DocketDoor,
  type LatLon,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { MapLine } from '../../../components/map/MapCanvas';
import { PinMarker } from '../../../components/map/markers';
import { useTheme } from '../../../theme/useTheme';
import { WalkLine } from '../map/DeliveryOverlays';
import type { Stage } from '../parts/scene';
import { useWalk } from '../parts/useWalk';

/** A phone's map slows with each marker, and at a stop the zones' own take most. */
const MOST_PINS = { atStop: 8, alone: 50 };

interface Props {
  stage: Stage;
  drives: LatLon[][];
  doors: DocketDoor[];
  /** The zone from which the doors are walked to, if any. */
  zoneId?: string;
}

function DoorOverlay({
  stage,
  door,
  zoneId,
}: Pick<Props, 'stage' | 'zoneId'> & { door: DocketDoor }): ReactElement {
  const walk = useWalk(stage.streets, stage.zones, zoneId, doorPlace(door));
  return (
    <>
      {walk && <WalkLine walk={walk} />}
      <PinMarker point={door} label={doorPlace(door).name} />
    </>
  );
}

export function RunOverlays({
  stage,
  drives,
  doors,
  zoneId,
}: Props): ReactElement {
  const { colours } = useTheme();
  const distinct = new Map(
    doors.map(door => [`${door.lat},${door.lon}`, door])
  );
  return (
    <>
      {drives.map(
        (points, leg) =>
          points.length > 1 && (
            <MapLine key={leg} points={points} colour={colours.accent} />
          )
      )}
      {[...distinct]
        .slice(0, MOST_PINS[zoneId ? 'atStop' : 'alone'])
        .map(([key, door]) => (
          <DoorOverlay key={key} stage={stage} door={door} zoneId={zoneId} />
        ))}
    </>
  );
}
