// Finds the trips that a vehicle carries on as, with its passengers aboard.
import { distanceMetres } from '@sydney-transit/shared';
import { NONE } from '../collections/packed';
import { CAN_ALIGHT, CAN_BOARD, OF_NEXT_TRIP } from '../timetable/layout';
import type { FeedStop } from './stops';
import type { StopTime } from './stopTimes';
import type { TripLink } from './transfers';
import type { FeedTrip } from './trips';

/** Where and when a trip begins and ends. */
export interface TripEnds {
  source: FeedTrip;
  start: number;
  end: number;
  first: StopTime;
  last: StopTime;
}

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
const follows = (next: TripEnds, trip: TripEnds): boolean =>
  next.start >= trip.end && next.start > trip.start;

/** For each trip of a block, those that may come next on some day, in order. */
function nextInBlock(trips: TripEnds[]): Map<number, number[]> {
  const blocks = new Map<string, number[]>();
  trips.forEach(({ source: { blockId, repeats } }, trip) => {
    if (blockId === '' || repeats) return;
    if (!blocks.get(blockId)?.push(trip)) blocks.set(blockId, [trip]);
  });
  const found = new Map<number, number[]>();
  for (const block of blocks.values()) {
    block.sort((a, b) => trips[a].start - trips[b].start);
    block.forEach((position, i) => {
      const trip = trips[position];
      const candidates: number[] = [];
      for (let j = i + 1; j < block.length; j++) {
        const next = trips[block[j]];
        if (next.start > trip.end + MAX_LAYOVER_SECONDS) break;
        if (!follows(next, trip)) continue;
        candidates.push(block[j]);
        // This one runs whenever the trip does, so no later one is ever next.
        if (next.source.service === trip.source.service) break;
      }
      if (candidates.length > 0) found.set(position, candidates);
    });
  }
  return found;
}

/**
 * A trip that picks up at its last stop, before one that sets down at its
 * first, carries passengers between the two. Many feeds leave those flags open
 * on every trip, so one of the outer ends must be closed for them to count.
 */
function carriesAcross(trip: TripEnds, next: TripEnds): boolean {
  return (
    (trip.last.flags & CAN_BOARD) !== 0 &&
    (next.first.flags & CAN_ALIGHT) !== 0 &&
    (!(trip.first.flags & CAN_ALIGHT) || !(next.last.flags & CAN_BOARD))
  );
}

/**
 * Where a block changes trip between two stops, the call to append to the
 * earlier trip, so that the two trips meet at a stop like any others.
 */
export function findJoiningCalls(
  trips: TripEnds[],
  stops: FeedStop[]
): Map<FeedTrip, StopTime> {
  const calls = new Map<FeedTrip, StopTime>();
  for (const [position, candidates] of nextInBlock(trips)) {
    const trip = trips[position];
    const next = trips[candidates[0]];
    if (isSamePlace(stops[trip.last.stop], stops[next.first.stop])) continue;
    if (!carriesAcross(trip, next) || next.start < trip.last.departure)
      continue;
    const arrival = Math.max(next.first.arrival, trip.last.departure);
    calls.set(trip.source, {
      ...next.first,
      flags: CAN_ALIGHT | OF_NEXT_TRIP,
      sequence: trip.last.sequence + 1,
      headsign: NONE,
      arrival,
      departure: arrival,
    });
  }
  return calls;
}

/** For a trip, its candidates in order: the first that runs that day applies. */
export function findSuccessors(
  trips: TripEnds[],
  stops: FeedStop[],
  links: TripLink[]
): Map<number, number[]> {
  const successors = new Map<number, number[]>();
  for (const [trip, candidates] of nextInBlock(trips)) {
    const meeting = candidates.filter(next =>
      isSamePlace(stops[trips[trip].last.stop], stops[trips[next].first.stop])
    );
    if (meeting.length > 0) successors.set(trip, meeting);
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
