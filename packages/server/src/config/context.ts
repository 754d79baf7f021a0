// What every service is opened with.
import type { Redis } from 'ioredis';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Settings } from './settings';

export interface ServerContext {
  /** Exists by the time a service opens. */
  dataDir: string;
  clock: Clock;
  log: Logger;
  settings: Settings;
  /** Set on a replica, whose services then keep their shared state there. */
  redis?: Redis;
}
