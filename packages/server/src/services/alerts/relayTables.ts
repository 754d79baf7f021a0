// The tables of the relay's file, read and written as the relay's records.
import { boundedCache, type Alert } from '@sydney-transit/shared';
import type { Database, Statement } from 'better-sqlite3';
import type { DatabaseFormat } from '../files/database';
import type {
  Follow,
  LogEntry,
  LoggedAlert,
  LogState,
  Registration,
} from './relayStore';

const SCHEMA = `
  CREATE TABLE registrations (
    id INTEGER PRIMARY KEY,
    install_hash BLOB NOT NULL UNIQUE,
    token_hash BLOB NOT NULL,
    token_used INTEGER NOT NULL,
    last_used_day INTEGER NOT NULL
  );
  CREATE INDEX registrations_by_use ON registrations (last_used_day);
  CREATE TABLE follows (
    registration INTEGER NOT NULL REFERENCES registrations ON DELETE CASCADE,
    line_id TEXT NOT NULL,
    after_entry INTEGER NOT NULL,
    followed_at INTEGER NOT NULL,
    PRIMARY KEY (registration, line_id)
  ) WITHOUT ROWID;
  CREATE INDEX follows_by_line ON follows (line_id);

  CREATE TABLE log (name TEXT NOT NULL, last_read_at INTEGER NOT NULL);
  INSERT INTO log VALUES (lower(hex(randomblob(6))), 0);
  CREATE TABLE alerts (
    id TEXT PRIMARY KEY,
    json TEXT NOT NULL,
    first_seen_at INTEGER NOT NULL,
    withdrawn_at INTEGER
  );
  CREATE TABLE alert_keys (
    key TEXT PRIMARY KEY,
    alert_id TEXT NOT NULL REFERENCES alerts ON DELETE CASCADE
  );
  CREATE INDEX keys_by_alert ON alert_keys (alert_id);
  CREATE TABLE entries (
    number INTEGER PRIMARY KEY AUTOINCREMENT,
    alert_id TEXT NOT NULL REFERENCES alerts ON DELETE CASCADE,
    line_id TEXT NOT NULL,
    news_if_followed_by INTEGER NOT NULL,
    UNIQUE (alert_id, line_id)
  );
  CREATE INDEX entries_by_line ON entries (line_id);
`;

export const RELAY_FILE: DatabaseFormat = {
  fileName: 'relay.sqlite',
  version: 1,
  schema: SCHEMA,
  ifLost: 'phones register again by themselves',
};

/** A deleted row is zeroed, and no copy of one goes to a temporary file. */
export const ERASING = 'PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY';

type RegistrationRow = Pick<Registration, 'tokenHash' | 'lastUsedDay'> & {
  id: number;
  tokenUsed: 0 | 1;
};
type AlertRow = Pick<LoggedAlert, 'firstSeenAt' | 'withdrawnAt'> & {
  id: string;
  json: string;
};

export class RelayTables {
  private readonly statements = boundedCache<string, Statement>(20);

  constructor(private readonly db: Database) {
    db.exec(`PRAGMA foreign_keys = ON; ${ERASING}`);
  }

  installHashes(): string[] {
    return this.column('SELECT lower(hex(install_hash)) FROM registrations');
  }

  size(): number {
    return this.column<number>(
      'SELECT (SELECT count(*) FROM registrations) + (SELECT count(*) FROM follows)'
    )[0];
  }

  get(installHash: string): Registration | undefined {
    const [row] = this.rows<RegistrationRow>(
      `SELECT id, lower(hex(token_hash)) AS tokenHash, token_used AS tokenUsed,
        last_used_day AS lastUsedDay
      FROM registrations WHERE install_hash = unhex(?)`,
      installHash
    );
    if (!row) return undefined;
    const { id, tokenUsed, ...rest } = row;
    const follows = this.rows<Follow>(
      `SELECT line_id AS lineId, after_entry AS afterEntry,
        followed_at AS followedAt
      FROM follows WHERE registration = ?`,
      id
    );
    return { ...rest, tokenUsed: tokenUsed === 1, follows };
  }

  put(installHash: string, registration: Registration): void {
    const { tokenHash, tokenUsed, lastUsedDay, follows } = registration;
    this.db.transaction(() => {
      this.remove(installHash);
      const [id] = this.column<number>(
        'INSERT INTO registrations VALUES (NULL, unhex(?), unhex(?), ?, ?) RETURNING id',
        ...[installHash, tokenHash, Number(tokenUsed), lastUsedDay]
      );
      const insert = this.db.prepare(
        'INSERT INTO follows VALUES (?, @lineId, @afterEntry, @followedAt)'
      );
      for (const follow of follows) insert.run(id, follow);
    })();
  }

  markUsed(installHash: string, day: number): void {
    this.db
      .prepare(
        'UPDATE registrations SET token_used = 1, last_used_day = ? WHERE install_hash = unhex(?)'
      )
      .run(day, installHash);
  }

  remove(installHash: string): void {
    this.db
      .prepare('DELETE FROM registrations WHERE install_hash = unhex(?)')
      .run(installHash);
  }

  /** True if there were any. */
  removeUnusedSince(day: number): boolean {
    const sql = 'DELETE FROM registrations WHERE last_used_day < ?';
    return this.db.prepare(sql).run(day).changes > 0;
  }

  readLog(): LogState {
    const [log] = this.rows<Omit<LogState, 'alerts'>>(`
      SELECT name, last_read_at AS lastReadAt,
        (SELECT total(seq) FROM sqlite_sequence) AS lastNumber FROM log`);
    const alerts = this.rows<AlertRow>(
      'SELECT id, json, first_seen_at AS firstSeenAt, withdrawn_at AS withdrawnAt FROM alerts'
    ).map(({ id, json, ...times }) => ({
      ...times,
      alert: JSON.parse(json) as Alert,
      keys: this.column('SELECT key FROM alert_keys WHERE alert_id = ?', id),
      entries: this.rows<LogEntry>(
        `SELECT number, line_id AS lineId, news_if_followed_by AS newsIfFollowedBy
        FROM entries WHERE alert_id = ? ORDER BY number`,
        id
      ),
    }));
    return { ...log, alerts };
  }

  /** Writes only the alerts that are not the same objects in both. */
  writeLog(stored: LogState, next: LogState): void {
    const { db } = this;
    const remove = db.prepare('DELETE FROM alerts WHERE id = ?');
    const addAlert = db.prepare('INSERT INTO alerts VALUES (?, ?, ?, ?)');
    const addKey = db.prepare('REPLACE INTO alert_keys VALUES (?, ?)');
    const addEntry = db.prepare(
      'INSERT INTO entries VALUES (@number, ?, @lineId, @newsIfFollowedBy)'
    );
    const onlyIn = (one: LogState, other: LogState): LoggedAlert[] =>
      one.alerts.filter(logged => !other.alerts.includes(logged));
    db.transaction(() => {
      for (const { alert } of onlyIn(stored, next)) remove.run(alert.id);
      for (const logged of onlyIn(next, stored)) {
        const { alert, firstSeenAt, withdrawnAt } = logged;
        addAlert.run(alert.id, JSON.stringify(alert), firstSeenAt, withdrawnAt);
        for (const key of logged.keys) addKey.run(key, alert.id);
        for (const entry of logged.entries) addEntry.run(alert.id, entry);
      }
      db.prepare('UPDATE log SET last_read_at = ?').run(next.lastReadAt);
    })();
  }

  private rows<Row>(sql: string, ...given: unknown[]): Row[] {
    return this.statements(sql, () => this.db.prepare(sql)).all(
      ...given
    ) as Row[];
  }

  private column<Value = string>(sql: string, ...given: unknown[]): Value[] {
    return this.db
      .prepare<unknown[], Value>(sql)
      .pluck()
      .all(...given);
  }
}
