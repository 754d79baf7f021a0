// Small made-up towns for the planner, and runs in them.
import fc from 'fast-check';
import { at, recorded, signedZone, zoneOf } from '../zones/zoneFixtures';

/** Positions are metres, kept in `lon` and `lat` offsets too small to leave the CBD. */
const ORIGIN = { lat: -33.87, lon: 151.207 };
export const doorAt = (x, y) => ({
  lat: ORIGIN.lat + y / 1e6,
  lon: ORIGIN.lon + x / 1e6,
  address: `${x} East, ${y} North`,
});
const xyOf = ({ lat, lon }) => ({
  x: Math.round((lon - ORIGIN.lon) * 1e6),
  y: Math.round((lat - ORIGIN.lat) * 1e6),
});

export const HOURS = {
  day: () => zoneOf([recorded('06:00–18:00 Mon–Fri', '06:00–10:00 Sat')]),
  morning: () => signedZone('Loading Zone 6am-3pm Mon-Fri'),
  split: () => signedZone('Loading Zone 7am-9am, 10am-3pm Mon-Fri'),
  short: () => signedZone('Loading Zone 15 min 6am-6pm Mon-Fri'),
  night: () => zoneOf([recorded('20:00–06:00 Mon–Fri', '20:00–06:00 Sat–Sun')]),
  always: () => signedZone('Loading Zone'),
  unrecorded: () => zoneOf([recorded('', '')]),
};

/** A grid of streets, on which driving west or south is the long way round. */
export function townOf(kerbs) {
  const zones = kerbs.map(({ hours = 'day' }, index) => ({
    ...HOURS[hours](),
    id: `zone-${index}`,
  }));
  const distances = metresTo => ({
    metres: Float64Array.from(kerbs, metresTo),
    isStraight: new Uint8Array(kerbs.length),
  });
  const along = metres => (metres < 0 ? 150 - 1.5 * metres : metres);
  const routes = {
    walksFrom(door, within = Infinity) {
      const { x, y } = xyOf(door);
      return distances(kerb => {
        const metres = Math.abs(kerb.x - x) + Math.abs(kerb.y - y);
        return metres > within ? Infinity : metres;
      });
    },
    drivesFrom(start) {
      const { x, y } = typeof start === 'number' ? kerbs[start] : xyOf(start);
      return distances(kerb => along(kerb.x - x) + along(kerb.y - y));
    },
  };
  return { zones, routes };
}

export const docketsOf = written =>
  written.map(({ x, y = 0, ...times }, id) => ({
    id,
    text: `Docket ${id}`,
    door: doorAt(x, y),
    doubt: null,
    earliest: null,
    latest: null,
    minutes: null,
    ...times,
  }));

/** Each start is shortly before something that a stay must not run across. */
export const STARTS = {
  'a morning': at('2027-01-13T08:00'),
  'opening time': at('2027-01-13T05:35'),
  '15:00': at('2027-01-13T14:21:30'),
  '18:00': at('2027-01-13T17:10'),
  midnight: at('2027-01-13T23:40'),
  'the eve of a holiday': at('2027-01-25T23:35'),
  'clocks going forward': at('2026-10-04T01:35+10:00'),
  'clocks going back': at('2027-04-04T02:35+11:00'),
};

const sometimes = value =>
  fc
    .option(value, { freq: 4, nil: null })
    .chain(chosen => fc.constantFrom(chosen, null, null));

export function runs({ mostDockets, mostZones, size }) {
  const metres = fc
    .noBias(fc.integer({ min: 0, max: size / 10 }))
    .map(tens => tens * 10);
  const offset = fc.noBias(fc.integer({ min: -10, max: 150 }));
  return fc
    .record({
      kerbs: fc.array(
        fc.record({
          x: metres,
          y: metres,
          hours: fc.constantFrom('day', 'always', ...Object.keys(HOURS)),
        }),
        { minLength: 2, maxLength: mostZones, size: 'max' }
      ),
      written: fc.array(
        fc.record({
          x: metres,
          y: metres,
          sharesDoor: sometimes(fc.constant(true)),
          opens: sometimes(offset),
          due: sometimes(offset),
          minutes: sometimes(fc.integer({ min: 1, max: 20 })),
        }),
        { minLength: 1, maxLength: mostDockets, size: 'max' }
      ),
      start: fc.constantFrom(...Object.keys(STARTS)),
      vehicle: fc.constantFrom('goodsVehicle', 'goodsVehicle', 'stationWagon'),
    })
    .map(({ kerbs, written, start, vehicle }) => {
      const startsAt = STARTS[start];
      const clock = minutes =>
        minutes === null ? null : wallMinute(startsAt + minutes * 60_000);
      const dockets = docketsOf(
        written.map(({ sharesDoor, opens, due, minutes }, index) => ({
          x: written[sharesDoor ? 0 : index].x,
          y: written[sharesDoor ? 0 : index].y,
          earliest: clock(opens),
          latest: clock(
            due === null ? null : opens === null ? due : opens + 70 + due
          ),
          minutes,
        }))
      );
      return { ...townOf(kerbs), dockets, vehicle, startsAt };
    });
}

const SYDNEY = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Australia/Sydney',
  timeStyle: 'short',
});
function wallMinute(instant) {
  const [hour, minute] = SYDNEY.format(instant).split(':').map(Number);
  return hour * 60 + minute;
}
