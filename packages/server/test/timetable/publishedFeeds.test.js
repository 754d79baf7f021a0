// Feeds that others published, which live outside the repository.
import { readdirSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { timetableOf } from '../support/gtfs';
import { hasReferenceData, referenceFile } from '../support/testApi';
import { dayOn, importOf, successorOf } from './support';

const gtfsCase = name => referenceFile(`gtfs-cases/${name}`);

describe.skipIf(!hasReferenceData)('published feeds', () => {
  test.each([
    ['transitfeed/good_feed', 144],
    ['transitfeed/utf8bom', 144],
    ['transitfeed/only_calendar_dates', 144],
    ['transitfeed/unrecognized_columns', 144],
    ['transitfeed/unknown_file', 11],
    ['transitfeed/unused_stop', 144],
    ['google-sample/sample-feed-1.zip', 144],
    ['otp/caltrain_gtfs.zip', 252],
    ['otp/shape_dist_traveled', 2],
    ['otp/simple', 43],
    ['onebusaway-raba/raba.zip', 282],
    ['../transit/gtfs/buses-2018-five-routes.zip', 1110],
  ])('loads %s', async (name, trips) => {
    expect(await importOf(gtfsCase(name))).toMatchObject({ trips });
  });

  test.each(['mmri', 'made-sydney'])(
    'loads all of %s cleanly',
    async folder => {
      const feeds = readdirSync(gtfsCase(folder)).filter(
        name => !/LICENSE|json/.test(name)
      );
      expect(feeds.length).toBeGreaterThan(10);
      for (const name of feeds)
        expect(
          (await importOf(gtfsCase(`${folder}/${name}`))).warnings
        ).toEqual([]);
    }
  );

  test.each([
    ['bad_date_format', /calendar.txt, row 2: .* not a date/],
    [
      'duplicate_stop_sequence',
      /stop_times.txt, row 4: .* duplicate stop_sequence/,
    ],
    ['extra_row_cells', /routes.txt, row 4: extra cells/],
    ['missing_column', /agency.txt: .* no column "agency_name"/],
    ['missing_endpoint_times', /stop_times.txt, row 16: .* missing the time/],
    ['missing_row_cells', /routes.txt, row 4: missing cells/],
    ['missing_stops', /stops.txt: the file is missing/],
    ['undefined_stop', /stop_times.txt, row 11: .* undefined stop/],
  ])('names the fault in %s', async (name, fault) => {
    const said = await importOf(gtfsCase(`transitfeed/${name}`)).then(
      ({ warnings }) => warnings[0],
      error => error.message
    );
    expect(said).toMatch(fault);
  });

  test("stays aboard in Google's sample, and rests on its holiday", async () => {
    const timetable = await timetableOf(gtfsCase('google-sample/feed'));
    expect(successorOf(timetable, 'AB1', '2007-06-05')).toBe('BFC1');
    expect(
      timetable.runsOn(timetable.tripsWithId('AB1')[0], dayOn('2007-06-04'))
    ).toBe(false);
  });

  test("follows OpenTripPlanner's interlining", async () => {
    const timetable = await timetableOf(gtfsCase('otp/interlining'));
    expect(
      [0, 1, 2].map(n =>
        successorOf(timetable, `route${n}-trip1`, '2014-01-01')
      )
    ).toEqual(['route3-trip1', 'route1-trip2', null]);
  });
});
