// A zone in the sheet's list.
import {
  describeSide,
  describeSpaces,
  formatDistance,
  hasNotice,
  type ZoneMatch,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Row } from '../../../components/Row';
import { Inline, Stack } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useZoneAnswer } from '../parts/useZoneAnswer';
import { ZONE_LOOKS } from '../parts/zoneLook';
import { ZoneSymbol } from '../parts/ZoneSymbol';

interface Props {
  match: ZoneMatch;
  at: number;
  now: number;
  onPress: () => void;
}

export function ZoneRow({
  match: { zone, status, distanceMetres },
  at,
  now,
  onPress,
}: Props): ReactElement {
  const { look, short } = useZoneAnswer({ zone, status }, at, now);
  return (
    <Row testID="zone" onPress={onPress}>
      <Inline gap="snug">
        <ZoneSymbol look={look} size={28} />
        <Stack grow gap="none">
          <Inline
            style={{
              justifyContent: 'space-between',
              alignItems: 'flex-start',
            }}
          >
            <Text variant="item">{zone.street}</Text>
            <Text variant="item" style={{ flexShrink: 0 }}>
              {formatDistance(distanceMetres)}
            </Text>
          </Inline>
          <Text variant="strong" tone={ZONE_LOOKS[look].tone}>
            {short}
          </Text>
          <Text variant="detail" tone="muted">
            {[describeSide(zone), describeSpaces(zone), zone.crossStreets]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          {hasNotice(zone) && (
            <Inline style={{ paddingTop: 2 }}>
              <Tag tone="caution" icon="warning" label="Signs changed" />
            </Inline>
          )}
        </Stack>
      </Inline>
    </Row>
  );
}
