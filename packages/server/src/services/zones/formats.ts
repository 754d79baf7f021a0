// The two stored formats: an edition's kerbs, and corrections to them. The
// bundled files and those in the data folder are alike.
import { EFFECTS, type Correction } from '@sydney-transit/shared';
import { z } from 'zod';
import type { JsonFormat } from '../files/storedJson';

export const polygonSchema = z.array(z.tuple([z.number(), z.number()])).min(3);

/** A zone as its publisher recorded it, before any correction. */
const kerbSchema = z.object({
  id: z.string(),
  street: z.string(),
  side: z.string(),
  crossStreets: z.string(),
  /** Null where unrecorded. */
  weekday: z.string().nullable(),
  weekend: z.string().nullable(),
  spaces: z.number().nullable(),
  date: z.string().nullable(),
  /** Earlier zones that it partly covers, whose corrections may hold for it. */
  overlaps: z.array(z.string()).optional(),
  polygon: polygonSchema,
});

const correctionSchema = z.object({
  zoneId: z.string(),
  effect: z.enum(EFFECTS),
  date: z.string().nullable(),
  source: z.string(),
  sign: z.string(),
}) satisfies z.ZodType<Correction>;

const editionSchema = z.object({
  updatedAt: z.iso.datetime(),
  kerbs: z.array(kerbSchema),
  /** Kerbs of earlier editions, kept so that one that returns has its id. */
  retired: z.array(kerbSchema),
});

const correctionsSchema = z.object({
  updatedAt: z.iso.datetime(),
  corrections: z.array(correctionSchema),
  /** Zones that no edition has. Only their corrections give them hours. */
  added: z.array(kerbSchema).default([]),
});

export type Kerb = z.infer<typeof kerbSchema>;
export type Edition = z.infer<typeof editionSchema>;
export type Corrections = z.infer<typeof correctionsSchema>;

export const EDITION_FORMAT: JsonFormat<Edition> = {
  fileName: 'zones.json',
  version: 1,
  schema: editionSchema,
};

export const CORRECTIONS_FORMAT: JsonFormat<Corrections> = {
  fileName: 'zonesCorrections.json',
  version: 1,
  schema: correctionsSchema,
};
