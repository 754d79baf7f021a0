// What carries over from a stored timetable: running trips, and older formats.
import { readFileSync, writeFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { importGtfs } from '../../src/jobs/importGtfs';
import { SYNC_SOURCES } from '../../src/jobs/syncSources';
import {
  listNetworkFiles,
  readNetworks,
  writeNetwork,
} from '../../src/services/transit/networkFiles';
import { importFeeds, loadTimetable, writeFeed } from '../support/gtfs';
import { at, transitOver } from '../support/liveNetwork';
import { testClock, testJob } from '../support/testApi';
import { callsOf, dayOn, tripIdsOf } from './support';

describe('a bundle that starts today, imported after midnight', () => {
  const old = {
    trips: {
      over: 'A 22:00, B 22:30',
      night: {
        route: 'N1',
        block: 'b',
        headsign: 'Hills',
        calls: 'A 23:50, Gone 24:40 >Top, B 25:00',
      },
      onward: { route: 'N1', block: 'b', calls: 'B 25:05, C 25:20' },
    },
  };
  const fresh = from => ({
    services: { daily: { from } },
    trips: { night: 'A 23:00, Z 23:55, B 24:30' },
  });
  async function importAt(clock, from, dataDir) {
    const job = testJob({
      dataDir,
      clock: testClock(new Date(at(clock)).toISOString()),
    });
    await importGtfs(writeFeed(fresh(from)), 'buses', job);
    return loadTimetable(dataDir);
  }

  test("keeps yesterday's running trips, under the ids that phones hold", async () => {
    const dataDir = await importFeeds({ buses: old });
    const [before] = await transitOver(
      await loadTimetable(dataDir),
      at('00:10')
    ).rows('Gone');
    await importAt('00:10', '20270113', dataDir);
    const timetable = await importAt('00:20', '20270113', dataDir);

    expect(tripIdsOf(timetable)).toEqual(['night', 'night', 'onward']);
    const [, night] = timetable.tripsWithId('night');
    expect(callsOf(timetable, night)).toBe('A 23:50, Gone 24:40, B 25:00');
    const { rows, transit } = transitOver(timetable, at('00:20'));
    expect(await rows('Gone')).toEqual([before]);
    expect(
      (await transit.progress(before.tripId)).data.remainingStops
    ).toHaveLength(2);
    const next = timetable.successor(night, dayOn('2027-01-12'));
    expect(timetable.tripGtfsId(next)).toBe('onward');
  });

  test.each([
    ['they are over', '04:30', '20270113'],
    ['it has yesterday too', '00:10', '20270112'],
  ])('keeps none when %s', async (_, clock, from) => {
    const timetable = await importAt(
      clock,
      from,
      await importFeeds({ buses: old })
    );
    expect(tripIdsOf(timetable)).toEqual(['night']);
  });
});

test('a file of format 2 opens, and `sync` imports its network once more', async () => {
  const feed = {
    trips: { t: 'A 08:00, B 08:10' },
    files: {
      'trips.txt': 'route_id,service_id,trip_id,direction_id\nR,daily,t,1\n',
    },
  };
  const dataDir = await importFeeds({ metro: feed });
  const [file] = listNetworkFiles(dataDir);
  const [network] = (await readNetworks([file])).networks;
  delete network.tripDirection;
  await writeNetwork(file.path, network);
  const bytes = readFileSync(file.path);
  bytes.writeUInt32LE(2, 8);
  writeFileSync(file.path, bytes);

  const { isLost } = SYNC_SOURCES.find(({ name }) => name === 'metro');
  const timetable = await loadTimetable(dataDir);
  expect([callsOf(timetable, 0), timetable.tripDirection(0)]).toEqual([
    'A 08:00, B 08:10',
    null,
  ]);
  expect(isLost(dataDir)).toBe(true);

  await importFeeds({ metro: feed }, dataDir);
  expect((await loadTimetable(dataDir)).tripDirection(0)).toBe(1);
  expect(isLost(dataDir)).toBe(false);
});
