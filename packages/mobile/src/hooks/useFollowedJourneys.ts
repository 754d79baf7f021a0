// Keeps planned journeys up to date by their own rides.
import {
  BOARD_REFRESH_MS,
  breakageWithoutLive,
  journeyAsScheduled,
  rideKeysOf,
  withRideUpdates,
  type Breakage,
  type Journey,
  type Meta,
} from '@sydney-transit/shared';
import { useState } from 'react';
import { ridesResource } from '../services/api/trips';
import { isOverdue, useResource, type ResourceState } from './useResource';

/** Journeys as a reply of the backend gave them. */
export interface Planned {
  data: Journey[] | null;
  meta: Meta | null;
  receivedAt: number | null;
  /** Given with journeys that another screen has been following. */
  lastLive?: Journey[];
}

export interface FollowedJourney extends Journey {
  breakage: Breakage | null;
  /** As it was when its live feeds last worked. */
  lastLive: Journey;
}

interface Known {
  planned: Planned['data'];
  meta: Planned['meta'];
  receivedAt: number;
  journeys: Journey[];
  /** The same journeys when their live feeds last worked. */
  lastLive: Journey[];
}

const knownFrom = ({ data, meta, receivedAt, lastLive }: Planned): Known => ({
  planned: data,
  meta,
  receivedAt: receivedAt ?? 0,
  journeys: data ?? [],
  lastLive: lastLive ?? data ?? [],
});

/** `planned.data` must stay the same object until there is a new plan. */
export function useFollowedJourneys(
  planned: Planned
): ResourceState<FollowedJourney[]> {
  const keys = rideKeysOf(planned.data ?? []);
  const rides = useResource(keys.length > 0 ? ridesResource(keys) : null, {
    refreshMs: BOARD_REFRESH_MS,
  });

  const [before, setKnown] = useState(() => knownFrom(planned));
  let known = before.planned === planned.data ? before : knownFrom(planned);
  const { data: updates, meta, receivedAt } = rides;
  if (updates && receivedAt && receivedAt > known.receivedAt) {
    const journeys = known.journeys.map(journey =>
      withRideUpdates(journey, updates, receivedAt)
    );
    const lastLive = meta?.liveUnavailable ? known.lastLive : journeys;
    known = { ...known, meta, receivedAt, journeys, lastLive };
  }
  if (known !== before) setKnown(known);

  const isOld =
    keys.length > 0 &&
    (rides.failure !== null || isOverdue(known, BOARD_REFRESH_MS));
  const data = known.journeys.map((journey, index) => {
    const shown = isOld ? journeyAsScheduled(journey) : journey;
    const lastLive = known.lastLive[index];
    return {
      ...shown,
      lastLive,
      breakage: breakageWithoutLive(lastLive, shown),
    };
  });
  return {
    ...rides,
    data: planned.data && data,
    meta: known.meta,
    receivedAt: planned.data && known.receivedAt,
    isOld,
  };
}
