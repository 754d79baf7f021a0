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
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';

export function PositionAge({
  vehicle,
}: {
  vehicle: VehiclePosition;
}): ReactElement {
  const now = useNow(SECOND);
  return (
    <Inline wrap>
      <Text variant="detail" tone="muted">
        Updated {formatExactAge(Date.parse(vehicle.timestamp), now)}
      </Text>
      {isPositionStale(vehicle, now) && (
        <Tag tone="warning" icon="warning" label="stale" />
      )}
    </Inline>
  );
}
