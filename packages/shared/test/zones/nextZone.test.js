// The zone offered when one is full, and a driver's notes. With no streets, distances are straight.
import { expect, test } from 'vitest';
import { nextBestZone, noteOn, withNote } from '../../src';
import {
  ORIGIN,
  signedZone,
  usualHours,
  wednesday,
  zoneOf,
} from './zoneFixtures';

const north = metres => ({ ...ORIGIN, lat: ORIGIN.lat + metres / 111_195 });
const open = metresNorth => zoneOf([usualHours()], { metresNorth });
const from = open(0);

const next = (others, query) =>
  nextBestZone(
    [from, ...others],
    {
      from,
      van: null,
      door: null,
      vehicle: 'goodsVehicle',
      at: wednesday('09:00'),
      minutes: 15,
      fullIds: new Set(),
      ...query,
    },
    null
  )?.zone.id;

test('is the nearest to drive to, unless another saves more walking', () => {
  const others = [open(-50), open(150)];
  expect(next(others)).toBe('zone--50');
  expect(next(others, { door: north(100) })).toBe('zone-150');
  expect(next(others, { van: north(120) })).toBe('zone-150');
});

test('is never one found full, or one that closes too soon after the drive', () => {
  const closing = signedZone('Loading Zone 6am-9:15am Mon-Fri', {
    metresNorth: 300,
  });
  const others = [open(50), closing, open(400)];
  expect(next(others, { fullIds: new Set(['zone-50']) })).toBe('zone-400');
  expect(next(others, { at: wednesday('19:00') })).toBeUndefined();
});

test('a note belongs to its zone, or to the door of that name nearby', () => {
  const door = { name: 'Woolworths', ...ORIGIN };
  const zone = { zoneId: 'zone-0', name: 'Pitt Street' };
  const notes = withNote(withNote([], door, ' Use the lane '), zone, 'Tight');
  expect(noteOn(notes, { ...door, ...north(20) })).toBe('Use the lane');
  expect(noteOn(notes, { ...door, ...north(900) })).toBeNull();
  expect(noteOn(notes, { ...zone, zoneId: 'zone-1' })).toBeNull();
  expect(withNote(notes, door, ' ')).toEqual([
    { subject: zone, text: 'Tight' },
  ]);
});
