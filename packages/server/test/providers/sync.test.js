// `sync`, against a loopback TfNSW with the real importers.
import {
  mkdirSync,
  readdirSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { strToU8, zipSync } from 'fflate';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { syncDaily, syncOnce } from '../../src/jobs/sync';
import { runSync } from '../../src/jobs/syncRun';
import { SYNC_SOURCES } from '../../src/jobs/syncSources';
import { isSyncDue } from '../../src/services/providers/syncState';
import { networkPath } from '../../src/services/transit/networkFiles';
import { BUNDLED_EDITION } from '../../src/services/zones/zoneStore';
import { TEST_KEY, openFakeProvider } from '../support/fakeProvider';
import { feedFiles, loadTimetable } from '../support/gtfs';
import { scratchDir } from '../support/scratch';
import { openApi, testContext, testJob } from '../support/testApi';
import { bundledKerb, esriFeature, served } from '../zones/zoneFiles';

const METRO = '/v2/gtfs/schedule/metro';
const TRAINS = '/v1/gtfs/schedule/sydneytrains';
const COMPLETE = '/v1/publictransport/timetables/complete/gtfs';

function bundle(agency, edition, daily = {}, tripCount = 1) {
  const files = feedFiles({
    agency,
    services: { daily },
    trips: Object.fromEntries(
      Array.from({ length: tripCount }, (_, trip) => [
        `t${trip}`,
        'A 08:00, B 08:10',
      ])
    ),
  });
  const entries = Object.entries(files).map(([name, text]) => [
    name,
    strToU8(text),
  ]);
  return {
    headers: { 'Last-Modified': edition },
    body: zipSync(Object.fromEntries(entries)),
  };
}

const problemsOf = async api => (await api.get('/health')).body.data.problems;

let fake;
afterEach(() => fake?.close());

async function open(
  answers,
  sources = SYNC_SOURCES.filter(({ path }) => path in answers)
) {
  fake = await openFakeProvider(answers);
  const context = testContext({ env: fake.env });
  const downloadDir = scratchDir();
  return {
    ...context,
    downloadDir,
    /** Gives what was reported, with any error as the last line. */
    async sync() {
      const job = testJob(context);
      await runSync(context, job, {
        sources,
        downloadDir,
        retryPausesMs: [0],
      }).catch(error => job.lines.push(`error: ${error.message}`));
      return job.lines.join('\n');
    },
    networks: async () => (await loadTimetable(context.dataDir)).networks,
  };
}

test('every network, the zones and the complete bundle are sources', () => {
  const names = SYNC_SOURCES.map(source => source.name);
  expect([names.length, names[0], names.at(-1)]).toEqual([
    47,
    'loading-zones',
    'complete',
  ]);
});

test('a bundle is downloaded again only when it has changed, or been deleted or damaged', async () => {
  const { sync, dataDir, downloadDir } = await open({
    [METRO]: bundle('SMNW', 'Monday'),
  });
  expect(await sync()).toContain('[1/1] metro: imported');
  expect(await sync()).toContain('metro: unchanged');
  expect(fake.calls.map(call => call.method)).toEqual(['GET', 'HEAD']);
  fake.answer(METRO, bundle('SMNW', 'Tuesday'));
  expect(await sync()).toContain('metro: imported');
  rmSync(networkPath(dataDir, 'metro'));
  expect(await sync()).toContain('metro: imported');
  truncateSync(networkPath(dataDir, 'metro'), 100);
  expect(await sync()).toContain('metro: imported');
  expect(readdirSync(downloadDir)).toEqual([]);
});

test('the old bundle stays until the new one covers today', async () => {
  const { sync, networks, clock } = await open({
    [METRO]: bundle('SMNW', 'Monday'),
  });
  await sync();
  const [{ firstDay }] = await networks();
  fake.answer(METRO, bundle('SMNW', 'Tuesday', { from: '20270114' }));
  expect(await sync()).toContain('metro: held back');
  expect((await networks())[0].firstDay).toBe(firstDay);
  clock.set('2027-01-14T05:00:00+11:00');
  expect(await sync()).toContain('metro: imported');
});

test('a bundle that has shrunk is held back, and /health says so', async () => {
  const { sync, dataDir } = await open({
    [METRO]: bundle('SMNW', 'Monday', {}, 200),
  });
  await sync();
  fake.answer(METRO, bundle('SMNW', 'Tuesday'));
  const cause = 'it has 1 trips today, against 200 stored';
  expect(await sync()).toContain(`metro: held back: ${cause}`);
  const api = await openApi({ dataDir });
  onTestFinished(api.close);
  const { data } = (await api.get('/health')).body;
  expect(data.sync).toEqual({
    endedAt: '2027-01-12T22:00:00.000Z',
    failed: [],
    heldBack: { metro: cause },
  });
  expect(data.problems).toEqual([expect.stringContaining(cause)]);
  fake.answer(METRO, bundle('SMNW', 'Wednesday', {}, 180));
  expect(await sync()).toContain('metro: imported');
});

test.each([
  ['it has 3 zones,', 3, {}],
  [
    'it has 0 zones with readable weekday hours',
    Infinity,
    { HRS_OPERATION_WEEKDAY: undefined },
  ],
  [
    'it has 0 zones with readable weekend hours',
    Infinity,
    { HRS_OPERATION_WEEKEND: 'see sign' },
  ],
  [
    'it has \\d\\d? zones on known kerbs',
    Infinity,
    { move: ([lat, lon]) => [lat + 0.0005, lon] },
  ],
  [
    'it has 1 zones on known kerbs',
    Infinity,
    { move: (_, corner) => bundledKerb(1).polygon[corner % 4] },
  ],
])('zones are held back when %s', async (cause, count, attributes) => {
  const features = BUNDLED_EDITION.kerbs
    .slice(0, count)
    .map(({ id }) => esriFeature(Number(id.split('-')[1]), attributes));
  const context = await open({
    [SYNC_SOURCES[0].path]: JSON.stringify({ features }),
  });
  const before = served(context);
  expect(await context.sync()).toMatch(new RegExp(`held back: ${cause}`));
  expect(served(context)).toEqual(before);
});

test('a source that cannot be read is a problem in /health, until it can', async () => {
  const { sync, dataDir } = await open({ [METRO]: 'not a zip' });
  const api = await openApi({ dataDir });
  onTestFinished(api.close);
  await sync();
  expect(await problemsOf(api)).toEqual([
    expect.stringMatching(/^Sync failed for metro/),
  ]);
  fake.answer(METRO, bundle('SMNW', 'Monday'));
  await sync();
  expect(await problemsOf(api)).toEqual([]);
});

test('a daily sync that cannot start is a problem in /health, until a sync has run', async () => {
  const { sync, dataDir } = await open({ [METRO]: bundle('SMNW', 'Monday') });
  mkdirSync(`${dataDir}/sync.lock`);
  const api = await openApi({ dataDir, env: fake.env });
  onTestFinished(api.close);
  await syncDaily(api, api.backend)();
  expect(await problemsOf(api)).toEqual([
    expect.stringMatching(/^The daily sync failed.*must be writable/),
  ]);
  await sync();
  expect(await problemsOf(api)).toEqual([]);
});

test('a damaged sync.json is kept, and the sync runs', async () => {
  const { sync, dataDir } = await open({ [METRO]: bundle('SMNW', 'Monday') });
  writeFileSync(`${dataDir}/sync.json`, '{"vers');
  expect(await sync()).toContain('metro: imported');
  expect(readdirSync(dataDir)).toContain('sync.json.damaged');
});

test('a failing network does not stop the rest, and the complete bundle is redone when it arrives', async () => {
  const { sync, networks } = await open({
    [TRAINS]: 'not a zip',
    [METRO]: bundle('SMNW', 'Monday'),
    [COMPLETE]: bundle('PRIVATE', 'Monday'),
  });
  const first = await sync();
  expect(first).toContain('sydneytrains: failed: sydneytrains.zip: not a zip');
  expect(first).toMatch(/error: Not updated.*: sydneytrains$/);
  expect((await networks()).map(network => network.name).sort()).toEqual([
    'complete',
    'metro',
  ]);
  fake.answer(TRAINS, bundle('SydneyTrains', 'Monday'));
  expect(await sync()).toMatch(/metro: unchanged[^]*complete: imported/);
});

test('a complete bundle that no longer adds an operator is dropped, and is no failure', async () => {
  const { sync, networks } = await open({
    [METRO]: { status: 404 },
    [COMPLETE]: bundle('SMNW', 'Monday'),
  });
  await sync();
  fake.answer(METRO, bundle('SMNW', 'Monday'));
  expect(await sync()).toMatch(/all of its operators[^]*0 failed.$/);
  expect((await networks()).map(network => network.name)).toEqual(['metro']);
});

test('a complete bundle that has lost its own operators is held back', async () => {
  const { sync, networks } = await open({
    [METRO]: bundle('SMNW', 'Monday'),
    [COMPLETE]: bundle('COACH', 'Monday'),
  });
  await sync();
  fake.answer(COMPLETE, bundle('SMNW', 'Tuesday'));
  expect(await sync()).toContain(
    'complete: held back: it has 0 routes that no other network has, against 1 stored'
  );
  expect(await networks()).toHaveLength(2);
});

test('a 503 is tried again, and a 404 is no failure', async () => {
  const replies = [{ status: 503 }, bundle('SMNW', 'Monday')];
  const { sync } = await open({
    [TRAINS]: { status: 404 },
    [METRO]: () => replies.shift(),
  });
  expect(await sync()).toMatch(
    /1 imported, 0 unchanged, 0 held back, 1 not published, 0 failed.$/
  );
});

test('in an outage each source is tried only once, until one succeeds', async () => {
  const paths = SYNC_SOURCES.slice(0, 5).map(({ path }) => path);
  const { sync } = await open({
    ...Object.fromEntries(paths.map(path => [path, { status: 503 }])),
    [paths[3]]: bundle('LR', 'Monday'),
  });
  expect(await sync()).toMatch(/1 imported.* 4 failed/);
  expect(paths.map(path => fake.callsTo(path).length)).toEqual([2, 2, 1, 1, 2]);
});

test('a refused key ends the run early, and is never printed', async () => {
  const refusals = SYNC_SOURCES.map(({ path }) => [
    path,
    { status: 401, body: TEST_KEY },
  ]);
  const { sync } = await open(Object.fromEntries(refusals));
  const report = await sync();
  expect(report).toContain('check TFNSW_API_KEY');
  expect(report).not.toContain(TEST_KEY);
  expect(fake.calls).toHaveLength(5);
});

test('without a key, sync names the setting', async () => {
  await expect(syncOnce(testContext(), testJob())).rejects.toThrow(
    'TFNSW_API_KEY'
  );
});

test('inside the server it runs on a thread, logs its lines and can be stopped', async () => {
  const context = await open({ [TRAINS]: bundle('SydneyTrains', 'Monday') });
  const stop = syncDaily(context, { noteSyncFailure: vi.fn() });
  await vi
    .waitFor(
      () => expect(context.logged.join()).toContain('sydneytrains: imported'),
      { timeout: 50_000 }
    )
    .finally(stop);
  expect(await context.networks()).toHaveLength(1);
});

test.each([
  ['2027-01-13T04:40', [], '2027-01-14T04:29', false],
  ['2027-01-13T04:40', [], '2027-01-14T04:30', true],
  ['2031-01-13T04:40', [], '2027-01-13T05:00', true],
  ['2027-01-13T04:40', ['metro'], '2027-01-13T07:39', false],
  ['2027-01-13T04:40', ['metro'], '2027-01-13T07:40', true],
])(
  'after a run at %s that failed %j, at %s another is due: %s',
  (ended, failed, now, due) => {
    const at = time => Date.parse(`${time}+11:00`);
    expect(
      isSyncDue({ lastRun: { endedAt: at(ended), failed } }, at(now))
    ).toBe(due);
  }
);
