// Runs to real addresses, on the bundled streets and zones.
import {
  HOUR,
  docketDoorOf,
  isInCbd,
  planRun,
  rememberRoutes,
  zoneCentre,
  zoneRoutes,
  zoneStatus,
} from '@sydney-transit/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bestScore, checkPlan } from '../../../shared/test/run/checker';
import { STARTS, docketsOf } from '../../../shared/test/run/town';
import { bundledAddresses } from '../../src/services/search/bundle';
import { bundledStreets } from '../../src/services/streets/bundledStreets';
import { ZoneStore } from '../../src/services/zones/zoneStore';

const { zones } = new ZoneStore('no such folder').read();
const routes = rememberRoutes(zoneRoutes(bundledStreets(), zones));
const doors = bundledAddresses().map(docketDoorOf).filter(isInCbd);
const MORNING = STARTS['a morning'];

const runTo = (chosen, fields) => ({
  dockets: docketsOf(chosen.map(door => ({ x: 0, door }))),
  zones,
  routes,
  vehicle: 'goodsVehicle',
  startsAt: MORNING,
  ...fields,
});
const someDoors = (count, seed) =>
  fc
    .sample(fc.noBias(fc.nat(doors.length - 1)), { numRuns: count, seed })
    .map(index => doors[index]);

test.each(Object.entries(STARTS))('a run across %s is legal', (_, startsAt) => {
  for (const vehicle of ['goodsVehicle', 'stationWagon']) {
    const request = runTo(someDoors(12, startsAt), { startsAt, vehicle });
    const plan = planRun(request);
    checkPlan(request, plan);
    expect(plan.stops.length).toBeGreaterThan(0);
  }
});

test.each([3, 4, 5, 6])('no plan for %i dockets is better', count => {
  const hasCloseZone = door =>
    routes
      .walksFrom(door, 200)
      .metres.some(
        (metres, zone) =>
          metres <= 200 &&
          zoneStatus(zones[zone], 'goodsVehicle', MORNING).state === 'open'
      );
  const request = runTo(
    someDoors(30, count).filter(hasCloseZone).slice(0, count)
  );
  expect(checkPlan(request, planRun(request))).toEqual(
    bestScore(request, MORNING + 3 * HOUR)
  );
});

test('the driver crosses a two-way street on foot, and the van does not circle', () => {
  const isUsable = zone =>
    zone.approach?.oneWay === false &&
    zoneStatus(zone, 'goodsVehicle', MORNING).state === 'open';
  const usable = [...zones.keys()].filter(index => isUsable(zones[index]));
  let pairs = 0;
  for (const far of usable) {
    // The door is at one kerb, and the van is about to pass the kerb opposite.
    const door = { ...zoneCentre(zones[far]), address: zones[far].street };
    const near = usable.find(
      index =>
        zones[index].street === zones[far].street &&
        routes.walksFrom(door, 250).metres[index] < 20 &&
        routes.drivesFrom(index).metres[far] > 300
    );
    if (near === undefined) continue;
    const [stop] = planRun(runTo([door], { from: zones[near].id })).stops;
    expect(stop.zoneId).not.toBe(zones[far].id);
    expect(stop.driveMin).toBeLessThanOrEqual(1);
    pairs++;
  }
  expect(pairs).toBeGreaterThan(5);
});
