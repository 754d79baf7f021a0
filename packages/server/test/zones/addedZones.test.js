// Zones that no edition has: the proposed ones, and those seen on the street.
import {
  HOUR,
  describeStatus,
  proposalOf,
  withSightings,
  zoneStatus,
} from '@sydney-transit/shared';
import { expect, test } from 'vitest';
import { importCorrections } from '../../src/jobs/importCorrections';
import { importZones } from '../../src/jobs/importZones';
import { WEDNESDAY_NINE, testJob } from '../support/testApi';
import { correct, esriFeature, fileOf, served, zonesFile } from './zoneFiles';

const NINE = Date.parse(WEDNESDAY_NINE);
const SIGN = 'Loading Zone 7am-7pm Mon-Fri';
/** On the north side of Windmill Street. */
const ENDS = '-33.857590,151.204200,-33.857590,151.204400';

const add = (job, ...rows) =>
  importCorrections(
    fileOf(
      ['from_lat,from_lon,to_lat,to_lon,effect,sign,date,side', ...rows].join(
        '\n'
      )
    ),
    job
  );
const onWindmill = job =>
  served(job).filter(({ street }) => street === 'Windmill Street');
const statusOf = (zone, at = NINE) => zoneStatus(zone, 'goodsVehicle', at);

test('no proposed zone is ever open, even to a phone that knows no proposals', () => {
  const proposed = served(testJob()).filter(proposalOf);
  const unflagged = proposed.map(zone => ({
    ...zone,
    readings: zone.readings.map(reading => ({ ...reading, isProposal: false })),
  }));
  expect(proposed).toHaveLength(57);
  for (const zone of [...proposed, ...unflagged]) {
    expect(statusOf(zone).state).not.toBe('open');
    expect(statusOf(zone).nextOpenAt).toBeNull();
  }
});

test('a proposed zone is in doubt in its hours and closed outside them, until it is seen', () => {
  const zone = served(testJob()).find(
    zone => proposalOf(zone) && zone.street === 'Bond Street'
  );
  expect(describeStatus(statusOf(zone), NINE)).toMatchObject({
    headline: 'Check the sign',
    detail: 'Council proposed a zone here in 2022',
  });
  expect(statusOf(zone, NINE + 10 * HOUR).state).toBe('closed');
  const [seen] = withSightings(
    [zone],
    [
      {
        zoneId: zone.id,
        effect: 'replaced',
        sign: zone.hours,
        date: '2027-01-12',
        source: 'Me',
      },
    ]
  );
  expect([proposalOf(seen), statusOf(seen).state]).toEqual([null, 'open']);
});

test('two ends and a sign add a zone, on the street and side that the map gives', async () => {
  const job = testJob();
  await add(job, `${ENDS},added,${SIGN},2027-01-05`);
  const [zone] = onWindmill(job);
  expect(zone).toMatchObject({
    side: 'North',
    hours: SIGN,
    approach: { hand: 'left' },
  });
  expect(statusOf(zone).state).toBe('open');

  await correct(job, `${zone.id},removed,,2027-01-06`);
  expect(onWindmill(job)).toEqual([]);
});

test('a row that does not say that its sign was seen is only a proposal', async () => {
  const job = testJob();
  await add(job, `${ENDS},,${SIGN},2026`);
  expect(statusOf(onWindmill(job)[0]).reason).toBe('proposed');
  expect(job.lines[0]).toContain('give the effect "added"');
});

test('ends on a known kerb correct that zone, and add no other', async () => {
  const job = testJob();
  await add(
    job,
    `${ENDS},proposed,${SIGN},2026`,
    `-33.857595,151.204380,-33.857585,151.204190,added,${SIGN},2027-01-05`,
    `-33.878400,151.209800,-33.878420,151.209910,added,${SIGN},2027-01-05,North`
  );
  expect(onWindmill(job).map(zone => statusOf(zone).state)).toEqual(['open']);
  expect(job.lines.slice(1)).toEqual([
    expect.stringContaining('Changed loading-1 '),
    '319 loading zones: 1 added, 1 changed, 0 removed.',
  ]);
});

test('an edition neither drops an added zone nor doubles it', async () => {
  const job = testJob();
  await add(job, `${ENDS},added,${SIGN},2027-01-05`);
  const [{ id }] = onWindmill(job);
  const published = {
    ...esriFeature(1, { STREET: 'Windmill Street' }),
    geometry: {
      rings: [
        [
          [151.20418, -33.85755],
          [151.20442, -33.85755],
          [151.20442, -33.85764],
          [151.20418, -33.85764],
        ],
      ],
    },
  };
  for (const features of [[], [published], []]) {
    await importZones(zonesFile(esriFeature(2), ...features), job);
    expect(onWindmill(job)).toMatchObject([{ id, hours: SIGN }]);
    expect(served(job).filter(proposalOf)).toHaveLength(57);
  }
});

test.each([
  [`${ENDS},removed`, 'the effect "removed" is not one of added, proposed'],
  [`${ENDS},added`, '"added" needs the sign'],
  [
    `${ENDS},added,${SIGN},2027-05-01`,
    'the date "2027-05-01" is read as 1 May',
  ],
  [`${ENDS},added,${SIGN},,Left`, 'the side "Left"'],
  [
    `-33.8576,151.2042,-33.8576,151.2042,added,${SIGN}`,
    'its ends are 0 m apart',
  ],
  [`-33.8576,151.2042,-33.8676,151.2042,added,${SIGN}`, 'its ends are 1112 m'],
  [`-33.8,151.0,-33.8,151.0002,added,${SIGN}`, 'the zone is outside the CBD'],
  [`-33.8576,151.2042,,,added,${SIGN}`, 'to_lat is blank'],
  [`-33.8550,151.2120,-33.8550,151.2122,added,${SIGN}`, 'no street is near'],
])('a bad row is refused (%#)', async (row, cause) => {
  await expect(add(testJob(), row)).rejects.toThrow(`row 2: ${cause}`);
});
