// What the backend asks of each service that it opens.

export interface Service {
  /** Fields that it adds to `/health`. */
  health?(): Record<string, unknown>;
  /** What it lacks and how to supply it, printed at start-up. */
  missingSetup?(): string[];
  /** What is wrong and how to mend it, printed at start-up and in `/health`. */
  problems?(): string[];
  /** Does now what the first call would otherwise wait for. */
  warmUp?(): void;
  close?(): void | Promise<void>;
}
