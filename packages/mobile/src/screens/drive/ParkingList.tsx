// Car parks, nearest first, with how full each is.
import {
  carParkStatus,
  formatAge,
  formatDate,
  formatDistance,
  joinFacts,
  toWallTime,
  type CarPark,
  type CarParkKind,
  type CarParkLabel,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipChoice } from '../../components/Chip';
import { DirectionsButton } from '../../components/DirectionsButton';
import { Row, Titled } from '../../components/Row';
import { Inline } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { SmallPrint, Text } from '../../components/Text';
import { useCarParks } from '../../hooks/useDrive';
import { useNow } from '../../hooks/useNow';
import type { Tone } from '../../theme/palettes';
import { radius } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { NearbyList, type NearbyProps } from './NearbyList';

const LABEL_TONES: Record<CarParkLabel, Tone> = {
  Full: 'bad',
  'Nearly full': 'warning',
  'Not live': 'neutral',
};

const KINDS = [
  { value: 'parkAndRide', label: 'Park&Ride' },
  { value: 'garage', label: 'Garages' },
] as const;

function OccupancyBar({
  occupancy,
  tone,
}: {
  occupancy: number;
  tone: Tone;
}): ReactElement {
  const { colours, tones } = useTheme();
  const percent = Math.round(occupancy * 100);
  return (
    <View
      role="img"
      aria-label={`${percent}% full`}
      style={[styles.bar, { backgroundColor: colours.border }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: tones[tone].solid },
        ]}
      />
    </View>
  );
}

function spotsOf({ freeSpots, totalSpots }: CarPark): string {
  if (totalSpots === null) return 'Capacity not published';
  return freeSpots === null
    ? `Capacity ${totalSpots}`
    : `${freeSpots} free of ${totalSpots}`;
}

function CarParkRow({
  carPark,
  now,
}: {
  carPark: CarPark;
  now: number;
}): ReactElement {
  const { name, address, distanceMetres, heightMetres, note, kind } = carPark;
  const { occupancy, isFull, labels } = carParkStatus(carPark, now);
  const updatedAt = Date.parse(carPark.updatedAt);
  const facts = joinFacts(
    kind === 'garage'
      ? `Surveyed ${formatDate(toWallTime(updatedAt).day)}`
      : `Updated ${formatAge(updatedAt, now)}`,
    heightMetres ? `Height ${heightMetres} m` : null,
    note
  );
  const isCurrent = !isFull && !labels.includes('Not live');
  return (
    <Row
      testID="car-park"
      greyed={isFull}
      actions={<DirectionsButton iconOnly to={carPark} />}
    >
      <Titled
        title={name}
        muted={isFull}
        detail={joinFacts(
          distanceMetres !== undefined && formatDistance(distanceMetres),
          address
        )}
      />
      <Inline wrap>
        <Text variant="strong" tone={isFull ? 'muted' : undefined}>
          {spotsOf(carPark)}
        </Text>
        {labels.map(label => (
          <Tag key={label} tone={LABEL_TONES[label]} label={label} />
        ))}
      </Inline>
      {occupancy !== null && (
        <OccupancyBar
          occupancy={occupancy}
          tone={
            isCurrent ? (labels.length > 0 ? 'warning' : 'good') : 'neutral'
          }
        />
      )}
      <SmallPrint>{facts}</SmallPrint>
    </Row>
  );
}

export function ParkingList(nearby: NearbyProps): ReactElement {
  const now = useNow();
  const [kind, setKind] = useState<CarParkKind>('parkAndRide');
  const carParks = useCarParks(nearby.area.point);
  const data = carParks.data?.filter(each => each.kind === kind) ?? null;
  return (
    <NearbyList
      {...nearby}
      resource={{ ...carParks, data }}
      controls={
        <ChipChoice
          label="Kind of car park"
          options={KINDS}
          value={kind}
          onChange={setKind}
        />
      }
      empty={{
        icon: 'parking',
        title: 'No car parks',
        hint: 'None of this kind is listed just now. Try the other, or pull down to look again.',
      }}
      keyOf={carPark => carPark.id}
      renderRow={carPark => <CarParkRow carPark={carPark} now={now} />}
    />
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.round },
});
