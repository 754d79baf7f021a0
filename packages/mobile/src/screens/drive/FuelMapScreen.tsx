// The fuel list on a map, each station a pill with its price.
import {
  SYDNEY_CENTRE,
  boundsAround,
  formatFuelPrice,
  type FuelOffer,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Disc } from '../../components/Disc';
import { IconButton } from '../../components/IconButton';
import { MapMarker } from '../../components/map/MapCanvas';
import { MapSheet, SheetList } from '../../components/map/MapSheet';
import { MyPositionMarker, Pill } from '../../components/map/markers';
import { Section } from '../../components/Section';
import type { MapView } from '../../helpers/mapTypes';
import { useFuelOffers } from '../../hooks/useDrive';
import { useArea } from '../../hooks/useLocation';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../routes';
import { useStored } from '../../stores/stored';
import { useTheme } from '../../theme/useTheme';
import { FuelRow, NO_FUEL } from './FuelList';
import { offersWithRoom } from './fuelPills';

/** Dearer stations stay in the list. */
const MOST_MARKERS = 80;
/** Above the dots and the user's position. */
const PRICE_LAYER = 850;

export function FuelMapScreen({
  navigation,
}: ScreenProps<'FuelMap'>): ReactElement {
  const { colours, tones } = useTheme();
  const now = useNow();
  const { point, fallbackName } = useArea();
  const { fuelType, radiusKm } = useStored('fuelChoice');
  const offers = useFuelOffers(point);
  const [frame] = useState(() =>
    boundsAround(point ?? SYDNEY_CENTRE, radiusKm * 1000)
  );
  const [view, setView] = useState<MapView | null>(null);
  const marked = offers.data?.slice(0, MOST_MARKERS) ?? [];
  const priced = view ? offersWithRoom(marked, view.metresPerPoint) : [];
  const open = ({ station }: FuelOffer): void =>
    navigation.navigate('FuelStation', { station });
  return (
    <MapSheet
      frame={frame}
      onViewChange={setView}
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
          {marked.map(offer => {
            const hasRoom = priced.includes(offer);
            const { station, isCheapest } = offer;
            const price = formatFuelPrice(offer.price);
            return (
              <MapMarker
                key={station.code}
                testID="fuel-marker"
                point={station}
                look={`${price} ${isCheapest} ${hasRoom}`}
                label={`${station.name}, ${price} cents a litre`}
                layer={hasRoom ? PRICE_LAYER : 0}
                onPress={() => open(offer)}
              >
                {!hasRoom ? (
                  <Disc size={12} fill={colours.muted} edge={colours.card} />
                ) : isCheapest ? (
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
        empty={NO_FUEL}
        header={<Section title={`${fuelType} within ${radiusKm} km`} />}
      />
    </MapSheet>
  );
}
