// GET /lines.
import { expect, onTestFinished, test } from 'vitest';
import { openApi } from '../support/testApi';
import { T1, T4, openAlertsApi } from './alertsApi';

test('lines are found by number, place, operator or mode', async () => {
  const api = await openAlertsApi();
  const find = async q =>
    (await api.get('/lines', { q }).expect(200)).body.data;
  const ids = async q => (await find(q)).map(line => line.lineId);

  expect(await ids(undefined)).toEqual([T1, T4, 'Trains:T10']);
  expect(await ids('')).toEqual([T1, T4, 'Trains:T10']);
  expect(await ids(' t1 ')).toEqual([T1, 'Trains:T10']);
  expect(await ids('western line')).toEqual([T1]);
  expect(await ids('bus bondi')).toEqual(['2509:333', '2509:3330']);
  expect(await ids('%')).toEqual([]);
  expect(
    (await find('333')).map(line => [line.name, line.description])
  ).toEqual([
    ['333', 'Bondi Beach to City · Transdev'],
    ['333', 'Taree to Wingham · Eggins'],
    ['3330', 'Bondi Loop · Transdev'],
  ]);
  await api.get('/lines', { q: 'a'.repeat(201) }).expect(400);
});

test('with no timetable, it names the fix', async () => {
  const api = await openApi();
  onTestFinished(api.close);
  const { body } = await api.get('/lines', { q: 'T1' }).expect(503);
  expect(body.error.message).toContain('import gtfs');
});
