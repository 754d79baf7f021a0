// The fuel list on a map, each station a pill with its price.
import {
  SYDNEY_CENTRE,
  boundsAround,
  formatFuelPrice,
  type FuelOffer,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { MapMarker } from '../../components/map/MapCanvas';
import { MapSheet, SheetList } from '../../components/map/MapSheet';
import { MyPositionMarker, Pill } from '../../components/map/markers';
import { Placeholder } from '../../components/Placeholder';
import { Section } from '../../components/Section';
import { useFuelOffers } from '../../hooks/useDrive';
import { useArea } from '../../hooks/useLocation';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../routes';
import { useFuelChoice } from '../../stores/fuelChoice';
import { useTheme } from '../../theme/useTheme';
import { FuelRow, NO_FUEL } from './FuelList';

/** Dearer stations stay in the list; their pills would only hide the cheap ones. */
const MOST_MARKERS = 80;

export function FuelMapScreen({
  navigation,
}: ScreenProps<'FuelMap'>): ReactElement {
  const { colours, tones } = useTheme();
  const now = useNow();
  const { point, fallbackName } = useArea();
  const { fuelType, radiusKm } = useFuelChoice();
  const offers = useFuelOffers(point);
  const [frame] = useState(() =>
    boundsAround(point ?? SYDNEY_CENTRE, radiusKm * 1000)
  );
  const open = ({ station }: FuelOffer): void =>
    navigation.navigate('FuelStation', { station });
  return (
    <MapSheet
      frame={frame}
      restingShare={0.34}
      onBack={() => navigation.goBack()}
      buttons={
        <IconButton
          floating
          icon="list"
          label="Show as a list"
          onPress={() => navigation.goBack()}
        />
      }
      overlays={
        <>
          {offers.data?.slice(0, MOST_MARKERS).map((offer, rank) => {
            const { station, isCheapest } = offer;
            const price = formatFuelPrice(offer.price);
            return (
              <MapMarker
                key={station.code}
                testID="fuel-marker"
                point={station}
                look={`${price} ${isCheapest}`}
                label={`${station.name}, ${price} cents a litre`}
                layer={MOST_MARKERS - rank}
                onPress={() => open(offer)}
              >
                {isCheapest ? (
                  <Pill
                    ground={tones.good.solid}
                    ink={tones.good.onSolid}
                    icon="check"
                    text={price}
                  />
                ) : (
                  <Pill
                    ground={colours.card}
                    ink={colours.text}
                    edge={colours.muted}
                    text={price}
                  />
                )}
              </MapMarker>
            );
          })}
          {point && !fallbackName && <MyPositionMarker point={point} />}
        </>
      }
    >
      <SheetList
        resource={offers}
        items={offers.data}
        keyOf={offer => offer.station.code}
        renderRow={offer => (
          <FuelRow offer={offer} now={now} onPress={() => open(offer)} />
        )}
        placeholder={<Placeholder resource={offers} empty={NO_FUEL} />}
        header={<Section title={`${fuelType} within ${radiusKm} km`} />}
      />
    </MapSheet>
  );
}
