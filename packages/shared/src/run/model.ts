// A delivery run: its dockets, what is asked of the planner, and the plan.
import type { Point } from '../model/places';
import type { Door, ZoneRoutes } from '../streets';
import type { Vehicle } from '../model/vehicles';
import {
  DRIVE_METRES_PER_MIN,
  WALK_METRES_PER_MIN,
  type LoadingZone,
} from '../zones';
import type { DocketTimes } from './dockets/times';

/** The estimates behind every time in a plan. */
export const RUN_TIMING = {
  driveMetresPerMin: DRIVE_METRES_PER_MIN,
  walkMetresPerMin: WALK_METRES_PER_MIN,
  /** To pull in, take a ticket and leave. */
  stoppingMin: 3,
  doorMin: 5,
  /** A zone must stay open this long after the planned departure. */
  spareMin: 5,
  /** A new order must save this much to replace the one being driven. */
  worthChangingMin: 5,
} as const;

/** A door is served from further only when no zone this close can serve it. */
export const CLOSE_WALK_METRES = 250;

export type DocketDoor = Required<Door>;

export interface Docket extends DocketTimes {
  /** Counts from 0 in the order written, and is kept when others are removed. */
  id: number;
  /** Its own words. */
  text: string;
  /** Null if it was not found. */
  door: DocketDoor | null;
  /** Why the door may be wrong; null once it is sure or the driver accepts it. */
  doubt: string | null;
  /** Put back by the driver until this instant. */
  notBefore?: number;
}

export type RunRoutes = Pick<ZoneRoutes, 'walksFrom' | 'drivesFrom'>;

/** Where to park and whom to serve, without the times. */
export interface StopOrder {
  zoneId: string;
  dockets: number[];
}

export interface RunRequest {
  dockets: readonly Docket[];
  zones: readonly LoadingZone[];
  /** To `zones`, in their order. */
  routes: RunRoutes;
  vehicle: Vehicle;
  startsAt: number;
  /** When the whole run began, which fixes the day that "by 10:30" means. */
  beganAt?: number;
  /** Where the van is: a point, or a zone's id. With none, the run starts at its first stop. */
  from?: Point | string | null;
  /** The zone of the stop just made, which cannot also be the next. */
  lastZoneId?: string | null;
  /** Zones just seen to be full: none is the next stop, or any stop before its time here. */
  fullUntil?: Readonly<Record<string, number>>;
  /** The driver's own default for the time at a door. */
  doorMin?: number;
  /** The order being driven, which is kept unless another is clearly better. */
  order?: readonly StopOrder[];
}

export interface DocketWalk {
  docket: number;
  /** One way. */
  walkMetres: number;
  /** No way was found, so the walk is the straight line. */
  isStraight: boolean;
}

export interface RunDelivery extends DocketWalk {
  reachedAt: number;
  /** Whole minutes past its deadline; 0 if on time. */
  lateMin: number;
}

export interface RunStop {
  zoneId: string;
  driveMin: number;
  /** A minute or more spent before parking, and what for. */
  wait: { minutes: number; cause: 'zone' | 'door' } | null;
  arriveAt: number;
  leaveAt: number;
  /** When the zone itself must be left. */
  leaveBy: number;
  deliveries: RunDelivery[];
}

export interface Unplanned {
  docket: number;
  reason: string;
}

export interface RunPlan {
  startsAt: number;
  finishesAt: number;
  stops: RunStop[];
  unplanned: Unplanned[];
}

export function orderOf(stops: readonly RunStop[]): StopOrder[] {
  return stops.map(({ zoneId, deliveries }) => ({
    zoneId,
    dockets: deliveries.map(({ docket }) => docket),
  }));
}
