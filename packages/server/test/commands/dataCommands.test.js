// `import`, `sync` and `--help`, through the built program.
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';
import { TEST_KEY, openFakeProvider } from '../support/fakeProvider';
import { feedFiles, writeFeed } from '../support/gtfs';
import { esriFeature } from '../zones/zoneFiles';
import { TWO_STOPS, buildDir, contentsOf, newMachine } from './program';

const zipOf = feed =>
  zipSync(
    Object.fromEntries(
      Object.entries(feedFiles(feed)).map(([name, text]) => [
        name,
        strToU8(text),
      ])
    )
  );

const FILES = {
  gtfs: zipOf(TWO_STOPS),
  zones: JSON.stringify({ features: [esriFeature(1), esriFeature(2)] }),
  corrections:
    'zone_id,effect,sign,date,source\nloading-1,notice,,2026-12-01,Road works',
  places: 'name,latitude,longitude\nQuandong Depot,-33.9,151.19',
  'rest-areas':
    'rest_area_number,rest_area_name,road_name,latitude,longitude,toilets,bbq\n1,Gum Flat,Pacific Highway,-33.3,151.3,TRUE,',
  'car-parks':
    'FRD_ID,Owner,Building_name_location,Height_Res,Total_number_of_bays,Access_Lat,Access_Long,Last updated\nF1,Acme,Wattle Tower,2.1,94,-33.86,151.21,1/09/2016',
};

const importing = (kind, file) => [
  ...['import', kind, file],
  ...(kind === 'gtfs' ? ['--network', 'test'] : []),
];

async function importEverything(machine) {
  for (const [kind, content] of Object.entries(FILES)) {
    const result = await machine.run(
      importing(kind, machine.write(kind, content))
    );
    expect(result.code, result.stderr).toBe(0);
  }
}

test('--help names every command and importer', async () => {
  const { run } = newMachine();
  const [top, imports] = await Promise.all([
    run(['--help']),
    run(['import', '--help']),
  ]);
  expect([top.code, imports.code]).toEqual([0, 0]);
  for (const name of ['serve', 'stand-in', 'start', 'import', 'sync'])
    expect(top.stdout).toContain(`\n  ${name} `);
  for (const kind of Object.keys(FILES))
    expect(imports.stdout).toContain(`\n  ${kind} `);
});

test('the bundle carries the licences of its libraries', () => {
  expect(readFileSync(path.join(buildDir, 'LICENCES.md'), 'utf8')).toMatch(
    /## express [\d.]+ \(MIT\)[^#]+Permission is hereby granted/
  );
});

test('what each importer reads is then served', async () => {
  const machine = newMachine();
  await importEverything(machine);
  const { data } = await machine.start(['serve']);
  expect(await data('/trips?fromStop=A&toStop=B')).toMatchObject({
    0: { durationMin: 20, changes: 0 },
  });
  const zones = await data('/loading-zones');
  expect(zones.find(({ id }) => id === 'loading-1')).toMatchObject({
    spaces: 2,
    notices: expect.arrayContaining([
      { source: 'Road works', date: '2026-12-01' },
    ]),
  });
  expect((await data('/places?q=quandong'))[0].name).toBe('Quandong Depot');
  expect((await data('/rest-areas?near=-33,151'))[0].name).toBe('Gum Flat');
  expect((await data('/parking'))[0].name).toContain('Wattle Tower');
});

test('a failed import names its file on one line and changes nothing', async () => {
  const machine = newMachine();
  await importEverything(machine);
  const before = contentsOf(machine.dataDir);
  machine.write('letter.txt', 'Dear Sam,\nthe van is booked.\n');
  for (const kind of Object.keys(FILES)) {
    for (const file of ['letter.txt', 'absent.csv']) {
      const { code, stderr } = await machine.run(importing(kind, file));
      const lines = stderr
        .split('\n')
        .filter(line => line && !/\d% /.test(line));
      expect({ kind, code, lines }).toEqual({
        kind,
        code: 1,
        lines: [expect.stringMatching(new RegExp(`^error: .*${file}`))],
      });
    }
  }
  expect(contentsOf(machine.dataDir)).toEqual(before);
});

test('a bad row is named, and a failed first import leaves no folder', async () => {
  const { run, cwd } = newMachine();
  const feed = writeFeed({ trips: { t: 'A 09:10, B 09:xx' } });
  const { code, stderr } = await run(importing('gtfs', feed));
  expect(code).toBe(1);
  expect(stderr).toMatch(/error: .*stop_times\.txt.*row 3/);
  expect(readdirSync(cwd)).toEqual([]);
});

test('--data outranks DATA_DIR, which outranks .env', async () => {
  const { run, write, cwd } = newMachine();
  // As Windows PowerShell writes it.
  write('.env', Buffer.from('\ufeffDATA_DIR=from-file\r\n', 'utf16le'));
  const args = importing('rest-areas', write('areas', FILES['rest-areas']));
  const folders = () => readdirSync(cwd).filter(name => /^from/.test(name));
  await run([...args, '--data', 'from-option'], { DATA_DIR: 'from-setting' });
  expect(folders()).toEqual(['from-option']);
  await run(args, { DATA_DIR: 'from-setting' });
  expect(folders()).toEqual(['from-option', 'from-setting']);
  await run(args);
  expect(folders()).toContain('from-file');
});

test('serve syncs by itself when it has a key, and never logs the key', async () => {
  const provider = await openFakeProvider({
    '/v1/gtfs/schedule/sydneytrains': zipOf(TWO_STOPS),
  });
  onTestFinished(provider.close);
  const machine = newMachine();
  const server = await machine.start(['serve'], provider.env);
  await expect
    .poll(async () => (await server.get('/stops?q=alder')).body.data, {
      timeout: 50_000,
    })
    .toMatchObject([{ id: 'A' }]);
  const { code, stdout, stderr } = await server.stop();
  expect(code).toBe(0);
  expect(stderr).toContain('sydneytrains');
  expect(stdout + stderr).not.toContain(TEST_KEY);
  expect(readdirSync(machine.tmpDir)).toEqual([]);
});
