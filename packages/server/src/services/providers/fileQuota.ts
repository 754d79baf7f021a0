// Counts the calls on the TfNSW key in a file, which a `sync` beside `serve` shares.
import { HOUR } from '@sydney-transit/shared';
import type { Database } from 'better-sqlite3';
import { systemClock, type Clock } from '../../config/clock';
import {
  openDatabase,
  openInMemory,
  type DatabaseFormat,
} from '../files/database';
import {
  BURST_MS,
  CALLS_PER_BURST,
  DAILY_LIMIT,
  quotaDays,
  type Period,
  type Permit,
  type Quota,
  type QuotaDay,
} from './quota';

export const QUOTA_FILE: DatabaseFormat = {
  fileName: 'tfnsw-quota.sqlite',
  version: 1,
  schema: `
    CREATE TABLE hours (start INTEGER PRIMARY KEY, calls INTEGER NOT NULL);
    CREATE TABLE burst (sent_at INTEGER NOT NULL);`,
  ifLost: "the day's calls are counted afresh",
};

interface Count {
  days(): QuotaDay[];
  take(keepInReserve: number): Permit;
  add(calls: number): void;
}

function countIn(db: Database, clock: Clock): Count {
  const usedIn = db
    .prepare<Period, number>(
      'SELECT total(calls) FROM hours WHERE start >= @start AND start < @end'
    )
    .pluck();
  const addToHour = db.prepare<[number, number]>(`
    INSERT INTO hours VALUES (?, ?)
    ON CONFLICT DO UPDATE SET calls = calls + excluded.calls`);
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
  const add = (calls: number): void =>
    void addToHour.run(Math.floor(clock.now() / HOUR) * HOUR, calls);

  const take = db.transaction((keepInReserve: number): Permit => {
    if (days().some(day => day.used + keepInReserve >= DAILY_LIMIT)) {
      return 'spent';
    }
    // The gateway meters real seconds, whatever time the server is set to.
    const realNow = systemClock.now();
    const burst = readBurst.all(realNow - BURST_MS, realNow);
    if (burst.length >= CALLS_PER_BURST) return burst[0] + BURST_MS - realNow;
    trimBurst.run(realNow - BURST_MS, realNow);
    joinBurst.run(realNow);
    add(1);
    return 0;
  });
  return { days, add, take: keepInReserve => take.immediate(keepInReserve) };
}

export function openFileQuota(dataDir: string, clock: Clock): Quota {
  let opened = openDatabase(dataDir, QUOTA_FILE);
  let count = countIn(opened.db, clock);
  let lastDays = count.days();

  /** A disk that fills must not stop the feeds, so the count goes on in memory. */
  function surely<Result>(use: () => Result): Result {
    try {
      return use();
    } catch (error) {
      if (!opened.db.open) throw error;
      opened.db.close();
      opened = openInMemory(QUOTA_FILE, error);
      count = countIn(opened.db, clock);
      const today = lastDays.filter(({ end }) => end > clock.now());
      count.add(Math.max(0, ...today.map(({ used }) => used)));
      return use();
    }
  }
  const days = (): QuotaDay[] => surely(() => (lastDays = count.days()));

  return {
    take(keepInReserve) {
      days();
      return surely(() => count.take(keepInReserve));
    },
    days,
    problems: () => (opened.problem ? [opened.problem] : []),
    close: () => void opened.db.close(),
  };
}
