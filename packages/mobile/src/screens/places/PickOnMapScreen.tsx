// Picks a place by a press on the map.
import {
  SYDNEY_CENTRE,
  boundsAround,
  type Point,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { MapSheet, SheetScroll } from '../../components/map/MapSheet';
import { PinMarker } from '../../components/map/markers';
import { Titled } from '../../components/Row';
import { usePlaceAt } from '../../hooks/usePlaces';
import type { ScreenProps } from '../routes';
import { getStored } from '../../stores/stored';
import { finishPicking } from './pickPlace';

const OPENING_RADIUS_METRES = 600;

export function PickOnMapScreen({
  navigation,
  route,
}: ScreenProps<'PickOnMap'>): ReactElement {
  const { title, near } = route.params;
  const [frame] = useState(() =>
    boundsAround(
      near ?? getStored('mapCentre') ?? SYDNEY_CENTRE,
      OPENING_RADIUS_METRES
    )
  );
  const [point, setPoint] = useState<Point | null>(null);
  const place = usePlaceAt(point);
  return (
    <MapSheet
      frame={frame}
      restingShare={0.3}
      onBack={() => navigation.goBack()}
      onPress={setPoint}
      onLongPress={setPoint}
      overlays={place && <PinMarker point={place} label={place.name} />}
    >
      <SheetScroll>
        <Titled
          icon="pin"
          title={place?.name ?? title}
          detail={place ? place.detail : 'Press the map where the place is.'}
        />
        <Button
          label="Use this place"
          disabled={!place}
          onPress={() => place && finishPicking(navigation, place)}
        />
      </SheetScroll>
    </MapSheet>
  );
}
