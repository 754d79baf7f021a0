// What an alert's selectors mean in the timetable: lines, stops and trips.
import { MINUTES_PER_DAY, formatMinuteOfDay } from '@sydney-transit/shared';
import type { Route, Timetable } from '@sydney-transit/transit';
import type { Selector } from './decodeAlerts';
import type { Lines } from './lines';
import type { NamedTrip, Subject } from './notice';

function stopIdsWithin(timetable: Timetable, stopId: string): string[] {
  const stop = timetable.findStop(stopId);
  if (stop === undefined) return [stopId];
  return timetable.stopsWithin(stop).map(within => timetable.stopId(within));
}

/** As riders know it: "07:41 Penrith to Central", or else by its route. */
function namedTrip(
  timetable: Timetable,
  route: Route,
  { tripId, startDay, startSeconds }: Selector
): NamedTrip {
  const known = timetable
    .tripsWithId(tripId)
    .find(trip => timetable.tripRoute(trip).lineId === route.lineId);
  let [start, path] = [startSeconds, route.longName || route.name];
  if (known !== undefined) {
    const pattern = timetable.tripPattern(known);
    start = timetable.departure(known, 0);
    path = [0, timetable.callCount(pattern) - 1]
      .map(position =>
        timetable.stationOf(timetable.callStop(pattern, position))
      )
      .map(station => timetable.stopName(station).replace(/ Station$/, ''))
      .join(' to ');
  }
  const clock =
    start === null
      ? ''
      : formatMinuteOfDay(Math.floor(start / 60) % MINUTES_PER_DAY);
  return {
    gtfsId: tripId,
    day: startDay,
    start: start ?? 0,
    name: `${clock} ${path}`.trim(),
  };
}

/** Empty when the timetable has nothing that the selectors name. */
export function subjectsOf(selectors: Selector[], lines: Lines): Subject[] {
  const { timetable } = lines;
  const isLoneStop = ({ stopId, routeId, tripId }: Selector): boolean =>
    stopId !== '' && !routeId && !tripId;
  const stopsOf = (some: Selector[]): string[] | undefined =>
    some.length > 0
      ? some.flatMap(({ stopId }) => stopIdsWithin(timetable, stopId))
      : undefined;

  // TfNSW lists a station and its routes apart, and means both together.
  const stopIds = stopsOf(selectors.filter(isLoneStop));
  const subjects = selectors
    .filter(selector => !isLoneStop(selector))
    .flatMap(selector =>
      lines.routesOf(selector).map(route => ({
        lineId: route.lineId,
        directionId: selector.directionId,
        stopIds: selector.stopId ? stopsOf([selector]) : stopIds,
        trip: selector.tripId
          ? namedTrip(timetable, route, selector)
          : undefined,
      }))
    );
  return subjects.length === 0 && stopIds ? [{ stopIds }] : subjects;
}
