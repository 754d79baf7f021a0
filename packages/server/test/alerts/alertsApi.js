// The real backend over a small timetable and a provider whose alerts a test sets.
import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, toIso } from '@sydney-transit/shared';
import { expect, onTestFinished } from 'vitest';
import { ALL_ALERTS_PATH } from '../../src/services/providers/networks';
import { writeAlerts } from '../../src/standIn/alertWriter';
import { openFakeProvider } from '../support/fakeProvider';
import { importFeeds } from '../support/gtfs';
import { WEDNESDAY_NINE, openApi, testClock } from '../support/testApi';

export const NINE = Date.parse(WEDNESDAY_NINE);
export const T1 = 'Trains:T1';
export const T4 = 'Trains:T4';

const train = (name, longName) => ({ name, longName, type: 2 });
const bus = (agency, name, longName) => ({ agency, name, longName });
const routes = {
  NSN_1a: train('T1', 'North Shore Line'),
  WST_2c: train('T1', 'Western Line'),
  ESI_1a: train('T4', 'Eastern Suburbs Line'),
  XYZ_1a: train('T10', 'Bondi Line'),
  '2509_333': bus('2509', '333', 'Bondi Beach to City'),
  '2509_3330': bus('2509', '3330', 'Bondi Loop'),
  '2606_333': bus('2606', '333', 'Taree to Wingham'),
};

export const NETWORK = {
  agency: 'Trains',
  routes,
  stops: { central16: { parent: 'central' } },
  trips: Object.fromEntries(
    Object.keys(routes).map(route => [
      `${route}-trip`,
      { route, direction: 1, calls: 'central16 09:10, chatswood 09:30' },
    ])
  ),
  files: {
    'agency.txt': `agency_id,agency_name,agency_timezone
Trains,Sydney Trains,Australia/Sydney
2509,Transdev,Australia/Sydney
2606,Eggins,Australia/Sydney`,
  },
};

/** A feed whose lines are `TEST:` and each of these names. */
export const feedOfLines = names => ({
  trips: Object.fromEntries(
    names.map(route => [route, { route, calls: 'A 09:10, B 09:30' }])
  ),
});

/** An alert on T1 that began an hour before nine. */
export const notice = (title, more) => ({
  id: `entity ${title}`,
  title,
  about: [{ routeId: 'NSN_1a' }],
  periods: [{ from: NINE - HOUR }],
  ...more,
});

/** A phone that keeps its token and its cursor. `server.url` may change. */
export function phoneOn(server) {
  const phone = { id: randomUUID(), token: null, cursor: '' };
  phone.send = async (
    method,
    url,
    { body, signal, token = phone.token } = {}
  ) => {
    const reply = await fetch(server.url + url, {
      method,
      signal,
      body: body && JSON.stringify(body),
      headers: {
        'X-Install-Id': phone.id,
        ...(token && { Authorization: `Bearer ${token}` }),
      },
    });
    const { status } = reply;
    return { status, ...(status !== 204 && (await reply.json())) };
  };
  phone.register = (lines, options) =>
    phone.send('POST', '/push/register', { body: { lines }, ...options });
  phone.follow = async (...lines) => {
    phone.token = (await phone.register(lines)).data.pushToken;
    return phone;
  };
  phone.poll = options =>
    phone.send(
      'GET',
      `/push/${phone.id}/alerts?after=${phone.cursor}`,
      options
    );
  phone.nextTitles = async () => {
    const { data } = await phone.poll();
    phone.cursor = data.cursor;
    return data.alerts.map(alert => alert.title);
  };
  phone.unregister = options =>
    phone.send('DELETE', `/push/${phone.id}`, options);
  return phone;
}

/** Closes itself when the test ends. */
export async function openAlertsApi(alerts = []) {
  const clock = testClock();
  const dataDir = await importFeeds({ test: NETWORK });
  const provider = await openFakeProvider();
  const open = () => openApi({ dataDir, clock, env: provider.env });
  const setFeed = feed =>
    provider.answer(
      ALL_ALERTS_PATH,
      Array.isArray(feed) ? writeAlerts(clock.now(), feed) : feed
    );
  setFeed(alerts);

  const api = await open();
  onTestFinished(async () => {
    await api.close();
    provider.close();
  });
  return Object.assign(api, {
    provider,
    setFeed,
    list: async query =>
      (await api.get('/alerts', query).expect(200)).body.data,
    /** A minute passes, and the server reads these alerts. */
    async publish(next) {
      setFeed(next);
      clock.advance(MINUTE);
      await expect
        .poll(async () => (await api.get('/alerts')).body.meta?.updatedAt, {
          timeout: 20_000,
        })
        .toBe(toIso(clock.now()));
    },
    async restart(meanwhile) {
      await api.close();
      meanwhile?.();
      Object.assign(api, await open());
    },
  });
}
