// Plans a trip on the live times that bear on it, and adds alerts to its legs.
import {
  HOUR,
  toIso,
  type Envelope,
  type Journey,
  type Leg,
  type Meta,
} from '@sydney-transit/shared';
import {
  readPublicTripId,
  type LiveTimes,
  type Plan,
  type PlanRequest,
  type Timetable,
} from '@sydney-transit/transit';
import type { AlertIndex } from '../alerts/alertIndex';
import type { Freshness, LiveReading } from './liveFeeds';
import type { PlannerPool } from './pool';

/** Feeds predict little beyond this, so a later plan spends no quota. */
export const LIVE_HORIZON = 3 * HOUR;

export interface LiveSources {
  liveTimesAtHand(timetable: Timetable): LiveTimes;
  liveTimesFor(timetable: Timetable, networks: string[]): Promise<LiveReading>;
  activeAlerts(): Promise<AlertIndex>;
}

type LivePlan = Plan & Partial<Freshness>;

/**
 * Only a plan shows which feeds matter. So it is made on the feeds at hand,
 * and made again if those that it touches turn out to have more to say.
 */
async function planLive(
  pool: PlannerPool,
  sources: LiveSources,
  request: PlanRequest
): Promise<LivePlan> {
  const { timetable } = pool;
  const { feeds } = sources.liveTimesAtHand(timetable);
  let plan = await pool.plan({ request, feeds });
  const reading = await sources.liveTimesFor(timetable, plan.networks);
  const { live, ...freshness } = reading;
  const used = new Set(feeds.map(feed => feed.id));
  if (live.feeds.some(feed => !used.has(feed.id))) {
    const newer = sources.liveTimesAtHand(timetable);
    plan = await pool.plan({ request, feeds: newer.feeds });
  }
  return { ...plan, ...freshness };
}

export function addAlerts(
  timetable: Timetable,
  index: AlertIndex,
  leg: Leg
): void {
  if (leg.lineId === null || leg.tripId === null) return;
  const stops = [leg.fromStop, leg.toStop].flatMap(
    ({ stopId = '' }) => timetable.findStop(stopId) ?? []
  );
  const run = readPublicTripId(timetable, leg.tripId);
  leg.alerts = index.forLeg({
    lineId: leg.lineId,
    stopIds: stops
      .flatMap(stop => [stop, timetable.stationOf(stop)])
      .map(stop => timetable.stopId(stop)),
    trip: run,
    directionId:
      run?.trip === undefined ? null : timetable.tripDirection(run.trip),
    from: Date.parse(leg.estimatedDep ?? leg.plannedDep),
    to: Date.parse(leg.estimatedArr ?? leg.plannedArr),
  });
}

export function liveMeta(
  { producedAt, liveUnavailable }: Partial<Freshness>,
  notices: string[],
  now: number
): Meta {
  return {
    updatedAt: toIso(producedAt ?? now),
    source: producedAt ? 'live' : 'scheduled',
    ...(liveUnavailable && { liveUnavailable }),
    ...(notices.length > 0 && { notices }),
  };
}

export async function planTrip(
  pool: PlannerPool,
  sources: LiveSources,
  request: PlanRequest,
  now: number
): Promise<Envelope<Journey[]>> {
  const planning: Promise<LivePlan> =
    request.time <= now + LIVE_HORIZON
      ? planLive(pool, sources, request)
      : pool.plan({ request, feeds: [] });
  const [plan, alerts] = await Promise.all([planning, sources.activeAlerts()]);
  for (const leg of plan.journeys.flatMap(journey => journey.legs))
    addAlerts(pool.timetable, alerts, leg);
  return { data: plan.journeys, meta: liveMeta(plan, plan.notices, now) };
}
