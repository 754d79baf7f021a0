// Turns a feed's bytes into a snapshot that fits one timetable.
import { oncePer } from '@sydney-transit/shared';
import type { LiveFeedData } from '../timetable/liveTimes';
import type { Timetable } from '../timetable/timetable';
import { FeedIndex } from './feedIndex';
import { applyTripUpdates } from './applyTripUpdates';
import {
  applyVehiclePositions,
  type VehicleFeedData,
} from './applyVehiclePositions';
import type { PreviousSnapshot } from './lastKnown';

export interface FeedSnapshots {
  tripUpdates: LiveFeedData;
  vehicles: VehicleFeedData;
}

export type FeedKind = keyof FeedSnapshots;

export interface RawFeed<Kind extends FeedKind = FeedKind> {
  kind: Kind;
  feedName: string;
  /** The names of the networks that the feed describes. */
  networks: string[];
  bytes: Uint8Array;
  producedAt: number;
  /** Of trip updates: what the copy before gave, on the same timetable. */
  previous?: PreviousSnapshot;
}

const APPLY: {
  [Kind in FeedKind]: (
    index: FeedIndex,
    bytes: Uint8Array,
    now: number,
    previous?: PreviousSnapshot
  ) => FeedSnapshots[Kind];
} = { tripUpdates: applyTripUpdates, vehicles: applyVehiclePositions };

/** An index remembers stop ids, so it is kept as long as its timetable. */
const indexesOf = oncePer((_: Timetable) => new Map<string, FeedIndex>());

function indexOf(
  timetable: Timetable,
  { feedName, networks }: RawFeed
): FeedIndex {
  const byFeed = indexesOf(timetable);
  const index =
    byFeed.get(feedName) ?? new FeedIndex(timetable, feedName, networks);
  byFeed.set(feedName, index);
  return index;
}

/** Throws on garbage. */
export function applyFeed<Kind extends FeedKind>(
  timetable: Timetable,
  feed: RawFeed<Kind>
): FeedSnapshots[Kind] {
  return APPLY[feed.kind](
    indexOf(timetable, feed),
    feed.bytes,
    feed.producedAt,
    feed.previous
  );
}
