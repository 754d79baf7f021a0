// The last good fuel list, against which each new one is judged. Redis holds a
// copy, since a new replica has none of its own.
import { FUEL_TYPES, type FuelType } from '@sydney-transit/shared';
import type { Redis } from 'ioredis';
import { holdBackIfMoved, holdBackIfShrunk } from '../providers/holdBack';
import {
  FUEL_PRICES,
  type FuelSnapshot,
  type StationRecord,
} from './fuelStore';

const KEY = 'fuel-prices';

export function holdBackLesserList(
  stored: StationRecord[],
  offered: StationRecord[]
): void {
  const selling = (stations: StationRecord[], type: FuelType): number =>
    stations.filter(({ prices }) =>
      prices.some(price => price.fuelType === type)
    ).length;
  for (const type of FUEL_TYPES)
    holdBackIfShrunk(
      `${type} prices`,
      selling(stored, type),
      selling(offered, type)
    );
  holdBackIfMoved('stations', stored, offered, ({ code }) => code);
}

export function heldBackProblem(cause: string, redis?: Redis): string {
  const copies = redis
    ? `${FUEL_PRICES.fileName} on every replica and the Redis key ${redis.options.keyPrefix}${KEY},`
    : FUEL_PRICES.fileName;
  return `The fuel list was held back: ${cause}. If that is right, delete ${copies} and restart.`;
}

export function readSharedList(redis: Redis): Promise<FuelSnapshot | null> {
  return redis
    .get(KEY)
    .then(text => (text ? FUEL_PRICES.schema.parse(JSON.parse(text)) : null))
    .catch(() => null);
}

/** A failure can pass, since every replica shares its list again within the hour. */
export async function shareList(
  redis: Redis,
  list: FuelSnapshot
): Promise<void> {
  await redis.set(KEY, JSON.stringify(list)).catch(() => {});
}
