// Points the zones map at whatever the driver has just asked for.
import {
  CBD_BOUNDS,
  boundsAround,
  boundsOf,
  zoneCentre,
  type Bounds,
  type LoadingZone,
  type Point,
} from '@sydney-transit/shared';
import { useState } from 'react';

const CLOSE_RADIUS_METRES = 40;
const HEADROOM_SHARE = 0.2;
const NEIGHBOURHOOD_RADIUS_METRES = 220;

/** Shows every point, with some street around the first, and headroom for the pills. */
export function closeAround(points: Point[]): Bounds {
  const { south, west, north, east } = boundsAround(
    points[0],
    CLOSE_RADIUS_METRES
  );
  const bounds = boundsOf([
    ...points,
    { lat: south, lon: west },
    { lat: north, lon: east },
  ]);
  const headroom = (bounds.north - bounds.south) * HEADROOM_SHARE;
  return { ...bounds, north: bounds.north + headroom };
}

interface Shot {
  zones: readonly LoadingZone[];
  /** The camera moves only when this or `selectedId` changes, not as time passes. */
  subject: string;
  selectedId: string | undefined;
  focus: Point[];
  /** The driver, when they are in the CBD. */
  me: Point | null;
}

interface Camera {
  frame: Bounds;
  showAll: () => void;
}

export function useZoneCamera({
  zones,
  subject,
  selectedId,
  focus,
  me,
}: Shot): Camera {
  const extent = (): Bounds =>
    zones.length > 0 ? boundsOf(zones.map(zoneCentre)) : CBD_BOUNDS;
  const question = [subject, zones.length > 0, me !== null].join();
  const [last, setLast] = useState({
    question: '',
    selectedId,
    frame: CBD_BOUNDS,
  });

  const frameNow = (): Bounds => {
    if (focus.length > 0) return closeAround(focus);
    // Closing a zone that was tapped while browsing leaves the map where it is.
    if (question === last.question) return last.frame;
    return me ? boundsAround(me, NEIGHBOURHOOD_RADIUS_METRES) : extent();
  };
  if (question !== last.question || selectedId !== last.selectedId)
    setLast({ question, selectedId, frame: frameNow() });
  return {
    frame: last.frame,
    showAll: () => setLast({ ...last, frame: extent() }),
  };
}
