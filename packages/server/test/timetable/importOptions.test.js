// The options that `sync` imports with.
import { describe, expect, test } from 'vitest';
import { importGtfs } from '../../src/jobs/importGtfs';
import { HeldBack } from '../../src/services/providers/holdBack';
import { importFeeds, loadTimetable, writeFeed } from '../support/gtfs';
import { testJob } from '../support/testApi';
import { tripIdsOf } from './support';

const trips = { t1: 'A 08:00, B 08:10', t2: 'B 09:00, A 09:30' };

describe('mustKeepService, on 13 January 2027', () => {
  test.each([
    ['that has ended', { to: '20240101' }, false, false],
    [
      'that starts tomorrow, over one that runs today',
      { from: '20270114' },
      true,
      false,
    ],
    [
      'that starts tomorrow, with nothing to keep',
      { from: '20270114' },
      false,
      true,
    ],
    ['that starts today', { from: '20270113' }, true, true],
    ['that never runs on Wednesdays', { days: '0000011' }, true, false],
    ['that ends tomorrow', { to: '20270114' }, true, false],
  ])('judges a bundle %s', async (_, daily, hasPrevious, stored) => {
    const dataDir = await importFeeds(
      hasPrevious ? { metro: { trips: { old: trips.t1, old2: trips.t2 } } } : {}
    );
    const outcome = await importGtfs(
      writeFeed({ trips, services: { daily } }),
      'metro',
      testJob({ dataDir }),
      { mustKeepService: true }
    ).catch(error => error);
    expect(outcome instanceof HeldBack).toBe(!stored);
    if (stored || hasPrevious)
      expect(tripIdsOf(await loadTimetable(dataDir))).toEqual(
        stored ? ['t1', 't2'] : ['old', 'old2']
      );
  });
});

test.each([
  ['at 0,0, with nothing stored', [0, 0], false, true],
  ['all moved to Newcastle', [-32.93, 151.78], true, true],
  ['moved along the street', [-33.872, 151.2], true, false],
])(
  'mustKeepService judges stops %s',
  async (_, at, hasPrevious, isHeldBack) => {
    const feedAt = place => ({ trips, stops: { A: place, B: place } });
    const dataDir = await importFeeds(
      hasPrevious ? { metro: feedAt([-33.87, 151.2]) } : {}
    );
    const outcome = await importGtfs(
      writeFeed(feedAt(at)),
      'metro',
      testJob({ dataDir }),
      {
        mustKeepService: true,
      }
    ).catch(error => error);
    expect(outcome).toEqual(
      isHeldBack
        ? new HeldBack('2 of its 2 stops have moved, or are outside Australia')
        : undefined
    );
  }
);

test('the complete bundle adds only the operators that others lack', async () => {
  const feedOf = routes => ({
    routes,
    trips: Object.fromEntries(
      Object.keys(routes).map(route => [route, { route, calls: trips.t1 }])
    ),
  });
  const dataDir = await importFeeds({
    sydneytrains: feedOf({
      NSN_1a: { agency: 'SydneyTrains', name: 'T1', type: 2 },
    }),
    buses: feedOf({ '2509_333': { agency: '2509', name: '333' } }),
  });
  const complete = writeFeed(
    feedOf({
      train: { agency: 'x0001', name: 'T1', type: 2 },
      cityBus: { agency: '2509', name: '333' },
      countryBus: { agency: '5079', name: '333' },
    })
  );
  for (let run = 0; run < 2; run++)
    await importGtfs(complete, 'complete', testJob({ dataDir }), {
      skipAgenciesOfOtherNetworks: true,
    });
  expect(tripIdsOf(await loadTimetable(dataDir))).toEqual([
    '2509_333',
    'NSN_1a',
    'countryBus',
  ]);
});

test("a replacement character in a feed's own UTF-8 text does not cost the timetable", async () => {
  const dataDir = await importFeeds({
    ferries: { trips: { t1: 'Caf\ufffd 08:00, B 08:10' } },
  });
  expect(tripIdsOf(await loadTimetable(dataDir))).toEqual(['t1']);
});
