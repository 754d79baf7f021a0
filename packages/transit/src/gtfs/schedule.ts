// Turns a feed's trips into departures over shared patterns and timings.
import { NONE } from '../collections/packed';
import { completeTimes } from './interpolateTimes';
import { CAN_ALIGHT, CAN_BOARD } from '../timetable/layout';
import { isEmptyTrainSign } from '../timetable/tfnsw';
import { findJoiningCalls, type TripEnds } from './blocks';
import { quoted } from './cells';
import type { Feed } from './feed';
import { IntList, SequencePool, TextPool } from '../collections/pools';
import type { FeedStops } from './stops';
import { StopTimes, type StopTime } from './stopTimes';
import type { FeedTrip, FeedTrips } from './trips';

/** One for each trip, or for each of its repeats. */
export interface ScheduledTrip extends TripEnds {
  pattern: number;
  /** Where its calls begin in the timings. */
  timing: number;
  headsign: number;
}

function endsOf(source: FeedTrip, calls: StopTime[]): TripEnds {
  const [first, last] = [calls[0], calls[calls.length - 1]];
  return { source, first, last, start: first.departure, end: last.arrival };
}

/** The flags decide, unless a train signed as empty has none set at all. */
function carriesPassengers({ headsign }: FeedTrip, calls: StopTime[]): boolean {
  const isUnmarked = (call: StopTime): boolean =>
    call.flags === (CAN_BOARD | CAN_ALIGHT) && call.headsign === NONE;
  return (
    calls.some(call => call.flags !== 0) &&
    !(isEmptyTrainSign(headsign) && calls.every(isUnmarked))
  );
}

export class Schedule {
  /** In order of pattern, then of departure. */
  readonly trips: ScheduledTrip[] = [];
  readonly headsigns = new TextPool();
  readonly timings = new SequencePool();
  /** The route, then each call's stop, flags, sequence and headsign. */
  readonly patterns = new SequencePool();
  private readonly scratch = new IntList();

  constructor(private readonly stops: FeedStops) {}

  async read(feed: Feed, trips: FeedTrips): Promise<void> {
    const stopTimes = new StopTimes(trips, this.stops, this.headsigns);
    await stopTimes.read(feed);
    const callsOf = (trip: FeedTrip): StopTime[] | null =>
      this.publicCalls(feed, trips, trip, stopTimes.callsOf(trip));
    const inBlocks = trips.list.flatMap(trip => {
      const calls = trip.blockId !== '' && callsOf(trip);
      return calls ? endsOf(trip, calls) : [];
    });
    const joiningCalls = findJoiningCalls(inBlocks, this.stops.list);
    for (const trip of trips.list) {
      const calls = callsOf(trip)?.concat(joiningCalls.get(trip) ?? []);
      if (calls && calls.length > 1) this.add(trip, calls);
    }
    this.trips.sort((a, b) => a.pattern - b.pattern || a.start - b.start);
  }

  /** With every time filled in. Null for a faulty trip, or one out of service. */
  private publicCalls(
    feed: Feed,
    trips: FeedTrips,
    trip: FeedTrip,
    calls: StopTime[]
  ): StopTime[] | null {
    if (trip.isFaulty) return null;
    const fault = completeTimes(calls, this.stops.list);
    if (calls.length === 0) {
      const cause = `trip ${quoted(trip.id)} is not in stop_times.txt, which may be cut short`;
      trips.skip(trip, feed.error('trips.txt', cause, trip.rowNumber));
    } else if (fault) {
      const cause = `trip ${quoted(trip.id)} ${fault.cause}`;
      const { rowNumber } = fault.call;
      trips.skip(trip, feed.error('stop_times.txt', cause, rowNumber));
    }
    return !trip.isFaulty && carriesPassengers(trip, calls) ? calls : null;
  }

  private add(source: FeedTrip, calls: StopTime[]): void {
    const { first, last, start, end } = endsOf(source, calls);
    const headsign = this.headsignOf(source, calls);
    const pattern = this.patternOf(source.route, calls, headsign);
    const timing = this.timingOf(calls);
    for (const repeat of new Set(source.repeats ?? [start])) {
      this.trips.push({
        source,
        pattern,
        timing,
        headsign,
        first,
        last,
        start: repeat,
        end: repeat + end - start,
      });
    }
  }

  /** Failing the trip's own, the name of the last station that it serves. */
  private headsignOf({ headsign }: FeedTrip, calls: StopTime[]): number {
    if (headsign !== '' && !isEmptyTrainSign(headsign))
      return this.headsigns.add(headsign);
    const { list, positions } = this.stops;
    const [{ stop }] = calls.filter(call => call.flags !== 0).slice(-1);
    return this.headsigns.add(
      list[positions.get(list[stop].parentId) ?? stop].name
    );
  }

  private patternOf(
    route: number,
    calls: StopTime[],
    headsign: number
  ): number {
    const { scratch } = this;
    scratch.length = 0;
    scratch.push(route);
    for (const call of calls) {
      scratch.push(call.stop);
      scratch.push(call.flags);
      scratch.push(call.sequence);
      scratch.push(call.headsign === headsign ? NONE : call.headsign);
    }
    return this.patterns.add(scratch);
  }

  private timingOf(calls: StopTime[]): number {
    const { scratch, timings } = this;
    const start = calls[0].departure;
    scratch.length = 0;
    for (const { arrival, departure } of calls) {
      scratch.push(Math.max(0, arrival - start));
      scratch.push(departure - start);
    }
    return timings.startOf(timings.add(scratch));
  }
}
