// The phone's position, and the area that nearby lists fall back on.
import { distanceMetres, type Point } from '@sydney-transit/shared';
import { useEffect, useState } from 'react';
import {
  holdLocation,
  useLocationState,
  type LocationState,
} from '../services/location';
import { useStored } from '../stores/stored';
import { useIsShowing } from './useIsShowing';

export function useLocation(): LocationState {
  const showing = useIsShowing();
  useEffect(() => (showing ? holdLocation() : undefined), [showing]);
  return useLocationState();
}

/** Follows `point` only once it has moved `metres`, so that lists don't reload at each step. */
export function useSteadyPoint(
  point: Point | null,
  metres: number
): Point | null {
  const [steady, setSteady] = useState(point);
  const hasMoved =
    point && steady
      ? distanceMetres(point, steady) >= metres
      : point !== steady;
  if (hasMoved) setSteady(point);
  return hasMoved ? point : steady;
}

export interface Area {
  /** Null while locating, and until the user picks an area. */
  point: Point | null;
  locating: boolean;
  /** What stands in for the position; null when `point` is the position. */
  fallbackName: string | null;
}

const AREA_STEP_METRES = 200;

/** The area picked, else the position, else where a map was last left. */
export function useArea(): Area {
  const { status, point } = useLocation();
  const picked = useStored('driveArea');
  const centre = useStored('mapCentre');
  const locating = !picked && status === 'locating';
  const fallback = picked ?? (point || locating ? null : centre);
  const position = useSteadyPoint(point, AREA_STEP_METRES);
  return {
    point: fallback ?? position,
    locating,
    fallbackName: fallback && (fallback.name ?? 'the last map centre'),
  };
}
