// The table of networks.
import { expect, test } from 'vitest';
import {
  NETWORKS,
  realtimeFeedsOf,
} from '../../src/services/providers/networks';

test.each([
  ['sydneytrains', '/v2/gtfs/realtime/sydneytrains'],
  ['lightrail/innerwest', '/v2/gtfs/realtime/lightrail/innerwest'],
  ['lightrail/parramatta', '/v1/gtfs/realtime/lightrail/parramatta'],
  ['ferries/mff', '/v1/gtfs/realtime/ferries/MFF'],
  ['buses', '/v1/gtfs/realtime/buses'],
  ['buses/GSBC001', '/v1/gtfs/realtime/buses'],
  ['buses/NEW999', '/v1/gtfs/realtime/buses'],
  ['regionbuses/farwest', '/v1/gtfs/realtime/regionbuses/farwest'],
  ['complete', undefined],
  ['ferries', undefined],
])('the trip updates of %s are at %s', (name, path) => {
  expect(realtimeFeedsOf(name)?.tripUpdatesPath).toBe(path);
});

test("only the metro's timetable is at v2", () => {
  const paths = NETWORKS.map(network => network.staticPath);
  expect(paths.filter(path => !path.startsWith('/v1/'))).toEqual([
    '/v2/gtfs/schedule/metro',
  ]);
});
