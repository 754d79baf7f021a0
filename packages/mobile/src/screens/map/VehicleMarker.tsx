// A vehicle on the map, gliding to each new position.
import type { VehiclePosition } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Disc } from '../../components/Disc';
import { MapMarker } from '../../components/map/MapCanvas';
import { LinePill, Pill } from '../../components/map/markers';
import { MODE_NAMES } from '../../helpers/modes';
import { lineColour } from '../../theme/transitColours';
import { useTheme } from '../../theme/useTheme';

interface Props {
  vehicle: VehiclePosition;
  selected?: boolean;
  /** A dot beneath the stops, on a crowded map. */
  compact?: boolean;
  stale?: boolean;
  onPress?: () => void;
}

/** Stops lie between the first two. */
export const LAYERS = {
  dot: 1,
  busStop: 2,
  station: 3,
  named: 4,
  selected: 950,
};

export function VehicleMarker({
  vehicle,
  selected = false,
  compact = false,
  stale = false,
  onPress,
}: Props): ReactElement {
  const { colours } = useTheme();
  const { mode, routeName, headsign } = vehicle;
  const kind = selected ? 'selected' : compact ? 'dot' : 'named';
  return (
    <MapMarker
      glides
      testID="vehicle"
      point={vehicle}
      look={`${mode} ${routeName} ${kind} ${stale}`}
      label={`${MODE_NAMES[mode]} ${routeName} to ${headsign}${stale ? ', stale' : ''}`}
      layer={LAYERS[kind]}
      onPress={onPress}
    >
      {kind === 'dot' ? (
        <Disc
          size={14}
          fill={stale ? colours.card : lineColour(mode)}
          edge={stale ? colours.muted : colours.markerEdge}
          edgeWidth={1.5}
        />
      ) : stale ? (
        <Pill
          ground={colours.fill}
          ink={colours.muted}
          edge={colours.muted}
          icon="warning"
          text={routeName}
          selected={selected}
        />
      ) : (
        <LinePill
          service={selected ? vehicle : { ...vehicle, colour: null }}
          selected={selected}
        />
      )}
    </MapMarker>
  );
}
