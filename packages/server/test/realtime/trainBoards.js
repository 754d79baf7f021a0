// Works out boards from Sydney Trains' own files and a capture, the slow and
// plain way, sharing no code with the engine but the protobuf decoder.
import Papa from 'papaparse';
import { entitiesOf } from '@sydney-transit/transit';
import { openZip } from '../../src/services/files/zip';

/** Thursday 24 January 2019, the bundle's first day. */
export const MIDNIGHT = Date.parse('2019-01-24T00:00+11:00') / 1000;
const DAYS = { 20190124: 'thursday', 20190125: 'friday' };
const [ADDED, CANCELLED, REPLACEMENT, SKIPPED] = [1, 3, 5, 1];

const secondsOf = time =>
  time.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);

export async function readBundle(file) {
  const zip = await openZip(file);
  const text = async name => {
    const chunks = [];
    const entry = zip.entries.find(each => each.name === name);
    for await (const chunk of entry.chunks()) chunks.push(chunk);
    return Buffer.concat(chunks).toString();
  };
  const parse = csv =>
    Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
  const calendar = parse(await text('calendar.txt'));
  const daysOf = new Map(
    calendar.map(row => [
      row.service_id,
      Object.entries(DAYS).flatMap(([date, weekday], day) =>
        row[weekday] === '1' && row.start_date <= date && date <= row.end_date
          ? [day]
          : []
      ),
    ])
  );
  const trips = new Map(
    parse(await text('trips.txt'))
      .filter(
        trip =>
          !trip.route_id.startsWith('RTTA') &&
          trip.trip_headsign !== 'Charter' &&
          !/^(88|89|[HNWC]H)\d\w\./.test(trip.trip_id)
      )
      .map(trip => [
        trip.trip_id,
        { ...trip, days: daysOf.get(trip.service_id), calls: [] },
      ])
      .filter(([, trip]) => trip.days.length > 0)
  );
  const [heading, ...lines] = (await text('stop_times.txt')).split(/\r?\n/);
  const wanted = lines.filter(line =>
    trips.has(line.slice(1, line.indexOf('"', 1)))
  );
  for (const row of parse([heading, ...wanted].join('\n')))
    trips.get(row.trip_id).calls.push({
      stop: row.stop_id,
      arrival: secondsOf(row.arrival_time),
      planned: secondsOf(row.departure_time),
      boards: row.pickup_type !== '1',
      alights: row.drop_off_type !== '1',
    });
  const stations = new Map(
    parse(await text('stops.txt')).map(stop => [
      stop.stop_id,
      stop.parent_station || stop.stop_id,
    ])
  );
  zip.close();
  return { trips, stations };
}

function expectedTime({ arrival, departure }, call) {
  if (departure)
    return departure.time
      ? departure.time - MIDNIGHT
      : call.planned + departure.delay;
  if (!arrival) return null;
  return (
    call.planned +
    (arrival.time ? arrival.time - MIDNIGHT - call.arrival : arrival.delay)
  );
}

/** An ordinary update names the timetable's own platforms, in order. */
function updatedCalls(calls, stops) {
  let from = 0;
  const updated = calls.map(call => ({ ...call }));
  for (const stop of stops) {
    const at = updated.findIndex(
      (call, i) => i >= from && call.stop === stop.stopId
    );
    if (at < 0) continue;
    from = at + 1;
    updated[at].cancelled = stop.relationship === SKIPPED;
    if (!updated[at].cancelled)
      updated[at].expected = expectedTime(stop, updated[at]);
  }
  return updated;
}

/** A replaced or added trip's stops all have times, and it runs to its last. */
function listedCalls(calls, stops, stations) {
  const terminus = calls.findLastIndex(call => call.alights);
  return stops.map((stop, i) => {
    const at = calls.findLastIndex(
      call => stations.get(call.stop) === stations.get(stop.stopId)
    );
    const isLast = i === stops.length - 1;
    const onlySetsDown =
      at >= 0 && at < terminus && !calls[at].boards && calls[at].alights;
    const { arrival, departure } = stop;
    const dwell = at < 0 ? 0 : calls[at].planned - calls[at].arrival;
    return {
      stop: stop.stopId,
      expected: (departure?.time ?? arrival?.time + dwell) - MIDNIGHT,
      boards: isLast ? at === terminus && calls[at]?.boards : !onlySetsDown,
      alights: !(isLast && at > terminus),
      cancelled: stop.relationship === SKIPPED,
    };
  });
}

/** Every departure that runs, as `{ stop, tripId, time }`, by station. */
export function departuresOf({ trips, stations }, capture) {
  const updates = new Map();
  for (const { tripUpdate } of entitiesOf(capture)) {
    const { tripId, relationship } = tripUpdate.trip;
    if (tripUpdate.stops.length > 0 || relationship === CANCELLED)
      updates.set(tripId, tripUpdate);
  }
  const found = new Map([...stations.values()].map(station => [station, []]));
  const add = (tripId, calls, day) =>
    calls.forEach((call, i) => {
      const goesOn =
        i === calls.length - 1 ||
        calls.slice(i + 1).some(next => next.alights && !next.cancelled);
      if (!call.boards || call.cancelled || !goesOn) return;
      const time = (call.expected ?? call.planned) + day * 86_400;
      found
        .get(stations.get(call.stop))
        ?.push({ stop: call.stop, tripId, time });
    });
  for (const [tripId, { days, calls }] of trips) {
    for (const day of days) {
      const { trip, stops } = (day === 0 && updates.get(tripId)) || {
        trip: {},
        stops: [],
      };
      if (trip.relationship === REPLACEMENT)
        add(tripId, listedCalls(calls, stops, stations), day);
      else if (trip.relationship !== CANCELLED)
        add(tripId, updatedCalls(calls, stops), day);
    }
  }
  for (const [tripId, { trip, stops }] of updates)
    if (trip.relationship === ADDED && !trip.routeId.startsWith('RTTA'))
      add(tripId, listedCalls([], stops, stations), 0);
  return found;
}
