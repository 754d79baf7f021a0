// All the loading zones, and the streets. The phone works out the rest itself.
import type { LoadingZone, StreetData } from '@sydney-transit/shared';
import { defineResource } from '../resource';

export const zonesResource = defineResource<LoadingZone[]>(
  '/loading-zones',
  {},
  'zoneReplies'
);

export const streetsResource = defineResource<StreetData>(
  '/streets',
  {},
  'streetReplies'
);
