// The plan for what is left of the run, and its tie to the one stop timer.
import {
  afterLeaving,
  afterStopping,
  isNextStopSound,
  rememberRoutes,
  remainderOf,
  zoneRoutes,
  type LoadingZone,
  type Point,
  type Run,
  type StreetGraph,
  type Vehicle,
} from '@sydney-transit/shared';
import { useEffect, useMemo } from 'react';
import { hasSameDockets, startPlanning } from '../services/runPlanning';
import { changeRun, usePlanned, type Planned } from '../stores/run';
import { useStored } from '../stores/stored';
import { useSteadyPoint } from './useLocation';

const VAN_STEP_METRES = 100;

interface Surroundings {
  zones: readonly LoadingZone[];
  streets: StreetGraph | null;
  vehicle: Vehicle;
  now: number;
  position: Point | null;
}

/** A stop begun or ended anywhere in the app moves the run on. */
function useStopTimerOnRun(run: Run | null, planned: Planned | null): void {
  const stop = useStored('stopTimer');
  const record = useStored('stopRecord');
  const driving = run?.driving;
  useEffect(() => {
    if (!driving) return;
    const { visit, movedAt } = driving;
    if (visit) {
      const leftAt = record.find(
        ({ arrivedAt }) => arrivedAt === visit.startedAt
      )?.leftAt;
      if (leftAt) changeRun(held => afterLeaving(held, leftAt));
    } else if (stop && stop.startedAt >= movedAt && planned)
      changeRun(held =>
        afterStopping(held, planned.request, planned.plan, stop)
      );
  }, [driving, stop, record, planned]);
}

/** Null while there is no plan whose next stop is sure to be legal. */
export function useRunPlan(
  run: Run | null,
  { zones, streets, vehicle, now, position }: Surroundings
): Planned | null {
  const fullZones = useStored('fullZones');
  const point = useSteadyPoint(position, VAN_STEP_METRES);
  const paths = useMemo(() => zoneRoutes(streets, zones), [streets, zones]);
  const routes = useMemo(() => rememberRoutes(paths), [paths]);
  const isWanted =
    !!run &&
    !run.isChecking &&
    zones.length > 0 &&
    vehicle !== 'passengerVehicle';
  // The stored order is left out, since each plan changes it.
  const { dockets, driving = null, chosenStart = null, doorMin } = run ?? {};
  const request = useMemo(
    () =>
      isWanted && dockets
        ? remainderOf(
            { dockets, driving, chosenStart, doorMin },
            { zones, routes, vehicle, now, position: point, fullZones }
          )
        : null,
    [
      isWanted,
      dockets,
      driving,
      chosenStart,
      doorMin,
      zones,
      routes,
      vehicle,
      now,
      point,
      fullZones,
    ]
  );
  useEffect(
    () => (request ? startPlanning(request, paths) : undefined),
    [request, paths]
  );

  const { planned } = usePlanned();
  useStopTimerOnRun(run, planned);
  return useMemo(() => {
    if (!planned || !request) return null;
    const stands =
      planned.request === request ||
      (hasSameDockets(planned.request, request) &&
        isNextStopSound(planned.plan, request));
    return stands ? planned : null;
  }, [planned, request]);
}
