// A thread that applies realtime feeds to the timetable that it was started with.
import {
  applyFeed,
  Timetable,
  type FeedKind,
  type FeedSnapshots,
  type RawFeed,
  type TimetableData,
} from '@sydney-transit/transit';
import { Piscina } from 'piscina';

const timetable = new Timetable(Piscina.workerData as TimetableData);

export default function apply(feed: RawFeed): FeedSnapshots[FeedKind] {
  return applyFeed(timetable, feed);
}
