// Puts results from every source in one order, and drops repeats.
import {
  distanceMetres,
  isInCbd,
  SYDNEY_CENTRE,
  type Place,
  type Point,
} from '@sydney-transit/shared';
import type { Entry, NewEntry } from './entry';
import { metresToBounds } from './geometry';
import { nameKey } from './words';

export interface Result {
  place: Place;
  score: number;
  /** The street that a house number was looked for in. */
  street?: string;
  /** Words typed after a street that fit neither it nor its suburb. */
  unmatched?: string;
}

const MOST_RESULTS = 10;
/** A result this far behind the best is noise. */
const SCORE_SPREAD = 50;
const POINTS = { prominence: 30, perDoublingOfDistance: 5, inTheCbd: 16 };
const SAME_SPOT_METRES = 300;
const SAME_STREET_METRES = 2000;

/** Where a search is made from. */
export class Viewpoint {
  readonly point: Point;

  constructor(near: Point | undefined) {
    this.point = near ?? SYDNEY_CENTRE;
  }

  /** Distance counts for less the better known a place is. */
  pointsFor(entry: Entry | NewEntry): number {
    const metres =
      'south' in entry
        ? metresToBounds(this.point, entry)
        : distanceMetres(this.point, entry);
    const remoteness =
      (1 - 0.8 * entry.prominence) * Math.log2(1 + metres / 1000);
    return (
      POINTS.prominence * entry.prominence -
      POINTS.perDoublingOfDistance * remoteness +
      (isInCbd(this.point) && isInCbd(entry) ? POINTS.inTheCbd : 0)
    );
  }
}

/** "Central Railway Station" is "Central Station", and a corner has no order. */
function sameNameKey({ name, kind }: Place): string {
  if (kind === 'corner') return name.split(' & ').sort().join();
  const key = nameKey(name);
  return kind === 'stop' || kind === 'landmark'
    ? key.replace(/( railway)? (station|stop)$/, '')
    : `${kind} ${key}`;
}

function repeats(result: Result, kept: Result): boolean {
  const [a, b] = [result.place, kept.place];
  const metres = distanceMetres(a, b);
  if (metres > SAME_STREET_METRES || (a.stopId && b.stopId)) return false;
  const isWeakerAnswer =
    a.approximate && result.street && result.street === kept.street;
  if (isWeakerAnswer && b.kind === 'address')
    return a.kind === 'street' || metres <= SAME_SPOT_METRES;
  if (sameNameKey(a) !== sameNameKey(b)) return false;
  // A street is listed once for each suburb that it is known to run through.
  return a.kind === 'street'
    ? a.detail === b.detail || !a.detail || !b.detail
    : metres <= SAME_SPOT_METRES;
}

export function bestPlaces(results: Result[]): Place[] {
  const sorted = results.toSorted((a, b) => b.score - a.score);
  const kept: Result[] = [];
  for (const result of sorted) {
    if (kept.length === MOST_RESULTS) break;
    if (result.score < sorted[0].score - SCORE_SPREAD) break;
    const twin = kept.find(other => repeats(result, other));
    if (!twin) kept.push({ ...result });
    // Of two records of a station, only the stop leads to its departures.
    else if (result.place.stopId) twin.place = result.place;
    else if (!twin.place.detail && twin.place.name === result.place.name)
      twin.place = { ...twin.place, detail: result.place.detail };
  }
  return kept.map(result => result.place);
}
