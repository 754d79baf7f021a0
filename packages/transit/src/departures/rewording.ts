// Tells a favourite's reworded headsign from a direction that no longer runs.
import { isSameSign, type SignedRoute } from '@sydney-transit/shared';
import type { PatternIndex, StopIndex } from '../timetable/layout';
import type { Timetable } from '../timetable/timetable';

/** Those that name a place: "via Central" fits both directions. */
function destinationWords(headsign: string): string[] {
  const [destination] = headsign.toLowerCase().split(' via ');
  return destination.match(/\b(?!station|wharf)\p{L}{4,}/gu) ?? [];
}

function isShownAnywhere(
  timetable: Timetable,
  { routeName, headsign }: SignedRoute
): boolean {
  const isRoute = timetable.routes.map(({ name }) =>
    isSameSign(name, routeName)
  );
  for (
    let pattern = 0 as PatternIndex;
    pattern < timetable.patternCount;
    pattern++
  ) {
    if (!isRoute[timetable.patternRoute(pattern)]) continue;
    const { first, end } = timetable.patternTrips(pattern);
    for (let trip = first; trip < end; trip++)
      if (isSameSign(timetable.headsign(trip, 0), headsign)) return true;
  }
  return false;
}

/**
 * The old sign must be gone, with one sign in its place. A kerbside stop faces
 * one way; anywhere else, the new sign must also name the same place.
 */
export function isReworded(
  timetable: Timetable,
  stop: StopIndex,
  signed: SignedRoute
): boolean {
  const services = timetable
    .servicesAt(stop)
    .filter(({ route }) => isSameSign(route.name, signed.routeName));
  const [first] = services;
  if (
    !first ||
    services.some(({ headsign }) => !isSameSign(headsign, first.headsign))
  )
    return false;
  const oldWords = destinationWords(signed.headsign);
  const facesOneWay =
    first.route.mode === 'bus' && timetable.stopsWithin(stop).length === 1;
  return (
    (facesOneWay ||
      destinationWords(first.headsign).some(word => oldWords.includes(word))) &&
    !isShownAnywhere(timetable, signed)
  );
}
