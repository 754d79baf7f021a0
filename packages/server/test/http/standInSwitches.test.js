// POST /stand-in/switches.
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openApi } from '../support/testApi';

let api;
beforeAll(async () => void (api = await openApi({ standIn: true })));
afterAll(() => api.close());

const set = switches => api.post('/stand-in/switches', switches);

test('a switch that is not named stays as it is', async () => {
  await set({ fullCarPark: true });
  expect((await set({ delayMs: 1 })).body.data).toEqual({
    delayMs: 1,
    error: false,
    staleVehicles: false,
    fullCarPark: true,
  });
});

test('error fails the calls of the app, until it is turned off', async () => {
  await set({ error: true });
  const { body } = await api.get('/lines').expect(503);
  expect(body.error.code).toBe('provider_unavailable');
  await api.get('/health').expect(200);
  await set({ error: false });
  await api.get('/lines').expect(200);
});

test.each([{ eror: true }, { delayMs: 60_001 }, { error: 'yes' }])(
  '%o is refused',
  async switches => {
    expect((await set(switches)).status).toBe(400);
  }
);
