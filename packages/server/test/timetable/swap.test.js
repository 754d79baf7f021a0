// A running server takes up an import, and survives a stored file going bad.
import { readFileSync, writeFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import {
  hasTimetable,
  openTimetable,
} from '../../src/services/transit/timetables';
import { networkPath } from '../../src/services/transit/networkFiles';
import { importFeeds } from '../support/gtfs';
import { testContext } from '../support/testApi';
import { tripIdsOf } from './support';

const feedWith = id => ({ trips: { [id]: 'A 08:00, B 08:10' } });

async function open(dataDir) {
  const feature = await openTimetable(testContext({ dataDir }));
  onTestFinished(() => feature.close());
  return feature;
}

test('starts empty, says what to do, and notices the first import', async () => {
  const { dataDir } = testContext();
  const feature = await open(dataDir);
  expect(hasTimetable(dataDir)).toBe(false);
  expect(feature.searchStops('a')).toEqual([]);
  expect(() => feature.required()).toThrow(/import gtfs/);
  const swapped = new Promise(resolve => feature.onSwap(resolve));
  await importFeeds({ metro: feedWith('first') }, dataDir);
  expect(await swapped).toBe(feature.required());
  expect(feature.missingSetup()).toEqual([]);
  expect(feature.health()).toEqual({
    timetables: [
      { network: 'metro', firstDay: '2020-01-01', lastDay: '2035-12-31' },
    ],
  });
});

test('swaps once for each change, leaving the old timetable readable', async () => {
  const dataDir = await importFeeds({ metro: feedWith('old') });
  const feature = await open(dataDir);
  const old = feature.current();
  const seen = [];
  feature.onSwap(() => {
    throw new Error('A listener failed');
  });
  feature.onSwap(timetable => seen.push(tripIdsOf(timetable)));
  await importFeeds({ metro: feedWith('new') }, dataDir);
  await Promise.all([feature.refresh(), feature.refresh()]);
  expect(seen).toEqual([['new']]);
  expect(tripIdsOf(old)).toEqual(['old']);
});

test('loads a large timetable on another thread, into shared memory', async () => {
  const stops = Object.fromEntries(
    Array.from({ length: 3000 }, (_, i) => [
      i,
      { at: [-33, 151], name: 'x'.repeat(400) },
    ])
  );
  const feature = await open(
    await importFeeds({
      big: {
        ...feedWith('t'),
        stops: { ...stops, A: [-33, 151], B: [-34, 151] },
      },
    })
  );
  expect(feature.required().stopCount).toBe(3002);
  expect(feature.required().data.timings.buffer).toBeInstanceOf(
    SharedArrayBuffer
  );
  expect(feature.searchStops('b').map(stop => stop.id)).toEqual(['B']);
});

test.each([
  ['its format is version 9', bytes => bytes.fill(9, 8, 9)],
  ['it is damaged', bytes => bytes.subarray(0, -1)],
  ['it is not a compiled timetable', () => ''],
])('leaves out a stored network when %s', async (reason, spoil) => {
  const dataDir = await importFeeds({
    bad: feedWith('lost'),
    good: feedWith('kept'),
  });
  const file = networkPath(dataDir, 'bad');
  writeFileSync(file, spoil(readFileSync(file)));
  const feature = await open(dataDir);
  expect(tripIdsOf(feature.required())).toEqual(['kept']);
  expect(feature.missingSetup()).toEqual([expect.stringContaining(reason)]);
});

test('does not ask for a key that is already set', async () => {
  const env = { TFNSW_API_KEY: 'key' };
  const feature = await openTimetable(testContext({ env }));
  await feature.close();
  expect(feature.missingSetup()).toEqual([
    'No timetable is loaded. Run `sync` or wait for one under way, or run `import gtfs FILE --network NAME`.',
  ]);
});
