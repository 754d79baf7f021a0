// The zones that the phone holds, and their parts on the map.
import { zoneStatus } from '@sydney-transit/shared';
import { screen } from '@testing-library/react-native';
import { getStored } from '../../src/stores/stored';

export const DRIVER = { vehicle: 'goodsVehicle' };

export const heldZones = () => getStored('zoneReplies')[0].data;

export const statusAt = (zone, at) => zoneStatus(zone, DRIVER.vehicle, at);

export const markerOf = zone => screen.getByTestId(`marker-${zone.id}`);
