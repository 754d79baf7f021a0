// Which zones get a marker, from any height.
import {
  SYDNEY_CENTRE,
  boundsAround,
  distanceMetres,
  zoneCentre,
} from '@sydney-transit/shared';
import { chooseMarkers } from '../../src/screens/zones/map/chooseMarkers';

const METRE = 1 / 111_195;
const zoneAt = (id, east, north) => ({
  id,
  polygon: [
    [SYDNEY_CENTRE.lat + north * METRE, SYDNEY_CENTRE.lon + east * METRE * 1.2],
  ],
});
/** 400 zones, 40 m apart. */
const GRID = Array.from({ length: 400 }, (_, index) =>
  zoneAt(
    `z${index}`,
    ((index % 20) - 10) * 40,
    (Math.floor(index / 20) - 10) * 40
  )
);
const viewAt = metresPerPoint => ({
  bounds: boundsAround(SYDNEY_CENTRE, 195 * metresPerPoint),
  metresPerPoint,
});

test.each([0.3, 1, 2, 4, 10])(
  'at %d m to a point there are at most 52, however many are numbered',
  scale => {
    for (const numbered of [0, 5, 400]) {
      const ids = GRID.slice(0, numbered).map(({ id }) => id);
      const { pills, arrows, symbols } = chooseMarkers(
        GRID,
        viewAt(scale),
        ids
      );
      const count = pills.size + arrows.size + symbols.size;
      expect(count).toBeGreaterThan(5);
      expect(count).toBeLessThanOrEqual(52);
    }
  }
);

test('from above, no part of the CBD is left without a symbol', () => {
  const { symbols } = chooseMarkers(GRID, viewAt(4), []);
  const marked = GRID.filter(({ id }) => symbols.has(id)).map(zoneCentre);
  for (const centre of GRID.map(zoneCentre))
    expect(
      Math.min(...marked.map(point => distanceMetres(point, centre)))
    ).toBeLessThan(170);
});

test('a pill stands clear of an earlier one, and no symbol hides under it', () => {
  const zones = [zoneAt('a', 0, 0), zoneAt('b', 10, 0), zoneAt('c', 0, 30)];
  const { pills, symbols } = chooseMarkers(zones, viewAt(1), ['a', 'b']);
  expect(pills.get('b') - pills.get('a')).toBeGreaterThanOrEqual(26);
  expect([...symbols]).toEqual([]);
});
