// Vehicles on the move: all those in view, or one trip's.
import {
  BOARD_REFRESH_MS,
  SECOND,
  VEHICLE_REFRESH_MS,
  cancelledBeforeNext,
  fitsVehicleBox,
  nextDepartureOf,
  withoutEstimate,
  type Bounds,
  type Departure,
  type FavouriteBus,
  type TripProgress,
  type VehiclePosition,
} from '@sydney-transit/shared';
import {
  favouriteDeparturesResource,
  tripProgressResource,
  vehiclesResource,
} from '../services/api/live';
import { hasLeftTimetable } from './useBoard';
import {
  WHILE_CHANGING,
  useResource,
  withoutReply,
  type ResourceState,
  type ResourceStatus,
} from './useResource';

/** The backend's copy can be 15 s old, and the age shown should stay under 30 s. */
const TRACKING_REFRESH_MS = 5 * SECOND;

/** Null bounds, or any too wide to ask for, give none. So does an old reply. */
export function useVehicles(
  bounds: Bounds | null
): ResourceState<VehiclePosition[]> {
  const vehicles = useResource(
    bounds && fitsVehicleBox(bounds) ? vehiclesResource(bounds) : null,
    {
      ...WHILE_CHANGING,
      refreshMs: VEHICLE_REFRESH_MS,
    }
  );
  return vehicles.isOld ? { ...vehicles, data: null } : vehicles;
}

export function useNextDeparture(favourite: FavouriteBus | null): {
  next: Departure | null;
  /** The cancelled trips that come before it. */
  cancelled: Departure[];
  resource: ResourceStatus;
} {
  const resource = useResource(
    favourite && favouriteDeparturesResource(favourite),
    { refreshMs: BOARD_REFRESH_MS }
  );
  if (!favourite || !resource.data || hasLeftTimetable(resource))
    return { next: null, cancelled: [], resource: withoutReply(resource) };
  return {
    next: nextDepartureOf(favourite, resource.data),
    cancelled: cancelledBeforeNext(favourite, resource.data),
    resource,
  };
}

export function useTripProgress(
  tripId: string | null
): ResourceState<TripProgress> {
  const progress = useResource(tripId ? tripProgressResource(tripId) : null, {
    refreshMs: TRACKING_REFRESH_MS,
  });
  const { data, isOld, failure } = progress;
  if (failure?.kind === 'offline') return withoutReply(progress);
  if (!data || !isOld) return progress;
  return {
    ...progress,
    data: { ...data, remainingStops: data.remainingStops.map(withoutEstimate) },
  };
}
