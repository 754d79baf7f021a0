// Fuel nearby, cheapest first.
import {
  FUEL_RADII_KM,
  FUEL_TYPES,
  formatAge,
  formatDistance,
  formatFuelPrice,
  isFuelPriceLongUnchanged,
  type FuelOffer,
  type FuelStation,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Chip, ChipChoice, ChipLine } from '../../components/Chip';
import type { EmptyProps } from '../../components/Placeholder';
import { Row } from '../../components/Row';
import { Inline, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { SmallPrint, Text } from '../../components/Text';
import { useFuelOffers } from '../../hooks/useDrive';
import { useNow } from '../../hooks/useNow';
import { setStored, useStored } from '../../stores/stored';
import { NearbyList, type NearbyProps } from './NearbyList';

const TYPE_OPTIONS = FUEL_TYPES.map(value => ({ value, label: value }));
const RADIUS_OPTIONS = FUEL_RADII_KM.map(value => ({
  value,
  label: `${value} km`,
}));

export const NO_FUEL: EmptyProps = {
  icon: 'fuel',
  title: 'No current prices here',
  hint: 'Try a wider radius or another fuel.',
};

interface RowProps {
  offer: FuelOffer;
  now: number;
  onPress: () => void;
}

export function FuelRow({
  offer: { station, price, isCheapest },
  now,
  onPress,
}: RowProps): ReactElement {
  return (
    <Row testID="fuel" onPress={onPress}>
      <Inline gap="snug">
        <Stack grow gap="none">
          <Text variant="strong">{station.name}</Text>
          <SmallPrint>
            {station.brand} · {formatDistance(station.distanceMetres)}
          </SmallPrint>
          <SmallPrint>
            Updated {formatAge(Date.parse(price.lastUpdated), now)}
          </SmallPrint>
          {isFuelPriceLongUnchanged(price, now) && (
            <Text variant="detail" tone="caution">
              Last changed {formatAge(Date.parse(price.lastChanged), now)}
            </Text>
          )}
        </Stack>
        <Stack gap="hair" style={{ alignItems: 'flex-end' }}>
          <Text variant="title">
            {formatFuelPrice(price)}
            <SmallPrint> c/L</SmallPrint>
          </Text>
          {isCheapest && <Tag tone="good" label="Cheapest" />}
          {price.premium && <Tag tone="neutral" label="Premium" />}
        </Stack>
      </Inline>
    </Row>
  );
}

interface Props extends NearbyProps {
  onOpenMap: () => void;
  onOpenStation: (station: FuelStation) => void;
}

export function FuelList({
  onOpenMap,
  onOpenStation,
  ...nearby
}: Props): ReactElement {
  const now = useNow();
  const { fuelType, radiusKm } = useStored('fuelChoice');
  const offers = useFuelOffers(nearby.area.point);
  return (
    <NearbyList
      {...nearby}
      resource={offers}
      empty={NO_FUEL}
      keyOf={offer => offer.station.code}
      renderRow={offer => (
        <FuelRow
          offer={offer}
          now={now}
          onPress={() => onOpenStation(offer.station)}
        />
      )}
      controls={
        <>
          <ChipLine>
            <ChipChoice
              oneLine
              label="Fuel type"
              options={TYPE_OPTIONS}
              value={fuelType}
              onChange={chosen =>
                setStored('fuelChoice', { fuelType: chosen, radiusKm })
              }
            />
          </ChipLine>
          <ChipLine>
            <Chip
              icon="map"
              label="Map"
              spokenLabel="Show on the map"
              disabled={!nearby.area.point}
              onPress={onOpenMap}
            />
            <ChipChoice
              oneLine
              label="Radius"
              options={RADIUS_OPTIONS}
              value={radiusKm}
              onChange={chosen =>
                setStored('fuelChoice', { fuelType, radiusKm: chosen })
              }
            />
          </ChipLine>
        </>
      }
    />
  );
}
