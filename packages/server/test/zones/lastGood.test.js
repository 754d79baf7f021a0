// A damaged zone file does not bring back zones that are gone.
import { rmSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { importZones } from '../../src/jobs/importZones';
import { openApi, testJob } from '../support/testApi';
import { correct, esriFeature, served, zonesFile } from './zoneFiles';

const importOneZone = job => importZones(zonesFile(esriFeature(1)), job);
const removeZone = job => correct(job, 'loading-1,removed');
const damage = (job, name) => truncateSync(path.join(job.dataDir, name), 40);

async function serve({ dataDir }) {
  const api = await openApi({ dataDir });
  onTestFinished(api.close);
  return async url => (await api.get(url)).body;
}

test.each([
  ['zonesCorrections', removeZone],
  ['zones', importOneZone],
])(
  'a server that starts on a damaged %s.json uses the last good copy',
  async (name, change) => {
    const job = testJob();
    await change(job);
    const zones = served(job);
    damage(job, `${name}.json`);
    const get = await serve(job);
    const { data, meta } = await get('/loading-zones');
    expect(data.map(({ id }) => id)).toEqual(zones.map(({ id }) => id));
    expect(meta.notices).toBeUndefined();
    expect((await get('/health')).data.problems.join()).toContain(
      `${name}.last-good.json`
    );
  }
);

test('with no good copy, every reply says that the corrections could not be read', async () => {
  const job = testJob();
  await removeZone(job);
  damage(job, 'zonesCorrections.json');
  rmSync(path.join(job.dataDir, 'zonesCorrections.last-good.json'), {
    force: true,
  });
  const get = await serve(job);
  for (const query of ['', '?vehicle=goodsVehicle', '?near=-33.87,151.207'])
    expect((await get(`/loading-zones${query}`)).meta.notices[0]).toMatch(
      /corrections .*could not be read/
    );
  rmSync(path.join(job.dataDir, 'zonesCorrections.json'));
  expect((await get('/loading-zones')).meta.notices).toBeUndefined();
});

test('importing the same edition again mends its damaged file', async () => {
  const job = testJob();
  await importOneZone(job);
  const zones = served(job);
  damage(job, 'zones.json');
  await importOneZone(job);
  expect(served(job)).toEqual(zones);
});
