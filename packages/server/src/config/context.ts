// What every service is opened with.
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Settings } from './settings';

export interface ServerContext {
  /** Exists by the time a service opens. */
  dataDir: string;
  clock: Clock;
  log: Logger;
  settings: Settings;
}
