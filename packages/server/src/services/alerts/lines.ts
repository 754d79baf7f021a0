// The timetable's lines: found by id, by the provider's route ids, or by search.
import { TRANSIT_MODES, type Line } from '@sydney-transit/shared';
import type { Route, Timetable } from '@sydney-transit/transit';
import type { Selector } from './decodeAlerts';

const MAX_LINES_FOUND = 100;

const inSignOrder = new Intl.Collator('en', { numeric: true }).compare;

const wordsOf = (text: string): string[] =>
  text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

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

interface Listing {
  line: Line;
  /** Each word follows a space, so that a search can match word beginnings. */
  words: string;
  name: string;
}

function listingOf(routes: Route[]): Listing {
  const [{ lineId, name, mode, colour, longName, agencyName }] = routes;
  const about = [longName, agencyName].filter(text => text && text !== name);
  const longNames = routes.map(route => route.longName).join(' ');
  const modeName = mode.replace(/[A-Z]/, ' $&');
  return {
    line: { lineId, name, mode, colour, description: about.join(' · ') },
    words: ` ${wordsOf(`${name} ${longNames} ${agencyName} ${modeName} line route`).join(' ')}`,
    name: wordsOf(name).join(' '),
  };
}

export class Lines {
  private readonly byLineId: Map<string, Route[]>;
  private readonly byRouteId: Map<string, Route[]>;
  private readonly byAgency: Map<string, Route[]>;
  /** By mode, then as signed. */
  private readonly listings: Listing[];

  constructor(readonly timetable: Timetable) {
    this.byLineId = groupRoutes(timetable.routes, 'lineId');
    this.byRouteId = groupRoutes(timetable.routes, 'gtfsId');
    this.byAgency = groupRoutes(timetable.routes, 'agencyId');
    this.listings = [...this.byLineId.values()]
      .map(listingOf)
      .sort(
        ({ line: a }, { line: b }) =>
          TRANSIT_MODES.indexOf(a.mode) - TRANSIT_MODES.indexOf(b.mode) ||
          inSignOrder(a.name, b.name)
      );
  }

  /** Without repeats. An id that the timetable lacks stands for itself. */
  namesOf(lineIds: readonly string[]): string[] {
    const names = lineIds.map(id => this.byLineId.get(id)?.[0].name ?? id);
    return [...new Set(names)].sort(inSignOrder);
  }

  /** With no text, every line but the thousands of buses and coaches. */
  search(text: string): Line[] {
    const words = wordsOf(text);
    const rank = ({ name }: Listing): number =>
      words.includes(name) ? 0 : words.some(w => name.startsWith(w)) ? 1 : 2;
    return this.listings
      .filter(listing =>
        text === ''
          ? listing.line.mode !== 'bus' && listing.line.mode !== 'coach'
          : words.length > 0 &&
            words.every(word => listing.words.includes(` ${word}`))
      )
      .sort((a, b) => rank(a) - rank(b))
      .slice(0, MAX_LINES_FOUND)
      .map(({ line }) => line);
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
