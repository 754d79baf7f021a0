// Puts results from every source in one order, and drops repeats.
import { distanceMetres, nameKey } from '@sydney-transit/shared';
import { byScore, type Result } from './result';

/** A result this far behind the best is noise. */
const SCORE_SPREAD = 50;
const SAME_SPOT_METRES = 300;
const SAME_HOUSE_METRES = 700;
const SAME_STREET_METRES = 2000;
const SAME_SUBURB_METRES = 15_000;

/** "Central Railway Station" is "Central Station", and a corner has no order. */
function identityOf({ entry: { kind, name } }: Result): string {
  if (kind === 'corner') return name.split(' & ').sort().join();
  return kind === 'stop' || kind === 'landmark'
    ? nameKey(name).replace(/( railway)? (station|stop)$/, '')
    : `${kind} ${nameKey(name)}`;
}

/** For two results with one identity. */
function repeats(a: Result, b: Result): boolean {
  const metres = distanceMetres(a.place, b.place);
  const kinds = [a.place.kind, b.place.kind];
  if (metres > SAME_SUBURB_METRES) return false;
  if (kinds.includes('suburb')) return true;
  if (a.entry.kind !== 'street')
    // One list's namesakes are branches, or stops on either side of a road.
    return a.gazetteer !== b.gazetteer
      ? metres <= SAME_SPOT_METRES
      : a.entry.id === b.entry.id && metres <= SAME_SPOT_METRES;
  if (!kinds.includes('street'))
    return a.number === b.number && metres <= SAME_HOUSE_METRES;
  // A street is listed once for each suburb that it runs through.
  const [here, there] = [a.entry.suburb, b.entry.suburb];
  const isOneStretch = here === there || !here || !there;
  return (
    metres <= SAME_STREET_METRES && (isOneStretch || kinds.includes('address'))
  );
}

/** Which of two records of one place is shown. */
function trustIn({ place, gazetteer }: Result): number {
  const isWholeStreet = place.kind === 'street';
  return (
    (place.kind === 'stop' ? 8 : 0) +
    (isWholeStreet ? 0 : 4) +
    (place.approximate ? 0 : 2) +
    (gazetteer.origin === 'import' ? 1 : 0)
  );
}

export function bestResults(results: Result[], limit: number): Result[] {
  const sorted = results.toSorted(byScore);
  const kept: Result[] = [];
  const identities: string[] = [];
  for (const result of sorted) {
    if (result.score < sorted[0].score - SCORE_SPREAD) break;
    const identity = identityOf(result);
    const at = kept.findIndex(
      (other, i) => identities[i] === identity && repeats(result, other)
    );
    if (at >= 0) {
      const twin = kept[at];
      const [shown, other] =
        trustIn(result) > trustIn(twin) ? [result, twin] : [twin, result];
      const detail = shown.place.detail ?? other.place.detail;
      kept[at] = {
        ...shown,
        score: twin.score,
        place: { ...shown.place, detail },
      };
    } else if (kept.length < limit) {
      kept.push(result);
      identities.push(identity);
    } else break;
  }
  return kept;
}
