// How a long read tells whoever is watching how far it has got.

export interface Progress {
  /** `done` and `total` are in any one unit, usually bytes. */
  update(done: number, total: number): void;
  finish(): void;
}
