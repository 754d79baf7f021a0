// Indexes the stops that people look for: each served station or lone stop.
import {
  modeBits,
  packLists,
  sharedCopy,
  type PackedLists,
  type PatternIndex,
  type StopIndex,
  type Timetable,
} from '@sydney-transit/transit';
import KDBush from 'kdbush';
import { wordsOf } from './words';

/** An entry is a position in `stops`. */
export interface StopIndexData {
  stops: Int32Array;
  /** As `modeBits`. */
  modes: Uint8Array;
  /** How many trips call there. */
  calls: Int32Array;
  /** Every word of every name, in order. */
  words: string[];
  entriesByWord: PackedLists;
  wordsByEntry: PackedLists;
  /** A KDBush of the entries, by longitude and latitude. */
  tree: ArrayBufferLike;
}

function tallyCalls(timetable: Timetable): [Uint8Array, Int32Array] {
  const modes = new Uint8Array(timetable.stopCount);
  const calls = new Int32Array(timetable.stopCount);
  for (let i = 0; i < timetable.patternCount; i++) {
    const pattern = i as PatternIndex;
    const { mode } = timetable.routes[timetable.patternRoute(pattern)];
    const bit = modeBits([mode]);
    const { first, end } = timetable.patternTrips(pattern);
    for (let at = 0; at < timetable.callCount(pattern); at++) {
      if (timetable.callFlags(pattern, at) === 0) continue;
      const station = timetable.stationOf(timetable.callStop(pattern, at));
      modes[station] |= bit;
      calls[station] += end - first;
    }
  }
  return [modes, calls];
}

export function indexStops(timetable: Timetable): StopIndexData {
  const [modes, calls] = tallyCalls(timetable);
  const stops = [...calls.keys()].filter(
    stop => calls[stop] > 0
  ) as StopIndex[];
  const names = stops.map(stop => wordsOf(timetable.stopName(stop)));
  const words = [...new Set(names.flat())].sort();
  const positions = new Map(words.map((word, i) => [word, i]));
  const eachWord = (visit: (entry: number, word: number) => void): void =>
    names.forEach((name, entry) => {
      for (const word of name) visit(entry, positions.get(word) ?? 0);
    });
  const tree = new KDBush(stops.length, 64, Float64Array, SharedArrayBuffer);
  for (const stop of stops) {
    const { lat, lon } = timetable.stopPoint(stop);
    tree.add(lon, lat);
  }
  return {
    stops: sharedCopy(Int32Array, stops),
    modes: sharedCopy(
      Uint8Array,
      stops.map(stop => modes[stop])
    ),
    calls: sharedCopy(
      Int32Array,
      stops.map(stop => calls[stop])
    ),
    words,
    entriesByWord: packLists(words.length, add =>
      eachWord((entry, word) => add(word, entry))
    ),
    wordsByEntry: packLists(stops.length, eachWord),
    tree: tree.finish().data,
  };
}
