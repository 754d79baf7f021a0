// The zones that the phone holds, and their parts on the map.
import { pass, tap } from './phone';
import { zoneStatus } from '@sydney-transit/shared';
import { screen } from '@testing-library/react-native';
import { TAP_GUARD_MS } from '../../src/screens/zones/parts/TapGuard';
import { getStored } from '../../src/stores/stored';
import { askStandIn, network } from './network';

export const DRIVER = { vehicle: 'goodsVehicle' };

export const heldZones = () => getStored('zoneReplies')[0].data;

export const statusAt = (zone, at) => zoneStatus(zone, DRIVER.vehicle, at);

export const markerOf = zone => screen.getByTestId(`marker-${zone.id}`);

/** Taps a button that ignores a tap made as it appears. */
export async function tapGuarded(name) {
  await pass(TAP_GUARD_MS);
  await tap(name);
}

/** A few zones draw much faster than all. */
export function serveZones(choose, moreMeta) {
  network.answer = async request => {
    const reply = await askStandIn(request);
    if (request.url !== '/loading-zones' || reply.status !== 200) return reply;
    const { data, meta } = JSON.parse(reply.data);
    return {
      ...reply,
      data: { data: choose(data), meta: { ...meta, ...moreMeta } },
    };
  };
}
