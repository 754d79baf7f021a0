// The rows of a run's sheet: what cannot be planned, the stops, and what is done.
import type { Docket, Run } from '@sydney-transit/shared';
import type { Planned } from '../../../stores/run';
import type { ShownStop } from './StopRow';

export type PlanRow = { key: string } & (
  | { kind: 'stop'; stop: ShownStop }
  | { kind: 'unplanned'; docket: Docket; reason: string }
  | { kind: 'delivered'; docket: Docket }
);

export function docketsNamed(
  dockets: readonly Docket[],
  ids: readonly number[]
): Docket[] {
  return ids.flatMap(id => dockets.find(docket => docket.id === id) ?? []);
}

/** Numbered on from the stops already made. */
export function shownStops(
  { driving }: Run,
  { request, plan }: Planned
): ShownStop[] {
  const first = (driving?.stopsMade ?? 0) + (driving?.visit ? 2 : 1);
  return plan.stops.map((stop, index) => ({
    ...stop,
    number: first + index,
    zone: request.zones.find(({ id }) => id === stop.zoneId)!,
    dockets: docketsNamed(
      request.dockets,
      stop.deliveries.map(({ docket }) => docket)
    ),
  }));
}

export function planRows(
  run: Run,
  planned: Planned | null,
  stops: ShownStop[]
): PlanRow[] {
  const unplanned = (planned?.plan.unplanned ?? []).map(
    ({ docket, reason }): PlanRow => ({
      kind: 'unplanned',
      key: `docket ${docket}`,
      docket: docketsNamed(run.dockets, [docket])[0],
      reason,
    })
  );
  const ahead = stops.map((stop): PlanRow => ({
    kind: 'stop',
    key: `stop ${stop.number}`,
    stop,
  }));
  const delivered = run.delivered.map((docket): PlanRow => ({
    kind: 'delivered',
    key: `docket ${docket.id}`,
    docket,
  }));
  const groups = [unplanned, ahead];
  // Once the run is under way, the driver has seen what is left out.
  if (run.driving) groups.reverse();
  return [...groups.flat(), ...delivered];
}
