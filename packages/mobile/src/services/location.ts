// The phone's position, watched only while a screen that needs it is showing.
import {
  SYDNEY_CENTRE,
  distanceMetres,
  type Point,
} from '@sydney-transit/shared';
import { create } from 'zustand';
import {
  checkLocationAccess,
  requestLocationAccess,
  watchLocation,
} from './platform/location';

export interface LocationState {
  status: 'locating' | 'located' | 'sample' | 'denied' | 'unavailable';
  point: Point | null;
}

/** Smaller moves are the receiver's jitter, and would only reshuffle lists. */
const LEAST_MOVE_METRES = 10;

export const useLocationState = create<LocationState>(() => ({
  status: 'locating',
  point: null,
}));

let watchers = 0;
let stopWatching: (() => void) | null = null;
let hasAsked = false;

function notePoint(point: Point): void {
  const last = useLocationState.getState();
  const isStill =
    last.status === 'located' &&
    last.point &&
    distanceMetres(last.point, point) < LEAST_MOVE_METRES;
  if (!isStill) useLocationState.setState({ status: 'located', point });
}

function noteFailure(status: 'denied' | 'unavailable'): void {
  if (useLocationState.getState().status === 'sample') return;
  useLocationState.setState({ status, point: null });
}

async function start(): Promise<void> {
  // Asking again on each return would loop: the prompt itself hides the app.
  const access = hasAsked ? checkLocationAccess() : requestLocationAccess();
  hasAsked = true;
  if ((await access) !== 'granted') noteFailure('denied');
  else if (watchers > 0) stopWatching ??= watchLocation(notePoint, noteFailure);
}

/** Returns the function that lets go. */
export function holdLocation(): () => void {
  if (watchers++ === 0) void start();
  return () => {
    if (--watchers > 0) return;
    stopWatching?.();
    stopWatching = null;
  };
}

export function adoptSamplePosition(): void {
  useLocationState.setState({ status: 'sample', point: SYDNEY_CENTRE });
}
