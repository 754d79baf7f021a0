// Puts one day of a timetable before both the search and the oracle.
import { TRANSIT_MODES } from '@sydney-transit/shared';
import { findTransfers } from '../../src/routing/transfers';
import { modeBits } from '../../src/timetable/layout';
import { Nodes } from '../../src/routing/nodes';
import { EXTRA_RIDE_SAVING, RangeSearch } from '../../src/routing/range';
import { RaptorDataCache } from '../../src/routing/raptorDataCache';
import { Direction } from '../../src/routing/direction';
import { Walking } from '../../src/routing/walking';
import { LiveTimes, SKIPPED } from '../../src/timetable/liveTimes';
import { listAt } from '../../src/collections/packed';
import { currentRun } from '../../src/timetable/runs';
import { connectionsOf } from './oracle';

const MAX_WALK = 800;

/** The day's runs that `isWanted`, as the oracle takes them. */
export function oracleNetwork(
  timetable,
  transfers,
  day,
  feeds,
  isWanted = () => true
) {
  const runs = new Map();
  for (let trip = 0; trip < timetable.tripCount; trip++) {
    if (!timetable.runsOn(trip, day) || !isWanted(trip)) continue;
    const run = currentRun(timetable, new LiveTimes(feeds), trip, day);
    const calls = run.calls.map(call => ({
      stop: call.stop,
      flags: call.flags & SKIPPED ? 0 : call.flags,
      arrival: call.estimatedArrival ?? call.plannedArrival,
      departure: call.estimatedDeparture ?? call.plannedDeparture,
    }));
    if (!run.cancelled) runs.set(trip, { calls });
  }
  for (const [trip, run] of runs) {
    run.next = runs.get(timetable.successor(trip, day));
  }
  const links = Array.from({ length: timetable.stopCount }, (_, stop) =>
    listAt(transfers.onward, stop).flatMap((node, i, row) =>
      i % 3 === 0 ? [[node, row[i + 1]]] : []
    )
  );
  const connections = connectionsOf([...runs.values()]);
  const { stopCount } = timetable;
  return { connections, stopCount, changesFrom: stop => links[stop] };
}

export function searchOn(timetable, day, feeds) {
  const nodes = new Nodes(timetable);
  const transfers = findTransfers(timetable, new Walking(timetable), nodes);
  const data = new RaptorDataCache(timetable, nodes).get(day, feeds);
  const search = new RangeSearch(timetable, nodes);
  const direction = sign =>
    new Direction(data, transfers, sign, modeBits(TRANSIT_MODES), MAX_WALK);
  const walks = pairs => pairs.map(([node, seconds]) => ({ node, seconds }));
  const journeys = (sign, origin, target, earliest, usualRides) =>
    search.journeys({
      forward: direction(sign),
      reverse: direction(-sign),
      origin: walks(origin),
      target: walks(target),
      earliest,
      latest: earliest + 86_400,
      usualRides,
      isTooLate: () => false,
    });
  return { transfers, journeys };
}

/** More than the usual rides, only where the first arrival gains enough. */
export function ridesNeeded(arrivals, usualRides) {
  return arrivals.reduce(
    (needed, arrival, i) =>
      i >= needed &&
      arrival < arrivals[needed - 1] - (i + 1 - needed) * EXTRA_RIDE_SAVING
        ? i + 1
        : needed,
    usualRides
  );
}
