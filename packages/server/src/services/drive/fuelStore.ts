// What the data folder keeps of FuelCheck: the last good prices, and when it
// was last asked.
import { FUEL_TYPES, type FuelStation } from '@sydney-transit/shared';
import { z } from 'zod';
import { isoTime, pointFields } from '../schemas';
import type { JsonFormat } from '../files/storedJson';

export type StationRecord = Omit<FuelStation, 'distanceMetres'>;

export const stationRecordSchema = z.object({
  code: z.string(),
  brand: z.string(),
  name: z.string(),
  address: z.string(),
  ...pointFields,
  prices: z.array(
    z.object({
      fuelType: z.enum(FUEL_TYPES),
      centsPerLitre: z.number(),
      lastUpdated: isoTime,
      lastChanged: isoTime,
      premium: z.boolean().optional(),
    })
  ),
}) satisfies z.ZodType<StationRecord>;

export interface FuelSnapshot {
  seenAt: number;
  stations: StationRecord[];
  /** Why the latest list did not replace these. */
  heldBack?: string;
}

export const FUEL_PRICES: JsonFormat<FuelSnapshot> = {
  fileName: 'fuel-prices.json',
  version: 1,
  schema: z.object({
    seenAt: z.number(),
    stations: z.array(stationRecordSchema),
    heldBack: z.string().optional(),
  }),
};

export interface FuelCall {
  calledAt: number;
  /** Calls in a row, this one included, that have brought no prices. */
  inVain: number;
}

export const FUEL_LAST_CALL: JsonFormat<FuelCall> = {
  fileName: 'fuel-last-call.json',
  version: 1,
  schema: z.object({ calledAt: z.number(), inVain: z.number().default(0) }),
};
