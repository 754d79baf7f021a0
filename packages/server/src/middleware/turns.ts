// Shares the main thread among callers by the time that their calls take of it.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { ServiceError } from '../services/errors';
import { FairQueue } from '../services/fairQueue';

/** A few seconds of ordinary calls. */
const MAX_WAITING = 5000;

export type TakeTurn = (
  caller: string,
  answer: () => Promise<void>
) => Promise<void>;

/** A turn ends when the call first waits, so a long poll holds up nobody. */
export function openTurns(): TakeTurn {
  const queue = new FairQueue({
    slots: () => 1,
    maxWaiting: MAX_WAITING,
    refusal: () => new ServiceError('busy', 'The server is busy', 1),
  });
  return (caller, answer) =>
    new Promise((resolve, reject) => {
      const takeTurn = (): Promise<void> => {
        answer().then(resolve, reject);
        return nextTurn();
      };
      queue.run(caller, takeTurn).catch(reject);
    });
}
