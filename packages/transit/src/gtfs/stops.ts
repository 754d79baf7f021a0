// stops.txt: stations and the places where vehicles stop.
import type { Point } from '@sydney-transit/shared';
import { badCell, idIn, pointIn, quoted, wholeNumberIn } from './cells';
import type { Feed } from './feed';
import { isWrapperStation } from '../timetable/tfnsw';

export interface FeedStop extends Point {
  id: string;
  name: string;
  /** Empty where there is none, like `parentId`. */
  platform: string;
  parentId: string;
}

export interface FeedStops {
  list: FeedStop[];
  positions: Map<string, number>;
}

/** Higher types are entrances, corridors and parts of a platform. */
const STATION = 1;
const PLATFORM_IN_NAME = /\b(?:Platform|Stand|Bay) (\d{1,2}[A-Z]?|[A-Z]\d?)$/;
const WHARF_IN_NAME = /\bWharf (\d)(?:, Side ([A-Z]))?$/;

function platformOf(code: string, name: string): string {
  if (code !== '') return code.replace(/^Platform |\.0$/g, '');
  const named = PLATFORM_IN_NAME.exec(name) ?? WHARF_IN_NAME.exec(name);
  return named?.slice(1).join('') ?? '';
}

export async function readStops(feed: Feed): Promise<FeedStops> {
  const stops = new Map<string, FeedStop>();
  const wrappers: string[] = [];
  /** A row that names each parent. */
  const parentRows = new Map<string, number>();
  await feed.read(
    'stops.txt',
    {
      required: ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'],
      optional: ['location_type', 'parent_station', 'platform_code'],
    },
    row => {
      if (wholeNumberIn(row, 'location_type', 0) > STATION) return;
      const id = idIn(row, 'stop_id');
      if (stops.has(id))
        return feed.warn(badCell(row, 'stop_id', 'is repeated'), 'row skipped');
      const name = row.text('stop_name') || id;
      const parentId = row.text('parent_station');
      if (isWrapperStation(parentId, id)) wrappers.push(parentId);
      else if (parentId !== '') parentRows.set(parentId, row.rowNumber);
      stops.set(id, {
        id,
        name,
        ...pointIn(row, 'stop_lat', 'stop_lon'),
        platform: platformOf(row.text('platform_code'), name),
        parentId,
      });
    }
  );
  for (const [id, rowNumber] of parentRows) {
    if (stops.has(id)) continue;
    const cause = `parent_station ${quoted(id)} is not a station in the file`;
    feed.warn(feed.error('stops.txt', cause, rowNumber), 'row kept');
  }
  for (const id of wrappers) stops.delete(id);
  const list = [...stops.values()];
  for (const stop of list) if (!stops.has(stop.parentId)) stop.parentId = '';
  return { list, positions: new Map(list.map(({ id }, i) => [id, i])) };
}
