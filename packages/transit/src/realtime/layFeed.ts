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
  /** As in `RealtimeFeeds`. */
  feedName: string;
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

function indexOf(timetable: Timetable, feedName: string): FeedIndex {
  const byFeed = indexes.get(timetable) ?? new Map<string, FeedIndex>();
  const index = byFeed.get(feedName) ?? new FeedIndex(timetable, feedName);
  indexes.set(timetable, byFeed.set(feedName, index));
  return index;
}

/** Throws on garbage. */
export function layFeed<Kind extends FeedKind>(
  timetable: Timetable,
  { kind, feedName, bytes, producedAt }: RawFeed<Kind>
): Snapshots[Kind] {
  return LAYERS[kind](indexOf(timetable, feedName), bytes, producedAt);
}
