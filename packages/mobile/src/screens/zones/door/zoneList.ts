// What the sheet lists: the answers to a search, or else every zone.
import {
  findZones,
  proposalOf,
  zonesByDistance,
  type ZoneMatch,
  type ZoneQuery,
} from '@sydney-transit/shared';
import type { Stage } from '../parts/scene';

export interface ListedZone extends ZoneMatch {
  /** Of its group. */
  heading?: string;
  /** On the first rows, and on their markers. */
  number?: string;
  isFull: boolean;
}

export interface ZoneList {
  rows: ListedZone[];
  /** Why nothing close is usable. */
  message: string | null;
  /** Much closer than the first row, but in doubt or closing too soon. */
  closer: ZoneMatch | null;
  /** No zone close by will do, so a garage may. */
  isNo: boolean;
}

type Kerbs = Pick<Stage, 'zones' | 'streets' | 'fullIds'>;

const NUMBERED_ROWS = 5;
/** A shorter saving is not worth a doubt. */
const MUCH_CLOSER_METRES = 80;

/** A zone found full sinks below the first rows, where it can still be found. */
function group(
  heading: string | undefined,
  matches: ZoneMatch[],
  { fullIds }: Kerbs
): ListedZone[] {
  const rows = matches.map(match => ({
    ...match,
    heading,
    isFull: fullIds.has(match.zone.id),
  }));
  const first = rows.filter(row => !row.isFull).slice(0, NUMBERED_ROWS);
  return [...first, ...rows.filter(row => !first.includes(row))];
}

const numbered = (rows: ListedZone[]): ListedZone[] =>
  rows.map((row, index) =>
    index < NUMBERED_ROWS ? { ...row, number: String(index + 1) } : row
  );

export function listAllZones(
  kerbs: Kerbs,
  query: ZoneQuery,
  heading: string
): ZoneList {
  // A zone that may never have been built is of no interest outside its hours.
  const matches = zonesByDistance(kerbs.zones, query, kerbs.streets).filter(
    ({ zone, status }) => status.state !== 'closed' || !proposalOf(zone)
  );
  const rows = numbered(group(heading, matches, kerbs));
  return { rows, message: null, closer: null, isNo: false };
}

/** A driver who passes it can read its sign, or may need less time than they said. */
function closerThan(
  best: ZoneMatch,
  { zones, streets, fullIds }: Kerbs,
  query: ZoneQuery
): ZoneMatch | null {
  const reach = best.travel.metres - MUCH_CLOSER_METRES;
  const closer = zonesByDistance(zones, query, streets).filter(
    ({ zone, travel }) => travel.metres <= reach && !fullIds.has(zone.id)
  );
  const mayLoad = ({ status: { state, reason, use } }: ZoneMatch): boolean =>
    state === 'unknown' && reason !== 'maybeRemoved' && use === null;
  return (
    closer.find(({ status }) => status.state === 'open') ??
    closer.find(mayLoad) ??
    null
  );
}

export function listZonesFor(kerbs: Kerbs, query: ZoneQuery): ZoneList {
  const { outcome, message, fallbacks, usable } = findZones(
    kerbs.zones,
    query,
    kerbs.streets
  );
  const isNo = outcome === 'noneClose' || outcome === 'notPermitted';
  const rows = numbered([
    ...group('Close by', fallbacks, kerbs),
    ...group(isNo ? 'Usable, farther away' : undefined, usable, kerbs),
  ]);
  const closer = outcome === 'found' ? closerThan(rows[0], kerbs, query) : null;
  return { rows, message, closer, isNo };
}
