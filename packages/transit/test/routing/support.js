// Plans on a small feed, and prints journeys tersely enough to compare.
import { TRANSIT_MODES, formatClock } from '@sydney-transit/shared';
import { Planner } from '../../src/routing/planner';
import { LiveFeedBuilder } from '../../src/timetable/liveTimes';
import { plannedRun } from '../../src/timetable/runs';
import { timetableOf } from '../../../server/test/support/gtfs';

/** Wednesday 13 January 2027. */
export const WEDNESDAY = Date.UTC(2027, 0, 13) / 86_400_000;

/** A point that far north of a place well inland. */
export const north = metres => [-33.9 + metres / 111_195, 150.95];

const clock = time => formatClock(Date.parse(time));

/** "08:00-08:30 A>B walk C>D". */
export function sketch({ departAt, arriveAt, legs }) {
  const parts = legs.map(leg =>
    leg.mode === 'walk'
      ? 'walk'
      : `${leg.fromStop.stopId}>${leg.toStop.stopId}${leg.cancelled ? '(cancelled)' : ''}`
  );
  return `${clock(departAt)}-${clock(arriveAt)} ${parts.join(' ')}`;
}

/** Takes a description or a path. Ends are stop ids or `[lat, lon]`. */
export async function plannerFor(feed, network) {
  const timetable = await timetableOf(feed, network);
  const planner = new Planner(timetable);
  const endOf = end =>
    Array.isArray(end) ? { lat: end[0], lon: end[1] } : timetable.findStop(end);

  /** `time` is ISO 8601, or a time on the Wednesday. */
  function plan(from, to, time, { feeds, ...options } = {}) {
    const iso = time.includes('T') ? time : `2027-01-13T${time}:00+11:00`;
    const request = {
      from: endOf(from),
      to: endOf(to),
      time: Date.parse(iso),
      timeMode: 'depart',
      modes: TRANSIT_MODES,
      maxWalk: 800,
      ...options,
    };
    return planner.plan(request, feeds);
  }

  /** A live feed, from a function for each trip id that edits its run. */
  function live(edits, day = WEDNESDAY) {
    const builder = new LiveFeedBuilder();
    for (const [id, edit] of Object.entries(edits)) {
      const run = plannedRun(timetable, timetable.tripsWithId(id)[0], day);
      edit(run);
      builder.add(run);
    }
    return [builder.finish()];
  }

  const sketches = (...query) => plan(...query).journeys.map(sketch);
  return { timetable, plan, live, sketches };
}

export const delayBy = seconds => run => {
  for (const call of run.calls) {
    call.estimatedArrival = call.plannedArrival + seconds;
    call.estimatedDeparture = call.plannedDeparture + seconds;
  }
};

export const cancel = run => void (run.cancelled = true);

/** Spread into a feed whose trips should run on the Wednesday alone. */
export const onlyWednesday = {
  services: { daily: { from: '20270113', to: '20270113' } },
};
