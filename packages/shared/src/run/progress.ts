// A run as the driver's phone keeps it, and how each thing that they do changes it.
import {
  isFlag,
  isNumber,
  isText,
  listOf,
  optional,
  orNull,
  shaped,
} from '../helpers/guards';
import { MINUTE } from '../time/sydney';
import {
  CLOSE_WALK_METRES,
  type Docket,
  type DocketWalk,
  type RunPlan,
  type RunRequest,
  type StopOrder,
} from './model';

export const PUT_BACK_MIN = 30;

export interface VisitDoor extends DocketWalk {
  /** The driver will try it again later. */
  isPutBack: boolean;
}

/** The stop that the van is at. */
export interface Visit {
  zoneId: string;
  startedAt: number;
  /** An estimate. */
  leaveAt: number;
  doors: VisitDoor[];
}

export interface Driving {
  beganAt: number;
  /** When the van set out, or last left a stop. */
  movedAt: number;
  lastZoneId: string | null;
  stopsMade: number;
  visit: Visit | null;
}

export interface Run {
  createdAt: number;
  /** Those still to deliver. */
  dockets: Docket[];
  delivered: Docket[];
  /** Lines of the last paste that were not taken for dockets. */
  headings: string[];
  /** The driver is looking over the dockets, so nothing is planned. */
  isChecking: boolean;
  /** Null is now, and so is a time that has come. */
  chosenStart: number | null;
  doorMin?: number;
  order: StopOrder[];
  /** Null until the run is started. */
  driving: Driving | null;
}

const isDocket = shaped<Docket>({
  id: isNumber,
  text: isText,
  door: orNull(shaped({ lat: isNumber, lon: isNumber, address: isText })),
  doubt: orNull(isText),
  earliest: orNull(isNumber),
  latest: orNull(isNumber),
  minutes: orNull(isNumber),
  notBefore: optional(isNumber),
});
const isVisit = shaped<Visit>({
  zoneId: isText,
  startedAt: isNumber,
  leaveAt: isNumber,
  doors: listOf(
    shaped<VisitDoor>({
      docket: isNumber,
      walkMetres: isNumber,
      isStraight: isFlag,
      isPutBack: isFlag,
    })
  ),
});

export const isRun = shaped<Run>({
  createdAt: isNumber,
  dockets: listOf(isDocket),
  delivered: listOf(isDocket),
  headings: listOf(isText),
  isChecking: isFlag,
  chosenStart: orNull(isNumber),
  doorMin: optional(isNumber),
  order: listOf(
    shaped<StopOrder>({ zoneId: isText, dockets: listOf(isNumber) })
  ),
  driving: orNull(
    shaped<Driving>({
      beganAt: isNumber,
      movedAt: isNumber,
      lastZoneId: orNull(isText),
      stopsMade: isNumber,
      visit: orNull(isVisit),
    })
  ),
});

export function emptyRun(now: number): Run {
  return {
    createdAt: now,
    dockets: [],
    delivered: [],
    headings: [],
    isChecking: true,
    chosenStart: null,
    order: [],
    driving: null,
  };
}

/** Numbers the added dockets on from the run's own. */
export function withDockets(run: Run, added: readonly Docket[]): Run {
  const ids = [...run.dockets, ...run.delivered].map(({ id }) => id);
  const first = Math.max(-1, ...ids) + 1;
  const numbered = added.map((docket, index) => ({
    ...docket,
    id: first + index,
  }));
  return { ...run, dockets: [...run.dockets, ...numbered] };
}

export function withDocketChanged(
  run: Run,
  id: number,
  change: Partial<Docket>
): Run {
  const dockets = run.dockets.map(each =>
    each.id === id ? { ...each, ...change } : each
  );
  return { ...run, dockets };
}

export function withoutDocket(run: Run, id: number): Run {
  return { ...run, dockets: run.dockets.filter(each => each.id !== id) };
}

/** Takes back a docket that was counted as delivered. */
export function withUndelivered(run: Run, docket: Docket): Run {
  return {
    ...run,
    dockets: [...run.dockets, docket].sort((a, b) => a.id - b.id),
    delivered: run.delivered.filter(({ id }) => id !== docket.id),
  };
}

export function afterStarting(run: Run, now: number): Run {
  const driving = {
    beganAt: now,
    movedAt: now,
    lastZoneId: null,
    stopsMade: 0,
    visit: null,
  };
  return { ...run, chosenStart: null, driving };
}

function withVisit(run: Run, visit: Visit): Run {
  return { ...run, driving: run.driving && { ...run.driving, visit } };
}

/**
 * The van has parked. In a zone that the plan does not use, the driver has
 * found another place for the next stop's doors, if they are close.
 */
export function afterStopping(
  run: Run,
  { dockets, zones, routes }: RunRequest,
  { stops }: RunPlan,
  { zoneId, startedAt }: { zoneId: string; startedAt: number }
): Run {
  const stop = stops.find(each => each.zoneId === zoneId) ?? stops.at(0);
  if (!stop) return run;
  const zone = zones.findIndex(({ id }) => id === zoneId);
  const served = stop.deliveries.flatMap(
    ({ docket, walkMetres, isStraight }) => {
      if (stop.zoneId === zoneId) return { docket, walkMetres, isStraight };
      const { door } = dockets.find(({ id }) => id === docket)!;
      const walks = routes.walksFrom(door!, CLOSE_WALK_METRES);
      const walk = {
        walkMetres: walks.metres[zone],
        isStraight: walks.isStraight[zone] === 1,
      };
      return walk.walkMetres <= CLOSE_WALK_METRES ? { docket, ...walk } : [];
    }
  );
  if (served.length === 0) return run;
  const leaveAt = startedAt + stop.leaveAt - stop.arriveAt;
  const doors = served.map(door => ({ ...door, isPutBack: false }));
  return withVisit(run, { zoneId, startedAt, leaveAt, doors });
}

export function withPutBack(run: Run, id: number, isPutBack: boolean): Run {
  const visit = run.driving?.visit;
  if (!visit) return run;
  const doors = visit.doors.map(door =>
    door.docket === id ? { ...door, isPutBack } : door
  );
  return withVisit(run, { ...visit, doors });
}

/** The stop's dockets count as delivered, but for those put back. */
export function afterLeaving(run: Run, now: number): Run {
  const { driving } = run;
  if (!driving?.visit) return run;
  const { zoneId, doors } = driving.visit;
  const doorOf = ({ id }: Docket): VisitDoor | undefined =>
    doors.find(({ docket }) => docket === id);
  const isDelivered = (docket: Docket): boolean =>
    doorOf(docket)?.isPutBack === false;
  const notBefore = now + PUT_BACK_MIN * MINUTE;
  return {
    ...run,
    dockets: run.dockets
      .filter(docket => !isDelivered(docket))
      .map(docket => (doorOf(docket) ? { ...docket, notBefore } : docket)),
    delivered: [...run.delivered, ...run.dockets.filter(isDelivered)],
    driving: {
      ...driving,
      movedAt: now,
      lastZoneId: zoneId,
      stopsMade: driving.stopsMade + 1,
      visit: null,
    },
  };
}
