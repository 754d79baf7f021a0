// Which installs follow which lines. Install ids and tokens are kept only as hashes.
import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';
import { DAY, type Alert } from '@sydney-transit/shared';
import type { Database } from 'better-sqlite3';
import type { Clock } from '../../config/clock';
import { ServiceError } from '../errors';
import type { AlertLog } from './alertLog';
import { Scrubber } from './scrubber';

const KEPT_UNUSED_FOR_DAYS = 90;

export interface Caller {
  installId: string;
  token: string | null;
}

export interface Registrations {
  /** Sets the lines that the install follows, and returns its token. */
  register(caller: Caller, lineIds: string[]): string;
  /** The registration's number. Throws unless the caller holds its token. */
  authorise(caller: Caller): number;
  /** The number of the registration removed, if there was one. */
  remove(caller: Caller): number | undefined;
  /** Drops those long unused, and clears traces of the deleted. */
  tidy(): void;
  isEmpty(): boolean;
  followersOf(lineIds: string[]): number[];
  /** The standing alerts that first concerned it after that entry of the log. */
  newsFor(registration: number, afterEntry: number): Alert[];
}

interface Row {
  id: number;
  tokenHash: Buffer;
  tokenUsed: 0 | 1;
  lastUsedDay: number;
}

const hashOf = (text: string): Buffer =>
  createHash('sha256').update(text).digest();

function holdsToken({ token }: Caller, row: Row): boolean {
  return token !== null && timingSafeEqual(hashOf(token), row.tokenHash);
}

function unauthorised(): ServiceError {
  return new ServiceError(
    'unauthorised',
    "Authorization: expected Bearer and this install's push token"
  );
}

export function openRegistrations(
  db: Database,
  log: AlertLog,
  clock: Clock
): Registrations {
  const scrubber = new Scrubber(db, clock);
  const today = (): number => Math.floor(clock.now() / DAY);
  const oldestKeptDay = (): number => today() - KEPT_UNUSED_FOR_DAYS;
  const select = db.prepare<[Buffer, number], Row>(`
    SELECT id, token_hash AS tokenHash, token_used AS tokenUsed,
      last_used_day AS lastUsedDay
    FROM registrations WHERE install_hash = ? AND last_used_day >= ?`);
  const issue = db.prepare<[Buffer, Buffer, number], { id: number }>(`
    INSERT INTO registrations VALUES (NULL, ?, ?, 0, ?)
    ON CONFLICT (install_hash) DO UPDATE
    SET token_hash = excluded.token_hash, last_used_day = excluded.last_used_day
    RETURNING id`);
  const markUsed = db.prepare(
    'UPDATE registrations SET token_used = 1, last_used_day = ? WHERE id = ?'
  );
  const unfollowOthers = db.prepare(`
    DELETE FROM follows WHERE registration = ?
    AND line_id NOT IN (SELECT value FROM json_each(?))`);
  const follow = db.prepare(
    'INSERT OR IGNORE INTO follows VALUES (?, ?, ?, ?)'
  );
  const deleteOne = db.prepare('DELETE FROM registrations WHERE id = ?');
  const deleteOld = db.prepare(
    'DELETE FROM registrations WHERE last_used_day < ?'
  );
  const anyone = db.prepare('SELECT 1 FROM registrations LIMIT 1');
  const followers = db.prepare<[string], { id: number }>(`
    SELECT DISTINCT registration AS id FROM follows
    WHERE line_id IN (SELECT value FROM json_each(?))`);
  const news = db.prepare<[number, number], { json: string }>(`
    SELECT json FROM follows
    JOIN entries USING (line_id) JOIN alerts ON alerts.id = alert_id
    WHERE registration = ? AND number > after_entry
      AND followed_at <= news_if_followed_by AND withdrawn_at IS NULL
    GROUP BY alert_id HAVING min(number) > ? ORDER BY min(number)`);

  const find = ({ installId }: Caller): Row | undefined =>
    select.get(hashOf(installId), oldestKeptDay());

  function use(caller: Caller, row: Row | undefined): number {
    if (!row || !holdsToken(caller, row)) throw unauthorised();
    if (!row.tokenUsed || row.lastUsedDay !== today())
      markUsed.run(today(), row.id);
    return row.id;
  }

  function dropUnused(): void {
    if (deleteOld.run(oldestKeptDay()).changes > 0) scrubber.afterDeleting();
  }

  function admit(caller: Caller): { id: number; token: string } {
    const row = find(caller);
    if (row && (row.tokenUsed || holdsToken(caller, row)))
      return { id: use(caller, row), token: caller.token as string };
    const token = randomBytes(32).toString('base64url');
    const [{ id }] = issue.all(
      hashOf(caller.installId),
      hashOf(token),
      today()
    );
    return { id, token };
  }

  const save = db.transaction((caller: Caller, lineIds: string[]): string => {
    const { id, token } = admit(caller);
    unfollowOthers.run(id, JSON.stringify(lineIds));
    const afterEntry = log.lastNumber();
    for (const lineId of lineIds)
      follow.run(id, lineId, afterEntry, clock.now());
    return token;
  });

  return {
    register(caller, lineIds) {
      dropUnused();
      return save.immediate(caller, lineIds);
    },
    authorise: caller => use(caller, find(caller)),
    remove(caller) {
      dropUnused();
      const row = find(caller);
      if (!row) return undefined;
      if (!holdsToken(caller, row)) throw unauthorised();
      deleteOne.run(row.id);
      scrubber.afterDeleting();
      return row.id;
    },
    tidy() {
      dropUnused();
      scrubber.rewriteIfDue();
    },
    isEmpty: () => anyone.get() === undefined,
    followersOf: lineIds =>
      followers.all(JSON.stringify(lineIds)).map(({ id }) => id),
    newsFor: (registration, afterEntry) =>
      news
        .all(registration, afterEntry)
        .map(({ json }) => JSON.parse(json) as Alert),
  };
}
