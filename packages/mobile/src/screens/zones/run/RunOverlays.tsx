// A run on the map: its doors to check, the whole plan, or the stop at hand.
import {
  doorPlace,
  doorsOf,
  doubtfulFirst,
  formatPoint,
  zoneCentre,
  type Docket,
  type DocketDoor,
  type LatLon,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { MapArea, MapLine, MapMarker } from '../../../components/map/MapCanvas';
import { PinMarker, StopDot } from '../../../components/map/markers';
import { useTheme } from '../../../theme/useTheme';
import { MOST_ZONE_MARKERS } from '../map/chooseMarkers';
import { WalkLine } from '../map/DeliveryOverlays';
import type { Stage } from '../parts/scene';
import { useWalk } from '../parts/useWalk';
import { StopNumber } from './StopNumber';
import type { ShownStop } from './StopRow';

/** Numbers stand above the driver's dot, the first on top. */
const FIRST_STOP_LAYER = 890;

export function DoorDots({ dockets }: { dockets: Docket[] }): ReactElement[] {
  const { colours, tones } = useTheme();
  return doubtfulFirst(dockets)
    .slice(0, MOST_ZONE_MARKERS)
    .flatMap(({ id, door, doubt }) =>
      door ? (
        <StopDot
          key={id}
          point={door}
          colour={doubt ? tones.warning.solid : colours.accent}
        />
      ) : (
        []
      )
    );
}

export function DriveLines({ drives }: { drives: LatLon[][] }): ReactElement[] {
  const { accent } = useTheme().colours;
  return drives.flatMap((points, leg) =>
    points.length > 1 ? (
      <MapLine key={leg} points={points} colour={accent} />
    ) : (
      []
    )
  );
}

export function NumberedStops({
  stage,
  stops,
}: {
  stage: Stage;
  stops: ShownStop[];
}): ReactElement[] {
  const { solid } = useTheme().tones.good;
  return stops
    .slice(0, MOST_ZONE_MARKERS)
    .flatMap(({ number, zone }, index) => [
      <MapArea key={`kerb ${number}`} outline={zone.polygon} colour={solid} />,
      <MapMarker
        key={number}
        point={zoneCentre(zone)}
        look={String(number)}
        layer={FIRST_STOP_LAYER - index}
        onPress={() => stage.select(zone)}
      >
        <StopNumber onMap number={number} />
      </MapMarker>,
    ]);
}

interface WalkProps {
  stage: Stage;
  zoneId: string;
}

function DoorWalk({
  stage,
  zoneId,
  door,
}: WalkProps & { door: DocketDoor }): ReactElement {
  const place = doorPlace(door);
  const walk = useWalk(stage.streets, stage.zones, zoneId, place);
  return (
    <>
      {walk && <WalkLine walk={walk} />}
      <PinMarker point={door} label={place.name} />
    </>
  );
}

export function DoorWalks({
  dockets,
  ...from
}: WalkProps & { dockets: Docket[] }): ReactElement[] {
  const doors = new Map(
    doorsOf(dockets).map(door => [formatPoint(door), door])
  );
  return [...doors].map(([key, door]) => (
    <DoorWalk key={key} door={door} {...from} />
  ));
}
