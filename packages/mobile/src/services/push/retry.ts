// Waiting and trying again, for calls that no screen is waiting on.
import { MINUTE, SECOND } from '@sydney-transit/shared';

const FIRST_PAUSE = 2 * SECOND;
const LONGEST_PAUSE = MINUTE;

/** Ends early when the signal aborts. */
export function pause(
  milliseconds: number,
  signal: AbortSignal
): Promise<void> {
  return new Promise(resolve => {
    const finish = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', finish);
      resolve();
    };
    const timer = setTimeout(finish, signal.aborted ? 0 : milliseconds);
    signal.addEventListener('abort', finish);
  });
}

/** Runs `attempt` until it succeeds or the signal aborts. Never rejects. */
export async function keepTrying(
  attempt: () => Promise<void>,
  signal: AbortSignal
): Promise<void> {
  let longest = FIRST_PAUSE;
  while (!signal.aborted) {
    try {
      return await attempt();
    } catch {
      // Spread out, so that phones do not return to a restarted server at once.
      await pause(longest * (1 - Math.random() / 2), signal);
      longest = Math.min(longest * 2, LONGEST_PAUSE);
    }
  }
}
