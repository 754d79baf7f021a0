// agency.txt and routes.txt: who runs which line, and by what mode.
import type { TransitMode } from '@sydney-transit/shared';
import type { Route } from '../timetable/layout';
import { NONE } from '../collections/packed';
import { badCell, idIn, wholeNumberIn } from './cells';
import type { Feed, FeedRow } from './feed';
import { correctedMode, isHiddenRoute, replacedMode } from '../timetable/tfnsw';

export type FeedRoute = Omit<Route, 'network'>;

export interface FeedRoutes {
  timeZone: string;
  list: FeedRoute[];
  /** NONE for a route that is left out on purpose. */
  positions: Map<string, number>;
  /** How many routes the caller turned down. */
  unwanted: number;
}

interface Agency {
  id: string;
  name: string;
  timeZone: string;
}

/** Basic and extended route types. The first range that fits applies. */
const MODES: [first: number, last: number, mode: TransitMode][] = [
  [1, 1, 'metro'],
  [2, 2, 'train'],
  [4, 4, 'ferry'],
  [3, 3, 'bus'],
  [11, 11, 'bus'],
  [0, 12, 'lightRail'],
  [109, 109, 'train'],
  [100, 199, 'regionalTrain'],
  [200, 299, 'coach'],
  [300, 399, 'train'],
  [400, 699, 'metro'],
  [700, 899, 'bus'],
  [900, 999, 'lightRail'],
  [1000, 1099, 'ferry'],
  [1200, 1299, 'ferry'],
  [1300, 1499, 'lightRail'],
  [1500, 1599, 'bus'],
];

const MAX_LINE_ID_PART = 60;

function timeZoneIn(row: FeedRow<'agency_timezone'>): string {
  const timeZone = row.text('agency_timezone');
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return timeZone;
  } catch {
    throw badCell(row, 'agency_timezone', 'is not a time zone');
  }
}

async function readAgencies(feed: Feed): Promise<Agency[]> {
  const agencies: Agency[] = [];
  await feed.read(
    'agency.txt',
    { required: ['agency_name', 'agency_timezone'], optional: ['agency_id'] },
    row =>
      agencies.push({
        id: row.text('agency_id'),
        name: row.text('agency_name'),
        timeZone: timeZoneIn(row),
      })
  );
  if (agencies.length === 0) throw feed.error('agency.txt', 'it has no rows');
  return agencies;
}

/** Route ids change with each timetable. Commas separate ids in a query. */
function lineIdOf(agency: Agency, lineName: string): string {
  return [agency.id || agency.name, lineName]
    .map(part => part.replace(/[\s,:]+/g, '-').slice(0, MAX_LINE_ID_PART))
    .join(':');
}

export async function readRoutes(
  feed: Feed,
  isWanted: (route: FeedRoute) => boolean
): Promise<FeedRoutes> {
  const agencies = await readAgencies(feed);
  const list: FeedRoute[] = [];
  const positions = new Map<string, number>();
  let unwanted = 0;
  await feed.read(
    'routes.txt',
    {
      required: ['route_id', 'route_type'],
      optional: [
        'agency_id',
        'route_short_name',
        'route_long_name',
        'route_color',
      ],
    },
    row => {
      const gtfsId = idIn(row, 'route_id');
      if (positions.has(gtfsId))
        return feed.warn(
          badCell(row, 'route_id', 'is repeated'),
          'row skipped'
        );
      positions.set(gtfsId, NONE);
      const type = wholeNumberIn(row, 'route_type');
      if (isHiddenRoute(gtfsId, type)) return;
      const kind = MODES.find(([first, last]) => type >= first && type <= last);
      if (!kind)
        return feed.warn(
          badCell(row, 'route_type', 'is not a known mode'),
          'route skipped'
        );
      const agencyId = row.text('agency_id') || agencies[0].id;
      const agency = agencies.find(({ id }) => id === agencyId) ?? {
        ...agencies[0],
        id: agencyId,
        name: agencies.length === 1 ? agencies[0].name : agencyId,
      };
      const longName = row.text('route_long_name');
      const name = row.text('route_short_name') || longName || gtfsId;
      const colour = /^#?([\dA-F]{6})$/i.exec(row.text('route_color'));
      const replaces = kind[2] === 'bus' && replacedMode(name, type);
      const route = {
        gtfsId,
        agencyId,
        agencyName: agency.name,
        lineId: lineIdOf(agency, name),
        name,
        longName,
        mode: correctedMode(gtfsId, kind[2]),
        ...(replaces && { replaces }),
        colour: colour && `#${colour[1].toUpperCase()}`,
      };
      if (isWanted(route)) positions.set(gtfsId, list.push(route) - 1);
      else unwanted += 1;
    }
  );
  return { timeZone: agencies[0].timeZone, list, positions, unwanted };
}
