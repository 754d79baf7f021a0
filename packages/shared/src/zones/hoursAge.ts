// How old a zone's hours are, and whose word they rest on.
import { sightingDate, type Sighting } from './corrections';
import type { LoadingZone } from '../model/zones';
import { formatSourceDate } from './wording';

/** "Recorded 2018", "You saw this sign on 12 Jan". */
export function describeHoursAge(
  { id, readings: [{ kind, date, text }] }: LoadingZone,
  sightings: readonly Sighting[],
  now: number
): string {
  if (date === null) return 'Undated hours';
  const year = date.slice(0, 4);
  if (kind !== 'replaced')
    return `${kind === 'recorded' ? 'Recorded' : 'Proposed'} ${year}`;
  const isOwn = sightings.some(
    seen => seen.zoneId === id && seen.date === date && seen.sign === text
  );
  const when = formatSourceDate(date);
  if (!isOwn) return `Sign seen ${when}`;
  return `You saw this sign on ${when.replace(` ${sightingDate(now).slice(0, 4)}`, '')}`;
}
