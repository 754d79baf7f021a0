// The kinds of value that a query can hold, with their limits.
import {
  MAX_SEARCH_LENGTH,
  type Bounds,
  type Point,
} from '@sydney-transit/shared';
import { z } from 'zod';
import { readDecimal } from '../config/numberText';

export { integerParameter, numberParameter } from '../config/numberText';

const MAX_ID_LENGTH = 300;

const isOnEarth = (lat: number, lon: number): boolean =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

function decimals(text: string): number[] {
  return text.split(',').map(part => readDecimal(part.trim()));
}

export const pointParameter = z
  .string()
  .describe('lat,lon')
  .transform(decimals)
  .refine(parts => parts.length === 2 && isOnEarth(parts[0], parts[1]), {
    error: 'expected latitude,longitude such as -33.8688,151.2073',
  })
  .transform(([lat, lon]): Point => ({ lat, lon }));

export const boundsParameter = z
  .string()
  .describe('south,west,north,east')
  .transform(decimals)
  .refine(
    ([south, west, north, east, ...extra]) =>
      extra.length === 0 &&
      isOnEarth(south, west) &&
      isOnEarth(north, east) &&
      south < north &&
      west < east,
    { error: 'expected south,west,north,east such as -33.9,151.1,-33.8,151.3' }
  )
  .transform(([south, west, north, east]): Bounds => ({
    south,
    west,
    north,
    east,
  }));

const TIME_EXAMPLE =
  'expected ISO 8601 with an offset or Z, such as 2027-01-13T09:00:00+11:00';

/** An instant, in milliseconds since the epoch. */
export const timeParameter = z
  .string()
  .describe('ISO 8601 with an offset or Z')
  // An unescaped "+" in a query arrives as a space.
  .transform(text => text.replace(/ (?=\d\d:?\d\d$)/, '+'))
  // As `date +%z` writes an offset.
  .transform(text => text.replace(/(?<=[+-]\d\d)(?=\d\d$)/, ':'))
  .pipe(
    z.union(
      [
        z.iso.datetime({ offset: true }),
        z.iso.datetime({ offset: true, precision: -1 }),
      ],
      { error: TIME_EXAMPLE }
    )
  )
  .transform(Date.parse);

/** Comma-separated values. */
export function listParameter<Item>(
  item: z.ZodType<Item, string>,
  maxItems: number
): z.ZodType<Item[], string> {
  return z
    .string()
    .describe(`up to ${maxItems} values, separated by commas`)
    .transform(text => text.split(',').map(part => part.trim()))
    .pipe(z.array(item).max(maxItems, `at most ${maxItems} values`));
}

export const searchParameter = z
  .string()
  .trim()
  .min(1, 'is empty')
  .max(MAX_SEARCH_LENGTH, `at most ${MAX_SEARCH_LENGTH} characters`);

export const idParameter = z
  .string()
  .min(1, 'is empty')
  .max(MAX_ID_LENGTH, `at most ${MAX_ID_LENGTH} characters`);

export const installIdParameter = z.guid('expected a UUID').toLowerCase();
