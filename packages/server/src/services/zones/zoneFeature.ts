// One feature of a zones file as a kerb. TfNSW's field names stay here.
import {
  isInCbd,
  tidyRecordedHours,
  toPoint,
  type LatLon,
  type WeekPart,
} from '@sydney-transit/shared';
import { z } from 'zod';
import type { Kerb } from './formats';
import { areaOf } from './overlap';

const MAX_CORNERS = 500;
const MAX_TEXT_LENGTH = 300;
const SMALLEST_SQUARE_METRES = 1;

const text = z
  .string()
  .max(MAX_TEXT_LENGTH)
  .nullish()
  .transform(value => value?.replace(/\s+/g, ' ').trim() ?? '');
const spaces = z.preprocess(
  value => (typeof value === 'string' ? value.trim() || null : (value ?? null)),
  z.coerce.number().int().min(0).nullable()
);
const rings = z.array(z.array(z.array(z.number()).min(2)).max(MAX_CORNERS));

const geometrySchema = z.union(
  [
    z.object({ rings }).transform(esri => esri.rings),
    z.object({ coordinates: rings }).transform(shape => shape.coordinates),
    z
      .object({ coordinates: z.array(rings) })
      .transform(shape => shape.coordinates.flat()),
  ],
  { error: `expected a polygon of up to ${MAX_CORNERS} corners` }
);

const featureSchema = z.object({
  id: z.unknown().optional(),
  geometry: geometrySchema,
  attributes: z.record(z.string(), z.unknown()).optional(),
  properties: z.record(z.string(), z.unknown()).optional(),
});

const tfnswFields = z
  .object({
    STREET: text,
    SUFFIX: text,
    SIDE: text,
    BETWEEN_: text,
    HRS_OPERATION_WEEKDAY: text,
    HRS_OPERATION_WEEKEND: text,
    SPACES_AVAILABLE: spaces,
  })
  .transform(fields => ({
    street: `${fields.STREET} ${fields.SUFFIX}`.trim(),
    side: fields.SIDE,
    crossStreets: fields.BETWEEN_,
    weekday: fields.HRS_OPERATION_WEEKDAY,
    weekend: fields.HRS_OPERATION_WEEKEND,
    spaces: fields.SPACES_AVAILABLE,
  }));

function hoursFromRules(rules: string[], part: WeekPart): string {
  const isWeekend = (rule: string): boolean =>
    /weekend|\bsat|\bsun/i.test(rule) && !/weekday|\bmon/i.test(rule);
  return rules
    .filter(rule => isWeekend(rule) === (part === 'weekend'))
    .map(rule => rule.replace(/^(week(day|end) · )?loading zone( ·)? /i, ''))
    .join(', ');
}

const geoJsonFields = z
  .object({ name: text, location: text, rules: z.array(text).max(8), spaces })
  .transform(fields => {
    const [, side = '', crossStreets] =
      /^(?:([^·]*?)(?: side)? ?· ?)?(.*)$/i.exec(fields.location) ?? [];
    return {
      street: fields.name,
      side,
      crossStreets,
      weekday: hoursFromRules(fields.rules, 'weekday'),
      weekend: hoursFromRules(fields.rules, 'weekend'),
      spaces: fields.spaces,
    };
  });

function parse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new Error([...path.slice(0, 1), message].join(': '));
}

/** Six decimal places are about 10 cm. */
export function roundedCorner([lat, lon]: LatLon): LatLon {
  return [Number(lat.toFixed(6)), Number(lon.toFixed(6))];
}

/** The largest ring, without repeated corners. */
function outlineOf(allRings: number[][][]): LatLon[] {
  const [largest = []] = allRings
    .map(ring =>
      ring
        .map(([lon, lat]) => roundedCorner([lat, lon]))
        .filter(
          (corner, index, all) =>
            corner.join() !== all[(index + 1) % all.length].join()
        )
    )
    .filter(ring => ring.length >= 3)
    .sort((a, b) => areaOf(b) - areaOf(a));
  for (const [lat, lon] of largest) {
    if (isInCbd(toPoint([lon, lat])))
      throw new Error(
        'latitude and longitude are swapped; longitude comes first'
      );
    if (Math.abs(lat) > 90 || Math.abs(lon) > 180)
      throw new Error(
        'the coordinates are not longitude and latitude in degrees'
      );
  }
  if (largest.length === 0 || areaOf(largest) < SMALLEST_SQUARE_METRES)
    throw new Error('the outline has no area');
  return largest;
}

/** The kerb's id is the file's own, if any. Throws the cause of a fault. */
export function readFeature(
  feature: unknown,
  date: string | null,
  warn: (problem: string) => void
): Kerb {
  const { id, geometry, attributes, properties } = parse(
    featureSchema,
    feature
  );
  const given = attributes ?? properties ?? {};
  const fields = parse('STREET' in given ? tfnswFields : geoJsonFields, given);
  if (fields.street === '') throw new Error('it has no street');
  const hours = (part: WeekPart): string | null => {
    const tidy = tidyRecordedHours(fields[part], part);
    if (tidy === null && !/^$|unrecorded/i.test(fields[part]))
      warn(
        `${part} hours "${fields[part]}" are not understood, so they count as unrecorded`
      );
    return tidy;
  };
  return {
    id: typeof id === 'string' ? id : '',
    ...fields,
    side: fields.side.toLowerCase().replace(/^./, first => first.toUpperCase()),
    weekday: hours('weekday'),
    weekend: hours('weekend'),
    date,
    polygon: outlineOf(geometry),
  };
}
