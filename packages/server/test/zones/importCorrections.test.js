// `import corrections`, and a running server that picks them up.
import { mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  CORRECTION_COLUMNS,
  correctionCells,
  parseSign,
  signWording,
  withSightings,
} from '@sydney-transit/shared';
import Papa from 'papaparse';
import { expect, onTestFinished, test } from 'vitest';
import { importCorrections } from '../../src/jobs/importCorrections';
import { InputError } from '../../src/services/errors';
import { openApi, testJob } from '../support/testApi';
import { correct, fileOf, readingKinds, served, servedZone } from './zoneFiles';

const SIGN = 'Loading Zone 15 mins 7am-7pm Mon-Fri';

test('a sign seen on the street replaces every earlier reading', async () => {
  const job = testJob();
  await correct(job, `loading-22,replaced,${SIGN},2027-01-05,Site visit`);
  expect(servedZone(job, 22)).toMatchObject({
    hours: SIGN,
    maxStayMin: 15,
    readings: [{ kind: 'replaced', source: 'Site visit', date: '2027-01-05' }],
  });
  expect(job.lines[0]).toContain('Changed loading-22');
  expect(job.lines[1]).toBe(
    '318 loading zones: 0 added, 1 changed, 0 removed.'
  );
});

test('an old sighting does not outrank a later decision', async () => {
  const job = testJob();
  await correct(job, `loading-32,replaced,${SIGN},2024-06-01`);
  expect(readingKinds(servedZone(job, 32))).toEqual([
    'replaced',
    'maybe-removed',
  ]);
});

test('a sheet sorted newest first gives the newest word on each zone', async () => {
  const job = testJob();
  await correct(
    job,
    'loading-1,replaced,No Stopping At All Times,2027-01-05',
    `loading-3,replaced,${SIGN},2027-01-05`,
    'loading-3,removed,,2020',
    `loading-1,replaced,${SIGN},2019-03-01`,
    `loading-178,replaced,${SIGN},2019-03-01`
  );
  expect(servedZone(job, 1).hours).toBe('No Stopping At All Times');
  expect(servedZone(job, 3).hours).toBe(SIGN);
  expect(servedZone(job, 178)).toBeUndefined();
});

test('a row that a later one outranks is reported', async () => {
  const job = testJob();
  await correct(job, `loading-1,replaced,${SIGN},2027-01-05`);
  await correct(job, 'loading-1,removed,,2026-01-06');
  expect(job.lines.slice(2)).toEqual([
    'loading-1: "removed" of 6 Jan 2026 gives way to "replaced" of 5 Jan 2027.',
    '318 loading zones: 0 added, 0 changed, 0 removed.',
  ]);
  await correct(job, 'loading-1,removed');
  expect(servedZone(job, 1)).toBeUndefined();
});

test("a driver's shared sightings give the server the zones that their phone has", async () => {
  const job = testJob();
  const before = served(job);
  const seen = { effect: 'replaced', date: '2027-01-12', source: 'A driver' };
  const sightings = before.flatMap(({ id, readings }, index) => {
    const sign = signWording(readings[0]);
    return sign && index % 9
      ? { ...seen, zoneId: id, sign }
      : { ...seen, zoneId: id, effect: 'removed', sign: '' };
  });
  const rows = [CORRECTION_COLUMNS, ...sightings.map(correctionCells)];
  await importCorrections(fileOf(Papa.unparse(rows)), job);
  expect(served(job)).toEqual(withSightings(before, sightings));
});

test('confirming a sign keeps its hours, for every bundled reading', () => {
  const loading = panels => panels.filter(({ kind }) => kind === 'loading');
  for (const reading of served(testJob()).flatMap(zone => zone.readings))
    expect(loading(parseSign(signWording(reading) ?? '').panels)).toEqual(
      loading(reading.panels)
    );
});

test('a further reading cannot lengthen the stay', async () => {
  const job = testJob();
  await correct(job, 'loading-1,maybe-replaced,Loading Zone 1 hour');
  expect(servedZone(job, 1).maxStayMin).toBe(30);
});

test('files add up, and a repeated row counts once', async () => {
  const job = testJob();
  await correct(job, 'loading-1,maybe-removed');
  await correct(job, 'loading-3,removed', `loading-35,replaced,${SIGN}`);
  await correct(job, 'loading-1,maybe-removed');
  expect(readingKinds(servedZone(job, 1))).toEqual([
    'recorded',
    'maybe-removed',
  ]);
  expect(servedZone(job, 3)).toBeUndefined();
  expect(servedZone(job, 35).hours).toBe(SIGN);
});

test('imports that run at once are all kept', async () => {
  const job = testJob();
  await Promise.all(
    [1, 3, 4].map(zone => correct(job, `loading-${zone},removed`))
  );
  expect(served(job)).toHaveLength(315);
});

test('a sign that is not understood is kept, with a warning', async () => {
  const job = testJob();
  await correct(job, 'loading-1,replaced,Loading Zone school days');
  expect(job.lines[0]).toContain('Row 2: the sign is not fully understood');
  expect(servedZone(job, 1).readings[0].panels).toMatchObject([
    { kind: 'unreadable' },
  ]);
});

test("a spreadsheet's file gives the same zones as a clean one", async () => {
  const [clean, saved] = [testJob(), testJob()];
  await correct(clean, `loading-1,maybe-replaced,${SIGN},2027-01-05,Visit`);
  const rows = [
    '\ufeffMy corrections;;;;',
    'Zone ID;EFFECT;Sign;Date;Source',
    ';;;;',
    `LOADING-1;Maybe Replaced; ${SIGN} ;5/01/2027;Visit`,
  ];
  await importCorrections(fileOf(rows.join('\r\n')), saved);
  expect(served(saved)).toEqual(served(clean));
});

test.each(['5/1/27', '05-Jan-27', '5 January 2027', '2027-01-05 00:00:00'])(
  'the date %s is 5 January 2027',
  async date => {
    const job = testJob();
    await correct(job, `loading-1,notice,,${date}`);
    expect(servedZone(job, 1).notices).toMatchObject([{ date: '2027-01-05' }]);
    expect(job.lines[0]).toBe(
      `Row 2: the date "${date}" is read as 5 Jan 2027.`
    );
  }
);

test.each([
  ['loading-1,notice,,5 Foo 2027', 'the date "5 Foo 2027"'],
  ['loading-1,notice,,27-01-05', 'the date "27-01-05"'],
  [
    `loading-1,replaced,${SIGN},1/5/2027`,
    'the date "1/5/2027" is read as 1 May 2027, which is in the future',
  ],
  ['loading-1,removed,,2027-01-14', 'the date "2027-01-14" is read as 14 Jan'],
  ['loading-1,maybe-removed,,1/5/2027', 'the date "1/5/2027" is read as 1 May'],
  [`loading-1,maybe-replaced,${SIGN},2028`, 'the date "2028" is read as 2028'],
  ['loading-999,removed', 'there is no zone "loading-999"'],
  ['loading-1,gone', 'the effect "gone" is not one of'],
  ['loading-1,replaced', '"replaced" needs the sign'],
  ['loading-1,notice,,2027-02-30', 'the date "2027-02-30"'],
  ['loading-1,notice,,1/13/2027', 'the date "1/13/2027"'],
  [`loading-1,replaced,${'x'.repeat(1001)}`, 'sign is over the limit'],
])('a bad row is refused and changes nothing (%#)', async (row, cause) => {
  const job = testJob();
  await expect(correct(job, 'loading-2,removed', row)).rejects.toThrow(
    `row 3: ${cause}`
  );
  expect(readdirSync(job.dataDir)).toEqual([]);
});

test('a running server picks up an import, and outlives a damaged file', async () => {
  const api = await openApi();
  onTestFinished(() => api.close());
  const before = await api.get('/loading-zones');
  await correct(testJob(api), 'loading-1,removed');
  const after = await api
    .get('/loading-zones')
    .set('If-None-Match', before.headers.etag)
    .expect(200);
  expect(after.body.data).toHaveLength(317);

  writeFileSync(
    path.join(api.dataDir, 'zonesCorrections.json'),
    '{"version":2,"content":{}}'
  );
  expect((await api.get('/loading-zones')).body).toEqual(after.body);
  expect((await api.get('/health')).body.data.problems.join()).toContain(
    'has format 2'
  );
});

test.each(['zones.json', 'zonesCorrections.json'])(
  'a server that starts on a damaged %s serves the bundled zones, and says so',
  async name => {
    const job = testJob();
    const file = path.join(job.dataDir, name);
    writeFileSync(file, '{"version":1,"con');
    const api = await openApi({ dataDir: job.dataDir });
    onTestFinished(() => api.close());
    expect((await api.get('/loading-zones')).body.data).toHaveLength(318);
    expect((await api.get('/health')).body.data).toMatchObject({
      zones: 318,
      problems: [
        expect.stringContaining(`${name} in the data folder is damaged`),
      ],
    });
    expect(readFileSync(file, 'utf8')).toBe('{"version":1,"con');
  }
);

test('a lock that cannot be made is named for the operator', async () => {
  const job = testJob();
  const lock = path.join(job.dataDir, 'zonesCorrections.json.lock');
  mkdirSync(lock);
  const error = await correct(job, 'loading-1,removed').catch(fault => fault);
  expect(error).toBeInstanceOf(InputError);
  expect(error.message).toBe(
    `${lock}: unable to open database file. Its folder must be writable and have room.`
  );
});

test("the first release's corrections file opens whole", () => {
  const job = testJob();
  writeFileSync(
    path.join(job.dataDir, 'zonesCorrections.json'),
    '{"version":1,"content":{"updatedAt":"2027-01-05T00:00:00.000Z","corrections":[{"zoneId":"loading-1","effect":"removed","date":null,"source":"Visit","sign":""}]}}'
  );
  expect(servedZone(job, 1)).toBeUndefined();
  expect(served(job)).toHaveLength(317);
});
