// The timetable's lines: found by id, or by the provider's route ids.
import { groupBy, oncePer } from '@sydney-transit/shared';
import type { Route, Timetable } from '@sydney-transit/transit';
import { inSignOrder } from '../search/lineFinder';
import type { Selector } from './decodeAlerts';

export class Lines {
  private readonly byLineId: Map<string, Route[]>;
  private readonly byRouteId: Map<string, Route[]>;
  private readonly byAgency: Map<string, Route[]>;

  constructor(readonly timetable: Timetable) {
    this.byLineId = groupBy(timetable.routes, route => route.lineId);
    this.byRouteId = groupBy(timetable.routes, route => route.gtfsId);
    this.byAgency = groupBy(timetable.routes, route => route.agencyId);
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

export const linesOf = oncePer((timetable: Timetable) => new Lines(timetable));
