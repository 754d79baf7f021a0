// POST /stand-in/alerts, and the sample alerts.
import { expect, onTestFinished, test } from 'vitest';
import { WEDNESDAY_NINE, openApi } from '../support/testApi';
import { phoneOn } from './alertsApi';

async function openSample() {
  const api = await openApi({ standIn: true });
  onTestFinished(api.close);
  const [{ lineId }] = (await api.get('/lines', { q: 'T1' })).body.data;
  const alert = {
    id: 'posted',
    severity: 'severe',
    lines: [lineId],
    title: 'Trains have stopped',
    body: 'Use a bus.',
    activeFrom: WEDNESDAY_NINE,
    cause: 'delay',
  };
  return { api, lineId, alert };
}

test('a posted alert is listed, and sent once to followers alone', async () => {
  const { api, lineId, alert } = await openSample();
  const phone = await phoneOn(api).follow(lineId);
  const waiting = phone.nextTitles();
  await api.post('/stand-in/alerts', alert).expect(200);
  expect(await waiting).toEqual([alert.title]);

  await api.post('/stand-in/alerts', { ...alert, body: 'Walk.' });
  await api.post('/stand-in/alerts', { ...alert, id: 'other', lines: ['x'] });
  await api.post('/stand-in/alerts', { ...alert, id: 'last', title: 'Last' });
  expect(await phone.nextTitles()).toEqual(['Last']);

  const { body } = await api.get('/alerts', { lines: lineId });
  expect(body.meta.source).toBe('sample');
  expect(body.data.filter(({ id }) => id === 'posted')).toMatchObject([
    { body: 'Walk.', lineNames: ['T1'], activeTo: null },
  ]);
});

test('a bad alert is refused by field', async () => {
  const { api, alert } = await openSample();
  const faults = { severity: 'huge', id: '', activeTo: '2020-01-01T00:00:00Z' };
  for (const [field, value] of Object.entries(faults)) {
    const reply = api.post('/stand-in/alerts', { ...alert, [field]: value });
    expect((await reply.expect(400)).body.error.message).toContain(field);
  }
});

test('the sample alerts name sample lines, at every severity', async () => {
  const { api } = await openSample();
  const { data } = (await api.get('/alerts')).body;
  expect(data.filter(alert => alert.lines.length === 0)).toEqual([]);
  expect(new Set(data.map(alert => alert.severity)).size).toBe(3);
});
