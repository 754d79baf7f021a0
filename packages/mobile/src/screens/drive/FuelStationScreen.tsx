// A station's prices, and the way there.
import {
  formatAge,
  formatDistance,
  formatFuelPrice,
  fuelNameOf,
  isFuelPriceShown,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { DataBanners } from '../../components/DataBanners';
import { DirectionsButton } from '../../components/DirectionsButton';
import { Row, Titled } from '../../components/Row';
import { Screen, Scroll } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../routes';

export function FuelStationScreen({
  navigation,
  route,
}: ScreenProps<'FuelStation'>): ReactElement {
  const { station } = route.params;
  const now = useNow();
  const prices = station.prices.filter(price => isFuelPriceShown(price, now));
  const ageOf = (time: string): string => formatAge(Date.parse(time), now);
  return (
    <Screen title={station.name} onBack={() => navigation.goBack()}>
      <Scroll>
        <DataBanners />
        <Titled
          icon="pin"
          title={`${station.brand} · ${formatDistance(station.distanceMetres)}`}
          detail={station.address}
        />
        <DirectionsButton to={station} />
        <Section title="Prices in cents a litre">
          {prices.length === 0 && (
            <Text tone="muted">
              None has been confirmed in the last 24 hours.
            </Text>
          )}
          {prices.map(price => (
            <Row key={price.fuelType} testID="price">
              <Titled
                title={fuelNameOf(price)}
                detail={`Updated ${ageOf(price.lastUpdated)}\nLast changed ${ageOf(price.lastChanged)}`}
              >
                <Text variant="title">{formatFuelPrice(price)}</Text>
              </Titled>
            </Row>
          ))}
        </Section>
      </Scroll>
    </Screen>
  );
}
