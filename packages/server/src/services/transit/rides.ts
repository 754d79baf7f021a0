// The rides of journeys already planned, as they stand now.
import {
  type Envelope,
  type RideRef,
  type RideUpdate,
} from '@sydney-transit/shared';
import {
  describeRide,
  findCall,
  readPublicTripId,
  referencedRun,
  stopsAt,
  type LiveTimes,
  type Timetable,
} from '@sydney-transit/transit';
import type { AlertIndex } from '../alerts/alertIndex';
import {
  LIVE_HORIZON,
  addAlerts,
  liveMeta,
  type LiveSources,
} from './liveTrips';

const GONE_NOTICE =
  'A ride is no longer in the timetable, so it has no live times. Plan the trip again to be sure of it.';

/** The run has been cut short or diverted, and no longer makes one of the two stops. */
const NOT_MADE = {
  estimatedDep: null,
  estimatedArr: null,
  platform: null,
  arrivalPlatform: null,
  canBoard: false,
  canAlight: false,
  stops: [],
  alerts: [],
};

/** Null when the timetable in use has no such trip. */
function updateOf(
  timetable: Timetable,
  live: LiveTimes,
  alerts: AlertIndex,
  { key, tripId, boarding, alighting }: RideRef
): RideUpdate | null {
  const found = readPublicTripId(timetable, tripId);
  const run = found && referencedRun(timetable, live, found);
  if (!run) return null;
  const from = findCall(timetable, run, boarding);
  const to = findCall(timetable, run, alighting, from);
  if (from === undefined || to === undefined)
    return run.rerouted ? { key, ...NOT_MADE } : null;
  const leg = describeRide(timetable, run, from, to);
  addAlerts(timetable, alerts, leg);
  return {
    key,
    estimatedDep: leg.estimatedDep,
    estimatedArr: leg.estimatedArr,
    platform: leg.platform,
    arrivalPlatform: leg.arrivalPlatform,
    canBoard: stopsAt(run, from),
    canAlight: stopsAt(run, to),
    stops: leg.stops,
    alerts: leg.alerts,
  };
}

export async function followRides(
  timetable: Timetable,
  sources: LiveSources,
  rides: RideRef[],
  now: number
): Promise<Envelope<RideUpdate[]>> {
  const networks = rides
    .filter(({ boarding }) => boarding.planned <= now + LIVE_HORIZON)
    .map(({ tripId }) => readPublicTripId(timetable, tripId)?.network);
  const [reading, alerts] = await Promise.all([
    sources.liveTimesFor(
      timetable,
      timetable.networks
        .map(({ name }) => name)
        .filter(name => networks.includes(name))
    ),
    sources.activeAlerts(),
  ]);
  const updates = rides.map(ride =>
    updateOf(timetable, reading.live, alerts, ride)
  );
  const isAnyGone = rides.some(
    (ride, i) => !updates[i] && ride.alighting.planned > now
  );
  return {
    data: updates.filter(update => update !== null),
    meta: liveMeta(reading, isAnyGone ? [GONE_NOTICE] : [], now),
  };
}
