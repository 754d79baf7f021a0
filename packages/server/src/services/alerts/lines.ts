// The timetable's lines: found by id, or by the provider's route ids.
import type { Route, Timetable } from '@sydney-transit/transit';
import { inSignOrder } from '../search/lineFinder';
import type { Selector } from './decodeAlerts';

function groupRoutes(
  routes: readonly Route[],
  key: 'lineId' | 'gtfsId' | 'agencyId'
): Map<string, Route[]> {
  const groups = new Map<string, Route[]>();
  for (const route of routes) {
    const group = groups.get(route[key]);
    if (group) group.push(route);
    else groups.set(route[key], [route]);
  }
  return groups;
}

export class Lines {
  private readonly byLineId: Map<string, Route[]>;
  private readonly byRouteId: Map<string, Route[]>;
  private readonly byAgency: Map<string, Route[]>;

  constructor(readonly timetable: Timetable) {
    this.byLineId = groupRoutes(timetable.routes, 'lineId');
    this.byRouteId = groupRoutes(timetable.routes, 'gtfsId');
    this.byAgency = groupRoutes(timetable.routes, 'agencyId');
  }

  has(lineId: string): boolean {
    return this.byLineId.has(lineId);
  }

  /** Without repeats. An id that the timetable lacks stands for itself. */
  namesOf(lineIds: readonly string[]): string[] {
    const names = lineIds.map(id => this.byLineId.get(id)?.[0].name ?? id);
    return [...new Set(names)].sort(inSignOrder);
  }

  routesOf({ agencyId, routeId, tripId }: Selector): Route[] {
    const { timetable } = this;
    if (!routeId && !tripId)
      return (agencyId && this.byAgency.get(agencyId)) || [];
    const named = routeId
      ? (this.byRouteId.get(routeId) ?? [])
      : timetable.tripsWithId(tripId).map(trip => timetable.tripRoute(trip));
    // Ids are private to a feed, so the agency settles a clash between two.
    const ofAgency = named.filter(route => route.agencyId === agencyId);
    return ofAgency.length > 0 ? ofAgency : named;
  }
}

const built = new WeakMap<Timetable, Lines>();

export function linesOf(timetable: Timetable): Lines {
  const lines = built.get(timetable) ?? new Lines(timetable);
  built.set(timetable, lines);
  return lines;
}
