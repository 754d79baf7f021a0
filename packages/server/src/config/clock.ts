// The server's idea of now, injected so that tests and replays can set it.

export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

/** Infinity for an instant still to come, as after the clock has been set back. */
export function elapsedSince(instant: number, clock: Clock): number {
  const elapsed = clock.now() - instant;
  return elapsed < 0 ? Infinity : elapsed;
}

export function clockStartingAt(start: number): Clock {
  const offset = start - Date.now();
  return { now: () => Date.now() + offset };
}
