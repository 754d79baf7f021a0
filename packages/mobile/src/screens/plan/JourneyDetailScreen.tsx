// Journey Detail: the timeline in a sheet over the route's map.
import polyline from '@mapbox/polyline';
import {
  boundsOf,
  changesOf,
  isRide,
  toPoint,
  type Journey,
  type Bounds,
} from '@sydney-transit/shared';
import { Fragment, useState, type ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { DataBanners, Notices } from '../../components/DataBanners';
import { MapMarker } from '../../components/map/MapCanvas';
import { MapSheet, SheetScroll } from '../../components/map/MapSheet';
import { LinePill, PinMarker, StopDot } from '../../components/map/markers';
import { RouteLine } from '../../components/map/RouteLine';
import { Stack } from '../../components/Stack';
import { HERE_NAME, onwardQuery } from '../../helpers/tripQuery';
import { useFollowedJourneys } from '../../hooks/useFollowedJourneys';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../routes';
import { useIsOffline } from '../../stores/connection';
import { setTripSaved, useIsTripSaved } from '../../stores/recentTrips';
import { lineColour } from '../../theme/transitColours';
import { BrokenJourney } from './BrokenJourney';
import { JourneySummary } from './JourneySummary';
import { ChangeEntry, RideEntries, WalkEntries } from './LegEntries';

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
  const { query, planned } = route.params;
  const now = useNow();
  const offline = useIsOffline();
  const isSaved = useIsTripSaved(query);
  const followed = useFollowedJourneys(planned);
  const [journey] = followed.data ?? [];
  const [frame] = useState(() => extentOf(journey));
  const { legs, breakage } = journey;
  const startName = query.fromCurrentLocation ? HERE_NAME : query.from.name;
  const changes = changesOf(journey);

  return (
    <MapSheet
      frame={frame}
      restingShare={0.58}
      onBack={() => navigation.goBack()}
      buttons={
        <Chip
          floating
          icon={isSaved ? 'check' : 'bookmark'}
          label={isSaved ? 'Trip saved' : 'Save trip'}
          selected={isSaved}
          onPress={() => setTripSaved(query, !isSaved)}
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
          <StopDot point={legs[0].fromStop} colour={lineColour('walk')} />
          {legs
            .filter(leg => isRide(leg) && !leg.staysAboard)
            .map((leg, index) => (
              <MapMarker
                key={index}
                point={leg.fromStop}
                look={leg.routeName}
                layer={1}
              >
                <LinePill service={leg} />
              </MapMarker>
            ))}
          <PinMarker
            point={legs[legs.length - 1].toStop}
            label={query.to.name}
          />
        </>
      }
    >
      <DataBanners pinned resource={followed} />
      <SheetScroll>
        <JourneySummary journey={journey} now={now} />
        <Notices resource={followed} />
        {breakage && (
          <BrokenJourney
            breakage={breakage}
            onward={onwardQuery(query, journey, breakage, now)}
            onOpen={params => navigation.push('JourneyDetail', params)}
          />
        )}
        <Stack gap="none" testID="timeline">
          {legs.map((leg, index) => {
            const { tripId } = leg;
            const isLast = index === legs.length - 1;
            const change = changes.find(({ joined }) => joined === leg);
            return leg.mode === 'walk' ? (
              <WalkEntries
                key={index}
                leg={leg}
                startName={index === 0 ? startName : undefined}
                endName={isLast ? query.to.name : undefined}
              />
            ) : (
              <Fragment key={index}>
                {change && <ChangeEntry change={change} />}
                <RideEntries
                  leg={leg}
                  next={legs[index + 1]}
                  onTrack={
                    tripId && !offline
                      ? () =>
                          navigation.navigate('Tracking', {
                            tripId,
                            boarding: {
                              stopId: leg.fromStop.stopId ?? '',
                              name: leg.fromStop.name,
                              plannedTime: leg.plannedDep,
                            },
                          })
                      : undefined
                  }
                  onOpenAlert={alert =>
                    navigation.navigate('AlertDetail', { alert })
                  }
                />
              </Fragment>
            );
          })}
        </Stack>
      </SheetScroll>
    </MapSheet>
  );
}
