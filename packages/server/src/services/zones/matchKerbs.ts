// Gives each zone of a new edition the id of the zone whose kerb it occupies,
// since TfNSW renumbers its zones between editions.
import { hash } from 'node:crypto';
import type { Kerb } from './formats';
import { footprintOf, overlapOf, type Overlap } from './overlap';

const MOSTLY = 0.5;
export const SAME_OUTLINE = 0.9;
/** Neighbours that merely touch share less than this. */
const PARTLY = 0.2;

interface Pair extends Overlap {
  incoming: Kerb;
  known: Kerb;
}

function overlappingPairs(incomingKerbs: Kerb[], knownKerbs: Kerb[]): Pair[] {
  const footprints = knownKerbs.map(({ polygon }) => footprintOf(polygon));
  return incomingKerbs.flatMap(incoming => {
    const footprint = footprintOf(incoming.polygon);
    return knownKerbs.flatMap((known, index) => {
      const overlap = overlapOf(footprint, footprints[index]);
      return overlap && overlap.ofSmaller >= PARTLY
        ? [{ incoming, known, ...overlap }]
        : [];
    });
  });
}

/** A zone that has grown well past a removed one may be a new one. */
function isSameKerb(pair: Pair, removedIds: Set<string>): boolean {
  const { incoming, known, ofSmaller, ofLarger } = pair;
  const share = removedIds.has(known.id) ? ofLarger : ofSmaller;
  return incoming.side === known.side && share > MOSTLY;
}

/** For each of `kerbs` that lies on the kerb of one of `others`, that one. */
export function occupants(kerbs: Kerb[], others: Kerb[]): Map<Kerb, Kerb> {
  return new Map(
    overlappingPairs(kerbs, others)
      .filter(pair => isSameKerb(pair, new Set()))
      .sort((a, b) => a.ofLarger - b.ofLarger)
      .map(({ incoming, known }) => [incoming, known])
  );
}

/** Made from the kerb itself, so that it can never come to name another. */
export function newId(kerb: Kerb): string {
  const content = JSON.stringify({ ...kerb, id: null, date: null });
  return `loading-n${hash('sha256', content).slice(0, 8)}`;
}

const hoursOf = ({ weekday, weekend }: Kerb): string => `${weekday} ${weekend}`;

function identified(
  incoming: Kerb,
  match: Pair | undefined,
  touching: Pair[]
): Kerb {
  const id = match?.known.id ?? newId(incoming);
  if (match && match.ofLarger >= SAME_OUTLINE) {
    const { known } = match;
    // The same facts, in an undated file, are no newer than they were.
    const date =
      incoming.date ??
      (hoursOf(known) === hoursOf(incoming) ? known.date : null);
    return {
      ...incoming,
      id,
      date,
      ...(known.overlaps && { overlaps: known.overlaps }),
    };
  }
  const others = new Set(
    touching.flatMap(({ known }) => [known.id, ...(known.overlaps ?? [])])
  );
  others.delete(id);
  return { ...incoming, id, ...(others.size > 0 && { overlaps: [...others] }) };
}

/** `known` may hold several outlines that an id has had; the first wins a tie. */
export function matchKerbs(
  incoming: Kerb[],
  known: Kerb[],
  removedIds: Set<string>
): Kerb[] {
  const pairs = overlappingPairs(incoming, known).sort(
    (a, b) => b.ofLarger - a.ofLarger
  );
  const matches = new Map<Kerb, Pair>();
  const takenIds = new Set<string>();
  for (const pair of pairs) {
    if (matches.has(pair.incoming) || takenIds.has(pair.known.id)) continue;
    if (!isSameKerb(pair, removedIds)) continue;
    matches.set(pair.incoming, pair);
    takenIds.add(pair.known.id);
  }
  return incoming.map(kerb =>
    identified(
      kerb,
      matches.get(kerb),
      pairs.filter(pair => pair.incoming === kerb)
    )
  );
}
