// Reads a loaded timetable back as text, for tests to compare.
import { DAY, formatMinuteOfDay } from '@sydney-transit/shared';
import { importGtfs } from '../../src/jobs/importGtfs';
import { testJob } from '../support/testApi';

/** Imports a feed, and gives the trips and forgiven faults that were reported. */
export async function importOf(file) {
  const job = testJob();
  await importGtfs(file, 'test', job);
  const summary = job.lines.findIndex(line => line.startsWith('test: '));
  return {
    trips: Number(/(\d+) trip/.exec(job.lines[summary])[1]),
    warnings: job.lines
      .slice(0, summary)
      .map(line => /^Warning: (.*)/s.exec(line)[1]),
  };
}

export const dayOn = date => Date.parse(date) / DAY;

const clock = seconds =>
  formatMinuteOfDay(Math.floor(seconds / 60)) +
  (seconds % 60 === 0 ? '' : `:${String(seconds % 60).padStart(2, '0')}`);

export const tripsOf = timetable => [...Array(timetable.tripCount).keys()];

export const tripIdsOf = timetable =>
  tripsOf(timetable)
    .map(trip => timetable.tripGtfsId(trip))
    .sort();

/** "A 08:00, B 08:10/08:11". */
export function callsOf(timetable, trip) {
  const pattern = timetable.tripPattern(trip);
  return Array.from({ length: timetable.callCount(pattern) }, (_, at) => {
    const times = [timetable.arrival(trip, at), timetable.departure(trip, at)];
    const stop = timetable.stopId(timetable.callStop(pattern, at));
    return `${stop} ${[...new Set(times)].map(clock).join('/')}`;
  }).join(', ');
}

export const callsOfId = (timetable, id) =>
  callsOf(timetable, timetable.tripsWithId(id)[0]);

export function successorOf(timetable, id, date = '2027-01-13') {
  const next = timetable.successor(timetable.tripsWithId(id)[0], dayOn(date));
  return next === undefined ? null : timetable.tripGtfsId(next);
}
