// A thread that plans journeys on the timetable that it was started with.
import { Planner, Timetable, type Plan } from '@sydney-transit/transit';
import { Piscina } from 'piscina';
import type { PlanOrder, PlannerSetup } from '../services/transit/pool';

const setup = Piscina.workerData as PlannerSetup;
const planner = new Planner(new Timetable(setup.timetable));
planner.warmUp(setup.now);

/** Answers once the lines above have run. */
export function ready(): void {}

export default function plan({ request, feeds }: PlanOrder): Plan {
  return planner.plan(request, feeds);
}
