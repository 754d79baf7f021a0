// A running server takes up an import, and survives a stored file going bad.
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { Piscina } from 'piscina';
import { expect, onTestFinished, test, vi } from 'vitest';
import { withSyncLock } from '../../src/services/files/syncLock';
import {
  hasTimetable,
  openTimetables,
} from '../../src/services/transit/timetables';
import { networkPath } from '../../src/services/transit/networkFiles';
import { importFeeds } from '../support/gtfs';
import { testClock, testContext } from '../support/testApi';
import { tripIdsOf } from './support';

const feedWith = id => ({ trips: { [id]: 'A 08:00, B 08:10' } });

async function open(dataDir, clock) {
  const timetables = openTimetables(testContext({ dataDir, clock }));
  await timetables.refresh();
  onTestFinished(() => timetables.close());
  return timetables;
}

test('starts empty, says what to do, and notices the first import', async () => {
  const { dataDir } = testContext();
  const timetables = await open(dataDir);
  expect(hasTimetable(dataDir)).toBe(false);
  expect(() => timetables.required()).toThrow(/import gtfs/);
  await importFeeds({ metro: feedWith('first') }, dataDir);
  await expect.poll(timetables.current).not.toBeNull();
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
  timetables.beforeSwap(() => {
    throw new Error('A listener failed');
  });
  timetables.beforeSwap(timetable => seen.push(tripIdsOf(timetable)));
  await importFeeds({ metro: feedWith('new') }, dataDir);
  await Promise.all([timetables.refresh(), timetables.refresh()]);
  expect(seen).toEqual([['new']]);
  expect(tripIdsOf(old)).toEqual(['old']);
});

test('shares the timetable with other threads, and serves none once all are deleted', async () => {
  const dataDir = await importFeeds({ metro: feedWith('t') });
  const timetables = await open(dataDir);
  expect(timetables.required().data.timings.buffer).toBeInstanceOf(
    SharedArrayBuffer
  );
  rmSync(networkPath(dataDir, 'metro'));
  await timetables.refresh();
  expect(() => timetables.required()).toThrow(/import gtfs/);
});

test("takes up all of a sync's files at its end, and only once readied for", async () => {
  const dataDir = await importFeeds({ metro: feedWith('old') });
  const timetables = await open(dataDir);
  const swaps = [];
  timetables.beforeSwap(async next => {
    await setImmediate();
    swaps.push([timetables.current(), next].map(tripIdsOf));
  });
  await withSyncLock(dataDir, async () => {
    for (const network of ['ferry', 'metro']) {
      await importFeeds({ [network]: feedWith(network) }, dataDir);
      await timetables.refresh();
    }
    await expect(withSyncLock(dataDir, async () => {})).rejects.toThrow(
      'under way'
    );
  });
  await timetables.refresh();
  expect(swaps).toEqual([[['old'], ['ferry', 'metro']]]);
});

test('a loader that crashed is named, and tried again', async () => {
  const dataDir = await importFeeds({ metro: feedWith('t') });
  const clock = testClock();
  const run = vi.spyOn(Piscina.prototype, 'run');
  onTestFinished(() => run.mockRestore());
  run.mockRejectedValueOnce(new Error('out of memory'));
  const timetables = await open(dataDir, clock);
  expect(timetables.problems()).toEqual([
    expect.stringMatching(/tried again: out of memory/),
  ]);
  clock.advance(10_000);
  await timetables.refresh();
  expect(tripIdsOf(timetables.required())).toEqual(['t']);
  expect(timetables.problems()).toEqual([]);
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
  const timetables = openTimetables(testContext({ env }));
  await timetables.refresh();
  await timetables.close();
  expect(timetables.missingSetup()).toEqual([
    'No timetable is loaded. Run `sync` or wait for one under way, or run `import gtfs FILE --network NAME`.',
  ]);
});
