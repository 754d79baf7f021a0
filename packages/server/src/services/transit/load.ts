// Reads the stored networks into the merged timetable.
import {
  indexTimetable,
  mergeNetworks,
  type TimetableData,
} from '@sydney-transit/transit';
import { readNetworks, type NetworkFile } from './networkFiles';

/** Can be posted between threads with little copying. */
export interface Loaded {
  /** Null when no network could be read. */
  data: TimetableData | null;
  problems: string[];
}

export async function loadNetworks(files: NetworkFile[]): Promise<Loaded> {
  const { networks, problems } = await readNetworks(files);
  if (networks.length === 0) return { data: null, problems };
  return { data: indexTimetable(mergeNetworks(networks)), problems };
}
