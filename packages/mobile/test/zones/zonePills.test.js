import {
  METRES_PER_DEGREE,
  SYDNEY_CENTRE,
  boundsAround,
  metresPerDegreeOfLongitude,
} from '@sydney-transit/shared';
import { zonesWithPills } from '../../src/screens/zones/map/zonePills';

const { lat, lon } = SYDNEY_CENTRE;

/** Each zone is `[east, north]` in metres from the middle of a map 400 m across. */
function pillsAmong(
  places,
  { scale = 1, selected = null, featured = [] } = {}
) {
  const zones = Object.entries(places).map(([id, [east, north]]) => ({
    id,
    polygon: [
      [
        lat + north / METRES_PER_DEGREE,
        lon + east / metresPerDegreeOfLongitude(lat),
      ],
    ],
  }));
  const view = {
    bounds: boundsAround(SYDNEY_CENTRE, 200),
    metresPerPoint: scale,
  };
  return [...zonesWithPills(zones, view, selected, featured)];
}

test('a pill never stands over the next kerb up the street', () => {
  expect(
    pillsAmong({ south: [0, 0], north: [0, 25] }, { featured: ['south'] })
  ).toEqual(['north']);
});

test('of two side by side, the selected or featured one gets the pill', () => {
  const pair = { west: [0, 0], east: [40, 0] };
  expect(pillsAmong(pair)).toEqual(['west']);
  expect(pillsAmong(pair, { featured: ['east'] })).toEqual(['east']);
  expect(pillsAmong(pair, { featured: ['west'], selected: 'east' })).toEqual([
    'east',
  ]);
});

test("none is cut by the screen's edge, and from higher only the featured have one", () => {
  const spread = { middle: [0, 0], below: [0, -150], edge: [190, 0] };
  expect(pillsAmong(spread)).toEqual(['middle', 'below']);
  expect(pillsAmong(spread, { scale: 2, featured: ['below'] })).toEqual([
    'below',
  ]);
});
