// Journeys that a local would take, and those that one would not.
import { expect, test } from 'vitest';
import { onlyWednesday, plannerFor } from './support';

const wednesday = feed => plannerFor({ ...onlyWednesday, ...feed });

test.each([
  ['10T3', 714, 'train'],
  ['1ABM', 700, 'train'],
  ['Rail bus', 714, 'train'],
  ['11M', 714, 'metro'],
  ['80L2', 714, 'lightRail'],
  ['610', 714, undefined],
  ['632M', 700, undefined],
])('bus %s of type %i also counts as %s', async (name, type, replaces) => {
  const { plan } = await wednesday({
    routes: { R: { name, type } },
    trips: { t: 'A 10:05, B 10:30' },
  });
  const legsBy = mode =>
    plan('A', 'B', '10:00', { modes: [mode] }).journeys[0]?.legs;
  expect(['train', 'metro', 'lightRail'].find(legsBy)).toBe(replaces);
  expect(legsBy('bus').map(leg => [leg.mode, leg.replaces])).toEqual([
    ['bus', replaces],
  ]);
});
