// `import gtfs`: files as they are really saved, faults and limits.
import {
  readdirSync,
  readFileSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { InputError } from '../../src/services/errors';
import { importFeed, importGtfs } from '../../src/jobs/importGtfs';
import { feedOfTexts } from '../../src/services/transit/source';
import {
  feedFiles,
  importFeeds,
  loadTimetable,
  timetableOf,
  writeFeed,
} from '../support/gtfs';
import { scratchDir } from '../support/scratch';
import { testJob } from '../support/testApi';
import { callsOf, callsOfId, importOf, tripIdsOf, tripsOf } from './support';

const trips = { t1: 'A 08:00, B 08:10, C 08:20', t2: 'C 09:00, A 09:30' };
const FILES = feedFiles({ trips });

function zipOf(files, { folder = '', level = 6 } = {}) {
  const file = path.join(scratchDir(), 'feed.zip');
  const entries = Object.entries(files).map(([name, text]) => [
    folder + name,
    Buffer.from(text),
  ]);
  writeFileSync(file, zipSync(Object.fromEntries(entries), { level }));
  return file;
}

const everyFile = change =>
  Object.fromEntries(
    Object.entries(FILES).map(([name, text]) => [name, change(text)])
  );

const edited = (name, from, to) =>
  writeFeed({ trips, files: { [name]: FILES[name].replace(from, to) } });

async function refusalOf(file, network = 'test') {
  const error = await importGtfs(file, network, testJob()).catch(e => e);
  expect(error).toBeInstanceOf(InputError);
  return error.message;
}

describe('gives the same timetable for', () => {
  test.each([
    [
      'a BOM, CRLF and quotes',
      text =>
        `\uFEFF${text.replace(/[^,\n]+/g, '"$&"').replace(/\n/g, '\r\n')}`,
    ],
    [
      'mixed line endings',
      text => text.replace('\n', '\r\n').replace(/\n$/, '\r'),
    ],
    [
      'blank rows and no last newline',
      text => text.trim().replace(/\n/g, '\n\n,,\n'),
    ],
    ['spaces around cells', text => text.replace(/,/g, ' , ')],
    [
      'times as a spreadsheet saves them',
      text => text.replace(/0(\d:\d\d):00/g, '$1'),
    ],
    [
      'rows in any order',
      text => {
        const [header, ...rows] = text.trim().split('\n');
        const key = row => [...row].reverse().join('');
        return [
          header,
          ...rows.sort((a, b) => key(b).localeCompare(key(a))),
        ].join('\n');
      },
    ],
  ])('%s', async (_, change) => {
    const timetable = await timetableOf(zipOf(everyFile(change)));
    expect(['t1', 't2'].map(id => callsOfId(timetable, id))).toEqual(
      Object.values(trips)
    );
  });

  test('a zip made from a folder on a Mac', async () => {
    const files = { ...FILES, '__MACOSX/._stops.txt': 'junk' };
    expect(
      tripIdsOf(await timetableOf(zipOf(files, { folder: 'My feed/' })))
    ).toEqual(['t1', 't2']);
  });

  test('a long file, however it is cut into pieces', async () => {
    const name = 'Café "Ōne", two';
    const ids = Array.from({ length: 9000 }, (_, i) => `s${i}`);
    const rows = ids.map(id => `${id},"Café ""Ōne"", two",-33,151,0,,""\r\n`);
    const bytes = Buffer.from(FILES['stops.txt'] + rows.join(''));
    const source = feedOfTexts('feed', FILES);
    source.files['stops.txt'] = {
      size: bytes.length,
      *chunks() {
        for (let at = 0; at < bytes.length; at += 7)
          yield bytes.subarray(at, at + 7);
      },
    };
    const job = testJob();
    await importFeed(source, 'test', job);
    const timetable = await loadTimetable(job.dataDir);
    expect(
      new Set(ids.map(id => timetable.stopName(timetable.findStop(id))))
    ).toEqual(new Set([name]));
  });
});

describe('refuses', () => {
  test.each([
    [
      'stop_times.txt',
      '08:10:00',
      '08:70:00',
      'row 3: arrival_time "08:70:00" is not a time',
    ],
    ['stop_times.txt', ',B,', ',Z,', 'row 3: stop_id "Z" is an undefined stop'],
    [
      'stop_times.txt',
      ',B,2',
      ',B,1',
      'row 3: trip "t1" has a duplicate stop_sequence 1',
    ],
    ['stop_times.txt', /08:10/g, '07:10', 'row 3: trip "t1" goes back in time'],
    [
      'stop_times.txt',
      /09:30:00/g,
      '',
      'row 6: trip "t2" is missing the time at its last stop',
    ],
    [
      'stop_times.txt',
      /,09:30:00,A.*\n/,
      '',
      'row 6: missing cells: 2 under 8 headings; is the file cut short?',
    ],
    [
      'stop_times.txt',
      'stop_id',
      'stop',
      'the header row has no column "stop_id"',
    ],
    ['stops.txt', 'B,B', 'B,B, Stand A, North, Rear', 'row 3: extra cells'],
    ['stops.txt', 'B,B', 'B,"B', 'row 3: a quote is misplaced'],
    [
      'stops.txt',
      '-33.95,150.9',
      '150.9,-33.95',
      'row 2: stop_lat "150.9" is not between -90 and 90',
    ],
    [
      'calendar.txt',
      '20200101',
      '20200230',
      'row 2: start_date "20200230" is not a date',
    ],
    [
      'agency.txt',
      'Australia/Sydney',
      'Sydney',
      'row 2: agency_timezone "Sydney" is not a time zone',
    ],
    [
      'trips.txt',
      'R,daily,t2',
      'Q,daily,t2',
      'row 3: route_id "Q" is not in routes.txt',
    ],
  ])('%s with %s changed to "%s"', async (name, from, to, cause) => {
    const message = await refusalOf(edited(name, from, to));
    expect(message).toContain(name);
    expect(message).toContain(cause);
  });

  test('stop times that end early, at the end of a row', async () => {
    expect(await refusalOf(edited('stop_times.txt', /t2.*\n/g, ''))).toMatch(
      /trips.txt, row 3: trip "t2" is not in stop_times.txt/
    );
  });

  test('a missing feed, file or calendar, and two feeds in one', async () => {
    const without = name => writeFeed({ trips, files: { [name]: null } });
    expect(await refusalOf(path.join(scratchDir(), 'none.zip'))).toMatch(
      /no such file/
    );
    expect(await refusalOf(scratchDir())).toMatch(/not a GTFS feed/);
    expect(await refusalOf(without('stops.txt'))).toMatch(
      /stops.txt: the file is missing/
    );
    expect(await refusalOf(without('calendar.txt'))).toMatch(
      /so is calendar_dates.txt/
    );
    expect(
      await refusalOf(zipOf({ 'a/stops.txt': '', 'b/stops.txt': '' }))
    ).toMatch(/several feeds/);
  });

  test('a zip that is damaged, cut short or over the limit', async () => {
    const file = zipOf(FILES, { level: 0 });
    writeFileSync(
      file,
      readFileSync(file, 'latin1').replace('08:10', '08:11'),
      'latin1'
    );
    expect(await refusalOf(file)).toMatch(/stop_times.txt is damaged/);
    truncateSync(file, 500);
    expect(await refusalOf(file)).toMatch(/cut short/);
    truncateSync(file, 1024 ** 3 + 1);
    expect(await refusalOf(file)).toMatch(/limit of 1 GB/);
  });

  test('frequencies that would make millions of trips', async () => {
    const row = {
      trip_id: 't1',
      start_time: '0:00:00',
      end_time: '239:00:00',
      headway_secs: 1,
    };
    expect(
      await refusalOf(writeFeed({ trips, frequencies: [row, row, row, row] }))
    ).toMatch(/frequencies.txt, row 5: more than the limit/);
  });

  test.each(['', '../up', 'a b', 'x'.repeat(65)])(
    'the network name "%s"',
    async name => {
      expect(await refusalOf(writeFeed({ trips }), name)).toMatch(/^--network/);
    }
  );
});

test('skips and names one bad trip among many', async () => {
  const many = Object.fromEntries(
    Array.from({ length: 30 }, (_, i) => [`g${i}`, trips.t2])
  );
  const summary = await importOf(
    writeFeed({ trips: { bad: 'A 09:00, B 08:00', ...many } })
  );
  expect(summary.trips).toBe(30);
  expect(summary.warnings[0]).toMatch(
    /stop_times.txt, row 3: trip "bad" goes back in time; trip skipped/
  );
});

test.each([
  [
    'stops.txt',
    ',0,,',
    ',0,Gone,',
    'parent_station "Gone" is not a station in the file; row kept',
  ],
  ['calendar.txt', 'daily,1,', 'daily,,', 'monday is blank; taken as 0'],
])('names a gap in %s that it forgives', async (name, from, to, warning) => {
  const feed = edited(name, from, to);
  expect(await importOf(feed)).toMatchObject({
    trips: 2,
    warnings: [`${feed}: ${name}, row 2: ${warning}`],
  });
});

test('a refusal keeps the last good feed, and a good one replaces it', async () => {
  const name = 'buses/../GSBC001';
  const dataDir = await importFeeds({ [name]: { trips } });
  await expect(
    importFeeds({ [name]: edited('stops.txt', 'stop_id', 'id') }, dataDir)
  ).rejects.toThrow(InputError);
  expect(tripIdsOf(await loadTimetable(dataDir))).toEqual(['t1', 't2']);
  await importFeeds({ [name]: { trips: { fresh: trips.t1 } } }, dataDir);
  expect(tripIdsOf(await loadTimetable(dataDir))).toEqual(['fresh']);
  expect(readdirSync(path.join(dataDir, 'timetables'))).toEqual([
    'buses%2F..%2FGSBC001.timetable',
  ]);
});

test('a mangled feed is refused clearly, or loads with sound times', async () => {
  const files = feedFiles({
    stops: { A: { parent: 'P' } },
    services: { daily: { remove: ['20270101'] } },
    trips: {
      t1: { block: 'b', calls: 'A 08:00, B, C 08:20' },
      t2: { block: 'b', calls: trips.t2 },
      t3: trips.t1,
    },
    transfers: [{ from_stop_id: 'A', to_stop_id: 'B', transfer_type: 2 }],
    frequencies: [
      {
        trip_id: 't3',
        start_time: '8:00:00',
        end_time: '9:00:00',
        headway_secs: 600,
      },
    ],
  });
  const junk = fc.string({
    unit: fc.constantFrom(...',,"\n\r:-.019AP \0é'),
    maxLength: 4,
  });
  const edit = fc.tuple(
    fc.constantFrom(...Object.keys(files)),
    fc.nat(500),
    fc.nat(6),
    junk
  );
  const job = testJob();
  await fc.assert(
    fc.asyncProperty(edit, async ([name, fromEnd, cut, text]) => {
      const at = files[name].length - (fromEnd % files[name].length);
      const mangled = {
        ...files,
        [name]: files[name].slice(0, at) + text + files[name].slice(at + cut),
      };
      const outcome = await importFeed(
        feedOfTexts('feed', mangled),
        'test',
        job
      ).catch(error => error);
      if (outcome instanceof Error)
        return void expect(outcome).toBeInstanceOf(InputError);
      const timetable = await loadTimetable(job.dataDir);
      for (const trip of tripsOf(timetable)) {
        const times = callsOf(timetable, trip)
          .match(/\d+:\d\d/g)
          .map(time => Number(time.replace(':', '')));
        expect(times).toEqual([...times].sort((a, b) => a - b));
      }
    }),
    { seed: 4, numRuns: 400 }
  );
});
