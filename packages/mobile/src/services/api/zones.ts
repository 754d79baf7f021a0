// All the loading zones. The phone works out their status itself.
import type { LoadingZone } from '@sydney-transit/shared';
import { defineResource } from '../resource';

export const zonesResource = defineResource<LoadingZone[]>(
  '/loading-zones',
  {},
  'zoneReplies'
);
