// Each importer, on a column under a heading that it does not know.
import { describe, expect, test } from 'vitest';
import { importCarParks } from '../../src/jobs/importCarParks';
import { importCorrections } from '../../src/jobs/importCorrections';
import { importPlaces } from '../../src/jobs/importPlaces';
import { importRestAreas } from '../../src/jobs/importRestAreas';
import { hasReferenceData, referenceFile, testJob } from '../support/testApi';
import { correct, fileOf, servedZone } from '../zones/zoneFiles';

const SIGHTING = 'loading-30,replaced,Loading Zone 6am-6pm Mon-Fri';

async function warningsOf(importFile, file) {
  const job = testJob();
  await importFile(file, job);
  return job.lines.filter(line => line.startsWith('Warning'));
}

test.each([
  ['dateseen', '"dateseen"'],
  ['Seen on', '"Seen on"'],
  ['', 'column 4'],
])(
  'an old sighting dated under "%s" does not undo a removal',
  async (heading, named) => {
    const job = testJob();
    await correct(job, 'loading-30,removed,,2027-01-05');
    const file = fileOf(
      `zone_id,effect,sign,${heading}\n${SIGHTING},2020-01-05`
    );
    await expect(importCorrections(file, job)).rejects.toThrow(
      `nothing is read from ${named}, and there is no column "date";`
    );
    expect(servedZone(job, 30)).toBeUndefined();
  }
);

test.each([
  [
    'Seen by',
    'source',
    importCorrections,
    `zone_id,effect,sign,date,Seen by\n${SIGHTING},,Sam`,
  ],
  [
    'Height',
    'Height_Res',
    importCarParks,
    'FRD_ID,Building_name_location,Height,Total_number_of_bays,Access_Lat,Access_Long,Last updated\nF1,Tower,2.1,94,-33.86,151.21,1/09/2016',
  ],
  [
    'status',
    'site_status',
    importRestAreas,
    'rest_area_number,rest_area_name,road_name,latitude,longitude,lga,status\n1,Gum Flat,HUME HWY,-34.1,150.8,Camden,',
  ],
  [
    'No',
    'number',
    importPlaces,
    'No,street,lat,lon\n5,Fig Street,-33.28,149.1',
  ],
])(
  '"%s" is named beside the absent "%s"',
  async (heading, column, importFile, text) => {
    expect(await warningsOf(importFile, fileOf(text))).toEqual([
      expect.stringMatching(
        `from "${heading}", and there is no column .*"${column}"`
      ),
    ]);
  }
);

test.each([
  `ZONE ID,Effect:,sign\n${SIGHTING}`,
  `zone_id,effect,sign,,\n${SIGHTING},,`,
])('with no unknown column, nothing is said (%#)', async text => {
  expect(await warningsOf(importCorrections, fileOf(text))).toEqual([]);
});

describe.skipIf(!hasReferenceData)(
  "a publisher's own file raises no warning",
  () => {
    test.each([
      ['drive/parking/offstreet-parking-cbd-2016.csv', importCarParks],
      ['drive/rest-areas/nsw-rest-areas-2025-11-18.csv', importRestAreas],
      ['drive/rest-areas/nsw-rest-areas-api-2019.csv', importRestAreas],
      ['places/nsw-poi-inner-sydney-2026.csv', importPlaces],
    ])('%s', async (name, importFile) => {
      expect(await warningsOf(importFile, referenceFile(name))).toEqual([]);
    });
  }
);
