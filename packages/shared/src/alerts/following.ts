// Which alerts concern someone, given the lines that they follow.
import type { Alert, FollowedLine } from '../model/transit';

export const MAX_FOLLOWED_LINES = 50;

export function alertsOnLines(
  alerts: readonly Alert[],
  lineIds: readonly string[]
): Alert[] {
  return alerts.filter(({ lines }) => lines.some(id => lineIds.includes(id)));
}

/** Follows the line or stops following it. Null when the cap forbids it. */
export function toggleFollowedLine(
  followed: readonly FollowedLine[],
  { lineId, name }: FollowedLine
): FollowedLine[] | null {
  const others = followed.filter(line => line.lineId !== lineId);
  if (others.length < followed.length) return others;
  return others.length < MAX_FOLLOWED_LINES
    ? [...others, { lineId, name }]
    : null;
}
