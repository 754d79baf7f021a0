// Makes one list of every network's stops. Networks share a stop by its id.
import { distanceMetres } from '@sydney-transit/shared';
import type { CompiledNetwork } from './compile';
import type { FeedStop } from './stops';
import type { TimetableColumns } from '../timetable/layout';
import { NONE, packTexts, sharedCopy } from '../collections/packed';

/** Further apart than this, unrelated feeds have merely chosen the same id. */
const SAME_STOP_METRES = 2000;

interface MergedStops {
  columns: Pick<
    TimetableColumns,
    Extract<keyof TimetableColumns, `stop${string}`>
  >;
  /** For each network, where each of its stops went. */
  mergedStops: number[][];
}

/** Follows parents to the top, so that a station never has one itself. */
function stationsOf(parents: number[]): number[] {
  const stations = [...parents];
  return stations.map((_, stop) => {
    const passed = new Set([stop]);
    let top = stop;
    while (stations[top] !== NONE) {
      if (passed.has(stations[top])) stations[top] = NONE;
      else passed.add((top = stations[top]));
    }
    return top === stop ? NONE : top;
  });
}

export function mergeStops(networks: CompiledNetwork[]): MergedStops {
  const stops: FeedStop[] = [];
  const parents: number[] = [];
  const positions = new Map<string, number>();

  const place = (stop: FeedStop, network: string): number => {
    const known = positions.get(stop.id);
    if (known === undefined) {
      positions.set(stop.id, stops.length);
      parents.push(NONE);
      return stops.push({ ...stop }) - 1;
    }
    if (distanceMetres(stops[known], stop) > SAME_STOP_METRES)
      return place({ ...stop, id: `${network}:${stop.id}` }, network);
    stops[known].platform ||= stop.platform;
    return known;
  };

  const mergedStops = networks.map(network => {
    const placed = network.stops.map(stop => place(stop, network.name));
    const byOwnId = new Map(network.stops.map(({ id }, i) => [id, placed[i]]));
    network.stops.forEach(({ parentId }, i) => {
      if (parents[placed[i]] === NONE)
        parents[placed[i]] = byOwnId.get(parentId) ?? NONE;
    });
    return placed;
  });

  const valuesOf = <Field extends keyof FeedStop>(
    field: Field
  ): FeedStop[Field][] => stops.map(stop => stop[field]);
  return {
    mergedStops,
    columns: {
      stopId: packTexts(valuesOf('id')),
      stopName: packTexts(valuesOf('name')),
      stopPlatform: packTexts(valuesOf('platform')),
      stopLat: sharedCopy(Float64Array, valuesOf('lat')),
      stopLon: sharedCopy(Float64Array, valuesOf('lon')),
      stopParent: sharedCopy(Int32Array, stationsOf(parents)),
    },
  };
}
