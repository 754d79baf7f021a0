// Instants as the API writes them. Most that anyone asks for are in the same hours.
import {
  boundedCache,
  SECOND,
  toIso,
  type IsoTime,
} from '@sydney-transit/shared';

/** By the second, since a Map finds a small integer fastest. */
const written = boundedCache<number, IsoTime>(20_000);

export const isoTime = (instant: number): IsoTime =>
  written(instant / SECOND, () => toIso(instant));
