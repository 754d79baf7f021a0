// A delivery on the map: the parked van, and the walk to the door.
import type { ZoneStop } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MapLine, MapMarker } from '../../../components/map/MapCanvas';
import { Pill } from '../../../components/map/markers';
import { useTheme } from '../../../theme/useTheme';
import type { Walk } from '../parts/useWalk';

const VAN_LAYER = 920;

/** Joins a standing pill to its point. */
export function Stem({
  length,
  colour,
}: {
  length: number;
  colour: string;
}): ReactElement {
  return (
    <View
      style={{
        alignSelf: 'center',
        width: 2,
        height: length,
        backgroundColor: colour,
      }}
    />
  );
}

/** Stands clear of the kerb, where the door's pin may be. */
export function VanMarker({ stop }: { stop: ZoneStop }): ReactElement {
  const { button, onButton } = useTheme().colours;
  return (
    <MapMarker
      stands
      point={stop}
      look="van"
      label={`Parked on ${stop.street}`}
      layer={VAN_LAYER}
    >
      <Pill
        selected
        ground={button}
        ink={onButton}
        icon="truck"
        text="Parked"
      />
      <Stem length={22} colour={button} />
    </MapMarker>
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
