// Journey Detail: the timeline in a sheet over the route's map.
import polyline from '@mapbox/polyline';
import {
  boundsOf,
  recentTripKey,
  toIso,
  toPoint,
  withRecentTrip,
  type Journey,
  type Bounds,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { DataBanners } from '../../components/DataBanners';
import { MapMarker } from '../../components/map/MapCanvas';
import { MapSheet, SheetScroll } from '../../components/map/MapSheet';
import { LinePill, PinMarker, StopDot } from '../../components/map/markers';
import { RouteLine } from '../../components/map/RouteLine';
import { Stack } from '../../components/Stack';
import { newId } from '../../helpers/newId';
import { useJourney } from '../../hooks/useJourneys';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../routes';
import { useIsOffline } from '../../stores/connection';
import { updateStored, useStored } from '../../stores/stored';
import { lineColour } from '../../theme/transitColours';
import { JourneySummary } from './JourneySummary';
import { RideEntries, WalkEntries } from './LegEntries';

function extentOf({ legs }: Journey): Bounds {
  return boundsOf(
    legs.flatMap(leg => [
      leg.fromStop,
      leg.toStop,
      ...polyline.decode(leg.encodedShape).map(toPoint),
    ])
  );
}

export function JourneyDetailScreen({
  navigation,
  route,
}: ScreenProps<'JourneyDetail'>): ReactElement {
  const { query, fromCurrentLocation } = route.params;
  const now = useNow();
  const offline = useIsOffline();
  const { journey, isWithdrawn, resource } = useJourney(
    route.params.journey,
    query
  );
  const [frame] = useState(() => extentOf(journey));
  const { legs } = journey;

  const trip = {
    fromPlace: query.from,
    toPlace: query.to,
    fromCurrentLocation,
    timeMode: query.timeMode,
    modes: query.modes,
  };
  const isSaved = useStored('recentTrips').some(
    other => recentTripKey(other) === recentTripKey(trip)
  );
  const save = (): void =>
    updateStored('recentTrips', trips =>
      withRecentTrip(trips, { ...trip, id: newId(), usedAt: toIso(now) })
    );

  return (
    <MapSheet
      frame={frame}
      restingShare={0.58}
      onBack={() => navigation.goBack()}
      buttons={
        <Chip
          floating
          icon={isSaved ? 'check' : 'bookmark'}
          label={isSaved ? 'Saved to recent trips' : 'Save trip'}
          selected={isSaved}
          onPress={save}
        />
      }
      overlays={
        <>
          {legs.map((leg, index) => (
            <RouteLine
              key={index}
              encodedShape={leg.encodedShape}
              colour={lineColour(leg.mode, leg.colour)}
              dotted={leg.mode === 'walk'}
            />
          ))}
          <StopDot point={query.from} colour={lineColour('walk')} />
          {legs
            .filter(leg => leg.mode !== 'walk')
            .map((leg, index) => (
              <MapMarker
                key={index}
                point={leg.fromStop}
                look={leg.routeName}
                layer={1}
              >
                <LinePill
                  mode={leg.mode}
                  name={leg.routeName}
                  colour={leg.colour}
                />
              </MapMarker>
            ))}
          <PinMarker point={query.to} label={query.to.name} />
        </>
      }
    >
      <SheetScroll>
        <JourneySummary journey={journey} now={now} />
        <DataBanners resource={resource} />
        {isWithdrawn && (
          <Banner
            tone="caution"
            icon="warning"
            text="Live times have changed, and this journey is no longer advised."
            actions={[
              { label: 'See others', onPress: () => navigation.goBack() },
            ]}
          />
        )}
        <Stack gap="none" testID="timeline">
          {legs.map((leg, index) => {
            const { tripId } = leg;
            const isLast = index === legs.length - 1;
            return leg.mode === 'walk' ? (
              <WalkEntries
                key={index}
                leg={leg}
                startName={index === 0 ? query.from.name : undefined}
                endName={isLast ? query.to.name : undefined}
              />
            ) : (
              <RideEntries
                key={index}
                leg={leg}
                isLast={isLast}
                onTrack={
                  tripId && !offline
                    ? () =>
                        navigation.navigate('Tracking', {
                          tripId,
                          stopName: leg.fromStop.name,
                        })
                    : undefined
                }
                onOpenAlert={alert =>
                  navigation.navigate('AlertDetail', { alert })
                }
              />
            );
          })}
        </Stack>
      </SheetScroll>
    </MapSheet>
  );
}
