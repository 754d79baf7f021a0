// Points the zones map at whatever the driver has just asked for.
import {
  CBD_BOUNDS,
  boundsAround,
  boundsOf,
  isInCbd,
  zoneCentre,
  type Bounds,
  type LoadingZone,
  type Point,
} from '@sydney-transit/shared';
import { useState } from 'react';

const LEAST_RADIUS_METRES = 70;

function around(points: Point[]): Bounds {
  const { south, west, north, east } = boundsAround(
    points[0],
    LEAST_RADIUS_METRES
  );
  return boundsOf([
    ...points,
    { lat: south, lon: west },
    { lat: north, lon: east },
  ]);
}

interface Subject {
  selected: LoadingZone | null;
  destination: Point | null;
  best: LoadingZone[];
  /** Changes when the driver asks something new, but not as time or they move. */
  question: unknown;
}

export function useZoneCamera({
  selected,
  destination,
  best,
  question,
}: Subject): Bounds {
  const answerable = destination !== null && isInCbd(destination);
  const asked = [selected?.id, question, answerable, best.length > 0];
  const [camera, setCamera] = useState({
    asked: [] as unknown[],
    frame: CBD_BOUNDS,
  });
  if (asked.every((part, index) => part === camera.asked[index]))
    return camera.frame;

  // Closing a zone that was tapped while browsing leaves the map where it is.
  let frame = question === camera.asked[1] ? camera.frame : { ...CBD_BOUNDS };
  if (selected) frame = around([zoneCentre(selected)]);
  else if (answerable) frame = around([destination, ...best.map(zoneCentre)]);
  setCamera({ asked, frame });
  return frame;
}
