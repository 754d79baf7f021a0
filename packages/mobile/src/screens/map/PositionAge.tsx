// How old a vehicle's position is, and whether that makes it stale.
import {
  SECOND,
  formatExactAge,
  isPositionStale,
  type VehiclePosition,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Inline } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { SmallPrint } from '../../components/Text';
import { useNow } from '../../hooks/useNow';

export function PositionAge({
  vehicle,
}: {
  vehicle: VehiclePosition;
}): ReactElement {
  const now = useNow(SECOND);
  return (
    <Inline wrap>
      <SmallPrint>
        Updated {formatExactAge(Date.parse(vehicle.timestamp), now)}
      </SmallPrint>
      {isPositionStale(vehicle, now) && (
        <Tag tone="warning" icon="warning" label="stale" />
      )}
    </Inline>
  );
}
