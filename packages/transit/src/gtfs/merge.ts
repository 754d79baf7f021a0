// Concatenates the compiled networks into one timetable in shared memory.
import type { ColumnName, CompiledNetwork, ListName } from './compile';
import type { FeedTransfer } from './transfers';
import { removeDuplicateTrips } from './duplicateTrips';
import type {
  RouteIndex,
  StopIndex,
  TimetableColumns,
  TransferRule,
  TripIndex,
} from '../timetable/layout';
import { mergeStops } from './mergeStops';
import {
  NONE,
  packLists,
  packTexts,
  sharedArray,
  sharedCopy,
} from '../collections/packed';

/** Turns a value of one network into the merged timetable's. */
type Mapping = (value: number, network: number) => number;

/** Maps positions in each network's list to those in the lists end to end. */
function positionsIn(networks: CompiledNetwork[], list: ListName): Mapping {
  const starts = [0];
  networks.forEach((network, i) =>
    starts.push(starts[i] + network[list].length)
  );
  return (value, network) => (value === NONE ? NONE : value + starts[network]);
}

function joinColumn(
  networks: CompiledNetwork[],
  name: ColumnName,
  map: Mapping = value => value
): Int32Array {
  const length = networks.reduce((sum, each) => sum + each[name].length, 0);
  const joined = sharedArray(Int32Array, length);
  let at = 0;
  networks.forEach(({ [name]: values }, network) => {
    for (let i = 0; i < values.length; i++) {
      joined[at++] = map(values[i], network);
    }
  });
  return joined;
}

/** From counts, where each range begins and where the last one ends. */
function joinRanges(networks: CompiledNetwork[], name: ColumnName): Int32Array {
  let end = 0;
  const ends = joinColumn(networks, name, count => (end += count));
  return sharedCopy(Int32Array, [0, ...ends]);
}

/** 16 bits each, unless some network needs 32. */
function joinTimings(networks: CompiledNetwork[]): TimetableColumns['timings'] {
  const parts = networks.map(network => network.timings);
  const length = parts.reduce((sum, part) => sum + part.length, 0);
  const joined = parts.every(part => part instanceof Uint16Array)
    ? sharedArray(Uint16Array, length)
    : sharedArray(Int32Array, length);
  let at = 0;
  for (const part of parts) {
    joined.set(part, at);
    at += part.length;
  }
  return joined;
}

function serviceColumns(
  networks: CompiledNetwork[]
): Pick<TimetableColumns, Extract<keyof TimetableColumns, `service${string}`>> {
  const services = networks.flatMap(network => network.services);
  const valuesOf = (field: 'weekdays' | 'firstDay' | 'lastDay'): number[] =>
    services.map(service => service[field]);
  return {
    serviceWeekdays: sharedCopy(Uint8Array, valuesOf('weekdays')),
    serviceFirstDay: sharedCopy(Int32Array, valuesOf('firstDay')),
    serviceLastDay: sharedCopy(Int32Array, valuesOf('lastDay')),
    serviceExceptions: packLists(services.length, add =>
      services.forEach(({ exceptions }, service) => {
        for (const [day, runs] of [...exceptions].sort(([a], [b]) => a - b))
          add(service, day * 2 + Number(runs));
      })
    ),
  };
}

export function mergeNetworks(networks: CompiledNetwork[]): TimetableColumns {
  removeDuplicateTrips(networks);
  const { columns: stopColumns, mergedStops } = mergeStops(networks);
  const stopOf: Mapping = (stop, network) => mergedStops[network][stop];
  const routeOf = positionsIn(networks, 'routes');
  const tripOf = positionsIn(networks, 'tripId');
  const headsignOf = positionsIn(networks, 'headsigns');
  const join = (name: ColumnName, map?: Mapping): Int32Array =>
    joinColumn(networks, name, map);
  const tripIds = networks.flatMap(network => network.tripId);

  const ruleOf = (transfer: FeedTransfer, network: number): TransferRule => {
    const rule: TransferRule = {
      from: stopOf(transfer.from, network) as StopIndex,
      to: stopOf(transfer.to, network) as StopIndex,
      kind: transfer.kind,
      seconds: transfer.seconds,
    };
    for (const end of ['from', 'to'] as const) {
      const route = routeOf(transfer[`${end}Route`], network);
      const trip = tripOf(transfer[`${end}Trip`], network);
      if (route !== NONE) rule[`${end}Route`] = route as RouteIndex;
      if (trip !== NONE) rule[`${end}Trip`] = trip as TripIndex;
    }
    return rule;
  };

  return {
    networks: networks.map(({ name, timeZone, firstDay, lastDay }) => ({
      name,
      timeZone,
      firstDay,
      lastDay,
    })),
    routes: networks.flatMap(({ routes }, network) =>
      routes.map(route => ({ ...route, network }))
    ),
    transfers: networks.flatMap(({ transfers }, network) =>
      transfers.map(transfer => ruleOf(transfer, network))
    ),
    ...stopColumns,
    ...serviceColumns(networks),
    patternRoute: join('patternRoute', routeOf),
    patternCalls: joinRanges(networks, 'patternCallCount'),
    patternTrips: joinRanges(networks, 'patternTripCount'),
    callStop: join('callStop', stopOf),
    callFlags: sharedCopy(Uint8Array, join('callFlags')),
    callSequence: new Uint32Array(join('callSequence').buffer),
    callHeadsign: join('callHeadsign', headsignOf),
    tripId: packTexts(tripIds),
    tripService: join('tripService', positionsIn(networks, 'services')),
    tripHeadsign: join('tripHeadsign', headsignOf),
    tripDirection: join('tripDirection'),
    tripShape: join('tripShape', positionsIn(networks, 'shapes')),
    tripStart: join('tripStart'),
    tripTiming: join('tripTiming', positionsIn(networks, 'timings')),
    tripSuccessors: packLists(tripIds.length, add =>
      networks.forEach(({ successors }, network) => {
        for (const [trip, candidates] of successors)
          for (const next of candidates)
            add(tripOf(trip, network), tripOf(next, network));
      })
    ),
    timings: joinTimings(networks),
    headsigns: packTexts(networks.flatMap(network => network.headsigns)),
    shapes: packTexts(networks.flatMap(network => network.shapes)),
  };
}
