// Judges whether the best result for a docket can be driven to unchecked.
import { distanceMetres } from '@sydney-transit/shared';
import { doubted, type Result } from './result';

/** Another place that fits this nearly as well may be the one meant. */
const RIVAL_POINTS = { any: 5, branch: 20 };
const SAME_DOOR_METRES = 100;

/** The best result, marked approximate unless it is sure. */
export function judged([best, ...others]: Result[]): Result {
  const { place, isWhole, isExact, score } = best;
  if (place.approximate) return best;
  if (place.kind === 'street' || place.kind === 'suburb')
    return doubted(best, `No house number; showing the ${place.kind}`);
  if (!isWhole || !isExact)
    return doubted(best, 'The nearest match to what is written');
  const marginOver = ({ entry }: Result): number =>
    entry.kind === 'landmark' && entry.prominence >= best.entry.prominence
      ? RIVAL_POINTS.branch
      : RIVAL_POINTS.any;
  const rival = others.find(
    other =>
      other.score >= score - marginOver(other) &&
      distanceMetres(other.place, place) > SAME_DOOR_METRES
  )?.place;
  if (!rival) return best;
  const where = [rival.name, rival.detail].filter(Boolean).join(', ');
  return doubted(best, `It could also be ${where}`);
}
