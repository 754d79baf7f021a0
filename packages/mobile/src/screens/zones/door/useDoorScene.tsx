// The map's everyday mode: the zones for one door, or those nearest the van.
import {
  CBD_BOUNDS,
  ZONE_WORDING,
  boundsCentre,
  doorOf,
  formatPoint,
  isInCbd,
  nextBestZone,
  withRecentDestination,
  zoneCentre,
  type ZoneQuery,
} from '@sydney-transit/shared';
import { useMemo } from 'react';
import { Banner } from '../../../components/Banner';
import { Chip } from '../../../components/Chip';
import { PinMarker } from '../../../components/map/markers';
import { Inline } from '../../../components/Stack';
import { formatPickedTime } from '../../../helpers/pickedTime';
import { useDestinationPlace } from '../../../hooks/useKerbs';
import type { Destination } from '../../../stores/storage/deliverySlots';
import { updateStored, useStored } from '../../../stores/stored';
import { changeZoneSearch } from '../../../stores/zoneSearch';
import { pickPlace } from '../../places/pickPlace';
import type { Navigation } from '../../routes';
import type { Scene, Stage } from '../parts/scene';
import { listAllZones, listZonesFor } from './zoneList';
import { ZoneSheet } from './ZoneSheet';

/** The camera shows this many of the answers with the door, if they are no more than this beyond the first. */
const FRAMED_ZONES = 3;
const FRAMED_METRES = 150;

export function useDoorScene(stage: Stage, navigation: Navigation): Scene {
  const { zones, streets, fullIds, vehicle, now, position, mapCentre } = stage;
  const { destination, time, minutes } = useStored('zoneSearch');
  // A driver who arrives late must not read the planned time's answer.
  const at = Math.max(now, time ?? now);
  const place = useDestinationPlace(destination);
  const door = useMemo(
    () => place && { name: place.name, ...doorOf(place) },
    [place]
  );
  const isNearMe = destination === 'here' && position !== null;
  const van = position && (isNearMe || isInCbd(position)) ? position : null;
  const { lat, lon } = door ?? van ?? mapCentre;
  const by = van && !door ? 'drive' : 'walk';

  const list = useMemo(() => {
    const kerbs = { zones, streets, fullIds };
    const point = door ?? { lat, lon };
    const query: ZoneQuery = { point, by, vehicle, at, minutes };
    if (door || isNearMe) return listZonesFor(kerbs, query);
    const origin = by === 'drive' ? 'you' : "the map's centre";
    return listAllZones(kerbs, query, `Nearest to ${origin}`);
  }, [
    zones,
    streets,
    fullIds,
    door,
    isNearMe,
    lat,
    lon,
    by,
    vehicle,
    at,
    minutes,
  ]);

  const head = (next: Destination | null): void => {
    changeZoneSearch({ destination: next });
    stage.select(null);
  };
  const search = (): void =>
    pickPlace(navigation, {
      title: 'Delivery address',
      near: boundsCentre(CBD_BOUNDS),
      offersDestinations: true,
      onCurrentLocation: position ? () => head('here') : undefined,
      onPlace: found => {
        updateStored('recentDestinations', places =>
          withRecentDestination(places, found)
        );
        head({ place: found });
      },
    });

  const anchor = door ?? (isNearMe ? van : null);
  const best = list.rows
    .slice(0, FRAMED_ZONES)
    .filter(
      ({ travel }) =>
        travel.metres <= list.rows[0].travel.metres + FRAMED_METRES
    );
  const isInReach = anchor && (isInCbd(anchor) || best.length > 0);
  // For a door, the sheet says so.
  const isOutside = [mapCentre, !anchor && position].some(
    point => point && !isInCbd(point)
  );
  const picked = formatPickedTime(at, now);
  return {
    at,
    subject: [
      door ? formatPoint(door) : isNearMe,
      anchor && [time, minutes, !streets],
    ].join(),
    followsDriver: isNearMe,
    focus: isInReach
      ? [anchor, ...best.map(({ zone }) => zoneCentre(zone))]
      : [],
    numbers: new Map(
      list.rows.flatMap(({ zone, number }) =>
        number ? [[zone.id, number]] : []
      )
    ),
    overlays: door && <PinMarker point={door} label={door.name} />,
    top: (
      <>
        {at !== now && (
          <Inline>
            <Chip
              floating
              selected
              icon="close"
              label={picked}
              spokenLabel={`Showing ${picked}. Go back to now`}
              onPress={() => changeZoneSearch({ time: null })}
            />
          </Inline>
        )}
        {isOutside && <Banner icon="map" text={ZONE_WORDING.outsideCbd} />}
      </>
    ),
    sheet: (
      <ZoneSheet
        stage={stage}
        list={list}
        at={at}
        heading={door?.name ?? (isNearMe ? 'My position' : undefined)}
        caveat={place?.note}
        door={door}
        anchor={anchor}
        onSearch={search}
        onClear={() => head(null)}
        onOpenRecord={() => navigation.navigate('KerbRecord')}
      />
    ),
    deliveryFrom: () => (door ? { door } : {}),
    nextAfter: from =>
      nextBestZone(
        zones,
        { from, van: position, door, vehicle, at: now, minutes, fullIds },
        streets
      ),
    onLongPress: pressed => head({ pressed }),
  };
}
