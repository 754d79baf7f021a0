// How alerts reach the phone. A push vendor would be a second implementation.
import type { Alert } from '@sydney-transit/shared';

export interface PushChannel {
  /** Asks for alerts on just these lines. After a rejection, call it again. */
  register(lineIds: readonly string[]): Promise<void>;
  /**
   * Stops alerts at once, and resolves when the far end has forgotten this
   * phone. After a rejection a later call finishes the job, across restarts too.
   */
  unregister(): Promise<void>;
  /** Alerts that come together are heard together. Returns the handler's remover. */
  onAlert(handler: (alerts: Alert[]) => void): () => void;
}
