// What the phone and the alert relay agree on.
import type { Alert } from '../model/transit';
import { SECOND } from '../time/sydney';

/** The longest that the relay holds a poll with nothing to send. */
export const RELAY_HOLD_MS = 25 * SECOND;

export interface AlertBatch {
  /** Oldest first. */
  alerts: Alert[];
  /** Opaque: the next poll sends it back. */
  cursor: string;
}
