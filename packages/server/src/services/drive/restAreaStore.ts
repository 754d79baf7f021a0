// The imported rest areas, as the data folder keeps them.
import {
  FACILITIES,
  type IsoTime,
  type RestAreaRecord,
} from '@sydney-transit/shared';
import { z } from 'zod';
import { isoTime, pointFields } from '../schemas';
import type { JsonFormat } from '../files/storedJson';

export const restAreaRecordSchema = z.object({
  id: z.string(),
  name: z.string(),
  roadName: z.string(),
  ...pointFields,
  facilities: z.array(z.enum(FACILITIES)),
  unrecorded: z.array(z.enum(FACILITIES)).optional(),
  direction: z.string().nullable(),
  heavyVehiclesOnly: z.boolean(),
  closed: z.boolean(),
}) satisfies z.ZodType<RestAreaRecord>;

export interface RestAreaList {
  importedAt: IsoTime;
  areas: RestAreaRecord[];
}

export const REST_AREAS: JsonFormat<RestAreaList> = {
  fileName: 'rest-areas.json',
  version: 1,
  schema: z.object({
    importedAt: isoTime,
    areas: z.array(restAreaRecordSchema),
  }),
};
