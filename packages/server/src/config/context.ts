// A feature wires one area's services to its endpoints.
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Settings } from './settings';
import type { Endpoint } from '../middleware/endpoint';

export interface ServerContext {
  /** Exists by the time a feature opens. */
  dataDir: string;
  clock: Clock;
  log: Logger;
  settings: Settings;
}

export interface Feature {
  endpoints: Endpoint[];
  /** Fields that this feature adds to `/health`. */
  health?(): Record<string, unknown>;
  /** What it lacks and how to supply it, printed at start-up. */
  missingSetup?(): string[];
  close?(): void | Promise<void>;
}
