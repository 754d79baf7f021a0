// POST /push/register.
import { DAY } from '@sydney-transit/shared';
import { expect, onTestFinished, test } from 'vitest';
import { openApi } from '../support/testApi';
import { T1, T4, phoneOn } from './alertsApi';

async function openRelay() {
  const api = await openApi();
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
