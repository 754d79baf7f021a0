// What the driver is asking of the zones map.
import type { ZoneSearch } from './storage/deliverySlots';
import { updateStored } from './stored';

export function changeZoneSearch(change: Partial<ZoneSearch>): void {
  updateStored('zoneSearch', search => ({ ...search, ...change }));
}
