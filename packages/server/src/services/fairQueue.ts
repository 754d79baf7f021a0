// Shares a few slots among callers by the time that each has had of them
// (start-time fair queueing), so that a flood delays only its sender.

interface Waiter {
  start(): void;
  refuse(error: Error): void;
}

interface Line {
  caller: string;
  /** Milliseconds of work, counted from where the others stood when it came. */
  used: number;
  running: number;
  waiting: Waiter[];
}

interface Options {
  slots: () => number;
  /** Past this many, the caller with the longest line loses its newest task. */
  maxWaiting: number;
  refusal: () => Error;
}

export class FairQueue {
  private readonly lines = new Map<string, Line>();
  private running = 0;
  private waiting = 0;
  /**
   * An equal share of the work so far, which is where a newcomer starts. It must
   * rise as they are served, or a stream of them would pass a longer line for ever.
   */
  private level = 0;

  constructor(private readonly options: Options) {}

  async run<Result>(
    caller: string,
    task: () => Promise<Result>
  ): Promise<Result> {
    const line = this.lineOf(caller);
    await new Promise<void>((start, refuse) => {
      line.waiting.push({ start, refuse });
      this.waiting += 1;
      this.startNext();
      if (this.waiting > this.options.maxWaiting) this.refuseOne();
    });
    const startedAt = performance.now();
    try {
      return await task();
    } finally {
      const took = performance.now() - startedAt;
      line.used += took;
      this.level += took / this.lines.size;
      line.running -= 1;
      this.running -= 1;
      this.dropIfIdle(line);
      this.startNext();
    }
  }

  private lineOf(caller: string): Line {
    const line = this.lines.get(caller) ?? {
      caller,
      used: this.level,
      running: 0,
      waiting: [],
    };
    this.lines.set(caller, line);
    return line;
  }

  private waitingLineWithLeast(measure: (line: Line) => number): Line | null {
    let best: Line | null = null;
    for (const line of this.lines.values()) {
      if (line.waiting.length > 0 && (!best || measure(line) < measure(best)))
        best = line;
    }
    return best;
  }

  private startNext(): void {
    if (this.running >= this.options.slots()) return;
    const line = this.waitingLineWithLeast(({ used }) => used);
    if (!line) return;
    this.level = Math.max(this.level, line.used);
    this.waiting -= 1;
    this.running += 1;
    line.running += 1;
    line.waiting.shift()?.start();
    this.startNext();
  }

  private refuseOne(): void {
    const line = this.waitingLineWithLeast(({ waiting }) => -waiting.length);
    if (!line) return;
    this.waiting -= 1;
    line.waiting.pop()?.refuse(this.options.refusal());
    this.dropIfIdle(line);
  }

  private dropIfIdle({ caller, running, waiting }: Line): void {
    if (running + waiting.length === 0) this.lines.delete(caller);
  }
}
