// A vehicle on the map, gliding to each new position.
import type { VehiclePosition } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { MapMarker } from '../../components/map/MapCanvas';
import { LinePill } from '../../components/map/markers';
import { MODE_NAMES } from '../../helpers/modes';

interface Props {
  vehicle: VehiclePosition;
  selected?: boolean;
  /** Leaves out the route's name, on a crowded map. */
  compact?: boolean;
  onPress?: () => void;
}

export function VehicleMarker({
  vehicle,
  selected,
  compact,
  onPress,
}: Props): ReactElement {
  const { mode, routeName, headsign } = vehicle;
  const name = compact && !selected ? '' : routeName;
  return (
    <MapMarker
      glides
      testID="vehicle"
      point={vehicle}
      look={`${mode} ${name} ${selected}`}
      label={`${MODE_NAMES[mode]} ${routeName} to ${headsign}`}
      layer={selected ? 950 : 3}
      onPress={onPress}
    >
      <LinePill
        mode={mode}
        name={name}
        colour={selected ? vehicle.colour : null}
        selected={selected}
      />
    </MapMarker>
  );
}
