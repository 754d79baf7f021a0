// A run as plain numbers. Times are whole seconds after a whole minute, and
// zones, dockets and doors are indexes.

export interface Job {
  /** Jobs for one door share the walk when they follow each other. */
  door: number;
  atDoor: number;
  /** 0 and Infinity where the docket names no time. */
  earliest: number;
  latest: number;
  /** The zones that may serve it, nearest first. */
  zones: number[];
  /** One way, by zone; Infinity from a zone that may not serve it. */
  walks: number[];
}

export interface Kerb {
  stayLimit: number;
  /** The van has just left it or found it full, so another stop must come first. */
  isBarredFirst: boolean;
  /** In order: when a stay may begin, and when it must have ended. */
  spans: { from: number; to: number }[];
}

export interface Problem {
  jobs: Job[];
  kerbs: Kerb[];
  startsAt: number;
  /** The time taken to pull in, take a ticket and leave. */
  stopping: number;

  /** To every zone, from a zone or from `START`. */
  drivesFrom: (zone: number) => readonly number[];
}

export const START = -1;
