// What the planner is asked, and what it answers. Both cross between threads.
import type {
  Journey,
  Point,
  TimeMode,
  TransitMode,
} from '@sydney-transit/shared';
import type { StopIndex } from '../timetable/layout';

export type TripEnd = Point | StopIndex;

export interface PlanRequest {
  from: TripEnd;
  to: TripEnd;
  time: number;
  timeMode: TimeMode;
  modes: readonly TransitMode[];
  /** The limit on each walk, in metres. */
  maxWalk: number;
}

export interface Plan {
  /** In order, with no alerts yet. */
  journeys: Journey[];
  /** Sentences for the user. */
  notices: string[];
  /** The names of the networks whose live times could change the answer. */
  networks: string[];
}
