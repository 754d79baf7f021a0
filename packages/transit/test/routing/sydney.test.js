// The planner on Transport for NSW's complete bundle, on Wednesday 6 July 2022.
import { changesOf, distanceMetres } from '@sydney-transit/shared';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  hasReferenceData,
  referenceFile,
} from '../../../server/test/support/testApi';
import { earliestArrivals } from './oracle';
import { oracleNetwork, ridesNeeded, searchOn } from './oracleSetup';
import { plannerFor, sketch } from './support';

const DAY = Date.UTC(2022, 6, 6) / 86_400_000;
const at = clock => `2022-07-06T${clock}+10:00`;
const [CENTRAL, BANKSTOWN, MANLY] = ['200060', '220010', '209573'];

describe.skipIf(!hasReferenceData)('on the complete bundle', () => {
  let timetable, plan, pairs;
  beforeAll(async () => {
    const file = referenceFile('transit/gtfs/complete-2022-07.zip');
    ({ timetable, plan } = await plannerFor(file, 'complete'));
    const stops = timetable
      .servedStations()
      .map(({ stop }) => stop)
      .filter(
        stop =>
          distanceMetres(timetable.stopPoint(stop), {
            lat: -33.83,
            lon: 151.03,
          }) < 30_000
      );
    const nth = n => stops[(n * 7919) % stops.length];
    pairs = Array.from({ length: 60 }, (_, i) => [nth(2 * i), nth(2 * i + 1)]);
  }, 600_000);

  test('arrives as early as the oracle, with as few rides', () => {
    const { transfers, journeys } = searchOn(timetable, DAY, []);
    const [opens, closes] = [8 * 3600, 11.5 * 3600];
    const network = oracleNetwork(timetable, transfers, DAY, [], trip => {
      const last = timetable.callCount(timetable.tripPattern(trip)) - 1;
      return (
        timetable.departure(trip, 0) < closes &&
        timetable.arrival(trip, last) > opens
      );
    });
    let compared = 0;
    for (const pair of pairs.slice(0, 8)) {
      const ends = pair.map(end =>
        timetable.stopsWithin(end).map(stop => [stop, 0])
      );
      const arrivals = earliestArrivals(network, ...ends, opens);
      const usualRides = 3 + (compared % 2);
      if (arrivals[usualRides - 1] > closes && arrivals.at(-1) > closes - 3600)
        continue;
      const arrival = arrivals[ridesNeeded(arrivals, usualRides) - 1];
      const [first] = journeys(1, ...ends, opens, usualRides);
      expect([first.arrival, first.rides.length]).toEqual([
        arrival,
        arrivals.indexOf(arrival) + 1,
      ]);
      compared++;
    }
    expect(compared).toBeGreaterThan(3);
  });

  test('seldom has a short bus or a fifth vehicle, and never a rushed walk', () => {
    const journeys = pairs.flatMap((pair, i) => {
      const [from, to] = pair.map(stop => timetable.stopId(stop));
      const timeMode = i % 2 === 0 ? 'depart' : 'arrive';
      return plan(from, to, at(`${10 + (i % 9)}:00`), { timeMode }).journeys;
    });
    const isShortBus = leg =>
      leg.mode === 'bus' && distanceMetres(leg.fromStop, leg.toStop) < 400;
    const flawed = journeys.filter(
      j => j.changes > 3 || j.legs.some(isShortBus)
    );
    expect(journeys.length).toBeGreaterThan(300);
    expect(flawed.length / journeys.length).toBeLessThan(0.03);
    const gaps = journeys
      .flatMap(changesOf)
      .filter(({ state }) => state === 'tight')
      .map(({ left, joined }) => distanceMetres(left.toStop, joined.fromStop));
    expect(Math.max(...gaps)).toBeLessThanOrEqual(15);
  });

  test('takes the replacement bus from Bankstown with trains only', () => {
    const { journeys } = plan(BANKSTOWN, CENTRAL, at('10:00'), {
      modes: ['train'],
    });
    expect(journeys).toHaveLength(6);
    const rides = journeys[0].legs.filter(leg => leg.mode !== 'walk');
    expect(rides.map(leg => leg.replaces ?? leg.mode)).toEqual([
      'train',
      'train',
    ]);
    expect(rides[0].mode).toBe('bus');
  });

  test('says that no ferry stops near Central', () => {
    const { notices } = plan(CENTRAL, MANLY, at('10:00'), { modes: ['ferry'] });
    expect(notices).toEqual([
      expect.stringMatching(/^No ferry stop is within .* of the start/),
    ]);
  });
});

describe.skipIf(!hasReferenceData)(
  "on Sydney Trains' bundle of 24 January 2019",
  () => {
    let firstJourney;
    beforeAll(async () => {
      const file = referenceFile('transit/gtfs/sydneytrains-2019-01-24.zip');
      const { timetable, plan } = await plannerFor(file, 'sydneytrains');
      const idOf = name => {
        const { stop } = timetable
          .servedStations()
          .find(({ stop }) => timetable.stopName(stop) === `${name} Station`);
        return timetable.stopId(stop);
      };
      firstJourney = (from, to, clock) => {
        const [journey] = plan(
          idOf(from),
          idOf(to),
          `2019-01-24T${clock}+11:00`
        ).journeys;
        return `${sketch(journey).split(' ')[0]}, ${journey.changes} changes`;
      };
    });

    test.each([
      ['Central', 'Katoomba', '16:00', /^16:02-.*, 0 changes/],
      ['Bankstown', 'Lidcombe', '10:00', /^10:05-10:22, 0 changes/],
      ['Birrong', 'Regents Park', '10:05', /^10:1\d-10:1\d, 0 changes/],
    ])('goes direct from %s to %s at %s', (from, to, clock, expected) => {
      expect(firstJourney(from, to, clock)).toMatch(expected);
    });
  }
);
