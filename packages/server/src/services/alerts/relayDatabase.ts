// The relay's file: who follows which lines, and the numbered log of alerts.
import path from 'node:path';
import type { Database } from 'better-sqlite3';
import { openDatabase } from '../files/database';

const FILE_NAME = 'relay.sqlite';
const FORMAT_VERSION = 1;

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

export function openRelayDatabase(dataDir: string): Database {
  const file = path.join(dataDir, FILE_NAME);
  return openDatabase(file, FORMAT_VERSION, SCHEMA).exec(`
    PRAGMA foreign_keys = ON;
    PRAGMA secure_delete = ON;
    PRAGMA temp_store = MEMORY;
  `);
}
