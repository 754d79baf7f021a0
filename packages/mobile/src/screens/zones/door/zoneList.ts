// What the sheet lists: the answers to a search, or else every zone.
import {
  findZones,
  zonesByDistance,
  type LoadingZone,
  type ZoneMatch,
  type ZoneQuery,
} from '@sydney-transit/shared';

export interface ListedZone extends ZoneMatch {
  /** Set on the first zone of each group. */
  heading?: string;
}

export interface ZoneList {
  zones: ListedZone[];
  /** Why nothing close is usable. */
  message: string | null;
  /** The few that the map frames with the destination. */
  best: LoadingZone[];
}

const BEST_COUNT = 3;

function headed(heading: string, matches: ZoneMatch[]): ListedZone[] {
  return matches.map((match, index) =>
    index === 0 ? { ...match, heading } : match
  );
}

export function listAllZones(
  zones: readonly LoadingZone[],
  query: ZoneQuery,
  origin: string
): ZoneList {
  return {
    zones: headed(`Nearest to ${origin}`, zonesByDistance(zones, query)),
    message: null,
    best: [],
  };
}

export function listZonesFor(
  zones: readonly LoadingZone[],
  query: ZoneQuery
): ZoneList {
  const { outcome, message, fallbacks, usable } = findZones(zones, query);
  const listed = [
    ...headed('Close by', fallbacks),
    ...headed(
      outcome === 'found' ? 'Nearest you can use' : 'Usable, farther away',
      usable
    ),
  ];
  return {
    zones: listed,
    message,
    best: listed.slice(0, BEST_COUNT).map(({ zone }) => zone),
  };
}
