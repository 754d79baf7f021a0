// A delivery on the map: the parked van, and the walk to the door.
import type { ZoneStop } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { MapLine } from '../../../components/map/MapCanvas';
import { PinMarker } from '../../../components/map/markers';
import { useTheme } from '../../../theme/useTheme';
import type { Walk } from '../parts/useWalk';

export function VanMarker({ stop }: { stop: ZoneStop }): ReactElement {
  return (
    <PinMarker point={stop} icon="truck" label={`Parked on ${stop.street}`} />
  );
}

/** A straight line is no path, so it is drawn faintly. */
export function WalkLine({ walk }: { walk: Walk }): ReactElement {
  const { link, muted } = useTheme().colours;
  return (
    <MapLine
      dotted
      points={walk.path}
      colour={walk.isStraight ? muted : link}
    />
  );
}
