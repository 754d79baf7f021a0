// Journeys for a query, and one journey kept up to date.
import {
  BOARD_REFRESH_MS,
  MINUTE,
  floorToMinute,
  journeyAsScheduled,
  planTimeProblem,
  type Journey,
  type Leg,
} from '@sydney-transit/shared';
import { useState } from 'react';
import { tripsResource, type TripQuery } from '../services/api/trips';
import { useStored } from '../stores/stored';
import { useNow } from './useNow';
import {
  useResource,
  type ResourceState,
  type ResourceStatus,
} from './useResource';

export function useJourneys(query: TripQuery | null): ResourceState<Journey[]> {
  const { maxWalk } = useStored('preferences');
  const journeys = useResource(query && tripsResource(query, maxWalk), {
    refreshMs: BOARD_REFRESH_MS,
  });
  return journeys.isOld && journeys.data
    ? { ...journeys, data: journeys.data.map(journeyAsScheduled) }
    : journeys;
}

interface FollowedJourney {
  journey: Journey;
  /** The planner has stopped offering it, as when a connection will be missed. */
  isWithdrawn: boolean;
  resource: ResourceStatus;
}

/** The same for a journey whose times or platforms have changed; empty for a walk. */
const ridesOf = ({ legs }: Journey): string =>
  legs.flatMap(leg => leg.tripId ?? []).join(' ');

const firstRideOf = ({ legs }: Journey): Leg =>
  legs.find(leg => leg.tripId) ?? legs[0];

/**
 * Plans again from just before the journey leaves, and finds it among the
 * answers. That earlier start may catch the same service at another stop, so
 * the original query is asked too when it does not offer this journey.
 */
export function useJourney(opened: Journey, query: TripQuery): FollowedJourney {
  const now = useNow();
  const rides = ridesOf(opened);
  const time =
    floorToMinute(
      Math.min(
        Date.parse(opened.departAt),
        Date.parse(opened.legs[0].plannedDep)
      )
    ) - MINUTE;
  const canFollow = rides !== '' && planTimeProblem(time, now) === null;
  const { fromStop, estimatedDep, plannedDep } = firstRideOf(opened);
  const hasBoarded = Date.parse(estimatedDep ?? plannedDep) < now;
  // A stop's name outlasts a change of platform.
  const isOpened = (journey: Journey): boolean =>
    ridesOf(journey) === rides &&
    (hasBoarded || firstRideOf(journey).fromStop.name === fromStop.name);

  const resource = useJourneys(
    canFollow ? { ...query, timeMode: 'depart', time } : null
  );
  const followed = resource.data?.find(isOpened);
  const original = useJourneys(
    resource.data && !followed && !hasBoarded
      ? { ...query, time: query.time ?? Date.parse(opened.departAt) }
      : null
  );
  const current = followed ?? original.data?.find(isOpened);
  const isLoading = resource.loading || original.loading;
  const [wasOffered, setWasOffered] = useState(false);
  if (current && !wasOffered) setWasOffered(true);
  return {
    journey: current ?? (isLoading ? opened : journeyAsScheduled(opened)),
    isWithdrawn:
      wasOffered &&
      !current &&
      !isLoading &&
      resource.data !== null &&
      Date.parse(opened.departAt) > now,
    resource,
  };
}
