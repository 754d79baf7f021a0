// Tells an operator what an import did to the zones that drivers see.
import {
  describeKerb,
  describeReading,
  describeSpaces,
  formatCount,
  type LoadingZone,
} from '@sydney-transit/shared';
import { footprintOf, overlapOf } from './overlap';
import { SAME_OUTLINE } from './matchKerbs';

const ASPECTS: Record<string, (zone: LoadingZone) => string> = {
  hours: ({ hours }) => hours,
  'further readings': ({ readings }) =>
    readings
      .slice(1)
      .map(reading => `${describeReading(reading)} ${reading.text}`.trim())
      .join('; ') || 'none',
  notices: ({ notices }) => `${notices.length}`,
  'maximum stay': ({ maxStayMin }) => `${maxStayMin} min`,
  spaces: describeSpaces,
  place: zone => `${zone.street}, ${describeKerb(zone)}`,
};

function differences(before: LoadingZone, after: LoadingZone): string[] {
  const found = Object.entries(ASPECTS)
    .filter(([, describe]) => describe(before) !== describe(after))
    .map(
      ([name, describe]) => `${name}: ${describe(before)} → ${describe(after)}`
    );
  const overlap = overlapOf(
    footprintOf(before.polygon),
    footprintOf(after.polygon)
  );
  return (overlap?.ofLarger ?? 0) < SAME_OUTLINE
    ? [...found, 'outline redrawn']
    : found;
}

const named = ({ id, street }: LoadingZone): string => `${id} (${street})`;

/** A line for each zone that differs, then the totals. */
export function describeChanges(
  before: LoadingZone[],
  after: LoadingZone[]
): string[] {
  const earlier = new Map(before.map(zone => [zone.id, zone]));
  const added: string[] = [];
  const changed: string[] = [];
  for (const zone of after) {
    const previous = earlier.get(zone.id);
    earlier.delete(zone.id);
    const found = previous ? differences(previous, zone) : [];
    if (!previous) added.push(`Added ${named(zone)}: ${zone.hours}`);
    if (found.length > 0)
      changed.push(`Changed ${named(zone)}: ${found.join('; ')}`);
  }
  const removed = [...earlier.values()].map(zone => `Removed ${named(zone)}`);
  return [
    ...added,
    ...changed,
    ...removed,
    `${formatCount(after.length, 'loading zone')}: ${added.length} added, ${changed.length} changed, ${removed.length} removed.`,
  ];
}
