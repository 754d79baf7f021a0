// Counts the calls made on the TfNSW key, in a file that every process on the
// data folder shares.
import path from 'node:path';
import { DAY, HOUR, fromWallTime, toWallTime } from '@sydney-transit/shared';
import { systemClock, type Clock } from '../../config/clock';
import { openDatabase } from '../files/database';

const FILE_NAME = 'tfnsw-quota.sqlite';
const FORMAT_VERSION = 1;
const SCHEMA = `
  CREATE TABLE hours (start INTEGER PRIMARY KEY, calls INTEGER NOT NULL);
  CREATE TABLE burst (sent_at INTEGER NOT NULL);
`;

export const DAILY_LIMIT = 60_000;
const CALLS_PER_BURST = 5;
/** Over a second, since calls that leave apart can arrive closer together. */
const BURST_MS = 1250;
const AEST_OFFSET = 10 * HOUR;

interface Period {
  start: number;
  end: number;
}

/** TfNSW's day may or may not follow daylight saving, so both readings bind. */
function quotaDays(now: number): Period[] {
  const { day } = toWallTime(now);
  const standardStart = now - ((now + AEST_OFFSET) % DAY);
  return [
    {
      start: fromWallTime({ day, minute: 0 }),
      end: fromWallTime({ day: day + 1, minute: 0 }),
    },
    { start: standardStart, end: standardStart + DAY },
  ];
}

export interface QuotaDay extends Period {
  used: number;
}

export interface Quota {
  /** Counts one call and gives 0, or gives the ms to wait, or 'spent'. */
  take(keepInReserve: number): number | 'spent';
  /** Today's use, by each reading of "today". */
  days(): QuotaDay[];
  close(): void;
}

export function openQuota(dataDir: string, clock: Clock): Quota {
  const db = openDatabase(
    path.join(dataDir, FILE_NAME),
    FORMAT_VERSION,
    SCHEMA
  );
  const usedIn = db
    .prepare<Period, number>(
      'SELECT total(calls) FROM hours WHERE start >= @start AND start < @end'
    )
    .pluck();
  const countCall = db.prepare<[number]>(
    'INSERT INTO hours VALUES (?, 1) ON CONFLICT DO UPDATE SET calls = calls + 1'
  );
  const trimBurst = db.prepare<[number, number]>(
    'DELETE FROM burst WHERE sent_at <= ? OR sent_at > ?'
  );
  const readBurst = db
    .prepare<[number, number], number>(
      'SELECT sent_at FROM burst WHERE sent_at > ? AND sent_at <= ? ORDER BY sent_at'
    )
    .pluck();
  const joinBurst = db.prepare<[number]>('INSERT INTO burst VALUES (?)');

  const days = (): QuotaDay[] =>
    quotaDays(clock.now()).map(day => ({ ...day, used: usedIn.get(day) ?? 0 }));

  const take = db.transaction((keepInReserve: number): number | 'spent' => {
    if (days().some(day => day.used + keepInReserve >= DAILY_LIMIT)) {
      return 'spent';
    }
    // The gateway meters real seconds, whatever time the server is set to.
    const realNow = systemClock.now();
    const burst = readBurst.all(realNow - BURST_MS, realNow);
    if (burst.length >= CALLS_PER_BURST) return burst[0] + BURST_MS - realNow;
    trimBurst.run(realNow - BURST_MS, realNow);
    joinBurst.run(realNow);
    countCall.run(Math.floor(clock.now() / HOUR) * HOUR);
    return 0;
  });

  return {
    take: keepInReserve => take.immediate(keepInReserve),
    days,
    close: () => void db.close(),
  };
}
