// Finding a zone near a door, and timing the stop.
import { describe, expect, test } from 'vitest';
import { distanceToZone, findZones, nearestZone, zoneCentre } from '../../src';
import {
  ORIGIN,
  at,
  maybeRemoved,
  signedZone,
  usualHours,
  wednesday,
  zoneOf,
} from './zoneFixtures';

const open = metresNorth => zoneOf([usualHours()], { metresNorth });
const doubtful = metresNorth =>
  zoneOf([usualHours(), maybeRemoved()], { metresNorth });
const signed = (hours, metresNorth) =>
  signedZone(`Loading Zone ${hours}`, { metresNorth });
const search = (zones, query) =>
  findZones(zones, {
    point: ORIGIN,
    vehicle: 'goodsVehicle',
    at: wednesday('09:00'),
    minutes: 15,
    ...query,
  });
const distances = matches =>
  matches.map(({ distanceMetres }) => Math.round(distanceMetres));

describe('distance', () => {
  test('is to the outline, and nothing from inside', () => {
    expect(distanceToZone(open(40), ORIGIN)).toBeCloseTo(40, 1);
    expect(distanceToZone(open(40), zoneCentre(open(40)))).toBe(0);
  });

  test('a tap picks the nearest zone within reach', () => {
    const zones = [open(30), open(12), open(-40)];
    expect(nearestZone(zones, ORIGIN, 35)).toBe(zones[1]);
    expect(nearestZone(zones, ORIGIN, 10)).toBeNull();
  });
});

describe('search', () => {
  test('lists the zones that allow the stop, nearest first', () => {
    const found = search([
      open(300),
      doubtful(5),
      signed('6-9.10am', 20),
      signed('6-9.15am', 90),
      open(50),
    ]);
    expect(found).toMatchObject({
      outcome: 'found',
      message: null,
      fallbacks: [],
    });
    expect(distances(found.usable)).toEqual([50, 90, 300]);
  });

  test('a whole stay can be asked for in the middle of a minute', () => {
    expect(
      search([open(50)], { minutes: 30, at: wednesday('09:00:40') }).outcome
    ).toBe('found');
  });

  test('with none close, offers those that open soonest or need reading', () => {
    const found = search([
      open(400),
      signed('3-6pm', 10),
      doubtful(60),
      signed('9.20am-6pm', 200),
      doubtful(260),
    ]);
    expect(found.outcome).toBe('noneClose');
    expect(distances(found.fallbacks)).toEqual([200, 60, 10]);
    expect(distances(found.usable)).toEqual([400]);
  });

  test('does not advise waiting for a zone that will not allow the stay either', () => {
    const found = search([open(90), signed('9.20am-6pm', 20)], { minutes: 45 });
    expect(distances(found.fallbacks)).toEqual([90, 20]);
  });

  test.each([
    [[open(400)], {}, 'There is no loading zone within 250 m.'],
    [
      [open(9)],
      { vehicle: 'stationWagon', minutes: 20 },
      'allow your vehicle 15 min at most',
    ],
    [[open(9)], { at: wednesday('17:50') }, 'allows the 15 min that you need'],
    [[open(9)], { at: wednesday('19:00') }, 'outside its loading hours'],
    [[open(9)], { at: at('2027-01-26T09:00') }, 'Australia Day'],
    [[doubtful(9)], {}, 'need their sign read'],
    [[open(9)], { vehicle: 'passengerVehicle' }, 'may not load'],
    [
      [open(9)],
      { point: { lat: -33.8, lon: 151 } },
      'Only CBD zones available',
    ],
  ])('says why none is usable (%#)', (zones, query, why) => {
    expect(search(zones, query).message).toContain(why);
  });
});
