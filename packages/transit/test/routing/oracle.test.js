// The search against the oracle, on seeded networks.
import { expect, test } from 'vitest';
import { ARRIVAL_SLACK } from '../../src/routing/range';
import { SKIPPED } from '../../src/timetable/liveTimes';
import { unbeatenJourneys } from './oracle';
import { oracleNetwork, ridesNeeded, searchOn } from './oracleSetup';
import {
  WEDNESDAY,
  cancel,
  delayBy,
  onlyWednesday,
  plannerFor,
} from './support';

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

/** When the journeys of that many rides run out, more rides are tried. */
function expectedFrom(unbeaten, earliest, usualRides) {
  const left = unbeaten.filter(({ departure }) => departure >= earliest);
  if (left.length === 0) return [];
  const arrivals = Array.from({ length: 8 }, (_, i) =>
    Math.min(...left.filter(j => j.rides <= i + 1).map(j => j.arrival))
  );
  const rides = ridesNeeded(arrivals, usualRides);
  const found = worthFinding(
    left.filter(j => j.rides <= rides),
    earliest
  );
  const last = Math.max(...found.map(({ departure }) => departure));
  return [...found, ...expectedFrom(unbeaten, last + 1, usualRides)];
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
    const { transfers, journeys } = searchOn(timetable, WEDNESDAY, feeds);
    const network = oracleNetwork(timetable, transfers, WEDNESDAY, feeds);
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
        const usualRides = [8, 4, 3, 2][query % 4];
        const expected = expectedFrom(unbeaten, earliest, usualRides);
        const found = journeys(sign, origin, target, earliest, usualRides);
        expect(summary(found, j => j.rides.length)).toEqual(
          summary(expected, j => j.rides)
        );
        compared += expected.length;
      }
    }
    expect(compared).toBeGreaterThan(10);
  }
);
