// Keeps a pool of planners for the timetable in use.
import type { Timetable } from '@sydney-transit/transit';
import type { Service } from '../service';
import { PlannerPool } from './pool';
import type { Timetables } from './timetables';

export interface Planners extends Service {
  current: () => PlannerPool;
}

export function openPlanners(timetables: Timetables): Planners {
  let pool: PlannerPool | undefined;
  function poolFor(current: Timetable): PlannerPool {
    if (pool?.timetable === current) return pool;
    pool?.retire();
    return (pool = new PlannerPool(current));
  }
  const loaded = timetables.current();
  if (loaded) poolFor(loaded);
  timetables.onSwap(poolFor);
  return {
    current: () => poolFor(timetables.required()),
    close: () => pool?.retire(),
  };
}
