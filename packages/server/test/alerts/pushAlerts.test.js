// GET /push/{installId}/alerts. A last alert shows that nothing came before it.
import { DAY, HOUR, MINUTE, RELAY_HOLD_MS } from '@sydney-transit/shared';
import { expect, onTestFinished, test, vi } from 'vitest';
import { recordReading } from '../../src/services/alerts/alertLog';
import { FileRelayStore } from '../../src/services/alerts/fileRelayStore';
import { Relay } from '../../src/services/alerts/relay';
import { testContext } from '../support/testApi';
import { NINE, T1, T4, notice, openAlertsApi, phoneOn } from './alertsApi';

const onT4 = title => notice(title, { about: [{ routeId: 'ESI_1a' }] });

test('the feed is polled for followers alone, who hear only of their lines', async () => {
  const api = await openAlertsApi([notice('Backlog')]);
  expect(api.provider.calls).toEqual([]);
  const phone = await phoneOn(api).follow(T1);
  const waiting = phone.nextTitles();
  api.setFeed([notice('Backlog'), onT4('Elsewhere'), notice('New')]);
  api.clock.advance(MINUTE);
  expect(await waiting).toEqual(['New']);
});

test('an alert is sent once through repeats, edits, gaps and restarts', async () => {
  const api = await openAlertsApi();
  const phone = await phoneOn(api).follow(T1, T4);
  const repeats = (ids, more) =>
    ids.map(day =>
      notice('Works', {
        id: `${day}`,
        periods: [{ from: NINE + day * DAY }],
        ...more,
      })
    );
  await api.publish(repeats([1, 2, 3, 4, 5]));
  expect(await phone.nextTitles()).toEqual(['Works']);

  await api.publish(repeats([6, 7]));
  await api.publish([]);
  await api.restart();
  const about = [{ routeId: 'NSN_1a' }, { routeId: 'ESI_1a' }];
  await api.publish([
    ...repeats([7], { text: 'Edited', about }),
    notice('Last'),
  ]);
  expect(await phone.nextTitles()).toEqual(['Last']);
});

test('the same words on another day are news again', async () => {
  const api = await openAlertsApi();
  const phone = await phoneOn(api).follow(T1);
  await api.publish([notice('Delays', { id: 'monday' })]);
  expect(await phone.nextTitles()).toEqual(['Delays']);
  await api.publish([]);
  api.clock.advance(DAY);
  await api.publish([notice('Delays', { id: 'tuesday' })]);
  expect(await phone.nextTitles()).toEqual(['Delays']);
});

test('following another line brings none of its backlog and loses no news', async () => {
  const api = await openAlertsApi();
  const phone = await phoneOn(api).follow(T1);
  const standing = [notice('Missed'), onT4('Backlog')];
  await api.publish(standing);
  await phone.follow(T1, T4);
  await api.publish([...standing, onT4('Last')]);
  expect(await phone.nextTitles()).toEqual(['Missed', 'Last']);

  await phone.follow(T4);
  await api.publish([notice('Unfollowed'), onT4('Followed')]);
  expect(await phone.nextTitles()).toEqual(['Followed']);
});

test('following while the provider is down brings no backlog when it returns', async () => {
  const api = await openAlertsApi({ status: 503 });
  const phone = await phoneOn(api).follow(T1);
  api.clock.advance(HOUR);
  await api.publish([
    notice('Backlog'),
    notice('Planned', { periods: [{ from: NINE + DAY }] }),
    notice('Began since', { periods: [{ from: NINE + MINUTE }] }),
  ]);
  expect(await phone.nextTitles()).toEqual(['Began since']);
});

test('catching up leaves out what has ended or been withdrawn', async () => {
  const api = await openAlertsApi();
  const phone = await phoneOn(api).follow(T1);
  const brief = notice('Brief', { periods: [{ to: NINE + 5 * MINUTE }] });
  await api.publish([brief, notice('Withdrawn'), notice('Standing')]);
  await api.publish([brief, notice('Standing')]);
  api.clock.advance(4 * MINUTE);
  expect(await phone.nextTitles()).toEqual(['Standing']);
});

test("only the token's holder can read", async () => {
  const api = await openAlertsApi();
  const [phone, other] = [phoneOn(api), await phoneOn(api).follow(T1)];
  expect((await phone.poll({ token: other.token })).status).toBe(401);
  await phone.follow(T1);
  for (const token of [null, other.token])
    expect((await phone.poll({ token })).status).toBe(401);
  await api.get('/push/not-an-id/alerts').expect(400);
});

function openBareRelay() {
  const context = testContext();
  const store = new FileRelayStore(context.dataDir, context.clock);
  const relay = new Relay(store, context);
  vi.useFakeTimers();
  onTestFinished(() => (vi.useRealTimers(), store.close()));
  const drafts = [];
  return {
    async follow(installId, lineId) {
      const { pushToken: token } = await relay.register(
        { installId, token: null },
        { lineIds: [lineId], isKnown: () => true }
      );
      return (cursor, signal = new AbortController().signal) =>
        relay.poll({ installId, token }, cursor, signal);
    },
    async post(id, lineId) {
      // The polls just made reach their wait.
      await vi.advanceTimersByTimeAsync(0);
      drafts.push({
        keys: [id],
        summary: { id, lines: [lineId] },
        occurrences: [
          { periods: [{ from: NINE, to: Infinity }], subjects: [] },
        ],
      });
      await recordReading(store, { drafts, readAt: NINE, now: NINE });
    },
  };
}

const idsIn = ({ alerts }) => alerts.map(alert => alert.id);

test('no cursor means since registering, and an unknown one from now', async () => {
  const { follow, post } = openBareRelay();
  const poll = await follow('phone', T1);
  await post('first', T1);
  const batch = await poll();
  expect(idsIn(batch)).toEqual(['first']);
  const unknown = ['nonsense', '0', 'abc-0', `${batch.cursor}999`];
  const polls = unknown.map(cursor => poll(cursor));
  await post('second', T1);
  for (const later of await Promise.all(polls))
    expect(idsIn(later)).toEqual(['second']);
});

test('of 2,000 waiting polls, an alert wakes its own, and the rest end in 25 s', async () => {
  const { follow, post } = openBareRelay();
  const phones = await Promise.all(
    Array.from({ length: 2000 }, (_, i) =>
      follow(`phone ${i}`, i < 10 ? T4 : T1)
    )
  );
  const polls = phones.map(poll => poll());
  const hangUp = new AbortController();
  const abandoned = (await follow('leaver', T1))(undefined, hangUp.signal);
  await vi.advanceTimersByTimeAsync(0);
  hangUp.abort();
  await abandoned;
  await post('on T4', T4);
  expect((await Promise.all(polls.slice(0, 10))).flatMap(idsIn)).toHaveLength(
    10
  );
  expect(vi.getTimerCount()).toBe(1990);

  vi.advanceTimersByTime(RELAY_HOLD_MS);
  expect((await Promise.all(polls.slice(10))).flatMap(idsIn)).toEqual([]);
  expect(vi.getTimerCount()).toBe(0);
});
