// What the relay keeps, and what it asks of the file or the Redis that keeps it.
import { randomBytes } from 'node:crypto';
import type { Alert } from '@sydney-transit/shared';
import type { Service } from '../service';

export interface Follow {
  lineId: string;
  /** The log's last entry when the line was followed. */
  afterEntry: number;
  followedAt: number;
}

/** Kept under the hash of its install id. Hashes are SHA-256, in hexadecimal. */
export interface Registration {
  tokenHash: string;
  tokenUsed: boolean;
  lastUsedDay: number;
  follows: Follow[];
}

export interface LogEntry {
  number: number;
  lineId: string;
  /** To whoever followed the line later than this, the alert is backlog. */
  newsIfFollowedBy: number;
}

export interface LoggedAlert {
  alert: Alert;
  /** What the provider's notice can be recognised by. */
  keys: string[];
  firstSeenAt: number;
  withdrawnAt: number | null;
  entries: LogEntry[];
}

/** A few hundred alerts, so it is held and replaced whole. Never changed in place. */
export interface LogState {
  /** Tells this log's cursors from those of one that it replaced. */
  name: string;
  lastNumber: number;
  lastReadAt: number;
  alerts: LoggedAlert[];
}

export const emptyLog = (): LogState => ({
  name: randomBytes(6).toString('hex'),
  lastNumber: 0,
  lastReadAt: 0,
  alerts: [],
});

/** A write has been stored by the time it resolves. */
export interface RelayStore extends Pick<Service, 'problems'> {
  /** Memory stands in for a file, from which nothing can be erased. */
  readonly hasRecordsOutOfReach?: boolean;
  get(installHash: string): Promise<Registration | undefined>;
  put(installHash: string, registration: Registration): Promise<void>;
  /** Does nothing if it has been removed meanwhile. */
  markUsed(installHash: string, day: number): Promise<void>;
  remove(installHash: string): Promise<void>;
  /** Registrations and followed lines, counted together. */
  size(): Promise<number>;
  /** Drops those last used before that day, and clears traces of the removed. */
  tidy(oldestKeptDay: number): Promise<void>;

  /** The log as this process last saw it. */
  logAtHand(): LogState;
  latestLog(): Promise<LogState>;
  /** False, with nothing stored, if `from` is no longer the latest. */
  replaceLog(from: LogState, to: LogState): Promise<boolean>;

  /** Set by the relay. Hears of any replica's change to an install, or (null) the log. */
  onChange?: (installHash: string | null) => void;
  close(): Promise<void>;
}
