// The rows of a departure board, and the one that a favourite bus opens.
import type { FavouriteBus } from '../model/personal';
import type { Departure, StopCall } from '../model/transit';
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

/** A service that is cut short still belongs to the route that it was signed for. */
export function signedRouteOf({
  routeName,
  headsign,
  plannedHeadsign,
}: SignedRoute & Pick<Departure, 'plannedHeadsign'>): SignedRoute {
  return { routeName, headsign: plannedHeadsign ?? headsign };
}

export function isSameRoute(a: SignedRoute, b: SignedRoute): boolean {
  return (
    isSameSign(a.routeName, b.routeName) && isSameSign(a.headsign, b.headsign)
  );
}

/**
 * A favourite's rows, soonest first, out of the backend's answer for it. That
 * has another headsign throughout only where the timetable has reworded it.
 */
function departuresOf(
  favourite: SignedRoute,
  rows: readonly Departure[]
): Departure[] {
  const onRoute = rows
    .filter(row => isSameSign(row.routeName, favourite.routeName))
    .sort(byExpectedTime);
  const signedAs = (route: SignedRoute): Departure[] =>
    onRoute.filter(row => isSameRoute(signedRouteOf(row), route));
  const hasOneSign =
    onRoute.length > 0 &&
    signedAs(signedRouteOf(onRoute[0])).length === onRoute.length;
  return hasOneSign ? onRoute : signedAs(favourite);
}

/** The trip that a favourite opens. */
export function nextDepartureOf(
  favourite: SignedRoute,
  rows: readonly Departure[]
): Departure | null {
  return departuresOf(favourite, rows).find(row => !row.cancelled) ?? null;
}

/** The cancelled trips that a favourite passes over to reach its next. */
export function cancelledBeforeNext(
  favourite: SignedRoute,
  rows: readonly Departure[]
): Departure[] {
  const own = departuresOf(favourite, rows);
  const next = own.findIndex(row => !row.cancelled);
  return next < 0 ? own : own.slice(0, next);
}

/** Where a rider gets on a trip. */
export type Boarding = Pick<StopCall, 'stopId' | 'name' | 'plannedTime'>;

/** A stop's name is not enough: the one across the road shares it. */
export function boardingCallOf(
  { stopId, name, plannedTime }: Boarding,
  calls: readonly StopCall[]
): StopCall | undefined {
  const onTime = calls.filter(
    call => Date.parse(call.plannedTime) === Date.parse(plannedTime)
  );
  // A change of platform changes the id.
  return (
    onTime.find(call => call.stopId === stopId) ??
    onTime.find(call => name.startsWith(call.name))
  );
}
