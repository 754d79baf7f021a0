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

const CLOSE_RADIUS_METRES = 70;
const NEIGHBOURHOOD_RADIUS_METRES = 280;

function around(points: Point[]): Bounds {
  const { south, west, north, east } = boundsAround(
    points[0],
    CLOSE_RADIUS_METRES
  );
  return boundsOf([
    ...points,
    { lat: south, lon: west },
    { lat: north, lon: east },
  ]);
}

interface Subject {
  zones: readonly LoadingZone[];
  selected: LoadingZone | null;
  destination: Point | null;
  best: LoadingZone[];
  /** The driver, when they are in the CBD. */
  me: Point | null;
  /** Changes when the driver asks something new, but not as time passes or they move. */
  question: unknown;
}

interface Camera {
  frame: Bounds;
  showAll: () => void;
}

export function useZoneCamera({
  zones,
  selected,
  destination,
  best,
  me,
  question,
}: Subject): Camera {
  const extent = (): Bounds =>
    zones.length > 0 ? boundsOf(zones.map(zoneCentre)) : CBD_BOUNDS;
  const asked = [question, zones.length > 0, !destination && me !== null];
  const [last, setLast] = useState({
    asked: [] as unknown[],
    selectedId: selected?.id,
    frame: CBD_BOUNDS,
  });
  const isNewQuestion = asked.some((part, index) => part !== last.asked[index]);

  const frameNow = (): Bounds => {
    if (selected) return around([zoneCentre(selected)]);
    if (destination)
      return isInCbd(destination)
        ? around([destination, ...best.map(zoneCentre)])
        : extent();
    // Closing a zone that was tapped while browsing leaves the map where it is.
    if (!isNewQuestion) return last.frame;
    return me ? boundsAround(me, NEIGHBOURHOOD_RADIUS_METRES) : extent();
  };
  if (isNewQuestion || selected?.id !== last.selectedId)
    setLast({ asked, selectedId: selected?.id, frame: frameNow() });
  return {
    frame: last.frame,
    showAll: () => setLast({ ...last, frame: extent() }),
  };
}
