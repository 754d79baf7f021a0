// Seeded damage to each input: it is read soundly or refused, and nothing else.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { InputError } from '../../src/services/errors';
import { readFuelCheckPrices } from '../../src/services/drive/fuelCheckPrices';
import { stationRecordSchema } from '../../src/services/drive/fuelStore';
import { readCarParkCounts } from '../../src/services/drive/carParkCounts';
import { carParkSchema, readGarages } from '../../src/services/drive/garages';
import { readRestAreas } from '../../src/services/drive/restAreaFile';
import { restAreaRecordSchema } from '../../src/services/drive/restAreaStore';
import { sampleCarParkCounts } from '../../src/standIn/sampleCarParks';
import { sampleFuelPrices } from '../../src/standIn/sampleFuel';
import { scratchDir } from '../support/scratch';
import { WEDNESDAY_NINE } from '../support/testApi';

const NOW = Date.parse(WEDNESDAY_NINE);
const ROUNDS = 200;
const PIECES = [
  '',
  '-',
  '0',
  '99999999999',
  '1e999',
  '.',
  ',',
  '"',
  '\n',
  'null',
  'é',
  '/',
];

function* damagedCopies(text) {
  let seed = 6;
  const below = limit => (seed = (seed * 48_271) % 2_147_483_647) % limit;
  for (let round = 0; round < ROUNDS; round += 1) {
    const at = below(text.length);
    yield Buffer.from(
      text.slice(0, at) +
        PIECES[below(PIECES.length)] +
        text.slice(at + below(3))
    );
  }
}

const fromFile = read => bytes => {
  const file = path.join(scratchDir(), 'input.csv');
  writeFileSync(file, bytes);
  return read(file, () => {});
};

test.each([
  [
    'fuel prices',
    sampleFuelPrices(NOW),
    bytes => readFuelCheckPrices(bytes, NOW),
    stationRecordSchema,
    Error,
  ],
  [
    'car park counts',
    sampleCarParkCounts(NOW, {}),
    bytes => readCarParkCounts(bytes, NOW),
    carParkSchema,
    Error,
  ],
  [
    'garages',
    'FRD_ID,Building_name_location,Height_Res,Total_number_of_bays,Access_Lat,Access_Long,Last updated\n' +
      'F1,Tower,2.1,94,-33.86,151.21,1/09/2016\nF2,Quay,1.9,,-33.87,151.2,2016-09-01\n',
    fromFile(readGarages),
    carParkSchema,
    InputError,
  ],
  [
    'rest areas',
    'rest_area_number,rest_area_name,road_name,latitude,longitude,toilets,bbq\n' +
      '1,Gum Flat,HUME HWY,-34.1,150.8,2,TRUE\n2,,Putty Road,-32.7,150.9,0,\n',
    fromFile(readRestAreas),
    restAreaRecordSchema,
    InputError,
  ],
])('%s', async (_name, sample, read, schema, refusal) => {
  let refused = 0;
  for (const bytes of damagedCopies(sample.toString())) {
    let rows = [];
    try {
      rows = await read(bytes);
    } catch (error) {
      expect(error).toBeInstanceOf(refusal);
      refused += 1;
    }
    for (const row of rows) schema.parse(row);
  }
  expect(refused).toBeGreaterThan(0);
  expect(refused).toBeLessThan(ROUNDS);
});
