// Turns a feed's bytes into a snapshot that fits one timetable.
import type { LiveFeedData } from '../timetable/liveTimes';
import type { Timetable } from '../timetable/timetable';
import { FeedIndex } from './feedIndex';
import { layTripUpdates } from './layTripUpdates';
import { layVehicles, type VehicleFeedData } from './layVehicles';

export interface Snapshots {
  tripUpdates: LiveFeedData;
  vehicles: VehicleFeedData;
}

export type FeedKind = keyof Snapshots;

export interface RawFeed<Kind extends FeedKind = FeedKind> {
  kind: Kind;
  feedName: string;
  /** The names of the networks that the feed describes. */
  networks: string[];
  bytes: Uint8Array;
  producedAt: number;
}

const LAYERS: {
  [Kind in FeedKind]: (
    index: FeedIndex,
    bytes: Uint8Array,
    now: number
  ) => Snapshots[Kind];
} = { tripUpdates: layTripUpdates, vehicles: layVehicles };

/** An index remembers stop ids, so it is kept as long as its timetable. */
const indexes = new WeakMap<Timetable, Map<string, FeedIndex>>();

function indexOf(
  timetable: Timetable,
  { feedName, networks }: RawFeed
): FeedIndex {
  const byFeed = indexes.get(timetable) ?? new Map<string, FeedIndex>();
  const index =
    byFeed.get(feedName) ?? new FeedIndex(timetable, feedName, networks);
  indexes.set(timetable, byFeed.set(feedName, index));
  return index;
}

/** Throws on garbage. */
export function layFeed<Kind extends FeedKind>(
  timetable: Timetable,
  feed: RawFeed<Kind>
): Snapshots[Kind] {
  return LAYERS[feed.kind](
    indexOf(timetable, feed),
    feed.bytes,
    feed.producedAt
  );
}
