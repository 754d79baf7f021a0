// Whole servers, each with its own data folder, on one real Redis.
import {
  cpSync,
  existsSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@sydney-transit/shared';
import { expect, onTestFinished, test, vi } from 'vitest';
import { syncDaily } from '../../src/jobs/sync';
import { hashOf } from '../../src/services/alerts/registrations';
import { ALL_ALERTS_PATH } from '../../src/services/providers/networks';
import { networkPath } from '../../src/services/transit/networkFiles';
import { writeAlerts } from '../../src/standIn/alertWriter';
import { NETWORK, T1, notice, phoneOn } from '../alerts/alertsApi';
import { openFakeProvider } from '../support/fakeProvider';
import { importFeeds } from '../support/gtfs';
import { startRedis } from '../support/redisServer';
import { scratchDir } from '../support/scratch';
import { openApi, testClock, testJob } from '../support/testApi';
import { correct } from '../zones/zoneFiles';

const SIGN = 'Loading Zone 15 mins 7am-7pm Mon-Fri';

async function openCluster(answers = {}) {
  const redis = await startRedis();
  const clock = testClock();
  const provider = await openFakeProvider(answers);
  onTestFinished(provider.close);
  const setAlerts = (...titles) =>
    provider.answer(
      ALL_ALERTS_PATH,
      writeAlerts(
        clock.now(),
        titles.map(title => notice(title))
      )
    );
  setAlerts();

  async function open({ env, dataDir } = {}) {
    const api = await openApi({
      clock,
      dataDir,
      env: { ...redis.env, ...provider.env, ...env },
    });
    let closing;
    const close = () => (closing ??= api.close());
    onTestFinished(close);
    return { ...api, close };
  }
  /** A minute passes for the servers and for Redis, and the feed holds these. */
  async function publish(...titles) {
    setAlerts(...titles);
    await redis.expire('*:feed:*');
    clock.advance(MINUTE);
  }
  return { redis, provider, open, publish };
}

const dataOf = async (api, url) => (await api.get(url)).body.data;
const textOf = (api, name) =>
  readFileSync(path.join(api.dataDir, name), 'utf8');
const share = async (...apis) => {
  for (const api of apis) await api.backend.shareFiles();
};

test('replicas make one call between them, for a feed, a failure or fuel', async () => {
  const fuel = '/FuelPriceCheck/v1/fuel/prices';
  const signIn = '/oauth/client_credential/accesstoken';
  const carParks = '/v1/carpark/full-list';
  const { provider, open } = await openCluster({
    [carParks]: { status: 503 },
    [signIn]: '{"access_token":"t","expires_in":43199}',
    [fuel]: JSON.stringify({
      stations: [
        {
          code: '1',
          brand: 'B',
          name: 'N',
          address: 'A',
          location: { latitude: -33.87, longitude: 151.2 },
        },
      ],
      prices: [
        {
          stationcode: '1',
          fueltype: 'E10',
          price: 170.9,
          lastupdated: '12/01/2027 20:00:00',
        },
      ],
    }),
  });
  const apis = await Promise.all(
    [1, 2, 3].map(() => open({ env: provider.fuelEnv }))
  );
  await Promise.all(
    apis.map(async api => {
      await api.get('/parking');
      await expect.poll(() => dataOf(api, '/alerts')).toEqual([]);
      await expect
        .poll(() => dataOf(api, '/fuel?near=-33.87,151.2&fuelType=E10'))
        .toHaveLength(1);
      await expect
        .poll(async () => (await dataOf(api, '/health')).feeds.carParks.failure)
        .toBe('the provider answered 503');
    })
  );
  expect(provider.calls.map(call => call.path).sort()).toEqual(
    [ALL_ALERTS_PATH, carParks, fuel, signIn].sort()
  );
});

test('an install has one allowance, whichever replica it calls', async () => {
  const { open } = await openCluster();
  const env = { RATE_LIMIT_PER_MINUTE: '2' };
  const [a, b] = [await open({ env }), await open({ env })];
  const statuses = [];
  for (const api of [a, b, a])
    statuses.push(
      (await api.get('/loading-zones').set('X-Install-Id', a.installId)).status
    );
  expect(statuses).toEqual([200, 200, 429]);
});

test('a poll may land anywhere, gets each alert once, and is ended by deleting elsewhere', async () => {
  const { redis, open, publish } = await openCluster();
  const a = await open({ dataDir: await importFeeds({ test: NETWORK }) });
  const [b, c] = [await open(), await open()];
  const proxy = { url: a.url };
  const phone = await phoneOn(proxy).follow(T1);
  const titles = [];
  for (const api of [b, a, c]) {
    proxy.url = api.url;
    const waiting = phone.nextTitles();
    titles.push(`Alert ${titles.length}`);
    await publish(...titles);
    expect(await waiting).toEqual(titles.slice(-1));
    if (api === a) await a.close();
  }

  expect(await redis.contents()).toContain(hashOf(phone.id));
  const waiting = phone.poll();
  proxy.url = b.url;
  expect((await phone.unregister()).status).toBe(204);
  expect((await waiting).status).toBe(401);
  const left = await redis.contents();
  for (const trace of [phone.id, phone.token])
    expect([left.includes(trace), left.includes(hashOf(trace))]).toEqual([
      false,
      false,
    ]);
});

test("a lone server's registrations and cursors carry over, and only once", async () => {
  const { open, publish } = await openCluster();
  const dataDir = await importFeeds({ test: NETWORK });
  const alone = await open({ dataDir, env: { REDIS_URL: '' } });
  const proxy = { url: alone.url };
  const phone = await phoneOn(proxy).follow(T1);
  await publish('Before');
  expect(await phone.nextTitles()).toEqual(['Before']);
  await alone.close();
  const copy = scratchDir();
  cpSync(dataDir, copy, { recursive: true });

  proxy.url = (await open()).url;
  await open({ dataDir });
  expect(existsSync(path.join(dataDir, 'relay.sqlite'))).toBe(false);
  await publish('Before', 'After');
  expect(await phone.nextTitles()).toEqual(['After']);

  await phone.unregister();
  await open({ dataDir: copy });
  expect((await phone.poll()).status).toBe(401);
});

test('corrections imported on two replicas at once reach all, and can be undone', async () => {
  const { open } = await openCluster();
  const apis = [await open(), await open(), await open()];
  const [a, b] = apis;
  const corrected = async api =>
    (await dataOf(api, '/loading-zones'))
      .filter(zone => zone.hours === SIGN)
      .map(zone => zone.id);
  const report = (api, id) =>
    correct(testJob(api), `${id},replaced,${SIGN},2027-01-05,Visit`);

  await Promise.all([report(a, 'loading-22'), report(b, 'loading-3')]);
  await share(...apis, ...apis);
  for (const api of apis)
    expect((await corrected(api)).sort()).toEqual(['loading-22', 'loading-3']);

  rmSync(path.join(b.dataDir, 'zonesCorrections.json'));
  await report(b, 'loading-1');
  await share(b, ...apis, ...apis);
  for (const api of apis) expect(await corrected(api)).toEqual(['loading-1']);
  expect(textOf(a, 'zonesCorrections.json.deleted')).toContain('loading-22');
});

test('corrections deleted on one replica go out of use, but the others keep a copy', async () => {
  const { open } = await openCluster();
  const [a, b] = [await open(), await open()];
  await correct(testJob(a), 'loading-1,removed');
  await share(a, b);
  const corrections = textOf(a, 'zonesCorrections.json');
  rmSync(path.join(b.dataDir, 'zonesCorrections.json'));
  await share(b, a);
  expect(await dataOf(a, '/loading-zones')).toHaveLength(318);
  expect(textOf(a, 'zonesCorrections.json.deleted')).toBe(corrections);
});

test.each([
  ['removed', ({ dataDir }) => rmSync(dataDir, { recursive: true })],
  [
    'emptied slowly',
    async ({ dataDir, backend }) => {
      rmSync(path.join(dataDir, 'zonesCorrections.json'));
      void backend.shareFiles();
      await sleep(200);
      for (const name of readdirSync(dataDir))
        rmSync(path.join(dataDir, name), { recursive: true });
    },
  ],
])('a running replica whose folder is %s is filled again', async (_, lose) => {
  const { open } = await openCluster();
  const a = await open({ dataDir: await importFeeds({ test: NETWORK }) });
  await correct(testJob(a), 'loading-1,removed');
  await share(a);
  const b = await open();
  await lose(b);
  await share(b, a, b);
  for (const api of [a, b]) {
    expect(await dataOf(api, '/loading-zones')).toHaveLength(317);
    expect(existsSync(networkPath(api.dataDir, 'test'))).toBe(true);
  }
});

test('a Redis that is too full to write to is named in /health, until it has room', async () => {
  const { redis, open } = await openCluster();
  const api = await open();
  const health = () => dataOf(api, '/health');
  await redis.client.config('SET', 'maxmemory', 1);
  await expect.poll(health).toMatchObject({
    redis: 'down',
    problems: [expect.stringMatching(/^Redis refuses writes .*maxmemory/)],
  });
  await redis.client.config('SET', 'maxmemory', 0);
  await expect.poll(health).toMatchObject({ redis: 'up', problems: [] });
});

test('a timetable is passed on, and so is its deletion, but damage is mended', async () => {
  const { open } = await openCluster();
  const [a, b] = [await open(), await open()];
  const [own, theirs] = [a, b].map(api =>
    networkPath(api.dataDir, 'buses/GSBC001')
  );
  await importFeeds({ 'buses/GSBC001': NETWORK }, a.dataDir);
  await share(a, b);
  await expect.poll(() => dataOf(b, '/stops?q=chatswood')).toHaveLength(1);

  const bytes = readFileSync(own);
  truncateSync(theirs, 100);
  await share(b, a);
  expect([readFileSync(own), readFileSync(theirs)]).toEqual([bytes, bytes]);
  expect(readFileSync(`${theirs}.damaged`)).toHaveLength(100);

  rmSync(theirs);
  await share(b, a);
  expect(existsSync(own)).toBe(false);
});

test('a copy that was recorded as whole, but is not, is fetched again at start-up', async () => {
  const { open } = await openCluster();
  const a = await open({ dataDir: await importFeeds({ test: NETWORK }) });
  const b = await open();
  await b.close();
  const copy = networkPath(b.dataDir, 'test');
  truncateSync(copy, 100);
  const { ino, mtimeMs } = statSync(copy);
  const record = path.join(b.dataDir, 'replica.json');
  const agreed = JSON.parse(readFileSync(record));
  agreed.content['timetables/test.timetable'].stamp = `${ino} ${mtimeMs} 100`;
  writeFileSync(record, JSON.stringify(agreed));

  await open({ dataDir: b.dataDir });
  expect(readFileSync(copy)).toEqual(
    readFileSync(networkPath(a.dataDir, 'test'))
  );
});

test('one replica syncs at a time, and another takes over when it goes', async () => {
  const zones = '/v1/roads/static/loadingzones';
  const { provider, open } = await openCluster({
    [zones]: () => new Promise(() => {}),
  });
  const [a, b] = [await open(), await open()];
  const startSyncing = api => syncDaily(api, api.backend);
  const stopFirst = startSyncing(a);
  await expect.poll(() => provider.callsTo(zones)).toHaveLength(1);
  // A replica's first step, once it has the turn, is to catch up on files.
  const catchUp = vi.fn();
  await syncDaily(b, { ...b.backend, shareFiles: catchUp })();
  expect(catchUp).not.toHaveBeenCalled();

  await stopFirst();
  onTestFinished(startSyncing(b));
  await expect.poll(() => provider.callsTo(zones)).toHaveLength(2);
});

test('with Redis down, what needs no provider answers, no provider is called, and all returns with it', async () => {
  const { redis, provider, open, publish } = await openCluster();
  const dataDir = await importFeeds({ metro: NETWORK });
  const env = { RATE_LIMIT_PER_MINUTE: '300' };
  const running = await open({ dataDir, env });
  await expect.poll(() => dataOf(running, '/alerts')).toEqual([]);
  await publish('During');
  await redis.stop();
  const callsBefore = provider.calls.length;
  const startedSince = await open({
    dataDir: await importFeeds({ metro: NETWORK }),
    env,
  });

  for (const api of [running, startedSince]) {
    for (const url of [
      '/loading-zones',
      '/places?q=pitt',
      '/stops?q=chatswood',
      '/departures?stopId=central16',
      '/trips?fromStop=central16&toStop=chatswood',
    ])
      expect((await dataOf(api, url)).length, url).toBeGreaterThan(0);
    expect((await phoneOn(api).register([T1])).error.code).toBe(
      'storage_unavailable'
    );
    expect(await dataOf(api, '/health')).toMatchObject({
      redis: 'down',
      problems: [expect.stringContaining('REDIS_URL')],
    });
  }
  expect(provider.calls).toHaveLength(callsBefore);

  await redis.start();
  await expect
    .poll(async () => (await dataOf(running, '/health')).redis)
    .toBe('up');
  await publish('After');
  await expect
    .poll(() => dataOf(running, '/alerts'))
    .toMatchObject([{ title: 'After' }]);
  const { quota } = await dataOf(running, '/health');
  expect(quota.used).toBe(provider.calls.length);
});
