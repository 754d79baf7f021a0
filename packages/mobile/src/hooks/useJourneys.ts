// The journeys for a query: planned once, then followed until one has gone or broken.
import {
  breakageOf,
  hasJourneyGone,
  type Journey,
} from '@sydney-transit/shared';
import { useEffect, useState } from 'react';
import type { PlacedQuery } from '../helpers/tripQuery';
import { tripsResource } from '../services/api/trips';
import { useStored } from '../stores/stored';
import {
  useFollowedJourneys,
  type FollowedJourney,
} from './useFollowedJourneys';
import { useNow } from './useNow';
import { useResource, type ResourceState } from './useResource';

const ANYWHERE = { lat: 0, lon: 0, name: '' };

/** A walk is no new query: the next plan starts from the new position, and until then the last stands. */
function usePlan(query: PlacedQuery | null): ResourceState<Journey[]> {
  const { maxWalk } = useStored('preferences');
  const resource = query && {
    ...tripsResource(query, maxWalk),
    id: tripsResource(
      {
        ...query,
        from: query.fromCurrentLocation ? ANYWHERE : query.from,
        to: query.toCurrentLocation ? ANYWHERE : query.to,
      },
      maxWalk
    ).id,
  };
  return useResource(resource, { once: true });
}

export function useJourneys(
  query: PlacedQuery | null
): ResourceState<FollowedJourney[]> {
  const now = useNow();
  const plan = usePlan(query);
  const followed = useFollowedJourneys(plan);
  const [isPulled, setIsPulled] = useState(false);
  if (isPulled && !plan.refreshing) setIsPulled(false);

  // Each asks for one new plan, even if the planner then offers it again.
  // Old times cannot say: a late service would seem to have gone.
  const lapsed = (followed.isOld ? null : followed.data)
    ?.filter(
      (journey, index) =>
        (query?.time === null && hasJourneyGone(journey, now)) ||
        (journey.breakage && plan.data && !breakageOf(plan.data[index]))
    )
    .map(({ id }) => id)
    .join();
  const { refresh: planAgain } = plan;
  useEffect(() => {
    if (lapsed) planAgain();
  }, [lapsed, planAgain]);

  const notices = plan.meta?.notices;
  return {
    ...followed,
    meta: followed.meta && { ...followed.meta, notices },
    failure: plan.failure ?? followed.failure,
    loading: plan.loading || (followed.isOld && followed.loading),
    refreshing: isPulled,
    refresh() {
      setIsPulled(true);
      planAgain();
      followed.refresh();
    },
  };
}
