// What a caller sends stays out of the log and of other replies, even on a fault.
import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import { listen } from '../../src/server';
import {
  TEST_KEY,
  TEST_SECRET,
  openFakeProvider,
} from '../support/fakeProvider';
import { importFeeds } from '../support/gtfs';
import { openApi, testContext } from '../support/testApi';

const POINT = '-33.871234,151.204321';

test('a fault is logged by its origin alone', async () => {
  const context = testContext();
  const broken = {
    method: 'get',
    path: '/broken',
    handle({ installId }) {
      throw new TypeError(`${POINT}\n    at 12 Quandong Street ${installId}`);
    },
  };
  const server = await listen(
    { context, endpoints: [broken], missingSetup: () => [], close() {} },
    '127.0.0.1',
    0
  );
  onTestFinished(server.close);
  await supertest(server.url)
    .get('/broken')
    .set('X-Install-Id', randomUUID())
    .expect(500, {
      error: { code: 'internal', message: 'The server failed on this call' },
    });
  expect(context.logged).toEqual([
    expect.stringMatching(/TypeError.*logs\.test\.js/),
  ]);
  expect(context.logged[0]).not.toMatch(/33\.87|Quandong/);
});

test('failing providers leave no position, text, id or key in the log', async () => {
  const echo = ({ headers }) => ({
    status: 500,
    body: JSON.stringify(headers),
  });
  const provider = await openFakeProvider(new Proxy({}, { get: () => echo }));
  onTestFinished(provider.close);
  const api = await openApi({
    dataDir: await importFeeds({ metro: { trips: { t: 'A 09:10, B 09:30' } } }),
    env: { ...provider.env, ...provider.fuelEnv },
  });
  onTestFinished(api.close);
  const replies = await Promise.all([
    ...['/fuel', '/parking', '/places', '/stops', '/alerts'].map(path =>
      api.get(path, { near: POINT, q: 'Quandong' })
    ),
    api.get('/trips', { from: POINT, toStop: 'B' }),
    api.get('/departures?stopId=A'),
    api.post('/push/register', { lines: ['Quandong'] }),
  ]);
  const health = (await api.get('/health')).text;
  const log = api.logged.join('');
  expect(log).toContain('Feed failed');
  for (const text of ['33.871', '151.204', 'Quandong', api.installId])
    expect(log + health).not.toContain(text);
  for (const key of [TEST_KEY, TEST_SECRET, btoa(`${TEST_KEY}:${TEST_SECRET}`)])
    expect(log + health + replies.map(({ text }) => text)).not.toContain(key);
});
