// What `sync` remembers between runs, and when the next daily run is due.
import { HOUR, fromWallTime, toWallTime } from '@sydney-transit/shared';
import { z } from 'zod';
import type { JsonFormat } from '../files/storedJson';

/** After TfNSW's overnight publishing, and before the morning peak. */
const DAILY_AT_MINUTE = 4 * 60 + 30;
const RETRY_AFTER_MS = 3 * HOUR;

const stateSchema = z.object({
  /** For each source imported, its `Last-Modified`; null when none was given. */
  editions: z.record(z.string(), z.string().nullable()),
  lastRun: z
    .object({
      endedAt: z.number(),
      failed: z.array(z.string()),
      /** Each source's cause. */
      heldBack: z.record(z.string(), z.string()).default({}),
    })
    .nullable(),
});

export type SyncState = z.infer<typeof stateSchema>;

export const SYNC_STATE: JsonFormat<SyncState> = {
  fileName: 'sync.json',
  version: 1,
  schema: stateSchema,
};

export function isSyncDue(state: SyncState | null, now: number): boolean {
  if (!state?.lastRun) return true;
  const { endedAt, failed } = state.lastRun;
  // A run dated in the future was made by a clock since put back.
  if (endedAt > now) return true;
  if (failed.length > 0 && now - endedAt >= RETRY_AFTER_MS) return true;
  const { day, minute } = toWallTime(now);
  const latestDay = minute < DAILY_AT_MINUTE ? day - 1 : day;
  return endedAt < fromWallTime({ day: latestDay, minute: DAILY_AT_MINUTE });
}
