// Finds stops by name or number, and by nearness to a point.
import {
  distanceMetres,
  joinFacts,
  type Place,
  type Point,
  type Stop,
} from '@sydney-transit/shared';
import type { StopIndex, Timetable } from '@sydney-transit/transit';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { namedPlaces } from './answer';
import { fromImage } from './databaseImage';
import { Gazetteer } from './gazetteer';
import { readQuery } from './query';
import { bestResults } from './ranking';
import { resultOf, type Result } from './result';
import { Search } from './search';
import type { StopIndexData } from './stopIndex';
import { WHOLE_MATCH } from './textMatch';

const MOST_MATCHES = 20;
const MOST_SERVICES_NAMED = 2;
/** TfNSW prints a stop's id on its sign. */
const BEFORE_ID = /^(bus )?stop\b( (id|no|number)\b)?[ .:#]*/i;

export class StopFinder {
  readonly gazetteer: Gazetteer;
  private readonly tree: KDBush;
  private readonly index: Pick<StopIndexData, 'stops' | 'modes'>;

  constructor(
    private readonly timetable: Timetable,
    { gazetteer, tree, ...index }: StopIndexData
  ) {
    this.gazetteer = new Gazetteer(fromImage(gazetteer), 'timetable');
    this.tree = KDBush.from(tree);
    this.index = index;
  }

  /** Nearest first. */
  nearby(point: Point, limit: number): Stop[] {
    return around(this.tree, point.lon, point.lat, limit).map(at =>
      this.describe(at, point)
    );
  }

  /** Best first. */
  search(text: string, near?: Point): Stop[] {
    const named = namedPlaces(
      readQuery(text),
      new Search([this.gazetteer], { near })
    );
    return bestResults([...this.numbered(text), ...named], MOST_MATCHES).map(
      ({ entry }) => this.describe(entry.id - 1, near)
    );
  }

  /** The stop with that id, or the station of the platform with it. */
  numbered(text: string): Result[] {
    const { timetable, gazetteer } = this;
    const stop = timetable.findStop(text.trim().replace(BEFORE_ID, ''));
    if (stop === undefined) return [];
    const entry = gazetteer.entry(
      this.index.stops.indexOf(timetable.stationOf(stop)) + 1
    );
    return entry ? [resultOf({ ...WHOLE_MATCH, entry, gazetteer })] : [];
  }

  placeOf({ place, entry }: Result): Place {
    const { id, services } = this.describe(entry.id - 1);
    const detail = joinFacts(place.detail, services);
    return { ...place, detail, stopId: id };
  }

  private describe(at: number, near?: Point): Stop {
    const [stop, modes] = [this.index.stops[at], this.index.modes[at]];
    const point = this.timetable.stopPoint(stop);
    const isKerbside = this.timetable.stopsWithin(stop).length === 1;
    return {
      id: this.timetable.stopId(stop),
      name: this.timetable.stopName(stop),
      ...point,
      modes,
      ...(isKerbside && { services: this.servicesAt(stop) }),
      ...(near && { distanceMetres: Math.round(distanceMetres(near, point)) }),
    };
  }

  /** "389 to Bondi Junction, 501 to Central", which tells namesakes apart. */
  private servicesAt(stop: StopIndex): string {
    const signs = this.timetable
      .servicesAt(stop)
      .map(({ route, headsign }) =>
        headsign ? `${route.name} to ${headsign}` : route.name
      );
    return (
      [...new Set(signs)].slice(0, MOST_SERVICES_NAMED).join(', ') ||
      'Set down only'
    );
  }
}
