// A running server takes up an import, and survives a stored file going bad.
import { readFileSync, writeFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import {
  hasTimetable,
  openTimetables,
} from '../../src/services/transit/timetables';
import { networkPath } from '../../src/services/transit/networkFiles';
import { importFeeds } from '../support/gtfs';
import { testContext } from '../support/testApi';
import { tripIdsOf } from './support';

const feedWith = id => ({ trips: { [id]: 'A 08:00, B 08:10' } });

async function open(dataDir) {
  const timetables = await openTimetables(testContext({ dataDir }));
  onTestFinished(() => timetables.close());
  return timetables;
}

test('starts empty, says what to do, and notices the first import', async () => {
  const { dataDir } = testContext();
  const timetables = await open(dataDir);
  expect(hasTimetable(dataDir)).toBe(false);
  expect(timetables.searchStops('a')).toEqual([]);
  expect(() => timetables.required()).toThrow(/import gtfs/);
  const swapped = new Promise(resolve => timetables.onSwap(resolve));
  await importFeeds({ metro: feedWith('first') }, dataDir);
  expect(await swapped).toBe(timetables.required());
  expect(timetables.missingSetup()).toEqual([]);
  expect(timetables.health()).toEqual({
    timetables: [
      { network: 'metro', firstDay: '2020-01-01', lastDay: '2035-12-31' },
    ],
  });
});

test('swaps once for each change, leaving the old timetable readable', async () => {
  const dataDir = await importFeeds({ metro: feedWith('old') });
  const timetables = await open(dataDir);
  const old = timetables.current();
  const seen = [];
  timetables.onSwap(() => {
    throw new Error('A listener failed');
  });
  timetables.onSwap(timetable => seen.push(tripIdsOf(timetable)));
  await importFeeds({ metro: feedWith('new') }, dataDir);
  await Promise.all([timetables.refresh(), timetables.refresh()]);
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
  const timetables = await open(
    await importFeeds({
      big: {
        ...feedWith('t'),
        stops: { ...stops, A: [-33, 151], B: [-34, 151] },
      },
    })
  );
  expect(timetables.required().stopCount).toBe(3002);
  expect(timetables.required().data.timings.buffer).toBeInstanceOf(
    SharedArrayBuffer
  );
  expect(timetables.searchStops('b').map(stop => stop.id)).toEqual(['B']);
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
  const timetables = await open(dataDir);
  expect(tripIdsOf(timetables.required())).toEqual(['kept']);
  expect(timetables.missingSetup()).toEqual([expect.stringContaining(reason)]);
});

test('does not ask for a key that is already set', async () => {
  const env = { TFNSW_API_KEY: 'key' };
  const timetables = await openTimetables(testContext({ env }));
  await timetables.close();
  expect(timetables.missingSetup()).toEqual([
    'No timetable is loaded. Run `sync` or wait for one under way, or run `import gtfs FILE --network NAME`.',
  ]);
});
