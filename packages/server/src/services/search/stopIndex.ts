// Indexes the stops that people look for: each served station or lone stop.
import type { TransitMode } from '@sydney-transit/shared';
import type { StopIndex, Timetable } from '@sydney-transit/transit';
import KDBush from 'kdbush';
import { toImage } from './databaseImage';
import { writeInMemory } from './gazetteerWriter';

/** Can be posted between threads. The gazetteer numbers the stops from 1. */
export interface StopIndexData {
  stops: StopIndex[];
  modes: TransitMode[][];
  /** A database's image. */
  gazetteer: ArrayBuffer;
  /** A KDBush of the stops, by longitude and latitude. */
  tree: ArrayBufferLike;
}

/** A stop is described by the first of its modes here. */
const STOP_TYPES: [TransitMode, about: string, prominence: number][] = [
  ['train', 'Train station', 0.9],
  ['metro', 'Metro station', 0.9],
  ['regionalTrain', 'Train station', 0.9],
  ['ferry', 'Ferry wharf', 0.8],
  ['lightRail', 'Light rail stop', 0.55],
  ['bus', 'Bus stop', 0],
  ['coach', 'Coach stop', 0],
];
const PROMINENCE_PER_DOUBLING_OF_CALLS = 0.008;

export function indexStops(timetable: Timetable): StopIndexData {
  const stations = timetable.servedStations();
  const tree = new KDBush(stations.length);
  const db = writeInMemory(writer => {
    for (const { stop, modes, callCount } of stations) {
      const point = timetable.stopPoint(stop);
      const [, about = 'Stop', prominence = 0] =
        STOP_TYPES.find(([mode]) => modes.includes(mode)) ?? [];
      const busyness = PROMINENCE_PER_DOUBLING_OF_CALLS * Math.log2(callCount);
      tree.add(point.lon, point.lat);
      writer.addDistinct({
        kind: 'stop',
        name: timetable.stopName(stop),
        about,
        suburb: '',
        postcode: '',
        prominence: Math.min(1, prominence + busyness),
        ...point,
      });
    }
  });
  return {
    stops: stations.map(({ stop }) => stop),
    modes: stations.map(({ modes }) => modes),
    gazetteer: toImage(db),
    tree: tree.finish().data,
  };
}
