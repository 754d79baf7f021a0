// A data folder that cannot be entered takes down only what needs it.
import { renameSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { hasTimetable } from '../../src/services/transit/timetables';
import { NETWORK } from '../alerts/alertsApi';
import { importFeeds } from '../support/gtfs';
import { scratchDir } from '../support/scratch';
import { openApi, testJob } from '../support/testApi';
import { correct } from '../zones/zoneFiles';

/** A link to itself stops root too, which permissions do not. */
const block = folder => symlinkSync(folder, folder);
const dataOf = async (api, url) => (await api.get(url).expect(200)).body.data;

test.each([
  ['a file', folder => writeFileSync(folder, ''), 'ENOTDIR'],
  ['out of reach', block, 'ELOOP'],
])(
  'a server starts on a folder that is %s, and says so',
  async (_, spoil, cause) => {
    const dataDir = path.join(scratchDir(), 'data');
    spoil(dataDir);
    const api = await openApi({ dataDir });
    onTestFinished(api.close);
    expect(await dataOf(api, '/loading-zones')).toHaveLength(318);
    expect(await dataOf(api, '/places?q=pitt')).not.toEqual([]);
    const [problem] = (await dataOf(api, '/health')).problems;
    expect(problem).toMatch(new RegExp(`^The data folder .*${cause}.*--data`));
    expect(api.notes[0]).toBe(problem);
  }
);

test('a running server keeps what it holds while its folder is out of reach', async () => {
  const dataDir = path.join(scratchDir(), 'data');
  await importFeeds({ test: NETWORK }, dataDir);
  await correct(testJob({ dataDir }), 'loading-1,removed');
  const api = await openApi({ dataDir });
  onTestFinished(api.close);
  const problems = async () => (await dataOf(api, '/health')).problems.join();

  renameSync(dataDir, `${dataDir}-away`);
  block(dataDir);
  await expect.poll(problems).toContain('Loading the timetables failed');
  expect(await dataOf(api, '/loading-zones')).toHaveLength(317);
  expect(await dataOf(api, '/stops?q=chatswood')).toHaveLength(1);
  expect(await dataOf(api, '/places?q=pitt')).not.toEqual([]);
  // Or `start` would choose sample data.
  expect(hasTimetable(dataDir)).toBe(true);

  rmSync(dataDir);
  renameSync(`${dataDir}-away`, dataDir);
  api.clock.advance(60_000);
  await expect.poll(problems).toBe('');
});
