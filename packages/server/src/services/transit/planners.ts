// Wires the trip planner to the timetable in use, live times and alerts.
import type { Timetable } from '@sydney-transit/transit';
import { tripsEndpoint } from '../../routes/trips';
import type { LiveSources } from './liveTrips';
import { PlannerPool } from './pool';
import type { AlertsFeature } from '../alerts/alerts';
import type { Feature, ServerContext } from '../../config/context';
import type { RealtimeFeature } from '../../features/realtime';
import type { TimetableFeature } from './timetables';

interface Uses {
  timetable: TimetableFeature;
  realtime: RealtimeFeature;
  alerts: AlertsFeature;
}

export function openTrips(
  { clock }: ServerContext,
  { timetable, realtime, alerts }: Uses
): Promise<Feature> {
  let pool: PlannerPool | undefined;
  function poolFor(current: Timetable): PlannerPool {
    if (pool?.timetable === current) return pool;
    pool?.retire();
    return (pool = new PlannerPool(current));
  }
  const loaded = timetable.current();
  if (loaded) poolFor(loaded);
  timetable.onSwap(poolFor);

  const sources: LiveSources = {
    liveTimesAtHand: current => realtime.liveTimesAtHand(current),
    liveTimesFor: (current, names) => realtime.liveTimesFor(current, names),
    activeAlerts: () => alerts.activeAlerts(),
  };
  return Promise.resolve({
    endpoints: [
      tripsEndpoint(() => poolFor(timetable.required()), sources, clock),
    ],
    close: () => pool?.retire(),
  });
}
