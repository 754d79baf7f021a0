// Turns a feed's trips into departures over shared patterns and timings.
import { NONE } from '../collections/packed';
import { completeTimes } from './interpolateTimes';
import { quoted } from './cells';
import type { Feed } from './feed';
import { IntList, SequencePool, TextPool } from '../collections/pools';
import type { FeedStop, FeedStops } from './stops';
import { StopTimes, type StopTime } from './stopTimes';
import type { FeedTrip, FeedTrips } from './trips';

/** One for each trip, or for each of its repeats. */
export interface ScheduledTrip {
  source: FeedTrip;
  pattern: number;
  /** Where its calls begin in the timings. */
  timing: number;
  headsign: number;
  start: number;
  end: number;
  firstStop: number;
  lastStop: number;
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
    for (const trip of trips.list) {
      if (trip.isFaulty) continue;
      const calls = stopTimes.callsOf(trip);
      const fault = completeTimes(calls, this.stops.list);
      if (calls.length === 0) {
        const cause = `trip ${quoted(trip.id)} is not in stop_times.txt, which may be cut short`;
        trips.skip(trip, feed.error('trips.txt', cause, trip.rowNumber));
      } else if (fault) {
        const cause = `trip ${quoted(trip.id)} ${fault.cause}`;
        const { rowNumber } = fault.call;
        trips.skip(trip, feed.error('stop_times.txt', cause, rowNumber));
      } else if (calls.length > 1 && calls.some(call => call.flags !== 0)) {
        this.add(trip, calls);
      }
    }
    this.trips.sort((a, b) => a.pattern - b.pattern || a.start - b.start);
  }

  private add(source: FeedTrip, calls: StopTime[]): void {
    const [first, last] = [calls[0], calls[calls.length - 1]];
    const headsign = this.headsigns.add(
      source.headsign || this.destinationOf(calls).name
    );
    const pattern = this.patternOf(source.route, calls, headsign);
    const timing = this.timingOf(calls);
    const starts = source.repeats ? new Set(source.repeats) : [first.departure];
    for (const start of starts) {
      this.trips.push({
        source,
        pattern,
        timing,
        headsign,
        start,
        end: start + last.arrival - first.departure,
        firstStop: first.stop,
        lastStop: last.stop,
      });
    }
  }

  private destinationOf(calls: StopTime[]): FeedStop {
    const { list, positions } = this.stops;
    const [{ stop }] = calls.filter(call => call.flags !== 0).slice(-1);
    return list[positions.get(list[stop].parentId) ?? stop];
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
