// The transit engine's interface. It knows no HTTP, threads or data folder.
export { departureBoard, type BoardFilter } from './departures/board';
export { stopServices } from './departures/stopServices';
export { tripProgress } from './departures/tripProgress';
export { countTrips } from './gtfs/countTrips';
export {
  compileFeed,
  NoWantedRoutes,
  type CompiledNetwork,
} from './gtfs/compile';
export {
  FEED_FILES,
  type Feed,
  type FeedColumns,
  type FileName,
} from './gtfs/feed';
export { mergeNetworks } from './gtfs/merge';
export { routesMissingFrom } from './gtfs/otherNetworks';
export { keepRunningTrips } from './gtfs/runningTrips';
export { networksIn } from './realtime/coverage';
export {
  encodeFeed,
  entitiesOf,
  readFeedTimestamp,
} from './realtime/feedMessage';
export { startDayOf, startSecondsOf } from './realtime/feedIndex';
export * as gtfsRealtime from './realtime/generated/gtfsRealtime';
export {
  applyFeed,
  type FeedKind,
  type RawFeed,
  type FeedSnapshots,
} from './realtime/applyFeed';
export type { VehicleFeedData } from './realtime/applyVehiclePositions';
export { cancellationsOf } from './realtime/lastKnown';
export type { TransitSnapshot } from './realtime/snapshot';
export { vehiclesIn } from './realtime/vehicles';
export { Planner } from './routing/planner';
export type { Plan, PlanRequest, TripEnd } from './routing/request';
export {
  indexTimetable,
  type Network,
  type Route,
  type StopIndex,
  type TimetableData,
  type TripIndex,
} from './timetable/layout';
export { describeRide, findCall, stopsAt } from './timetable/rides';
export { LiveTimes, type LiveFeedData } from './timetable/liveTimes';
export { readPublicTripId, referencedRun } from './timetable/runs';
export { serviceDayStart } from './timetable/serviceDays';
export { Timetable } from './timetable/timetable';
