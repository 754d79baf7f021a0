// Builds the RAPTOR data for a date from the timetable alone.
import { DAY, HOUR, SECOND, fromWallTime } from '@sydney-transit/shared';
import type { PatternIndex } from '../timetable/layout';
import { plannedRun } from '../timetable/runs';
import type { Timetable } from '../timetable/timetable';
import { StopPatterns } from './stopPatterns';
import { RoutePacker, type DataFrame, type PackedRun } from './routePacker';
import type { Nodes } from './nodes';
import type { RaptorData } from './raptorData';
import { linkThroughRuns } from './throughRuns';

/** The data covers its date and this long on either side, in seconds. */
const MARGIN = (42 * HOUR) / SECOND;
const DAY_SECONDS = DAY / SECOND;
/** Service days on either side that may reach into it, in any time zone. */
const DAYS_BEFORE = 6;
const DAYS_AFTER = 3;

interface ServiceDay {
  day: number;
  /** For each network, when the day starts in seconds after the origin. */
  starts: number[];
  /** 1 for each service that runs. */
  running: Uint8Array;
}

function serviceDaysOf(timetable: Timetable, frame: DataFrame): ServiceDay[] {
  return Array.from({ length: frame.dayCount }, (_, days) => {
    const day = frame.firstDay + days;
    return {
      day,
      starts: timetable.networks.map(
        network =>
          ((timetable.dayStart(network, day) - frame.origin) / SECOND) | 0
      ),
      running: timetable.data.serviceWeekdays.map((_, service) =>
        Number(timetable.serviceRunsOn(service, day))
      ),
    };
  });
}

/** `date` is a day in Sydney. */
export function plannedData(
  timetable: Timetable,
  nodes: Nodes,
  date: number
): RaptorData {
  const { tripService, tripStart, tripTiming, timings } = timetable.data;
  const frame: DataFrame = {
    origin: fromWallTime({ day: date, minute: 0 }),
    firstDay: date - DAYS_BEFORE,
    dayCount: DAYS_BEFORE + 1 + DAYS_AFTER,
    timings,
    liveTimings: new Int32Array(0),
    liveRows: [],
  };
  const serviceDays = serviceDaysOf(timetable, frame);
  const patterns = new StopPatterns(timetable, nodes);

  function runsOf(pattern: PatternIndex): PackedRun[] {
    const { network } = timetable.routes[timetable.patternRoute(pattern)];
    const { first, end } = timetable.patternTrips(pattern);
    const lastSlot = timetable.callCount(pattern) * 2 - 1;
    const runs: PackedRun[] = [];
    for (const { day, starts, running } of serviceDays) {
      for (let trip = first; trip < end; trip++) {
        if (running[tripService[trip]] === 0) continue;
        const start = starts[network] + tripStart[trip];
        if (start > DAY_SECONDS + MARGIN) break;
        const timing = tripTiming[trip];
        if (start + timings[timing + lastSlot] < -MARGIN) continue;
        const source = trip * frame.dayCount + day - frame.firstDay;
        const run = { start, timing, source };
        if (!nodes.tripsWithNodes.has(trip)) runs.push(run);
        else patterns.addModified(plannedRun(timetable, trip, day), run);
      }
    }
    return runs;
  }

  const packer = new RoutePacker(frame);
  for (let p = 0 as PatternIndex; p < timetable.patternCount; p++) {
    packer.add(patterns.ofPattern(p), runsOf(p));
  }
  patterns.packModified(packer);
  return linkThroughRuns(timetable, nodes, packer.finish(nodes.count));
}
