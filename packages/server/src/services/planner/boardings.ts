// The calls at which one round of a search may board, gathered by lane.
import { Marks } from './labels';
import type { Sheet } from './sheet';
import type { Direction } from './view';

export class Boardings {
  readonly lanes: Marks;
  /** For each of those lanes, the call met first, and how many it has. */
  readonly entry: Int32Array;
  readonly counts: Int32Array;
  /** 1 for each call. Whoever scans its lane clears it. */
  readonly calls: Uint8Array;

  constructor(laneCount: number, callCount: number) {
    this.lanes = new Marks(laneCount);
    this.entry = new Int32Array(laneCount);
    this.counts = new Int32Array(laneCount);
    this.calls = new Uint8Array(callCount);
  }

  /** Itself, or a larger one where the sheet needs it. */
  fittedTo({ laneKind, callNode }: Sheet): Boardings {
    const fits =
      laneKind.length <= this.entry.length &&
      callNode.length <= this.calls.length;
    return fits
      ? this
      : new Boardings(laneKind.length * 2, callNode.length * 2);
  }

  add(lane: number, call: number, sign: Direction): void {
    const { lanes, entry, counts } = this;
    this.calls[call] = 1;
    if (lanes.flags[lane] === 0) {
      lanes.add(lane);
      entry[lane] = call;
      counts[lane] = 1;
      return;
    }
    counts[lane]++;
    if (call < entry[lane] === (sign === 1)) entry[lane] = call;
  }
}
