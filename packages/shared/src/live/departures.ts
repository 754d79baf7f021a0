// The rows of a departure board, and the one that a favourite bus opens.
import type { FavouriteBus } from '../model/personal';
import type { Departure } from '../model/transit';
import { expectedAt, withoutEstimate } from './delay';

export const BOARD_ROWS = 20;

export type SignedRoute = Pick<FavouriteBus, 'routeName' | 'headsign'>;

function byExpectedTime(a: Departure, b: Departure): number {
  return expectedAt(a) - expectedAt(b);
}

/**
 * Stored rows as they are shown once live data is lost: at their planned times.
 * A cancellation stands, since it is safer than promising the service again.
 */
export function asScheduled(rows: readonly Departure[]): Departure[] {
  return rows
    .map(row => ({ ...withoutEstimate(row), realtime: false }))
    .sort(byExpectedTime);
}

/** Ignores case and spacing, which vary from one timetable to the next. */
export function isSameSign(a: string, b: string): boolean {
  const plain = (sign: string): string =>
    sign.toLowerCase().replace(/\s+/g, '');
  return a === b || plain(a) === plain(b);
}

export function isSameRoute(a: SignedRoute, b: SignedRoute): boolean {
  return (
    isSameSign(a.routeName, b.routeName) && isSameSign(a.headsign, b.headsign)
  );
}

/**
 * The trip that a favourite opens, among the rows of its stop's board. If a new
 * timetable has reworded the headsign, the route alone decides, provided that
 * it has only one destination from this stop.
 */
export function nextDepartureOf(
  favourite: SignedRoute,
  rows: readonly Departure[]
): Departure | null {
  const onRoute = rows
    .filter(row => isSameSign(row.routeName, favourite.routeName))
    .sort(byExpectedTime);
  const hasOneDestination = onRoute.every(row => isSameRoute(row, onRoute[0]));
  return (
    onRoute.find(
      row =>
        !row.cancelled && (hasOneDestination || isSameRoute(row, favourite))
    ) ?? null
  );
}
