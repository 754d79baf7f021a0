// Writes a small GTFS feed from a terse description, and loads it.
//
//   await timetableOf({
//     stops: { A: [-33.87, 151.2], B1: { at: [-33.9, 151.2], parent: 'B', platform: '1' } },
//     routes: { T1: { type: 2, colour: 'F99D1C' } },
//     trips: { t1: { route: 'T1', calls: 'A 08:00, B1 08:10/08:11, C 08:20 noPickup' } },
//   });
//
// Only `trips` is needed, and a trip may be just its calls. Stops left out lie
// 5 km apart; routes left out are buses; trips run daily unless they name one
// of `services`. `files` adds or replaces whole files, and null removes one.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { importGtfs } from '../../src/jobs/importGtfs';
import { loadNetworks } from '../../src/services/transit/load';
import { listNetworkFiles } from '../../src/services/transit/networkFiles';
import { Timetable } from '../../../transit/src/timetable/timetable';
import { scratchDir } from './scratch';
import { testJob } from './testApi';

const WEEK = 'monday tuesday wednesday thursday friday saturday sunday';

function csv(rows) {
  if (rows.length === 0) return null;
  const columns = [...new Set(rows.flatMap(Object.keys))];
  return `${Papa.unparse(rows, { columns, newline: '\n' })}\n`;
}

const withSeconds = time => time?.replace(/^\d+:\d+$/, '$&:00');

/** A call is `STOP [ARRIVAL[/DEPARTURE]] [noPickup] [noDropOff] [>HEADSIGN]`. */
function stopTimeRows({ id, calls }) {
  return calls.split(',').map((call, i) => {
    const [text, headsign] = call.split('>');
    const [stop, ...words] = text.trim().split(/\s+/);
    const [arrival, departure = arrival] =
      words.find(word => word.includes(':'))?.split('/') ?? [];
    return {
      trip_id: id,
      arrival_time: withSeconds(arrival),
      departure_time: withSeconds(departure),
      stop_id: stop,
      stop_sequence: i + 1,
      stop_headsign: headsign,
      pickup_type: Number(words.includes('noPickup')),
      drop_off_type: Number(words.includes('noDropOff')),
    };
  });
}

function stopRows(described, used) {
  const stops = {};
  for (const id of [...Object.keys(described), ...used]) {
    const stop = described[id];
    stops[id] ??= Array.isArray(stop) ? { at: stop } : { ...stop };
  }
  Object.values(stops).forEach((stop, i) => {
    if (!stop.parent) stop.at ??= [-33.95 - i * 0.045, 150.9];
  });
  Object.values(stops).forEach(({ parent, at }, i) => {
    if (!parent) return;
    stops[parent] ??= { at: at ?? [-33.95 - i * 0.045, 150.9] };
    stops[parent].isStation = true;
  });
  return Object.entries(stops).map(([id, stop]) => {
    const [lat, lon] = stop.at ?? stops[stop.parent].at;
    return {
      stop_id: id,
      stop_name: stop.name ?? id,
      stop_lat: lat,
      stop_lon: lon,
      location_type: stop.isStation ? 1 : 0,
      parent_station: stop.parent,
      platform_code: stop.platform,
    };
  });
}

/** A service is `{ days: '1111100', from, to, add: [date], remove: [date] }`. */
function calendarFiles(described) {
  const services = Object.entries({ daily: {}, ...described });
  return {
    'calendar.txt': csv(
      services.map(([id, { days = '1111111', from, to }]) => ({
        service_id: id,
        ...Object.fromEntries(WEEK.split(' ').map((day, i) => [day, days[i]])),
        start_date: from ?? '20200101',
        end_date: to ?? '20351231',
      }))
    ),
    'calendar_dates.txt': csv(
      services.flatMap(([id, { add = [], remove = [] }]) =>
        [add, remove].flatMap((dates, i) =>
          dates.map(date => ({ service_id: id, date, exception_type: i + 1 }))
        )
      )
    ),
  };
}

/** Each file's text. `transfers` and `frequencies` are rows by GTFS column. */
export function feedFiles({
  agency = 'TEST',
  timeZone = 'Australia/Sydney',
  stops = {},
  routes = {},
  services = {},
  trips: described,
  transfers = [],
  frequencies = [],
  files = {},
}) {
  const trips = Object.entries(described).map(([id, trip]) => ({
    id,
    route: 'R',
    service: 'daily',
    ...(typeof trip === 'string' ? { calls: trip } : trip),
  }));
  const stopTimes = trips.flatMap(stopTimeRows);
  const routeIds = [...Object.keys(routes), ...trips.map(trip => trip.route)];
  const all = {
    'agency.txt': csv([
      { agency_id: agency, agency_name: agency, agency_timezone: timeZone },
    ]),
    'stops.txt': csv(
      stopRows(
        stops,
        stopTimes.map(row => row.stop_id)
      )
    ),
    'routes.txt': csv(
      [...new Set(routeIds)].map(id => ({
        route_id: id,
        agency_id: routes[id]?.agency ?? agency,
        route_short_name: routes[id]?.name ?? id,
        route_long_name: routes[id]?.longName,
        route_type: routes[id]?.type ?? 700,
        route_color: routes[id]?.colour,
      }))
    ),
    'trips.txt': csv(
      trips.map(trip => ({
        route_id: trip.route,
        service_id: trip.service,
        trip_id: trip.id,
        trip_headsign: trip.headsign,
        direction_id: trip.direction,
        block_id: trip.block,
        shape_id: trip.shape,
      }))
    ),
    'stop_times.txt': csv(stopTimes),
    ...calendarFiles(services),
    'transfers.txt': csv(transfers),
    'frequencies.txt': csv(frequencies),
    ...files,
  };
  return Object.fromEntries(
    Object.entries(all).filter(([, text]) => text !== null)
  );
}

/** Returns the folder. */
export function writeFeed(description, folder = scratchDir()) {
  mkdirSync(folder, { recursive: true });
  for (const [name, text] of Object.entries(feedFiles(description)))
    writeFileSync(path.join(folder, name), text);
  return folder;
}

/**
 * Imports descriptions, or paths of feeds, keyed by network. Returns the data
 * folder, for `openApi({ dataDir })`.
 */
export async function importFeeds(feeds, dataDir = scratchDir()) {
  for (const [network, feed] of Object.entries(feeds)) {
    const file = typeof feed === 'string' ? feed : writeFeed(feed);
    await importGtfs(file, network, testJob({ dataDir }));
  }
  return dataDir;
}

export async function loadTimetable(dataDir) {
  const { data } = await loadNetworks(listNetworkFiles(dataDir));
  return new Timetable(data);
}

/** One description, or the path of a feed. */
export async function timetableOf(feed, network = 'test') {
  return loadTimetable(await importFeeds({ [network]: feed }));
}
