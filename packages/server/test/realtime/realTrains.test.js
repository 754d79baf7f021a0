// Sydney Trains' bundle of 24 January 2019, with that day's eight captures.
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { beforeAll, describe, expect, test } from 'vitest';
import { expectedAt, formatClock } from '@sydney-transit/shared';
import { readPublicTripId } from '@sydney-transit/transit';
import { timetableOf } from '../support/gtfs';
import { transitOver } from '../support/liveNetwork';
import { hasReferenceData, referenceFile } from '../support/testApi';
import { departuresOf, MIDNIGHT, readBundle } from './trainBoards';

const CAPTURES =
  '050001 073001 085001 092001 130001 173001 213002 234001'.split(' ');
/** `EVERY_BOARD=1` checks every station and platform, not one in so many. */
const ONE_BOARD_IN = process.env.EVERY_BOARD ? 1 : 7;
const FRIDAY_ENDS = 2 * 86_400;

describe.skipIf(!hasReferenceData)('real trains', () => {
  let timetable, bundle;

  beforeAll(async () => {
    const file = referenceFile('transit/gtfs/sydneytrains-2019-01-24.zip');
    timetable = await timetableOf(file, 'sydneytrains');
    bundle = await readBundle(file);
  });

  function replay(name) {
    const file = referenceFile(
      `transit/realtime/2019-01-24-trains/${name}.pb.gz`
    );
    const updates = gunzipSync(readFileSync(file));
    const [hours, minutes, seconds] = name.match(/../g).map(Number);
    const now = hours * 3600 + minutes * 60 + seconds;
    const { rows } = transitOver(timetable, (MIDNIGHT + now) * 1000, {
      updates,
    });
    return { updates, now, rows };
  }

  const gtfsIdOf = row => readPublicTripId(timetable, row.tripId).gtfsId;

  test.each(CAPTURES)('boards agree with a plain reading of %s', async name => {
    const { updates, now, rows } = replay(name);
    const all = departuresOf(bundle, updates);
    const faults = [];
    let compared = 0;
    for (const [i, id] of [...bundle.stations.keys()].entries()) {
      if ((i + CAPTURES.indexOf(name)) % ONE_BOARD_IN !== 0) continue;
      const board = await rows(id);
      const timeOf = row => expectedAt(row) / 1000 - MIDNIGHT;
      const until = Math.min(
        board.length === 20 ? timeOf(board[19]) : Infinity,
        FRIDAY_ENDS
      );
      const shown = board
        .filter(row => !row.cancelled && timeOf(row) < until)
        // A platform's board also says which of its trains have moved.
        .filter(
          row => row.stopId === id || bundle.stations.get(row.stopId) === id
        )
        .map(row => `${id}: ${gtfsIdOf(row)} ${row.stopId} ${timeOf(row)}`);
      const station = bundle.stations.get(id);
      const expected = all
        .get(station)
        .filter(({ stop }) => id === station || id === stop)
        .filter(({ time }) => time >= now && time < until)
        .map(({ tripId, stop, time }) => `${id}: ${tripId} ${stop} ${time}`);
      compared += expected.length;
      faults.push(
        ...expected
          .filter(row => !shown.includes(row))
          .map(row => `lacks ${row}`),
        ...shown
          .filter(row => !expected.includes(row))
          .map(row => `shows ${row}`)
      );
    }
    expect(faults).toEqual([]);
    expect(compared).toBeGreaterThan(1000);
  });

  test.each([
    ['130001', '214110', '10-H', '13:04 5 Sydenham via Bankstown'],
    ['092001', '200060', '93-B', '09:22 23 Kingsgrove Station'],
  ])('in %s, station %s has run %s at %s', async (name, stop, run, shown) => {
    const row = (await replay(name).rows(stop)).find(each =>
      gtfsIdOf(each).startsWith(run)
    );
    expect(
      `${formatClock(expectedAt(row))} ${row.platform} ${row.headsign}`
    ).toBe(shown);
  });
});
