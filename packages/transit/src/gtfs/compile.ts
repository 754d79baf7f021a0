// Compiles one GTFS feed into the form that is stored for its network.
import type { Network } from '../timetable/layout';
import { NONE } from '../collections/packed';
import { findSuccessors } from './blocks';
import { readServices, runningDays, type Service } from './calendar';
import type { Feed } from './feed';
import { readRoutes, type FeedRoute } from './routes';
import { Schedule, type ScheduledTrip } from './schedule';
import { readShapes } from './shapes';
import { readStops, type FeedStop } from './stops';
import { readTransfers, type FeedTransfer } from './transfers';
import { FeedTrips } from './trips';

/**
 * The columns are those of `TimetableColumns`, with positions in this
 * network's own lists. Any change here needs a new stored format version.
 */
export interface CompiledNetwork extends Network {
  stops: FeedStop[];
  routes: FeedRoute[];
  services: Service[];
  transfers: FeedTransfer[];
  headsigns: string[];
  shapes: string[];
  successors: Map<number, number[]>;
  /** The bulk of a network, so 16 bits each unless a trip lasts over 18 hours. */
  timings: Uint16Array | Int32Array;

  patternRoute: Int32Array;
  patternCallCount: Int32Array;
  patternTripCount: Int32Array;
  callStop: Int32Array;
  callFlags: Int32Array;
  callSequence: Int32Array;
  callHeadsign: Int32Array;

  tripId: string[];
  tripService: Int32Array;
  tripHeadsign: Int32Array;
  tripDirection: Int32Array;
  tripShape: Int32Array;
  tripStart: Int32Array;
  tripTiming: Int32Array;
}

type KeyOf<Value> = {
  [Key in keyof CompiledNetwork]: CompiledNetwork[Key] extends Value
    ? Key
    : never;
}[keyof CompiledNetwork];
export type ColumnName = KeyOf<Int32Array>;
export type ListName = KeyOf<{ length: number }>;

type PatternColumns = Pick<
  CompiledNetwork,
  Extract<keyof CompiledNetwork, `pattern${string}` | `call${string}`>
>;

/** A sound feed, all of whose routes were turned down by `isWanted`. */
export class NoWantedRoutes extends Error {}

const CALL_FIELDS = 4;

function patternColumns({ patterns, trips }: Schedule): PatternColumns {
  const callCount = (patterns.items.length - patterns.count) / CALL_FIELDS;
  const columns = {
    patternRoute: new Int32Array(patterns.count),
    patternCallCount: new Int32Array(patterns.count),
    patternTripCount: new Int32Array(patterns.count),
    callStop: new Int32Array(callCount),
    callFlags: new Int32Array(callCount),
    callSequence: new Int32Array(callCount),
    callHeadsign: new Int32Array(callCount),
  };
  for (let pattern = 0, call = 0; pattern < patterns.count; pattern++) {
    const fields = patterns.at(pattern);
    columns.patternRoute[pattern] = fields[0];
    for (let at = 1; at < fields.length; at += CALL_FIELDS, call++) {
      columns.patternCallCount[pattern]++;
      columns.callStop[call] = fields[at];
      columns.callFlags[call] = fields[at + 1];
      columns.callSequence[call] = fields[at + 2];
      columns.callHeadsign[call] = fields[at + 3];
    }
  }
  for (const { pattern } of trips) columns.patternTripCount[pattern]++;
  return columns;
}

export function tripRoutesOf(network: CompiledNetwork): number[] {
  return [...network.patternRoute].flatMap((route, pattern) =>
    Array<number>(network.patternTripCount[pattern]).fill(route)
  );
}

export function narrowed(values: Int32Array): Uint16Array | Int32Array {
  for (let i = 0; i < values.length; i++) if (values[i] > 0xffff) return values;
  return new Uint16Array(values);
}

export async function compileFeed(
  feed: Feed,
  name: string,
  isWanted: (route: FeedRoute) => boolean
): Promise<CompiledNetwork> {
  const routes = await readRoutes(feed, isWanted);
  if (routes.list.length === 0 && routes.unwanted > 0)
    throw new NoWantedRoutes();
  const stops = await readStops(feed);
  const services = await readServices(feed);
  const feedTrips = new FeedTrips(feed);
  await feedTrips.read(routes, services);
  await feedTrips.readFrequencies();
  const schedule = new Schedule(stops);
  await schedule.read(feed, feedTrips);
  feedTrips.refuseIfBroken();

  const { trips } = schedule;
  const days = runningDays(
    new Set(trips.map(({ source }) => services.list[source.service]))
  );
  if (!days)
    throw feed.error('trips.txt', 'no trip for the public runs on any day');
  const shapes = await readShapes(
    feed,
    new Set(trips.map(({ source }) => source.shapeId))
  );
  const { transfers, links } = await readTransfers(feed, {
    stops: stops.positions,
    routes: routes.positions,
    trips: new Map(trips.map(({ source }, trip) => [source.id, trip])),
  });
  const column = (valueOf: (trip: ScheduledTrip) => number): Int32Array =>
    Int32Array.from(trips, valueOf);
  return {
    name,
    timeZone: routes.timeZone,
    ...days,
    stops: stops.list,
    routes: routes.list,
    services: services.list,
    transfers,
    headsigns: schedule.headsigns.texts,
    shapes: shapes.list,
    successors: findSuccessors(trips, stops.list, links),
    timings: narrowed(schedule.timings.items.view()),
    ...patternColumns(schedule),
    tripId: trips.map(({ source }) => source.id),
    tripService: column(({ source }) => source.service),
    tripHeadsign: column(({ headsign }) => headsign),
    tripDirection: column(({ source }) => source.direction),
    tripShape: column(
      ({ source }) => shapes.positions.get(source.shapeId) ?? NONE
    ),
    tripStart: column(({ start }) => start),
    tripTiming: column(({ timing }) => timing),
  };
}
