// Reads the stored networks into the merged timetable and its stop index.
import {
  indexTimetable,
  mergeNetworks,
  Timetable,
  type TimetableData,
} from '@sydney-transit/transit';
import { readNetworks, type NetworkFile } from './networkFiles';
import { indexStops, type StopIndexData } from '../search/stopIndex';

/** Can be posted between threads with little copying. */
export interface Loaded {
  /** Null when no network could be read. */
  contents: { timetable: TimetableData; stops: StopIndexData } | null;
  problems: string[];
}

export async function loadNetworks(files: NetworkFile[]): Promise<Loaded> {
  const { networks, problems } = await readNetworks(files);
  if (networks.length === 0) return { contents: null, problems };
  const timetable = indexTimetable(mergeNetworks(networks));
  const stops = indexStops(new Timetable(timetable));
  return { contents: { timetable, stops }, problems };
}
