// POST /push/register.
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { DAY } from '@sydney-transit/shared';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MAX_RECORDS } from '../../src/services/alerts/registrations';
import { RelayTables } from '../../src/services/alerts/relayTables';
import { importFeeds } from '../support/gtfs';
import { openApi } from '../support/testApi';
import {
  NETWORK,
  T1,
  T4,
  feedOfLines,
  notice,
  openAlertsApi,
  phoneOn,
} from './alertsApi';

async function openRelay(env, feed = NETWORK) {
  const dataDir = await importFeeds({ test: feed });
  const api = await openApi({ env, dataDir });
  onTestFinished(api.close);
  return api;
}

test('a token is replaced until it is used, and is needed from then on', async () => {
  const phone = phoneOn(await openRelay());
  const lost = (await phone.register([T1])).data.pushToken;
  await phone.follow(T1);
  expect(phone.token).not.toBe(lost);
  expect((await phone.poll({ token: lost })).status).toBe(401);

  expect((await phone.register([T4])).data.pushToken).toBe(phone.token);
  for (const token of [null, lost]) {
    expect(await phone.register([T1], { token })).toMatchObject({
      status: 401,
      error: { code: 'unauthorised' },
    });
  }
});

test('a registration is dropped after 90 days without use', async () => {
  const api = await openRelay();
  const phone = await phoneOn(api).follow(T1);
  for (const days of [0, 90, 90]) {
    api.clock.advance(days * DAY);
    expect((await phone.register([T1])).data.pushToken).toBe(phone.token);
  }
  api.clock.advance(91 * DAY);
  expect((await phone.poll()).status).toBe(401);
  const fresh = await phone.register([T1], { token: null });
  expect(fresh.status).toBe(200);
});

test('a bad list of lines is refused by name', async () => {
  const api = await openRelay();
  const tooMany = Array.from({ length: 51 }, (_, i) => `a:${i}`);
  for (const lines of [undefined, 'T1', [1], [''], tooMany]) {
    const { body } = await api.post('/push/register', { lines }).expect(400);
    expect(body.error.message).toMatch(/^lines: /);
  }
  await api.post('/push/register', { lines: ["'); --", T1, T1] }).expect(200);
});

test('a line may be given as /lines gives it', async () => {
  const phone = phoneOn(await openRelay());
  const reply = await phone.register([{ lineId: T1, name: 'T1' }, T4]);
  expect(reply.status).toBe(200);
});

test('lines that the timetable lacks are named in the reply, and not stored', async () => {
  const api = await openAlertsApi();
  const phone = phoneOn(api);
  const { data } = await phone.register(['invented', T1]);
  expect(data.unknownLines).toEqual(['invented']);
  phone.token = data.pushToken;
  await api.publish([notice('New')]);
  expect(await phone.nextTitles()).toEqual(['New']);
  await api.restart();
  const file = readFileSync(path.join(api.dataDir, 'relay.sqlite'));
  expect([file.includes(T1), file.includes('invented')]).toEqual([true, false]);
});

test('with no timetable, a new line is refused for now, and those followed are kept', async () => {
  const api = await openAlertsApi();
  const phone = await phoneOn(api).follow(T1);
  await api.restart(() =>
    rmSync(path.join(api.dataDir, 'timetables'), { recursive: true })
  );
  expect(await phone.register([T1, T4])).toMatchObject({
    status: 503,
    error: { code: 'not_configured' },
  });
  expect((await phone.register([T1])).data.unknownLines).toEqual([]);
  // The app registers no lines to win back a lost token, and so delete its data.
  expect((await phoneOn(api).register([])).status).toBe(200);
});

test('an address may add only so many lines an hour, but may always keep its own', async () => {
  const routes = Array.from({ length: 50 }, (_, i) => `R${i}`);
  const api = await openRelay(
    { RATE_LIMIT_PER_MINUTE: '3' },
    feedOfLines(routes)
  );
  const lines = routes.map(route => `TEST:${route}`);
  const phone = await phoneOn(api).follow(...lines);
  await phoneOn(api).follow(...lines);
  expect((await phoneOn(api).register(lines)).error.code).toBe('rate_limited');
  expect((await phone.register(lines)).status).toBe(200);
});

test('a full relay takes no more until a registration is deleted', async () => {
  vi.spyOn(RelayTables.prototype, 'size').mockReturnValueOnce(MAX_RECORDS - 3);
  const api = await openRelay();
  const first = await phoneOn(api).follow(T1);
  expect((await phoneOn(api).register([T1])).error.code).toBe('busy');
  await first.unregister();
  expect((await phoneOn(api).register([T1])).status).toBe(200);
});
