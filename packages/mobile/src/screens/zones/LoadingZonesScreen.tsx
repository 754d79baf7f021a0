// Loading zones: the CBD's zones on a map, over a sheet that lists or explains them.
import {
  CBD_BOUNDS,
  ZONE_WORDING,
  boundsCentre,
  holidayBanner,
  holidayOn,
  isInCbd,
  nearestZone,
  toWallTime,
  withRecentDestination,
  type Bounds,
  type LoadingZone,
  type Point,
} from '@sydney-transit/shared';
import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { DataBanners } from '../../components/DataBanners';
import { IconButton } from '../../components/IconButton';
import { LocationBanner } from '../../components/LocationBanner';
import { MapSheet, SheetScroll } from '../../components/map/MapSheet';
import { MyPositionMarker, PinMarker } from '../../components/map/markers';
import { Inline } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatPickedTime } from '../../helpers/pickedTime';
import { useLocation } from '../../hooks/useLocation';
import { useMapView } from '../../hooks/useMapView';
import { useNow } from '../../hooks/useNow';
import {
  useArrivalTime,
  useDestinationPlace,
  useZones,
} from '../../hooks/useZones';
import type { ScreenProps } from '../routes';
import { updateStored, useStored } from '../../stores/stored';
import {
  setArrivalTime,
  useZoneSearchForm,
  type Destination,
} from '../../stores/zoneSearch';
import { TOUCH_TARGET } from '../../theme/tokens';
import { pickPlace } from '../places/pickPlace';
import { useZoneCamera } from './map/useZoneCamera';
import { VehicleChoice } from './parts/VehicleChoice';
import { ZoneDetail } from './detail/ZoneDetail';
import { listAllZones, listZonesFor } from './door/zoneList';
import { ZoneOverlays } from './map/ZoneOverlays';
import { ZoneSheet } from './door/ZoneSheet';

const NO_ZONES: LoadingZone[] = [];
const CBD_CENTRE = boundsCentre(CBD_BOUNDS);
/** The map may stray this far (about 300 m), so that it can say why it stops. */
const STRAY_DEGREES = 0.003;
const LIMITS: Bounds = {
  south: CBD_BOUNDS.south - STRAY_DEGREES,
  west: CBD_BOUNDS.west - STRAY_DEGREES,
  north: CBD_BOUNDS.north + STRAY_DEGREES,
  east: CBD_BOUNDS.east + STRAY_DEGREES,
};
const THUMB_REACH = TOUCH_TARGET * 0.7;

export function LoadingZonesScreen({
  navigation,
}: ScreenProps<'LoadingZones'>): ReactElement {
  const now = useNow();
  const resource = useZones();
  const vehicle = useStored('vehicle');
  const { point: position } = useLocation();
  const form = useZoneSearchForm();
  const place = useDestinationPlace(form.destination, position);
  const at = useArrivalTime(now);
  const [view, setView] = useMapView();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const zones = resource.data ?? NO_ZONES;
  const selected = zones.find(({ id }) => id === selectedId) ?? null;
  const mapCentre = view ? boundsCentre(view.bounds) : CBD_CENTRE;
  const me = position && isInCbd(position) ? position : null;
  const query = vehicle && {
    point: place ?? me ?? mapCentre,
    vehicle,
    at,
    minutes: form.minutes,
  };
  const list =
    query &&
    (place
      ? listZonesFor(zones, query)
      : listAllZones(zones, query, me ? 'you' : "the map's centre"));
  const best = list?.best ?? NO_ZONES;
  const { frame, showAll } = useZoneCamera({
    zones,
    me,
    selected,
    destination: place,
    best,
    question: place && form,
  });

  const select = useCallback(
    (zone: LoadingZone | null) => setSelectedId(zone?.id ?? null),
    []
  );
  // Going back closes an open zone first; a press on the tab leaves outright.
  usePreventRemove(selected !== null, ({ data: { action } }) =>
    action.type === 'POP_TO_TOP' ? navigation.dispatch(action) : select(null)
  );

  const head = (destination: Destination | null): void => {
    useZoneSearchForm.setState({ destination });
    select(null);
  };
  const search = (): void =>
    pickPlace(navigation, {
      title: 'Delivery address',
      near: CBD_CENTRE,
      offersDestinations: true,
      onCurrentLocation: position ? () => head('here') : undefined,
      onPlace: found => {
        updateStored('recentDestinations', places =>
          withRecentDestination(places, found)
        );
        head({ place: found });
      },
    });
  const tap = (point: Point): void =>
    select(
      view && nearestZone(zones, point, THUMB_REACH * view.metresPerPoint)
    );

  const isOutside = [mapCentre, place ?? position].some(
    point => point && !isInCbd(point)
  );
  const { day } = toWallTime(at);
  const holidayName = holidayOn(day)?.name;
  const isHolidaySaid =
    !selected && holidayName && list?.message?.startsWith(holidayName);
  const holiday = isHolidaySaid ? null : holidayBanner(day);
  const banners = (
    <>
      {holiday ? (
        <Banner tone="caution" icon="calendar" text={holiday} />
      ) : null}
      {/* Zones are published, not live, so a failing backend takes nothing from a stored copy. */}
      <DataBanners resource={{ ...resource, failure: null }} />
    </>
  );

  return (
    <MapSheet
      frame={frame}
      limits={LIMITS}
      subject={selectedId ?? form.destination}
      onBack={() => navigation.goBack()}
      onPress={vehicle ? tap : undefined}
      onLongPress={point => head({ pressed: point })}
      onViewChange={setView}
      top={
        <>
          {at !== now && (
            <Inline>
              <Chip
                floating
                selected
                icon="close"
                label={formatPickedTime(at, now)}
                spokenLabel={`Showing ${formatPickedTime(at, now)}. Go back to now`}
                onPress={() => setArrivalTime(null, now)}
              />
            </Inline>
          )}
          {isOutside && <Banner icon="map" text={ZONE_WORDING.outsideCbd} />}
        </>
      }
      buttons={
        <>
          {position && (
            <IconButton
              floating
              icon="locate"
              label="Zones near me"
              onPress={() => head('here')}
            />
          )}
          <IconButton
            floating
            icon="expand"
            label="Show the whole CBD"
            onPress={showAll}
          />
        </>
      }
      overlays={
        <>
          {vehicle && (
            <ZoneOverlays
              zones={zones}
              vehicle={vehicle}
              at={at}
              view={view}
              selectedId={selectedId}
              featuredIds={best.map(({ id }) => id)}
              onSelect={select}
            />
          )}
          {position && <MyPositionMarker point={position} />}
          {place && form.destination !== 'here' && (
            <PinMarker point={place} label={place.name} />
          )}
        </>
      }
    >
      {!vehicle || !list ? (
        <SheetScroll>
          <Text variant="title" role="heading">
            What are you driving?
          </Text>
          <VehicleChoice />
          <Text variant="detail" tone="muted">
            It decides how long you may load. You can change it at any time.
          </Text>
        </SheetScroll>
      ) : selected ? (
        <ZoneDetail
          key={selected.id}
          zone={selected}
          vehicle={vehicle}
          at={at}
          now={now}
          banners={banners}
          onOpenTimer={() => navigation.navigate('StopTimer')}
          onClose={() => select(null)}
        />
      ) : (
        <ZoneSheet
          list={list}
          resource={resource}
          place={place}
          vehicle={vehicle}
          at={at}
          now={now}
          banners={
            <>
              {banners}
              {!place && <LocationBanner />}
            </>
          }
          onSearch={search}
          onClear={() => head(null)}
          onSelect={select}
        />
      )}
    </MapSheet>
  );
}
