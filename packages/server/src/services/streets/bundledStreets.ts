// The CBD's street graph, which ships with the program.
import {
  openStreets,
  type IsoTime,
  type StreetData,
  type StreetGraph,
} from '@sydney-transit/shared';
import streetsFile from '../../../assets/streets.json';

export const BUNDLED_STREETS = streetsFile as {
  updatedAt: IsoTime;
  streets: StreetData;
};

/** The same graph each time. */
export function bundledStreets(): StreetGraph {
  return openStreets(BUNDLED_STREETS.streets);
}
