// Finds the trips that a vehicle carries on as, with its passengers aboard.
import { distanceMetres } from '@sydney-transit/shared';
import type { ScheduledTrip } from './schedule';
import type { FeedStop } from './stops';
import type { TripLink } from './transfers';

/** After a longer layover, passengers are not expected to stay in their seats. */
const MAX_LAYOVER_SECONDS = 20 * 60;
const SAME_PLACE_METRES = 100;

function isSamePlace(a: FeedStop, b: FeedStop): boolean {
  return (
    (a.parentId !== '' && a.parentId === b.parentId) ||
    distanceMetres(a, b) <= SAME_PLACE_METRES
  );
}

/** It must start strictly later, or trips of no duration could form a cycle. */
const follows = (next: ScheduledTrip, trip: ScheduledTrip): boolean =>
  next.start >= trip.end && next.start > trip.start;

/** Each block's trips, in order of departure. */
function blocksOf(trips: ScheduledTrip[]): number[][] {
  const blocks = new Map<string, number[]>();
  trips.forEach(({ source: { blockId, repeats } }, trip) => {
    if (blockId === '' || repeats) return;
    if (!blocks.get(blockId)?.push(trip)) blocks.set(blockId, [trip]);
  });
  return [...blocks.values()].map(block =>
    block.sort((a, b) => trips[a].start - trips[b].start)
  );
}

/** For a trip, its candidates in order: the first that runs that day applies. */
export function findSuccessors(
  trips: ScheduledTrip[],
  stops: FeedStop[],
  links: TripLink[]
): Map<number, number[]> {
  const successors = new Map<number, number[]>();
  for (const block of blocksOf(trips)) {
    block.forEach((position, i) => {
      const trip = trips[position];
      const candidates: number[] = [];
      for (let j = i + 1; j < block.length; j++) {
        const next = trips[block[j]];
        if (next.start > trip.end + MAX_LAYOVER_SECONDS) break;
        if (!follows(next, trip)) continue;
        if (isSamePlace(stops[trip.lastStop], stops[next.firstStop]))
          candidates.push(block[j]);
        // This one runs whenever the trip does, so no later one is ever next.
        if (next.source.service === trip.source.service) break;
      }
      if (candidates.length > 0) successors.set(position, candidates);
    });
  }
  for (const { fromTrip, toTrip, staysAboard } of links) {
    const others = (successors.get(fromTrip) ?? []).filter(
      next => next !== toTrip
    );
    const isPossible = staysAboard && follows(trips[toTrip], trips[fromTrip]);
    successors.set(fromTrip, isPossible ? [toTrip, ...others] : others);
  }
  return successors;
}
