// `serve`, `stand-in` and `start`, and bad options, through the built program.
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openFakeProvider } from '../support/fakeProvider';
import { importFeeds } from '../support/gtfs';
import { TWO_STOPS, buildDir, newMachine } from './program';

test.each([
  ['serve --port 70000', {}, "'--port <number>' argument '70000' is invalid"],
  ['serve --now tomorrow', {}, 'expected ISO 8601'],
  ['serve --host ', {}, 'it is empty'],
  ['sync --data ', {}, 'it is empty'],
  ['serve --verbose', {}, "unknown option '--verbose'"],
  ['import gtfs feed.zip', {}, "required option '--network <name>'"],
  ['import gtfs . --network ../up', {}, /--network|\.txt/],
  ['sync', {}, 'Set TFNSW_API_KEY'],
  ['serve', { PORT: 'eighty' }, 'PORT: expected a number from 0 to 65535'],
  ['serve', { RATE_LIMIT_PER_MINUTE: '-1' }, 'RATE_LIMIT_PER_MINUTE: expected'],
  ['serve', { TFNSW_BASE_URL: 'localhost' }, 'TFNSW_BASE_URL: expected'],
  ['serve', { TLS_CERT_FILE: 'cert.pem' }, 'set both or neither'],
])('"%s" with %o is refused on one line', async (line, env, cause) => {
  const { run, cwd } = newMachine();
  const { code, stderr } = await run(line.split(' '), env);
  expect(code).toBe(1);
  expect(stderr).toMatch(/^error: .+\n$/);
  expect(stderr).toMatch(cause);
  expect(readdirSync(cwd)).toEqual([]);
});

test('serve with nothing imported has zones, and names each fix', async () => {
  const server = await newMachine().start(['serve']);
  expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  const zones = await server.get('/loading-zones').expect(200);
  expect(zones.body.meta.source).toBe('published');
  expect(zones.body.data.length).toBeGreaterThan(250);
  for (const [address, fix] of [
    ['/trips?from=-33.87,151.2&to=-33.9,151.2', 'import gtfs'],
    ['/stops?q=central', 'import gtfs'],
    ['/lines', 'import gtfs'],
    ['/departures?stopId=200060', 'import gtfs'],
    ['/vehicles?bbox=-33.9,151.1,-33.8,151.3', 'TFNSW_API_KEY'],
    ['/alerts', 'TFNSW_API_KEY'],
    ['/parking', 'TFNSW_API_KEY'],
    ['/fuel?near=-33.87,151.2', 'FUELCHECK_API_KEY'],
    ['/rest-areas?near=-33.87,151.2', 'import rest-areas'],
  ]) {
    const { error } = (await server.get(address).expect(503)).body;
    expect(error).toEqual({
      code: 'not_configured',
      message: expect.stringContaining(fix),
    });
    expect(server.output.stdout).toContain(error.message);
  }
  await server.http.post('/stand-in/switches').send({}).expect(404);
});

test('a port in use is refused, and nothing is left behind', async () => {
  const { port } = new URL((await newMachine().start(['serve'])).url);
  const second = newMachine();
  const { code, stderr } = await second.run(['stand-in', '--port', port]);
  expect(code).toBe(1);
  expect(stderr).toBe(
    `error: Cannot serve on 127.0.0.1:${port}: the port is in use; choose another with --port\n`
  );
  expect(readdirSync(second.tmpDir)).toEqual([]);
});

test('a stored file of a later format is named at the start, and the rest is served', async () => {
  const { start, dataDir, write } = newMachine();
  mkdirSync(dataDir);
  write('data/rest-areas.json', '{"version":2,"content":{}}');
  const { output, data } = await start(['serve']);
  expect(output.stdout).toMatch(/^rest-areas.json .*format 2/m);
  expect(await data('/loading-zones')).not.toEqual([]);
});

test('start runs the stand-in until there is a key or a timetable', async () => {
  const machine = newMachine();
  const sample = await machine.start(['start']);
  const trips = await sample.get(
    '/trips?from=-33.8832,151.2066&to=-33.8173,151.0053'
  );
  expect(trips.headers['x-stand-in']).toBe('true');
  expect(trips.body.meta.source).toBe('sample');
  expect(trips.body.data.length).toBeGreaterThan(0);
  expect((await sample.get('/loading-zones')).body.meta.source).toBe(
    'published'
  );
  expect((await sample.stop('SIGINT')).code).toBe(0);
  expect([...readdirSync(machine.cwd), ...readdirSync(machine.tmpDir)]).toEqual(
    []
  );

  const provider = await openFakeProvider();
  onTestFinished(provider.close);
  const keyed = await machine.start(['start', '--no-sync'], provider.env);
  await keyed.get('/stops?q=alder').expect(503);
  await keyed.stop();
  expect(provider.calls).toEqual([]);

  await importFeeds({ test: TWO_STOPS }, machine.dataDir);
  const real = await machine.start(['start']);
  expect((await real.get('/stops?q=alder')).body).toMatchObject({
    data: [{ id: 'A' }],
    meta: { source: 'scheduled' },
  });
});

test('the preview is compressed, and only its hashed assets are kept', async () => {
  const { http, get } = await newMachine().start(['serve']);
  expect((await get('/app/').expect(503)).text).toContain('npm run build');

  const script = 'console.log("preview");\n'.repeat(1000);
  mkdirSync(path.join(buildDir, 'preview/assets'), { recursive: true });
  writeFileSync(path.join(buildDir, 'preview/index.html'), '<title>A</title>');
  writeFileSync(path.join(buildDir, 'preview/assets/index-a1.js'), script);
  await http.get('/').expect(302).expect('Location', 'app/');
  await http
    .get('/app/')
    .expect(200)
    .expect('Cache-Control', /max-age=0/);
  for (const [accepted, sent] of [
    ['gzip, deflate, br', 'gzip'],
    ['identity', undefined],
  ]) {
    const { headers, text } = await http
      .get('/app/assets/index-a1.js')
      .set('Accept-Encoding', accepted)
      .expect('Content-Type', /javascript/)
      .expect('Cache-Control', /immutable/);
    expect([headers['content-encoding'], text]).toEqual([sent, script]);
  }
  for (const outside of [
    'assets/absent.js',
    'assets/..%2F..%2Fcli.js',
    '..%2Fcli.js',
  ])
    await http.get(`/app/${outside}`).expect(404);
  await http
    .get('/app/basemap.geojson')
    .expect(200, { type: 'FeatureCollection', features: [] });
});

const TLS = { TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' };
const SELF_SIGNED =
  'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1';

test.skipIf(spawnSync('openssl', ['version']).error)(
  'it serves HTTPS, with HSTS',
  async () => {
    const { cwd, start } = newMachine();
    execFileSync('openssl', SELF_SIGNED.split(' '), { cwd, stdio: 'ignore' });
    const server = await start(['serve'], TLS);
    expect(server.url).toMatch(/^https:/);
    await expect(fetch(server.url.replace('https', 'http'))).rejects.toThrow();
    await server
      .get('/loading-zones')
      .ca(readFileSync(path.join(cwd, 'cert.pem')))
      .expect(200)
      .expect('Strict-Transport-Security', 'max-age=31536000');
  }
);

test('a certificate that is not one is refused', async () => {
  const { run, write } = newMachine();
  for (const file of Object.values(TLS)) write(file, 'not PEM');
  expect(await run(['serve', '--port', '0'], TLS)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^error: .*TLS_CERT_FILE.*PEM.*\n$/),
  });
});
