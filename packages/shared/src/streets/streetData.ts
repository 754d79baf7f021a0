// The street graph as it is bundled, served and stored on the phone.
import { isText, listOf, oneOf, shaped } from '../helpers/guards';

export const STREET_DATA_FORMAT = 1;
export const UNITS_PER_METRE = 10;

/** Bits that say what a line is and who may use it. */
export const USE = {
  walk: 1,
  /** A van may go from the line's first node to its last. */
  forward: 2,
  backward: 4,
  /** Open to a van only if it has business there. */
  localOnly: 8,
  /** A road or mall, as against a path or driveway. */
  street: 16,
  /** A tunnel, flyover or motorway: it passes doors and kerbs without meeting them. */
  separated: 32,
  /** A lane or a short street, which makes a poor landmark. */
  lane: 64,
} as const;
export const DRIVABLE = USE.forward | USE.backward;

export interface StreetData {
  format: typeof STREET_DATA_FORMAT;
  credit: string;
  /** The first is empty, for lines with no name. */
  names: string[];
  /** Each node's x and y on the plane, in units, less those of the node before. */
  nodes: number[];
  /** Each is a name's index, its `USE` bits, then its nodes, each less the one before. */
  lines: number[][];
  /** Each is three nodes that a van may not pass in that order. */
  bannedTurns: number[][];
}

const isWhole = (value: unknown): boolean => Number.isInteger(value);

const hasShape = shaped<StreetData>({
  format: oneOf([STREET_DATA_FORMAT]),
  credit: isText,
  names: listOf(isText, 1),
  nodes: listOf(isWhole, 4),
  lines: listOf(listOf(isWhole, 4), 1),
  bannedTurns: listOf(listOf(isWhole, 3)),
});

export function isStreetData(value: unknown): value is StreetData {
  return (
    hasShape(value) &&
    value.lines.every(([name, , ...steps]) => {
      let node = 0;
      return (
        name in value.names &&
        steps.every(step => 2 * (node += step) + 1 in value.nodes)
      );
    })
  );
}
