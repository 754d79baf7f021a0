// The rules and importers against real files, where those are at hand.
import { readFileSync, readdirSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import {
  DAY,
  distanceToZone,
  holidayOn,
  parseSign,
  proposalOf,
  zoneCentre,
} from '@sydney-transit/shared';
import { importCorrections } from '../../src/jobs/importCorrections';
import { importZones } from '../../src/jobs/importZones';
import { BUNDLED_CORRECTIONS } from '../../src/services/zones/zoneStore';
import { hasReferenceData, referenceFile, testJob } from '../support/testApi';
import { bundledKerb, listed, served } from './zoneFiles';

const real = name => referenceFile(`zones/${name}`);
const linesOf = name => readFileSync(real(name), 'utf8').trim().split(/\r?\n/);
const EDITION_2018 = 'tfnsw-loading-zones-2018.geojson';

describe.skipIf(!hasReferenceData)('real data', () => {
  test('the holidays of 2026 to 2028 are the statutory ones', () => {
    const found = [];
    for (let time = Date.UTC(2026, 0); time < Date.UTC(2029, 0); time += DAY) {
      const holiday = holidayOn(time / DAY);
      if (holiday)
        found.push(
          `${new Date(time).toISOString().slice(0, 10)},${holiday.name}`
        );
    }
    expect(found).toEqual(
      linesOf('nsw-public-holidays-2026-2028.csv').slice(1)
    );
  });

  test('every wording is read, but for one that depends on length', () => {
    const unread = linesOf('sign-wordings.txt').filter(
      sign => parseSign(sign).maxStayMin !== 30
    );
    expect(unread).toEqual(['Loading Zone - Vehicles under 9 metres Only']);
  });

  test('the bundled data is what its sources give', async () => {
    const job = testJob();
    await importZones(real(EDITION_2018), job);
    for (const name of ['corrections', 'corrections-2027-01', 'proposed-zones'])
      await importCorrections(real(`${name}.csv`), job);
    expect(
      readdirSync(job.dataDir).filter(name => name.endsWith('.json'))
    ).toEqual([]);
  });

  test('the other edition leaves every correction on its own kerb', async () => {
    const job = testJob();
    const original = served(job);
    await importZones(real('tfnsw-loadingzonedata-other-edition.json'), job);
    const zones = listed(job);
    let checked = 0;
    for (const { zoneId, effect, source } of BUNDLED_CORRECTIONS) {
      if (effect === 'proposed') continue;
      const centre = zoneCentre(bundledKerb(zoneId.replace('loading-', '')));
      const onKerb = zones.filter(zone => distanceToZone(zone, centre) === 0);
      if (effect === 'removed') expect(onKerb).toEqual([]);
      for (const { readings, notices } of onKerb) {
        expect([...readings, ...notices].map(fact => fact.source)).toContain(
          source
        );
        checked++;
      }
    }
    expect(zones).toHaveLength(266);
    expect(checked).toBeGreaterThan(85);
    for (const proposed of original.filter(proposalOf)) {
      const centre = zoneCentre(proposed);
      const onKerb = served(job).filter(
        zone =>
          zone.side === proposed.side && distanceToZone(zone, centre) === 0
      );
      expect(
        onKerb.map(({ readings }) => readings.map(({ text }) => text))
      ).toEqual([expect.arrayContaining([proposed.hours])]);
    }

    await importZones(real(EDITION_2018), job);
    expect(served(job)).toEqual(original);
  });
});
