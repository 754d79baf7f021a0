// Answers that others have published or worked out for small feeds.
import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { applyFeed } from '../../src/realtime/applyFeed';
import {
  hasReferenceData,
  referenceFile,
} from '../../../server/test/support/testApi';
import { plannerFor } from './support';

const caseFile = name => referenceFile(`gtfs-cases/${name}`);
const readCases = name =>
  hasReferenceData ? JSON.parse(readFileSync(caseFile(name), 'utf8')) : [];
const utc = time => new Date(time).toISOString();

const MMRI_IN_SCOPE = /^(1a1|1g\d|2a\d|2c1|2d1|3[bcei]\d?)$/;
const mmriFeed = id =>
  id.startsWith('2a') ? (id < '2a3' ? '2a1' : '2a2') : id.slice(0, 2);

function mmriUpdates(timetable, folder) {
  const file = `${folder}/tripUpdates.pb`;
  if (!existsSync(file)) return [];
  const producedAt = Date.parse('2014-01-01T00:00:00+01:00');
  const bytes = readFileSync(file);
  const raw = {
    kind: 'tripUpdates',
    feedName: 'buses',
    networks: ['buses'],
    bytes,
    producedAt,
  };
  return [applyFeed(timetable, raw)];
}

describe.skipIf(!hasReferenceData)('published answers', () => {
  test.each(readCases('made-sydney/expected.json'))(
    '$tests',
    async ({ feed, query, expected }) => {
      const { plan } = await plannerFor(caseFile(`made-sydney/${feed}`));
      const { journeys } = plan(query.fromStop, query.toStop, query.departAt);
      expect(journeys[0]).toMatchObject({
        departAt: utc(expected.departAt),
        arriveAt: utc(expected.arriveAt),
        changes: expected.changes,
      });
    }
  );

  const answers = readCases('mmri/expected-responses.json');
  test.each(
    readCases('mmri/requests.json').filter(({ id }) => MMRI_IN_SCOPE.test(id))
  )('MMRI $id', async ({ id, from, to, time, timeType }) => {
    const folder = caseFile(`mmri/${mmriFeed(id)}`);
    const { plan, timetable } = await plannerFor(folder, 'buses');
    const feeds = mmriUpdates(timetable, folder);
    const timeMode = timeType === 'A' ? 'arrive' : 'depart';
    const options = { timeMode, maxWalk: 0, feeds };
    const [{ legs }] = plan(from, to, `${time}+01:00`, options).journeys;
    const rides = legs
      .filter(leg => leg.mode !== 'walk')
      .map(leg => ({ ...leg, leaves: leg.estimatedDep ?? leg.plannedDep }));
    expect(rides).toMatchObject(
      answers
        .find(answer => answer.id === id)
        .legs.map(leg => ({
          leaves: utc(`${leg.departureTime}+01:00`),
          ...(leg.arrivalTime !== '*' && {
            plannedArr: utc(`${leg.arrivalTime}+01:00`),
          }),
          fromStop: { stopId: leg.departureStopId },
          toStop: { stopId: leg.arrivalStopId },
        }))
    );
  });

  test("stays aboard through Google's sample block", async () => {
    const { plan } = await plannerFor(caseFile('google-sample/feed'));
    const on = date =>
      plan('BEATTY_AIRPORT', 'FUR_CREEK_RES', `${date}T07:55:00-07:00`)
        .journeys;
    const expected = {
      departAt: utc('2007-06-05T08:00:00-07:00'),
      arriveAt: utc('2007-06-05T09:20:00-07:00'),
      changes: 0,
      legs: [{ staysAboard: false }, { staysAboard: true }],
    };
    expect(on('2007-06-05')[0]).toMatchObject(expected);
    // Nothing runs on the 4th, so the next day's service is the first.
    expect(on('2007-06-04')[0]).toMatchObject(expected);
  });
});
