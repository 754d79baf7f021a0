// Counts the calls on the TfNSW key for all replicas. No Redis means no calls.
import { DAY, SECOND } from '@sydney-transit/shared';
import type { Redis } from 'ioredis';
import type { Clock } from '../../config/clock';
import {
  BURST_MS,
  CALLS_PER_BURST,
  DAILY_LIMIT,
  quotaDays,
  type Quota,
  type QuotaDay,
} from './quota';

const READ_EVERY_MS = 5 * SECOND;
const SPENT = -1;

/**
 * Keys: the two days' counts, and the times of the last calls. Arguments: each
 * count as last seen, which outlives a Redis that lost its data, and the most
 * allowed. Gives the two counts and the wait.
 */
const TAKE = `
  local used = {}
  for day = 1, 2 do
    used[day] = math.max(tonumber(redis.call('GET', KEYS[day]) or 0), tonumber(ARGV[day]))
  end
  local time = redis.call('TIME')
  local now = time[1] * 1000 + math.floor(time[2] / 1000)
  local age = now - (redis.call('LINDEX', KEYS[3], ${CALLS_PER_BURST - 1}) or 0)
  local wait = 0
  if math.max(used[1], used[2]) >= tonumber(ARGV[3]) then wait = ${SPENT}
  elseif age >= 0 and age < ${BURST_MS} then wait = ${BURST_MS} - age
  else
    used = { used[1] + 1, used[2] + 1 }
    redis.call('LPUSH', KEYS[3], now)
    redis.call('LTRIM', KEYS[3], 0, ${CALLS_PER_BURST - 1})
  end
  for day = 1, 2 do redis.call('SET', KEYS[day], used[day], 'PX', ${2 * DAY}) end
  return { used[1], used[2], wait }`;

/** `seen` is what was counted before Redis was, if anything. */
export function openRedisQuota(
  redis: Redis,
  clock: Clock,
  seen: QuotaDay[] = []
): Quota {
  const days = (): QuotaDay[] =>
    quotaDays(clock.now()).map((day, i) => ({
      ...day,
      used: seen.at(i)?.start === day.start ? seen[i].used : 0,
    }));

  async function takeBelow(limit: number): Promise<number> {
    const today = days();
    const keys = today.map(({ start }, i) => `quota:${i}:${start}`);
    const counts = today.map(({ used }) => used);
    const reply = (await redis.eval(
      TAKE,
      3,
      ...[...keys, 'quota:burst', ...counts, limit]
    )) as number[];
    seen = today.map((day, i) => ({ ...day, used: reply[i] }));
    return reply[2];
  }

  // Other replicas' calls count towards this one's pace.
  const read = (): void => void takeBelow(0).catch(() => {});
  const timer = setInterval(read, READ_EVERY_MS).unref();
  read();

  return {
    async take(keepInReserve) {
      const waitMs = await takeBelow(DAILY_LIMIT - keepInReserve);
      return waitMs === SPENT ? 'spent' : waitMs;
    },
    days,
    close: () => clearInterval(timer),
  };
}
