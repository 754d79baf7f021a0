// The numbered log of alerts: one entry for each line that an alert comes to
// name, and fresh ones when it grows more severe.
import { isDeepStrictEqual } from 'node:util';
import {
  HOUR,
  MINUTE,
  gravityOf,
  groupBy,
  oncePer,
  type Alert,
} from '@sydney-transit/shared';
import type { Draft } from './drafts';
import { alertAt, periodsOf, type Notice } from './notice';
import type { Follow, LoggedAlert, LogState, RelayStore } from './relayStore';

/** A notice that is back in the feed within this time is the same alert. */
const REMEMBERED_FOR = HOUR;
/** While the feed is being watched, readings are no further apart than this. */
const LONGEST_USUAL_GAP = 3 * MINUTE;

export interface FeedReading {
  drafts: Draft[];
  readAt: number;
  now: number;
}

const hasTimeLeft = (draft: Draft, now: number): boolean =>
  periodsOf(draft).some(({ to }) => to > now);

/** A notice with no start of its own began when it was first seen. */
function settled(draft: Draft, id: string, firstSeenAt: number): Notice {
  return {
    ...draft,
    summary: { ...draft.summary, id },
    occurrences: draft.occurrences.map(({ periods, subjects }) => ({
      subjects,
      periods: periods.map(({ from, to }) => ({
        from: from === -Infinity ? Math.min(firstSeenAt, to) : from,
        to,
      })),
    })),
  };
}

/**
 * To someone who followed its line later than this, a new entry may be backlog:
 * after a gap in the readings, only its own start says when it appeared.
 */
function newsIfFollowedBy(
  draft: Draft,
  lastReadAt: number,
  now: number
): number {
  const [{ from }] = periodsOf(draft);
  const began = draft.postedAt ?? (from <= now ? from : 0);
  return Math.max(lastReadAt + LONGEST_USUAL_GAP, began);
}

/** Surest keys go first, so that an edited repeat cannot take the others' id. */
function identify(drafts: Draft[], logged: LoggedAlert[]): Map<string, Draft> {
  const idOfKey = new Map(
    logged.flatMap(({ keys, alert }) => keys.map(key => [key, alert.id]))
  );
  const byId = new Map<string, Draft>();
  const unknown = (candidates: Draft[], keyCount: number): Draft[] =>
    candidates.filter(draft => {
      const known = draft.keys.slice(0, keyCount).map(key => idOfKey.get(key));
      const id = known.find(other => other !== undefined && !byId.has(other));
      if (id !== undefined) byId.set(id, draft);
      return id === undefined;
    });
  for (const draft of unknown(unknown(drafts, 1), Infinity))
    byId.set(draft.summary.id, draft);
  return byId;
}

/** An alert that the reading leaves as it was stays the same object. */
function withReading(
  log: LogState,
  { drafts, readAt, now }: FeedReading
): { next: LogState; notices: Notice[] } {
  const remembered = log.alerts.filter(
    ({ withdrawnAt }) => (withdrawnAt ?? now) >= now - REMEMBERED_FOR
  );
  const before = new Map(remembered.map(old => [old.alert.id, old]));
  const byId = identify(
    drafts.filter(draft => hasTimeLeft(draft, now)),
    remembered
  );
  const keysNow = new Set([...byId.values()].flatMap(({ keys }) => keys));
  const keysLeftTo = (old?: LoggedAlert): string[] =>
    old?.keys.filter(key => !keysNow.has(key)) ?? [];

  const after = new Map<string, LoggedAlert>();
  for (const [id, old] of before) {
    const withdrawnAt = old.withdrawnAt ?? now;
    after.set(id, { ...old, keys: keysLeftTo(old), withdrawnAt });
  }
  let { lastNumber } = log;
  const notices = [...byId].map(([id, draft]) => {
    const old = before.get(id);
    const firstSeenAt = old?.firstSeenAt ?? now;
    const notice = settled(draft, id, firstSeenAt);
    // As it would be read back, so that an unchanged one compares equal.
    const alert = JSON.parse(JSON.stringify(alertAt(notice, now))) as Alert;
    const kept =
      old && gravityOf(alert) <= gravityOf(old.alert) ? old.entries : [];
    const entered = new Set(kept.map(({ lineId }) => lineId));
    const followedBy = newsIfFollowedBy(draft, log.lastReadAt, now);
    const added = [...new Set(alert.lines)]
      .filter(lineId => !entered.has(lineId))
      .map(lineId => ({
        number: ++lastNumber,
        lineId,
        newsIfFollowedBy: followedBy,
      }));
    after.set(id, {
      alert,
      keys: [...keysLeftTo(old), ...draft.keys],
      firstSeenAt,
      withdrawnAt: null,
      entries: [...kept, ...added],
    });
    return notice;
  });
  const alerts = [...after].map(([id, logged]) => {
    const old = before.get(id);
    return old && isDeepStrictEqual(old, logged) ? old : logged;
  });
  return { next: { ...log, lastNumber, lastReadAt: readAt, alerts }, notices };
}

/** Takes a whole reading, and returns its unfinished notices with lasting ids. */
export async function recordReading(
  store: RelayStore,
  reading: FeedReading
): Promise<Notice[]> {
  try {
    for (;;) {
      const log = await store.latestLog();
      const { next, notices } = withReading(log, reading);
      // Another replica may already have entered this reading, or a later one.
      const isOvertaken =
        reading.readAt < log.lastReadAt && log.lastReadAt <= reading.now;
      const isEntered = isOvertaken || isDeepStrictEqual(log, next);
      if (isEntered || (await store.replaceLog(log, next))) return notices;
    }
  } catch {
    // With Redis away the list is still served, and the next reading is entered.
    return withReading(store.logAtHand(), reading).notices;
  }
}

/** By line. */
const standingEntries = oncePer((log: LogState) =>
  groupBy(
    log.alerts
      .filter(({ withdrawnAt }) => withdrawnAt === null)
      .flatMap(({ alert, entries }) =>
        entries.map(entry => ({ ...entry, alert }))
      ),
    ({ lineId }) => lineId
  )
);

/** The standing alerts that first concerned these follows after that entry. */
export function newsFor(
  log: LogState,
  follows: Follow[],
  after: number
): Alert[] {
  const entries = follows
    .flatMap(({ lineId, afterEntry, followedAt }) =>
      (standingEntries(log).get(lineId) ?? []).filter(
        entry =>
          entry.number > afterEntry && followedAt <= entry.newsIfFollowedBy
      )
    )
    .sort((a, b) => a.number - b.number);
  const alertsOf = (some: typeof entries): Set<Alert> =>
    new Set(some.map(({ alert }) => alert));
  const sent = alertsOf(entries.filter(({ number }) => number <= after));
  return [...alertsOf(entries)].filter(alert => !sent.has(alert));
}
