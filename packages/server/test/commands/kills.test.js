// `kill -9` at the worst moments loses nothing acknowledged and litters nothing.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, utimesSync, watch } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openFakeProvider } from '../support/fakeProvider';
import { importFeeds, writeFeed } from '../support/gtfs';
import { TWO_STOPS, newMachine } from './program';

test('a registration outlives a kill straight after its reply', async () => {
  const machine = newMachine();
  await importFeeds({ test: TWO_STOPS }, machine.dataDir);
  const installId = randomUUID();
  const register = ({ http }) =>
    http
      .post('/push/register')
      .set('X-Install-Id', installId)
      .send({ lines: ['TEST:R'] });
  const first = await machine.start(['serve']);
  const { data } = (await register(first).expect(200)).body;
  await first.stop('SIGKILL');

  const second = await machine.start(['serve']);
  // A token that the server had lost would be replaced by a new one.
  const again = await register(second).auth(data.pushToken, { type: 'bearer' });
  expect(again.body.data).toEqual(data);
});

test('a timetable killed as it is written leaves the old one or the new', async () => {
  const machine = newMachine();
  await importFeeds({ test: TWO_STOPS }, machine.dataDir);
  const folder = path.join(machine.dataDir, 'timetables');
  const feed = writeFeed({
    ...TWO_STOPS,
    trips: { later: 'A 09:15, B 09:40' },
  });
  const watcher = watch(folder);
  onTestFinished(() => watcher.close());
  const importing = machine.launch([
    'import',
    'gtfs',
    feed,
    '--network',
    'test',
  ]);
  await once(watcher, 'change');
  await importing.stop('SIGKILL');

  machine.write('data/timetables/test.timetable.1234567', 'half a timetable');
  machine.write('data/zones.json.7654321', '{"version":');
  for (const file of readdirSync(machine.dataDir, { recursive: true }))
    utimesSync(path.join(machine.dataDir, file), 0, 0);
  machine.write('data/car-parks.json.1111111', 'being written just now');
  const { data } = await machine.start(['serve']);
  const [journey] = await data('/trips?fromStop=A&toStop=B');
  expect([20, 25]).toContain(journey.durationMin);
  expect(readdirSync(folder)).toEqual(['test.timetable']);
  expect(
    readdirSync(machine.dataDir).filter(name => name.includes('json'))
  ).toEqual(['car-parks.json.1111111']);
});

test('places killed midway are not served, and can be imported again', async () => {
  const machine = newMachine();
  const places = (file, rows) => [
    ...['import', 'places'],
    machine.write(file, `name,latitude,longitude\n${rows.join('\n')}`),
  ];
  await machine.run(places('first.csv', ['Quandong Depot,-33.9,151.19']));
  const many = Array.from(
    { length: 200_000 },
    (_, i) => `Yarran Shed ${i},-33.8,151.1`
  );
  const importing = machine.launch(places('many.csv', many));
  // The progress bar appears once the first rows have been read.
  await once(importing.child.stderr, 'data');
  expect((await importing.stop('SIGKILL')).code).toBeNull();

  const { data } = await machine.start(['serve']);
  expect((await data('/places?q=quandong'))[0].kind).toBe('landmark');
  expect(await data('/places?q=yarran+shed')).toEqual([]);
  await machine.run(places('few.csv', many.slice(0, 1)));
  expect(await data('/places?q=yarran+shed')).toHaveLength(1);
});

test("a killed program's scratch folder is cleared, and a running one's is kept", async () => {
  const { start, launch, tmpDir } = newMachine();
  const provider = await openFakeProvider({
    '/v1/roads/static/loadingzones': () => new Promise(() => {}),
  });
  onTestFinished(provider.close);
  const syncing = launch(['sync'], provider.env);
  await expect.poll(() => provider.calls.length).toBe(1);
  await syncing.stop('SIGKILL');
  await (await start(['stand-in'])).stop('SIGKILL');
  expect(readdirSync(tmpDir)).toHaveLength(1);

  const running = [await start(['stand-in']), await start(['stand-in'])];
  expect(readdirSync(tmpDir)).toHaveLength(2);
  await Promise.all(running.map(server => server.stop()));
  expect(readdirSync(tmpDir)).toEqual([]);
});
