// The search against the oracle, on seeded networks and the all-day timetable.
import { readFileSync } from 'node:fs';
import { TRANSIT_MODES } from '@sydney-transit/shared';
import { expect, test } from 'vitest';
import { findTransfers } from '../../src/routing/transfers';
import { modeBits } from '../../src/timetable/layout';
import { Nodes } from '../../src/routing/nodes';
import { ARRIVAL_SLACK, RangeSearch } from '../../src/routing/range';
import { RaptorDataCache } from '../../src/routing/raptorDataCache';
import { Direction } from '../../src/routing/direction';
import { Walking } from '../../src/routing/walking';
import { LiveTimes, SKIPPED } from '../../src/timetable/liveTimes';
import { listAt } from '../../src/collections/packed';
import { currentRun } from '../../src/timetable/runs';
import {
  hasReferenceData,
  referenceFile,
} from '../../../server/test/support/testApi';
import { connectionsOf, earliestArrivals, unbeatenJourneys } from './oracle';
import {
  WEDNESDAY,
  cancel,
  delayBy,
  onlyWednesday,
  plannerFor,
} from './support';

const MAX_WALK = 800;

function seeded(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  return below => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * below);
  };
}

const clock = minutes =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

/** Loops, overtaking, calls that are only passed, blocks and short walks. */
function randomFeed(random) {
  const stops = {};
  for (let i = 0; i < 16; i++) {
    stops[`S${i}`] = [-33.9 + random(300) / 1e4, 150.9 + random(300) / 1e4];
  }
  const trips = {};
  function addTrip(id, stopIds, start, block) {
    let time = start;
    const calls = stopIds.map((stop, i) => {
      const arrival = (time += i === 0 ? 0 : 1 + random(9));
      const limit = ['noPickup', 'noDropOff'][random(24)] ?? '';
      return `${stop} ${clock(arrival)}/${clock((time += random(2)))} ${limit}`;
    });
    trips[id] = { route: id[0], calls: calls.join(), block };
    return time;
  }
  const someStops = count =>
    Array.from({ length: count }, () => `S${random(16)}`);
  for (const route of 'abcdefgh') {
    const stopIds = someStops(3 + random(4));
    const onward = [stopIds.at(-1), ...someStops(2)];
    for (let i = 0; i < 5; i++) {
      const block = random(4) === 0 ? route + i : undefined;
      const end = addTrip(route + i, stopIds, 480 + random(150), block);
      if (block) addTrip(`z${block}`, onward, end + random(3), block);
    }
  }
  return { ...onlyWednesday, stops, trips };
}

function randomEdits(random, { trips }) {
  const skip = run => void (run.calls[1].flags |= SKIPPED);
  const edits = Object.keys(trips)
    .filter(id => !trips[id].block && random(2) === 0)
    .map(id => [id, [cancel, skip][random(6)] ?? delayBy(random(1500) - 120)]);
  return Object.fromEntries(edits);
}

/** The Wednesday's runs that `isWanted`, as the oracle takes them. */
function oracleNetwork(timetable, transfers, feeds, isWanted = () => true) {
  const runs = new Map();
  for (let trip = 0; trip < timetable.tripCount; trip++) {
    if (!timetable.runsOn(trip, WEDNESDAY) || !isWanted(trip)) continue;
    const run = currentRun(timetable, new LiveTimes(feeds), trip, WEDNESDAY);
    const calls = run.calls.map(call => ({
      stop: call.stop,
      flags: call.flags & SKIPPED ? 0 : call.flags,
      arrival: call.estimatedArrival ?? call.plannedArrival,
      departure: call.estimatedDeparture ?? call.plannedDeparture,
    }));
    if (!run.cancelled) runs.set(trip, { calls });
  }
  for (const [trip, run] of runs) {
    run.next = runs.get(timetable.successor(trip, WEDNESDAY));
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

function searchOn(timetable, feeds) {
  const nodes = new Nodes(timetable);
  const transfers = findTransfers(timetable, new Walking(timetable), nodes);
  const data = new RaptorDataCache(timetable, nodes).get(WEDNESDAY, feeds);
  const search = new RangeSearch(nodes.count);
  const direction = sign =>
    new Direction(data, transfers, sign, modeBits(TRANSIT_MODES), MAX_WALK);
  const walks = pairs => pairs.map(([node, seconds]) => ({ node, seconds }));
  const journeys = (sign, origin, target, earliest) =>
    search.journeys({
      forward: direction(sign),
      reverse: direction(-sign),
      origin: walks(origin),
      target: walks(target),
      earliest,
      latest: earliest + 86_400,
    });
  return { transfers, journeys };
}

/** Those from `earliest` on that no other beats by more than ARRIVAL_SLACK. */
function worthFinding(journeys, earliest) {
  const inRange = journeys.filter(({ departure }) => departure >= earliest);
  return inRange.filter(
    journey =>
      !inRange.some(
        other =>
          other.departure >= journey.departure &&
          other.arrival + ARRIVAL_SLACK < journey.arrival
      )
  );
}

const summary = (journeys, ridesOf) =>
  [...journeys].map(j => `${j.departure} ${j.arrival} ${ridesOf(j)}`).sort();

test.each(Array.from({ length: 40 }, (_, i) => i + 1))(
  'finds exactly the unbeaten journeys, both ways, on network %i',
  async seed => {
    const random = seeded(seed);
    const feed = randomFeed(random);
    const { timetable, live } = await plannerFor(feed);
    const feeds = seed % 2 === 0 ? live(randomEdits(random, feed)) : [];
    const { transfers, journeys } = searchOn(timetable, feeds);
    const network = oracleNetwork(timetable, transfers, feeds);
    const someEnd = () => [
      ...new Map([0, random(600)].map(s => [random(timetable.stopCount), s])),
    ];
    let compared = 0;
    for (let query = 0; query < 8; query++) {
      const [from, to] = [someEnd(), someEnd()];
      const forwards = unbeatenJourneys(network, from, to);
      const backwards = forwards.map(({ departure, arrival, rides }) => ({
        departure: -arrival,
        arrival: -departure,
        rides,
      }));
      for (const [sign, origin, target, earliest, unbeaten] of [
        [1, from, to, (450 + random(90)) * 60, forwards],
        [-1, to, from, -(600 + random(120)) * 60, backwards],
      ]) {
        const expected = worthFinding(unbeaten, earliest);
        const found = journeys(sign, origin, target, earliest);
        expect(summary(found, j => j.rides.length)).toEqual(
          summary(expected, j => j.rides)
        );
        compared += expected.length;
      }
    }
    expect(compared).toBeGreaterThan(10);
  }
);

test.skipIf(!hasReferenceData)(
  'arrives as early as the oracle, with as few rides, across Sydney',
  { timeout: 300_000 },
  async () => {
    const folder = referenceFile('transit/gtfs-synthetic');
    const { timetable } = await plannerFor(`${folder}/sydney-allday.zip`);
    const { transfers, journeys } = searchOn(timetable, []);
    const [opens, closes] = [8 * 3600, 11.5 * 3600];
    const network = oracleNetwork(timetable, transfers, [], trip => {
      const last = timetable.callCount(timetable.tripPattern(trip)) - 1;
      const leaves = timetable.departure(trip, 0);
      return leaves < closes && timetable.arrival(trip, last) > opens;
    });
    const queries = JSON.parse(readFileSync(`${folder}/queries.json`, 'utf8'));
    let compared = 0;
    for (const { from, to } of queries.slice(0, 4)) {
      const ends = [from, to].map(id => [[timetable.findStop(id), 0]]);
      const arrivals = earliestArrivals(network, ...ends, opens);
      if (arrivals.at(-1) > closes) continue;
      const [first] = journeys(1, ...ends, opens);
      expect([first.arrival, first.rides.length]).toEqual([
        arrivals.at(-1),
        arrivals.indexOf(arrivals.at(-1)) + 1,
      ]);
      compared++;
    }
    expect(compared).toBeGreaterThan(2);
  }
);
