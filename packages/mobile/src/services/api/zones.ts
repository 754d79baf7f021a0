// All the loading zones, and the streets. The phone works out the rest itself.
import { DAY, type LoadingZone, type StreetData } from '@sydney-transit/shared';
import { now } from '../../stores/clock';
import type { StoredReply } from '../../stores/storage/replySlots';
import { getStored } from '../../stores/stored';
import { defineResource, type Resource } from '../resource';

export const zonesResource = defineResource<LoadingZone[]>(
  '/loading-zones',
  {},
  'zoneReplies'
);

const streets = defineResource<StreetData>('/streets', {}, 'streetReplies');

/** Asked for once a day, not on every visit: each new copy must be unpacked. */
export const streetsResource: Resource<StreetData> = {
  ...streets,
  load(signal) {
    const [stored] = getStored('streetReplies') as StoredReply<StreetData>[];
    return stored && Math.abs(now() - stored.receivedAt) < DAY
      ? Promise.resolve(stored)
      : streets.load(signal);
  },
};
