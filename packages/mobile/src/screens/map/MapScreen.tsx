// Map: me, the stops around the middle of the map, and live vehicles.
import {
  SYDNEY_CENTRE,
  VEHICLE_REFRESH_MS,
  boundsAround,
  boundsCentre,
  distanceMetres,
  fitsVehicleBox,
  formatPoint,
  isPositionStale,
  type Point,
  type Stop,
  type TransitMode,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { DataBanners, Notices } from '../../components/DataBanners';
import { IconButton } from '../../components/IconButton';
import { LocationBanner } from '../../components/LocationBanner';
import { MapMarker } from '../../components/map/MapCanvas';
import {
  MapSheet,
  SheetList,
  SheetScroll,
} from '../../components/map/MapSheet';
import {
  MyPositionMarker,
  Pill,
  PinMarker,
} from '../../components/map/markers';
import { Placeholder } from '../../components/Placeholder';
import { Section } from '../../components/Section';
import { useLocation } from '../../hooks/useLocation';
import { useMapView } from '../../hooks/useMapView';
import { useNow } from '../../hooks/useNow';
import { usePlaceAt } from '../../hooks/usePlaces';
import { useNearbyStops } from '../../hooks/useStops';
import { useVehicles } from '../../hooks/useTracking';
import type { ScreenProps } from '../routes';
import { LIVE_UNAVAILABLE } from '../../services/failure';
import { getStored } from '../../stores/stored';
import { useTheme } from '../../theme/useTheme';
import { pickPlace } from '../places/pickPlace';
import { PressedPlace } from './PressedPlace';
import { SelectedVehicle } from './SelectedVehicle';
import { StopRow } from '../boards/StopRow';
import { LAYERS, VehicleMarker } from './VehicleMarker';

const VIEW_RADIUS_METRES = 600;
/** With more vehicles than this, their names would only cover each other. */
const MOST_NAMED_VEHICLES = 50;

type Selection = { vehicleId: string } | { pressed: Point } | null;

export function MapScreen({ navigation }: ScreenProps<'Map'>): ReactElement {
  const { colours } = useTheme();
  const { point: position } = useLocation();
  const [frame, setFrame] = useState(() =>
    boundsAround(
      position ?? getStored('mapCentre') ?? SYDNEY_CENTRE,
      VIEW_RADIUS_METRES
    )
  );
  const [hasFoundMe, setHasFoundMe] = useState(position !== null);
  const [view, setView] = useMapView();
  const [selection, setSelection] = useState<Selection>(null);

  const vehicles = useVehicles(view?.bounds ?? null);
  const stops = useNearbyStops(view && boundsCentre(view.bounds));
  const pressed = usePlaceAt(
    selection && 'pressed' in selection ? selection.pressed : null
  );
  const selected =
    selection && 'vehicleId' in selection
      ? vehicles.data?.find(
          ({ vehicleId }) => vehicleId === selection.vehicleId
        )
      : undefined;

  const now = useNow(VEHICLE_REFRESH_MS);
  const inView = vehicles.data ?? [];
  const otherThanBuses = inView.filter(({ mode }) => mode !== 'bus');
  const isCrowded = (mode: TransitMode): boolean =>
    (mode === 'bus' ? inView : otherThanBuses).length > MOST_NAMED_VEHICLES;
  const isAllStale =
    inView.length > 0 && inView.every(vehicle => isPositionStale(vehicle, now));
  const isTooWide = view !== null && !fitsVehicleBox(view.bounds);

  // Stops can come from the timetable while vehicles have never answered.
  const lacksVehicles =
    vehicles.failure?.kind === 'unavailable' && !vehicles.meta && !!stops.meta;

  const centreOn = (point: Point): void =>
    setFrame(boundsAround(point, VIEW_RADIUS_METRES));
  if (position && !hasFoundMe) {
    setHasFoundMe(true);
    centreOn(position);
  }
  const openBoard = ({ id, name }: Stop): void =>
    navigation.navigate('Board', { stopId: id, name });
  const clear = (): void => setSelection(null);

  return (
    <MapSheet
      frame={frame}
      restingShare={0.36}
      subject={selection}
      onViewChange={setView}
      onPress={clear}
      onLongPress={point => setSelection({ pressed: point })}
      top={
        isTooWide ? (
          <Banner icon="search" text="Zoom in to see vehicles" />
        ) : (
          isAllStale && <Banner tone="warning" text="Positions are stale" />
        )
      }
      buttons={
        <>
          <IconButton
            floating
            icon="search"
            label="Pick an area"
            onPress={() =>
              pickPlace(navigation, {
                title: 'Pick an area',
                onPlace: centreOn,
              })
            }
          />
          {position && (
            <IconButton
              floating
              icon="locate"
              label="Show my position"
              onPress={() => centreOn(position)}
            />
          )}
        </>
      }
      overlays={
        <>
          {stops.data?.map(stop => (
            <MapMarker
              key={stop.id}
              testID="stop-marker"
              point={stop}
              look={stop.modes[0]}
              label={stop.name}
              // A station stays in sight among its bus stands.
              layer={stop.modes[0] === 'bus' ? LAYERS.busStop : LAYERS.station}
              onPress={() => openBoard(stop)}
            >
              <Pill
                ground={colours.card}
                ink={colours.text}
                edge={colours.muted}
                icon={stop.modes[0] ?? 'board'}
              />
            </MapMarker>
          ))}
          {vehicles.data?.map(vehicle => (
            <VehicleMarker
              key={vehicle.vehicleId}
              vehicle={vehicle}
              selected={vehicle === selected}
              compact={isCrowded(vehicle.mode)}
              stale={isPositionStale(vehicle, now)}
              onPress={() => setSelection({ vehicleId: vehicle.vehicleId })}
            />
          ))}
          {position && <MyPositionMarker point={position} />}
          {pressed && <PinMarker point={pressed} label={pressed.name} />}
        </>
      }
    >
      {selected || pressed ? (
        <>
          {selected && <DataBanners pinned resource={vehicles} />}
          <SheetScroll>
            {pressed && (
              <PressedPlace
                key={formatPoint(pressed)}
                place={pressed}
                onClose={clear}
              />
            )}
            {selected && (
              <SelectedVehicle
                vehicle={selected}
                onClose={clear}
                onTrack={() =>
                  navigation.navigate('Tracking', { tripId: selected.tripId })
                }
              />
            )}
          </SheetScroll>
        </>
      ) : (
        <SheetList
          resource={vehicles}
          items={stops.data}
          keyOf={stop => stop.id}
          header={
            <>
              {lacksVehicles && (
                <Banner tone="caution" text={LIVE_UNAVAILABLE} />
              )}
              <Notices resource={vehicles} />
              <LocationBanner />
              <Section title="Nearby stops" />
            </>
          }
          renderRow={stop => (
            <StopRow
              stop={stop}
              metres={position ? distanceMetres(position, stop) : undefined}
              onPress={() => openBoard(stop)}
            />
          )}
          placeholder={
            <Placeholder
              resource={stops}
              empty={{
                icon: 'map',
                title: 'No stops here',
                hint: 'Move the map, or pick an area.',
              }}
            />
          }
        />
      )}
    </MapSheet>
  );
}
