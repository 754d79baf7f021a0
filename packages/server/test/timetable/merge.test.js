// Several networks as one timetable.
import polyline from '@mapbox/polyline';
import { describe, expect, test } from 'vitest';
import { textAt } from '../../../transit/src/collections/packed';
import { importFeeds, loadTimetable, timetableOf } from '../support/gtfs';
import { callsOf, callsOfId, dayOn, successorOf, tripIdsOf } from './support';

const RIDE = 'A 08:00, B 08:10';
const merged = async feeds => loadTimetable(await importFeeds(feeds));

const runningOn = (timetable, date) =>
  tripIdsOf(timetable).filter(id =>
    timetable.runsOn(timetable.tripsWithId(id)[0], dayOn(date))
  );

describe('several networks', () => {
  test('keep their times where one has a trip of over 18 hours', async () => {
    const overnight = 'C 01:00, D 23:00';
    const timetable = await merged({
      buses: { trips: { bus: RIDE } },
      coaches: { trips: { coach: overnight } },
    });
    expect(callsOfId(timetable, 'bus')).toBe(RIDE);
    expect(callsOfId(timetable, 'coach')).toBe(overnight);
  });

  test('keep their own trips, rules and shapes, and share stops by id', async () => {
    const at = [-33.88, 151.2];
    const rule = {
      from_stop_id: 'X',
      to_stop_id: 'C',
      transfer_type: 2,
      min_transfer_time: 90,
    };
    const timetable = await merged({
      buses: {
        stops: { X: at },
        trips: { bus: { headsign: 'Beach', calls: 'A 07:00, X 07:09' } },
      },
      trains: {
        stops: { X: { at, parent: 'Hub' } },
        routes: { school: { type: 712 } },
        trips: {
          train: {
            route: 'T',
            headsign: 'City',
            shape: 's',
            block: 'b',
            calls: 'X 08:00, C 08:20',
          },
          on: { route: 'T', block: 'b', calls: 'C 08:21, D 08:30' },
        },
        transfers: [
          { ...rule, from_route_id: 'T' },
          { ...rule, from_route_id: 'school' },
        ],
        files: {
          'shapes.txt':
            'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\ns,-34,151.1,10\ns,-33.88,151.2,9\n',
        },
      },
    });
    const [train] = timetable.findTrips('trains', 'train');
    const [x, c] = ['X', 'C'].map(id => timetable.findStop(id));
    expect(callsOfId(timetable, 'bus')).toBe('A 07:00, X 07:09');
    expect(callsOf(timetable, train)).toBe('X 08:00, C 08:20');
    expect(timetable.headsign(train, 0)).toBe('City');
    expect(successorOf(timetable, 'train')).toBe('on');
    expect(timetable.patternsAt(x)).toHaveLength(2);
    expect(timetable.stopId(timetable.stationOf(x))).toBe('Hub');
    const { transfers, shapes, tripShape } = timetable.data;
    expect(transfers).toEqual([
      { from: x, to: c, kind: 'minimum', seconds: 90, fromRoute: 1 },
    ]);
    expect(polyline.decode(textAt(shapes, tripShape[train]))).toEqual([
      at,
      [-34, 151.1],
    ]);
  });

  test('do not share an id that names places far apart', async () => {
    const timetable = await merged({
      one: {
        stops: { A: [-33.88, 151.2], B: [-33.89, 151.2] },
        trips: { t: RIDE },
      },
      two: {
        stops: { A: [-37.8, 144.9], B: [-33.89, 151.2] },
        trips: { u: RIDE },
      },
    });
    expect(callsOfId(timetable, 'u')).toBe('two:A 08:00, B 08:10');
  });

  test.each([
    ['buses', 'buses/GSBC001', 700],
    ['complete', 'metro', 401],
  ])(
    'run a line of %s only on days that %s lacks',
    async (whole, part, type) => {
      const routes = { R: { type } };
      const timetable = await merged({
        [whole]: {
          routes,
          trips: { shared: RIDE, own: { route: 'other', calls: RIDE } },
        },
        [part]: {
          routes,
          services: { january: { from: '20270101', to: '20270131' } },
          trips: { exact: { service: 'january', calls: RIDE } },
        },
      });
      expect(runningOn(timetable, '2027-01-13')).toEqual(['exact', 'own']);
      expect(runningOn(timetable, '2027-02-01')).toEqual(['own', 'shared']);
    }
  );

  test('list a diesel train once, by run number and date', async () => {
    const timetable = await merged({
      sydneytrains: {
        trips: { 'V720.1.1.1.J.2.1': RIDE, 'V722.1.1.1.J.2.2': RIDE },
      },
      nswtrains: {
        services: { week: { days: '1111100' } },
        trips: { 'V720.110127.31.0800': { service: 'week', calls: RIDE } },
      },
    });
    expect(runningOn(timetable, '2027-01-13')).toEqual([
      'V720.110127.31.0800',
      'V722.1.1.1.J.2.2',
    ]);
    expect(runningOn(timetable, '2027-01-16')).toEqual([
      'V720.1.1.1.J.2.1',
      'V722.1.1.1.J.2.2',
    ]);
  });
});

test('flattens nested, circular and one-stop stations', async () => {
  const timetable = await timetableOf({
    stops: {
      A: { parent: 'mid', at: [-33.8, 151] },
      mid: { parent: 'top', at: [-33.8, 151] },
      B: { parent: 'B', at: [-33.9, 151] },
      C: { parent: 'GC', at: [-34, 151] },
    },
    trips: { t: `${RIDE}, C 08:20` },
  });
  const stationOf = id =>
    timetable.stopId(timetable.stationOf(timetable.findStop(id)));
  expect(['A', 'B', 'C'].map(stationOf)).toEqual(['top', 'B', 'C']);
});
