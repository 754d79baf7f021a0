// Ranks the timetable's stops on the same scale as the gazetteer's places.
import type { Stop, TransitMode } from '@sydney-transit/shared';
import { placeOf, PROMINENCE, type NewEntry } from './entry';
import type { Term } from './query';
import type { Result, Viewpoint } from './ranking';
import { textScore } from './textMatch';

/** A stop is described by the first of its modes here. */
const STOP_TYPES: [TransitMode, about: string, prominence: number][] = [
  ['train', 'Train station', PROMINENCE.station],
  ['metro', 'Metro station', PROMINENCE.station],
  ['regionalTrain', 'Train station', PROMINENCE.station],
  ['ferry', 'Ferry wharf', PROMINENCE.wharf],
  ['lightRail', 'Light rail stop', PROMINENCE.lightRailStop],
  ['bus', 'Bus stop', PROMINENCE.busStop],
  ['coach', 'Coach stop', PROMINENCE.busStop],
];

export function stopResults(
  stops: Stop[],
  terms: Term[],
  viewpoint: Viewpoint
): Result[] {
  return stops.flatMap(({ id, name, lat, lon, modes }) => {
    const [, about = 'Stop', prominence = PROMINENCE.busStop] =
      STOP_TYPES.find(([mode]) => modes.includes(mode)) ?? [];
    const entry: NewEntry = {
      kind: 'stop',
      name,
      about,
      suburb: '',
      postcode: '',
      prominence,
      lat,
      lon,
    };
    const score = textScore(terms, entry, id);
    return score === null
      ? []
      : {
          place: { ...placeOf(entry), stopId: id },
          score: score + viewpoint.pointsFor(entry),
        };
  });
}
