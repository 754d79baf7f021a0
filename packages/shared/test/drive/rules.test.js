// The rules for fuel, parking and rest areas.
import { expect, test } from 'vitest';
import {
  DAY,
  HOUR,
  MINUTE,
  carParkStatus,
  isFuelPriceLongUnchanged,
  isFuelPriceShown,
  rankFuelOffers,
  restAreaWarnings,
  toIso,
} from '../../src';

const NOW = Date.parse('2027-01-13T09:00:00+11:00');

const price = (centsPerLitre, seenAgo = 0, changedAgo = seenAgo) => ({
  fuelType: 'E10',
  centsPerLitre,
  lastUpdated: toIso(NOW - seenAgo),
  lastChanged: toIso(NOW - changedAgo),
});

test.each([
  [24 * HOUR, 24 * HOUR, true],
  [24 * HOUR + 1, 24 * HOUR + 1, false],
  [0, 179 * DAY, true],
  [0, 180 * DAY, false],
])(
  'a price seen %i ms and changed %i ms ago is shown: %s',
  (seen, changed, shown) => {
    expect(isFuelPriceShown(price(170, seen, changed), NOW)).toBe(shown);
  }
);

test('a price is flagged once it is unchanged for over 30 days', () => {
  expect(isFuelPriceLongUnchanged(price(170, 0, 30 * DAY), NOW)).toBe(false);
  expect(isFuelPriceLongUnchanged(price(170, 0, 30 * DAY + 1), NOW)).toBe(true);
});

test('offers run cheapest then nearest, and a hidden price is never the cheapest', () => {
  const stations = [
    { code: 'dear', distanceMetres: 10, prices: [price(180)] },
    { code: 'far', distanceMetres: 900, prices: [price(170)] },
    { code: 'old', distanceMetres: 5, prices: [price(100, 25 * HOUR)] },
    { code: 'near', distanceMetres: 100, prices: [price(170)] },
    {
      code: 'gas',
      distanceMetres: 1,
      prices: [{ ...price(90), fuelType: 'LPG' }],
    },
  ];
  expect(
    rankFuelOffers(stations, 'E10', NOW).map(offer => [
      offer.station.code,
      offer.isCheapest,
    ])
  ).toEqual([
    ['near', true],
    ['far', true],
    ['dear', false],
  ]);
});

test.each([
  [100, 5, 0, 0.95, []],
  [100, 4, 0, 0.96, ['Nearly full']],
  [100, 0, 15 * MINUTE, 1, ['Full']],
  [100, 0, 15 * MINUTE + 1, 1, ['Full', 'Not live']],
  [100, null, 0, null, ['Not live']],
  [null, 0, 0, null, ['Not live']],
])(
  '%s spaces, %s free, %i ms old',
  (totalSpots, freeSpots, age, occupancy, labels) => {
    expect(
      carParkStatus({ totalSpots, freeSpots, updatedAt: toIso(NOW - age) }, NOW)
    ).toEqual({
      occupancy,
      labels,
      isFull: labels.includes('Full'),
    });
  }
);

test('a rest area warns when it is closed or for heavy vehicles only', () => {
  expect(restAreaWarnings({ closed: true, heavyVehiclesOnly: true })).toEqual([
    'Closed',
    'Heavy vehicles only',
  ]);
  expect(restAreaWarnings({ closed: false, heavyVehiclesOnly: false })).toEqual(
    []
  );
});
