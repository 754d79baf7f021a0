// The numbered log of alerts: one entry for each line that an alert comes to
// name, and fresh ones when it grows more severe.
import { HOUR, MINUTE, gravityOf, type Alert } from '@sydney-transit/shared';
import type { Database } from 'better-sqlite3';
import type { Clock } from '../../config/clock';
import type { Draft } from './drafts';
import { alertAt, periodsOf, type Notice } from './notice';

/** A notice that is back in the feed within this time is the same alert. */
const REMEMBERED_FOR = HOUR;
/** While the feed is being watched, readings are no further apart than this. */
const LONGEST_USUAL_GAP = 3 * MINUTE;

export interface AlertLog {
  /** Tells this log's cursors from those of a file that it replaced. */
  readonly name: string;
  lastNumber(): number;
  /** Takes a whole reading, and returns its unfinished notices with lasting ids. */
  record(drafts: Draft[], readAt: number): Notice[];
  /** Hears of the lines that have gained an entry. */
  onEntries(listener: (lineIds: string[]) => void): void;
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

export function openAlertLog(db: Database, clock: Clock): AlertLog {
  const value = <Value>(sql: string): ((...given: unknown[]) => Value) => {
    const statement = db.prepare(sql).pluck();
    return (...given) => statement.get(...given) as Value;
  };
  const lastReadAt = value<number>('SELECT last_read_at FROM log');
  const idOfKey = value<string | undefined>(
    'SELECT alert_id FROM alert_keys WHERE key = ?'
  );
  const firstSeenAt = value<number | undefined>(
    'SELECT first_seen_at FROM alerts WHERE id = ?'
  );
  const severityOf = value<Alert['severity'] | undefined>(
    "SELECT json ->> 'severity' FROM alerts WHERE id = ?"
  );
  const dropEntries = db.prepare('DELETE FROM entries WHERE alert_id = ?');
  const saveAlert = db.prepare(`
    INSERT INTO alerts VALUES (?, ?, ?, NULL)
    ON CONFLICT DO UPDATE SET json = excluded.json, withdrawn_at = NULL
    WHERE json != excluded.json OR withdrawn_at IS NOT NULL`);
  const saveKey = db.prepare(`
    INSERT INTO alert_keys VALUES (?, ?)
    ON CONFLICT DO UPDATE SET alert_id = excluded.alert_id
    WHERE alert_id != excluded.alert_id`);
  const addEntry = db.prepare(`
    INSERT INTO entries (alert_id, line_id, news_if_followed_by)
    SELECT @id, @lineId, @followedBy WHERE NOT EXISTS
      (SELECT 1 FROM entries WHERE alert_id = @id AND line_id = @lineId)`);
  const withdrawOthers = db.prepare(`
    UPDATE alerts SET withdrawn_at = ?
    WHERE withdrawn_at IS NULL AND id NOT IN (SELECT value FROM json_each(?))`);
  const forget = db.prepare('DELETE FROM alerts WHERE withdrawn_at < ?');
  const noteReading = db.prepare('UPDATE log SET last_read_at = ?');
  const listeners: ((lineIds: string[]) => void)[] = [];

  /** Surest keys go first, so that an edited repeat cannot take the others' id. */
  function identify(drafts: Draft[]): Map<string, Draft> {
    const byId = new Map<string, Draft>();
    const unknown = (candidates: Draft[], keyCount: number): Draft[] =>
      candidates.filter(draft => {
        const known = draft.keys.slice(0, keyCount).map(key => idOfKey(key));
        const id = known.find(other => other !== undefined && !byId.has(other));
        if (id !== undefined) byId.set(id, draft);
        return id === undefined;
      });
    for (const draft of unknown(unknown(drafts, 1), Infinity))
      byId.set(draft.summary.id, draft);
    return byId;
  }

  const write = db.transaction((drafts: Draft[], readAt: number) => {
    const now = clock.now();
    const previousReading = lastReadAt();
    forget.run(now - REMEMBERED_FOR);
    const byId = identify(drafts.filter(draft => hasTimeLeft(draft, now)));
    const gained = new Set<string>();
    const notices = [...byId].map(([id, draft]) => {
      const seenAt = firstSeenAt(id) ?? now;
      const notice = settled(draft, id, seenAt);
      const severity = severityOf(id);
      if (severity && gravityOf(notice.summary) > gravityOf({ severity }))
        dropEntries.run(id);
      saveAlert.run(id, JSON.stringify(alertAt(notice, now)), seenAt);
      for (const key of draft.keys) saveKey.run(key, id);
      const followedBy = newsIfFollowedBy(draft, previousReading, now);
      for (const lineId of notice.summary.lines) {
        if (addEntry.run({ id, lineId, followedBy }).changes)
          gained.add(lineId);
      }
      return notice;
    });
    withdrawOthers.run(now, JSON.stringify([...byId.keys()]));
    noteReading.run(readAt);
    return { notices, gained: [...gained] };
  });

  return {
    name: value<string>('SELECT name FROM log')(),
    lastNumber: value<number>(
      "SELECT total(seq) FROM sqlite_sequence WHERE name = 'entries'"
    ),
    record(drafts, readAt) {
      const { notices, gained } = write.immediate(drafts, readAt);
      if (gained.length > 0) listeners.forEach(listener => listener(gained));
      return notices;
    },
    onEntries: listener => void listeners.push(listener),
  };
}
