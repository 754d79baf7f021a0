// shapes.txt, kept as encoded polylines and only for the trips that are kept.
import polyline from '@mapbox/polyline';
import type { LatLon } from '@sydney-transit/shared';
import { pointIn, wholeNumberIn } from './cells';
import type { Feed } from './feed';
import { IntList } from '../collections/pools';

export interface FeedShapes {
  list: string[];
  positions: Map<string, number>;
}

const UNITS_PER_DEGREE = 1e5;

/** `points` holds each one's sequence, latitude and longitude. */
function encode({ values, length }: IntList): string {
  const path = Array.from({ length: length / 3 }, (_, i) => i * 3)
    .sort((a, b) => values[a] - values[b])
    .map((at): LatLon => [
      values[at + 1] / UNITS_PER_DEGREE,
      values[at + 2] / UNITS_PER_DEGREE,
    ]);
  // The encoder concatenates, and V8 would keep every piece of its string.
  return Buffer.from(polyline.encode(path)).toString();
}

export async function readShapes(
  feed: Feed,
  wanted: Set<string>
): Promise<FeedShapes> {
  const pointsById = new Map([...wanted].map(id => [id, new IntList()]));
  await feed.readIfPresent(
    'shapes.txt',
    {
      required: [
        'shape_id',
        'shape_pt_lat',
        'shape_pt_lon',
        'shape_pt_sequence',
      ],
    },
    row => {
      const points = pointsById.get(row.text('shape_id'));
      if (!points) return;
      const { lat, lon } = pointIn(row, 'shape_pt_lat', 'shape_pt_lon');
      points.push(wholeNumberIn(row, 'shape_pt_sequence'));
      points.push(Math.round(lat * UNITS_PER_DEGREE));
      points.push(Math.round(lon * UNITS_PER_DEGREE));
    }
  );
  const shapes: FeedShapes = { list: [], positions: new Map() };
  for (const [id, points] of pointsById) {
    const isLine = points.length > 3;
    if (isLine) shapes.positions.set(id, shapes.list.push(encode(points)) - 1);
  }
  return shapes;
}
